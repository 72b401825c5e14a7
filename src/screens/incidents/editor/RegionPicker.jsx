import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getHandOrder, regionBoxes } from '../../../../rules/bodyOutline';
import { describeBodyRegion } from '../../../../rules/incidents';
import AppText from '../../../components/common/AppText';
import Row from '../../../components/common/Row';
import Touchable from '../../../components/common/Touchable';
import { palette, radii } from '../../../styles/theme';
import BodyFigure from '../components/BodyFigure';

/** The figure, with a button over each region of `side`. */
const RegionPicker = ({ side, injuries, onSelect }) => {
  const { t } = useTranslation();
  const isInjured = region =>
    injuries.some(injury => injury.side === side && injury.region === region);
  return (
    <View style={styles.frame}>
      <BodyFigure side={side} injuries={injuries} />
      <Row aria-hidden isSpread style={styles.handLabels}>
        {getHandOrder(side).map(hand => (
          <AppText key={hand} variant="small" maxFontSizeMultiplier={1.2}>
            {t(`incidents.hands.${hand}`)}
          </AppText>
        ))}
      </Row>
      {Object.entries(regionBoxes[side]).map(([region, box]) => (
        <Touchable
          key={region}
          aria-label={describeBodyRegion(t, { side, region })}
          onPress={() => onSelect(region)}
          style={[
            styles.region,
            { left: box.x, top: box.y, width: box.width, height: box.height },
          ]}
        >
          {!isInjured(region) && <View style={styles.dot} />}
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  handLabels: { position: 'absolute', top: 20, left: 0, right: 0 },
  region: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.brand,
    backgroundColor: palette.surface,
  },
});

export default RegionPicker;
