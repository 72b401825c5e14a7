import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { moodLevels } from '../../../../rules/goals';
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';
import Row from '../../../components/common/Row';
import Touchable from '../../../components/common/Touchable';
import { radii, space, tones } from '../../../styles/theme';
import { moodAppearances } from '../appearances';

/** A row of faces for the client to point to. */
const MoodPicker = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <Row gap="none" role="radiogroup" aria-label={t('goalTerms.mood')}>
      {moodLevels.map(level => {
        const { icon, tone } = moodAppearances[level];
        const { color, tint } = tones[tone];
        const isSelected = level === value;
        return (
          <Touchable
            key={level}
            role="radio"
            aria-checked={isSelected}
            onPress={() => !isSelected && onChange(level)}
            style={[
              styles.face,
              isSelected && { borderColor: color, backgroundColor: tint },
            ]}
          >
            <Icon name={icon} size={46} color={color} />
            <AppText
              variant="small"
              tone={tone}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {t(`goalTerms.moods.${level}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});

export default MoodPicker;
