import { useTranslation } from 'react-i18next';
import { describeMood, moodLevels } from '../../../../rules/goals';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import { useLocale } from '../../../hooks/useLocale';
import DailyChart from './DailyChart';

const MoodTrendCard = ({ mood: { days, average }, period }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  const describeValue = value => describeMood(locale, value);
  return (
    <Card title={t('goalTerms.mood')} icon="emoticon-outline" tone="notice">
      <AppText variant="caption">
        {average === null
          ? t('goalTerms.noData')
          : t('goals.average', { value: describeValue(average) })}
      </AppText>
      {days.length > 0 && (
        <DailyChart
          name={t('goalTerms.mood')}
          tone="notice"
          days={days}
          period={period}
          ticks={moodLevels.map(value => ({
            value,
            label: describeValue(value),
          }))}
          describeValue={describeValue}
        />
      )}
    </Card>
  );
};

export default MoodTrendCard;
