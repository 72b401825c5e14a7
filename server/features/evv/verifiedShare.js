import keyBy from 'lodash/keyBy.js';
import rangeRight from 'lodash/rangeRight.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import moment from 'moment-timezone';
import { getMonthEnd } from '../../../rules/time.js';
import { createRangeFilter } from '../../store/filters.js';
import { findByIds } from '../../store/findByIds.js';
import { createCaseloadFilter } from '../../store/scopes.js';

const MONTH_COUNT = 6;

// A visit is verified if the device captured both ends and nobody changed them.
// The index `shifts_edited` has the same condition.
const hasManualEdit = {
  or: [
    { manual: true },
    { clockOutLat: null },
    { adjustedClockInAt: { ne: null } },
    { adjustedClockOutAt: { ne: null } },
  ],
};

/** Returns `{ [groupField], visitCount, verifiedCount }` for each group. */
async function countVisits({ orgStore }, where, groupField) {
  const groupBy = [groupField];
  const totals = await orgStore.shifts.aggregate({ where, groupBy });
  const edited = await orgStore.shifts.aggregate({
    where: { ...where, ...hasManualEdit },
    groupBy,
  });
  const editedByGroup = keyBy(edited, groupField);
  return totals.map(({ count, ...group }) => ({
    ...group,
    visitCount: count,
    verifiedCount: count - (editedByGroup[group[groupField]]?.count ?? 0),
  }));
}

/** Counts the recent `months`, and each staff member's visits in `query.month`. */
export async function readVerifiedShare(context) {
  const { orgStore, actor, today, query } = context;
  const months = rangeRight(MONTH_COUNT).map(offset =>
    moment.utc(today).subtract(offset, 'months').format('YYYY-MM'),
  );
  const services = await orgStore.services.findAll({
    where: { evvRequired: true },
    fields: [],
  });
  const createFilter = (firstMonth, lastMonth) => ({
    ...createCaseloadFilter(actor),
    ...createRangeFilter('serviceDate', {
      from: `${firstMonth}-01`,
      to: getMonthEnd(`${lastMonth}-01`),
    }),
    serviceId: { in: services.map(service => service.id) },
    minutes: { gt: 0 },
  });

  const days = await countVisits(
    context,
    createFilter(months[0], months.at(-1)),
    'serviceDate',
  );
  const monthCounts = months.map(month => {
    const monthDays = days.filter(day => day.serviceDate.startsWith(month));
    return {
      month,
      visitCount: sumBy(monthDays, 'visitCount'),
      verifiedCount: sumBy(monthDays, 'verifiedCount'),
    };
  });
  const month =
    query.month ??
    monthCounts.findLast(({ visitCount }) => visitCount > 0)?.month ??
    months.at(-1);
  const staff = await countVisits(
    context,
    createFilter(month, month),
    'staffId',
  );
  const membersById = await findByIds(
    orgStore.staff,
    staff.map(counts => counts.staffId),
    ['displayName'],
  );
  return {
    month,
    months: monthCounts,
    staff: sortBy(
      staff.map(counts => ({
        ...counts,
        staffName: membersById[counts.staffId].displayName,
      })),
      [counts => counts.verifiedCount / counts.visitCount, 'staffName'],
    ),
  };
}
