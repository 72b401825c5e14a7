// A `selection` is the visits that start on `dates`, which no locked cycle
// covers, and the `carriedVisits` rows of locked ones. `from` and `to` span both.
// `isVoided(shift)` tells whether a shift's log was voided and not replaced.
import chunk from 'lodash/chunk.js';
import countBy from 'lodash/countBy.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import { addDays } from '../../../rules/time.js';
import {
  createDayRangeFilter,
  createRangeFilter,
} from '../../store/filters.js';
import { readBatches } from '../../store/readPages.js';

const BATCH_SIZE = 2000;
// Reaches group members and overlaps across midnight, and the shifts whose
// `serviceDate` was set under an earlier time zone.
const MARGIN_DAYS = 2;

const visitFields = [
  'clientId',
  'serviceId',
  'groupId',
  'serviceDate',
  'effectiveStart',
  'effectiveEnd',
  'logId',
  'logStatus',
  'manual',
  'confirmedAt',
  'hasPendingCorrection',
];

// A visit that didn't happen is corrected to zero minutes.
export const hasWorkedTime = {
  or: [{ minutes: { gt: 0 } }, { effectiveEnd: null }],
};

async function readShiftIds(repository, where) {
  const rows = await repository.findAll({ where, fields: ['shiftId'] });
  return new Set(rows.map(row => row.shiftId));
}

const addMargin = ({ from, to }) => ({
  from: addDays(from, -MARGIN_DAYS),
  to: addDays(to, MARGIN_DAYS),
});

/** `carriedRange` bounds the service dates of the carried visits to include. */
export async function selectVisits({ orgStore }, dates, carriedRange) {
  const carriedVisits = await orgStore.carriedVisits.findAll({
    where: createRangeFilter('serviceDate', carriedRange),
    fields: ['serviceDate'],
    sort: 'serviceDate',
  });
  const allDates = [
    carriedRange.to,
    ...dates,
    ...carriedVisits.map(visit => visit.serviceDate),
  ];
  const range = { from: min(allDates), to: max(allDates) };
  const voidedIds = await readShiftIds(orgStore.serviceLogs, {
    ...createRangeFilter('serviceDate', addMargin(range)),
    voidedAt: { ne: null },
  });
  const isVoided = shift =>
    shift.logStatus === 'none' && voidedIds.has(shift.id);
  return { ...range, dates, carriedVisits, isVoided };
}

export const createNearbyShiftFilter = ({ organization }, range) =>
  createDayRangeFilter(
    'effectiveStart',
    addMargin(range),
    organization.timezone,
  );

const createDatesFilter = (context, { dates, to }) => ({
  ...createNearbyShiftFilter(context, { from: dates[0] ?? to, to }),
  serviceDate: { in: dates },
});

async function* readShiftBatches(context, selection, filter) {
  const { shifts } = context.orgStore;
  const buildQuery = where => ({
    where: { ...hasWorkedTime, ...filter, ...where },
    fields: visitFields,
    sort: 'effectiveStart',
  });
  for (const visits of chunk(selection.carriedVisits, BATCH_SIZE)) {
    yield await shifts.findAll(
      buildQuery({ id: { in: visits.map(({ id }) => id) } }),
    );
  }
  const datesQuery = buildQuery(createDatesFilter(context, selection));
  yield* readBatches(
    page => shifts.list({ ...datesQuery, ...page }),
    BATCH_SIZE,
  );
}

/**
 * Yields, in batches and oldest first, the selection's shifts that match
 * `filter`, each with its `groupSize`. It skips those that are billed or voided.
 */
export async function* readUnbilledVisits(context, selection, filter = {}) {
  const { billingLines, shifts } = context.orgStore;
  const billedIds = await readShiftIds(billingLines, {
    visitDate: { in: selection.dates },
  });
  const groupMembers = await shifts.aggregate({
    where: {
      ...createNearbyShiftFilter(context, selection),
      ...hasWorkedTime,
      groupId: { ne: null },
    },
    groupBy: ['groupId', 'clientId'],
  });
  const groupSizes = countBy(groupMembers, 'groupId');
  const isUnbilled = shift =>
    !billedIds.has(shift.id) && !selection.isVoided(shift);

  for await (const batch of readShiftBatches(context, selection, filter)) {
    yield batch
      .filter(isUnbilled)
      .map(shift =>
        Object.assign(shift, { groupSize: groupSizes[shift.groupId] ?? 1 }),
      );
  }
}

/**
 * Returns rows of `{ clientId, serviceId, count, minutes }` that cover every
 * shift of the selection, billed and voided ones included.
 */
export async function sumSelectedVisits(context, selection, filter) {
  const sumShifts = where =>
    context.orgStore.shifts.aggregate({
      where: { ...filter, ...where, minutes: { gt: 0 } },
      groupBy: ['clientId', 'serviceId'],
      sum: ['minutes'],
    });
  return [
    ...(await sumShifts({
      id: { in: selection.carriedVisits.map(visit => visit.id) },
    })),
    ...(await sumShifts(createDatesFilter(context, selection))),
  ];
}
