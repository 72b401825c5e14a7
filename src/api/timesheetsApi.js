import { createQueryHook } from './createHooks';
import { createRecordHook } from './createRestHooks';

export const useOwnWeekQuery = createQueryHook(
  'ownTimesheetWeek',
  date => ({ url: '/timesheets/week', params: { date } }),
  { isSaved: true },
);

export const useEntryQuery = createRecordHook(
  'timesheetEntry',
  '/timesheet-entries',
);
