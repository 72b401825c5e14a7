import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  describeGoalProgress,
  describeGoalValue,
} from '../../../../rules/goals';
import AppText from '../../../components/common/AppText';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useLocale } from '../../../hooks/useLocale';
import { palette, radii, space } from '../../../styles/theme';

/** `figures` is one of the trends' goals. The bar is its share of days on target. */
const GoalProgress = ({ figures }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const { measure, average, days, onTargetDayCount } = figures;
  if (average === null) {
    return <AppText variant="caption">{t('goals.noRecentData')}</AppText>;
  }
  const width = `${(100 * onTargetDayCount) / days.length}%`;
  return (
    <Stack gap="xs">
      <View style={styles.track}>
        <View style={[styles.bar, { width }]} />
      </View>
      <Row isSpread wraps gap="none" style={styles.captions}>
        <AppText variant="label">
          {describeGoalProgress(locale, figures)}
        </AppText>
        <AppText variant="caption">
          {t('goals.average', {
            value: describeGoalValue(locale, measure, average),
          })}
        </AppText>
      </Row>
    </Stack>
  );
};

const styles = StyleSheet.create({
  captions: { columnGap: space.md },
  track: { borderRadius: radii.pill, backgroundColor: palette.line },
  bar: { height: 8, borderRadius: radii.pill, backgroundColor: palette.good },
});

export default GoalProgress;
