import clamp from 'lodash/clamp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useFormatter } from '../../../hooks/useFormatter';
import { palette, radii, space } from '../../../styles/theme';

const figureFields = ['usedUnits', 'scheduledUnits', 'leftUnits'];

const UsageBar = ({ authorization }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const toWidth = units => ({
    width: `${clamp((100 * units) / authorization.units, 0, 100)}%`,
  });

  return (
    <Stack gap="sm">
      <Row aria-hidden gap="none" style={styles.track}>
        <View style={[styles.fill, toWidth(authorization.usedUnits)]} />
        <View
          style={[
            styles.fill,
            styles.scheduledFill,
            toWidth(authorization.scheduledUnits),
          ]}
        />
      </Row>
      <Row isSpread wraps>
        {figureFields.map(field => (
          <AppText key={field} variant="caption">
            <AppText variant="strong" isNumeric>
              {format.toNumber(authorization[field])}
            </AppText>
            {` ${t(`authorizations.${field}`)}`}
          </AppText>
        ))}
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({
  track: {
    borderRadius: radii.pill,
    backgroundColor: palette.line,
    overflow: 'hidden',
  },
  fill: { height: space.sm, backgroundColor: palette.brand },
  scheduledFill: { opacity: 0.35 },
});

export default UsageBar;
