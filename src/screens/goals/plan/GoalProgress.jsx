import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  describeGoalProgress,
  describeGoalValue,
} from '../../../../rules/goals';
import AppText from '../../../components/common/AppText';
import Meter from '../../../components/common/Meter';
import Row from '../../../components/common/Row';
import Stack from '../../../components/common/Stack';
import { useLocale } from '../../../hooks/useLocale';
import { space } from '../../../styles/theme';

/** `figures` is one of the trends' goals. The bar is its share of days on target. */
const GoalProgress = ({ figures }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const { measure, average, days, onTargetDayCount } = figures;
  if (average === null) {
    return <AppText variant="caption">{t('goals.noRecentData')}</AppText>;
  }
  return (
    <Stack gap="xs">
      <Meter fraction={onTargetDayCount / days.length} />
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
});

export default GoalProgress;
