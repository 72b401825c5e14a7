import { useTranslation } from 'react-i18next';
import { isEditableSheet } from '../../../../rules/timesheets';
import ListRow from '../../../components/common/ListRow';
import Monogram from '../../../components/common/Monogram';
import StatusPill from '../../../components/common/StatusPill';
import RecordStatusPill from '../../../components/records/RecordStatusPill';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinLines } from '../../../utils/joinText';

const TimesheetRow = ({ sheet, ...rowProps }) => {
  const { t } = useTranslation();
  const format = useFormatter();
  const hasTotals = !isEditableSheet(sheet);
  return (
    <ListRow
      {...rowProps}
      leading={<Monogram name={sheet.staffName} />}
      title={sheet.staffName}
      subtitle={joinLines(
        format.toDateRange(sheet.weekStart, sheet.weekEnd),
        hasTotals && format.toDuration(sheet.totalMinutes),
        sheet.returnReason,
      )}
    >
      <RecordStatusPill record={sheet} />
      {hasTotals && sheet.overtimeMinutes > 0 && (
        <StatusPill
          tone="caution"
          icon="clock-alert-outline"
          label={t('timesheets.overtimeAmount', {
            duration: format.toDuration(sheet.overtimeMinutes),
          })}
        />
      )}
    </ListRow>
  );
};

export default TimesheetRow;
