import keyBy from 'lodash/keyBy.js';
import {
  APPROVAL_DUE_MINUTES,
  exceptionKinds,
  getExceptionKinds,
  LOG_DUE_MINUTES,
} from '../../../rules/shiftReview.js';
import { addMinutes } from '../../../rules/time.js';
import { createCaseloadFilter } from '../../store/scopes.js';
import { createClientNameFilter } from '../clients/queries.js';

const ruleFields = [
  'status',
  'flags',
  'manual',
  'confirmedAt',
  'corrections',
  'hasPendingCorrection',
  'effectiveStart',
  'effectiveEnd',
  'logStatus',
];

/**
 * Returns `createFilter(kinds)`, which matches the shifts with those exceptions,
 * and `addKinds(shift)`. Every alternative has an index, so the only settled shifts
 * that are read are the cancelled ones.
 */
async function loadExceptions({ orgStore, now }, scope) {
  const rejectedLogs = await orgStore.serviceLogs.findAll({
    where: { ...scope, evvStatus: 'rejected' },
    fields: ['shiftId'],
  });
  const rejectedByShiftId = keyBy(rejectedLogs, 'shiftId');
  function addKinds(shift) {
    const rejectedLogId = rejectedByShiftId[shift.id]?.id ?? null;
    const kinds = getExceptionKinds({ ...shift, rejectedLogId }, now);
    return { ...shift, rejectedLogId, kinds };
  }
  const createAgeFilter = minutes => ({ lte: addMinutes(now, -minutes) });
  const unusualShifts = await orgStore.shifts.findAll({
    where: {
      ...scope,
      or: [
        {
          logStatus: { in: ['none', 'draft', 'submitted'] },
          effectiveStart: createAgeFilter(LOG_DUE_MINUTES),
          minutes: 0,
        },
        { status: 'flagged', confirmedAt: null },
        { hasPendingCorrection: true },
        { id: { in: Object.keys(rejectedByShiftId) } },
      ],
    },
    fields: ruleFields,
  });
  const exceptions = unusualShifts.map(addKinds);
  // Late logs can number thousands, so the database matches those of other shifts.
  const createLateLogFilter = (logStatuses, dueMinutes) => ({
    logStatus: { in: logStatuses },
    effectiveEnd: createAgeFilter(dueMinutes),
    minutes: { gt: 0 },
  });
  const lateLogFilters = {
    no_log: createLateLogFilter(['none'], LOG_DUE_MINUTES),
    unapproved: createLateLogFilter(
      ['draft', 'submitted'],
      APPROVAL_DUE_MINUTES,
    ),
  };

  function createFilter(kinds) {
    const ids = exceptions
      .filter(shift => shift.kinds.some(kind => kinds.includes(kind)))
      .map(shift => shift.id);
    return {
      ...scope,
      or: [
        { id: { in: ids } },
        ...kinds.flatMap(kind => lateLogFilters[kind] ?? []),
      ],
    };
  }
  return { createFilter, addKinds };
}

export async function countExceptions(context) {
  const scope = createCaseloadFilter(context.actor);
  const { createFilter } = await loadExceptions(context, scope);
  return context.orgStore.shifts.count(createFilter(exceptionKinds));
}

/** Returns a page of shifts, oldest first, and the `counts` of each kind. */
export async function listExceptions(context) {
  const { store, orgStore, actor, query } = context;
  const nameFilter = await createClientNameFilter(store, query.q);
  const { createFilter, addKinds } = await loadExceptions(context, {
    and: [createCaseloadFilter(actor), nameFilter],
  });
  // Given this filter and a sort, PostgreSQL would walk every shift in order.
  const matches = await orgStore.shifts.findAll({
    where: createFilter(query.kind ? [query.kind] : exceptionKinds),
    fields: [],
  });
  const page = await orgStore.shifts.list({
    ...query,
    where: { id: { in: matches.map(shift => shift.id) } },
    sort: 'effectiveStart',
  });
  const counts = {};
  for (const kind of exceptionKinds) {
    counts[kind] = await orgStore.shifts.count(createFilter([kind]));
  }
  // A colleague may have settled a shift between the queries.
  const items = page.items
    .map(addKinds)
    .filter(({ kinds }) => kinds.length > 0);
  return { ...page, items, counts };
}
