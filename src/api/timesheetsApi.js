import { createQueryHook } from './createHooks';

export const useOwnWeekQuery = createQueryHook(
  'ownTimesheetWeek',
  date => ({ url: '/timesheets/week', params: { date } }),
  { isSaved: true },
);

export const useEntryQuery = createQueryHook('timesheetEntry', id => ({
  url: `/timesheet-entries/${id}`,
}));
