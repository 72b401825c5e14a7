import CounterRow from '../../../components/common/CounterRow';
import { TIMESHEET_ICON } from '../timesheetType';

const PendingTimesheetsRow = () => (
  <CounterRow
    counter="timesheetsToApprove"
    labelKey="timesheets.pending"
    icon={TIMESHEET_ICON}
    tone="notice"
    screen="Timesheets"
    params={{ tab: 'approvals' }}
  />
);

export default PendingTimesheetsRow;
