import countBy from 'lodash/countBy.js';
import keyBy from 'lodash/keyBy.js';
import {
  APPROVAL_DUE_MINUTES,
  getExceptionKinds,
  LOG_DUE_MINUTES,
} from '../../../rules/shiftReview.js';
import { addMinutes } from '../../../rules/time.js';
import { createCaseloadFilter } from '../../store/scopes.js';
import { createClientNameFilter } from '../clients/queries.js';
import { notCancelledFilter } from '../shifts/queries.js';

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

/** Returns `{ id, kinds, rejectedLogId }` for each shift with an exception. */
async function findExceptions({ orgStore, actor, now }, filter = {}) {
  const scope = { and: [createCaseloadFilter(actor), filter] };
  const rejectedLogs = await orgStore.serviceLogs.findAll({
    where: { ...scope, evvStatus: 'rejected' },
    fields: ['shiftId'],
  });
  const rejectedByShiftId = keyBy(rejectedLogs, 'shiftId');
  const createAgeFilter = minutes => ({
    effectiveStart: { lte: addMinutes(now, -minutes) },
  });
  // Every alternative has an index, so settled shifts are never read.
  const unsettledShifts = await orgStore.shifts.findAll({
    where: {
      ...scope,
      or: [
        {
          logStatus: 'none',
          ...createAgeFilter(LOG_DUE_MINUTES),
          ...notCancelledFilter,
        },
        {
          logStatus: { in: ['draft', 'submitted'] },
          ...createAgeFilter(APPROVAL_DUE_MINUTES),
        },
        { status: 'flagged', confirmedAt: null },
        { hasPendingCorrection: true },
        { id: { in: Object.keys(rejectedByShiftId) } },
      ],
    },
    fields: ruleFields,
  });
  return unsettledShifts
    .map(shift => {
      const rejectedLogId = rejectedByShiftId[shift.id]?.id ?? null;
      const kinds = getExceptionKinds({ ...shift, rejectedLogId }, now);
      return { id: shift.id, kinds, rejectedLogId };
    })
    .filter(({ kinds }) => kinds.length > 0);
}

export const countExceptions = async context =>
  (await findExceptions(context)).length;

/** Returns a page of shifts, oldest first, and the `counts` of each kind. */
export async function listExceptions(context) {
  const { store, orgStore, query } = context;
  const exceptions = await findExceptions(
    context,
    await createClientNameFilter(store, query.q),
  );
  const selectedById = keyBy(
    exceptions.filter(({ kinds }) => !query.kind || kinds.includes(query.kind)),
    'id',
  );
  const page = await orgStore.shifts.list({
    ...query,
    where: { id: { in: Object.keys(selectedById) } },
    sort: 'effectiveStart',
  });
  return {
    ...page,
    items: page.items.map(shift => ({ ...shift, ...selectedById[shift.id] })),
    counts: countBy(exceptions.flatMap(({ kinds }) => kinds)),
  };
}
