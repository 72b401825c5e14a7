import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import BarChart from './BarChart';

const WeeklyChart = ({ weeks, ...chartProps }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  return (
    <BarChart
      {...chartProps}
      title={t('trends.byWeek')}
      categoryTitle={t('goalTerms.weekOf')}
      bars={weeks.map(({ weekStart, count }) => ({
        label: format.toDate(weekStart),
        count,
      }))}
      axisLabels={uniq([weeks[0], weeks.at(-1)]).map(week =>
        format.toMonthDay(week.weekStart),
      )}
    />
  );
};

export default WeeklyChart;
