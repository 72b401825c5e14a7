import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import IconTile from '../../../components/common/IconTile';
import ListRow from '../../../components/common/ListRow';
import { useFieldData } from '../../../hooks/useFieldData';
import { useFormatter } from '../../../hooks/useFormatter';

/** Points to the user's hours that `sheet` doesn't show. */
const WeekNotices = ({ sheet, onDateChange }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const { data: fieldData } = useFieldData();
  const hasUncountedShift = fieldData?.shifts.some(
    ({ serviceDate, effectiveEnd, syncState }) =>
      sheet.weekStart <= serviceDate &&
      serviceDate <= sheet.weekEnd &&
      (!effectiveEnd || Boolean(syncState)),
  );

  return (
    <>
      {sheet.dueWeeks.map(week => (
        <ListRow
          key={week.id}
          leading={<IconTile icon="calendar-alert" tone="caution" />}
          title={t(`timesheets.dueWeeks.${week.status}`)}
          subtitle={format.toDateRange(week.weekStart, week.weekEnd)}
          onPress={() => onDateChange(week.weekStart)}
        />
      ))}
      {hasUncountedShift && <Banner message={t('timesheets.uncountedShift')} />}
    </>
  );
};

export default WeekNotices;
