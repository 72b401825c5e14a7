import { haveTimesChanged } from '../../../rules/shiftTimes.js';
import { reconcileWeek, recordShiftHours } from './adjustments.js';
import { entryRoutes } from './entryRoutes.js';
import { createMissedPayrollFilter } from './payrollPeriods.js';
import { timesheetRoutes } from './routes.js';
import { timesheetTables } from './tables.js';

export default {
  tables: timesheetTables,
  routes: [...timesheetRoutes, ...entryRoutes],
  listeners: {
    'shift.changed': async (context, { shift, previous }) => {
      const hasNewTimes = !previous || haveTimesChanged(previous, shift);
      if (shift.effectiveEnd && hasNewTimes) {
        await recordShiftHours(context, { shift, previous });
      }
    },
    'staffTime.changed': (context, { staffTime, previous }) =>
      recordShiftHours(context, { shift: staffTime, previous }),
    // A returned sheet follows its shifts again, so its adjustments are undone.
    'timesheet.transitioned': async (context, { record, action }) => {
      if (action === 'reject') {
        await reconcileWeek(context, record);
      }
    },
    'staff.changed': ({ orgStore }, { member }) =>
      orgStore.timesheets.updateWhere(
        { staffId: member.id, reviewerId: { ne: member.approverId } },
        { reviewerId: member.approverId },
      ),
  },
  counters: {
    timesheetsToApprove: {
      permission: 'timesheet-approve',
      count: ({ store, actor }) =>
        store.timesheets.count({
          status: 'submitted',
          staffId: { ne: actor.id },
        }),
    },
    missedPayrollWeeks: {
      permission: 'timesheet-approve',
      count: async context =>
        context.store.timesheets.count(
          await createMissedPayrollFilter(context),
        ),
    },
  },
};
