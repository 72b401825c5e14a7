// The first payroll file that takes a week fixes the week's `payrollDate`. A file
// holds the weeks whose date is in its period, so no two periods share one.
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import { createRangeFilter } from '../../store/filters.js';

const isUnexported = { status: 'approved', payrollDate: null };

/** Matches the approved weeks that no file has, though payroll has passed them. */
export async function createMissedPayrollFilter({ orgStore }) {
  const { payrollPeriods } = orgStore;
  const first = await payrollPeriods.find({}, { sort: 'periodStart' });
  if (!first) {
    return { id: { in: [] } };
  }
  const last = await payrollPeriods.find(
    {},
    { sort: 'periodEnd', direction: 'desc' },
  );
  return {
    ...isUnexported,
    weekStart: { gte: first.periodStart, lte: last.periodEnd },
  };
}

/** Assigns to `period` the caller's unexported weeks in it, and earlier missed ones. */
export async function assignPayrollDates(context, period) {
  const { store, orgStore, today } = context;
  await orgStore.acquireLock('payroll');
  const sheets = await store.timesheets.findAll({
    where: {
      ...isUnexported,
      weekStart: { lte: period.to },
      or: [
        createRangeFilter('weekStart', period),
        await createMissedPayrollFilter(context),
      ],
    },
    fields: ['weekStart'],
  });
  await orgStore.timesheets.updateMany(
    sheets.map(({ id, weekStart }) => ({
      id,
      payrollDate: max([weekStart, period.from]),
    })),
    ['payrollDate'],
  );
  await orgStore.payrollPeriods.insert({
    periodStart: period.from,
    periodEnd: min([period.to, today]),
  });
}
