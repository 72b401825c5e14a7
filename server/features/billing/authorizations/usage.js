import max from 'lodash/max.js';
import min from 'lodash/min.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { getAuthorizationUsage } from '../../../../rules/billing/authorizations.js';
import { limits } from '../../../../rules/limits.js';
import { listDates } from '../../../../rules/occurrences.js';
import { addDays } from '../../../../rules/time.js';
import { findOccurrences } from '../../schedule/occurrences.js';
import { loadLedger } from '../loadLedger.js';
import { loadLockedDates } from '../lockedPeriods.js';
import { readUnbilledVisits, selectVisits } from '../unbilledVisits.js';

const listClientIds = authorizations =>
  uniq(authorizations.map(each => each.clientId));

export const createClientFilter = authorizations => ({
  clientId: { in: listClientIds(authorizations) },
});

function recordVisits(ledger, visits) {
  for (const visit of visits) {
    ledger.recordLines(ledger.priceVisit(visit).map(part => part.line));
  }
}

/** Loads a ledger with the billed units, and the `selection` of unbilled visits. */
export async function loadBilledUnits(context, authorizations) {
  // The day before the first start may have a visit that runs past midnight.
  const from = addDays(min(authorizations.map(each => each.startDate)), -1);
  const lastEndDate = max(authorizations.map(each => each.endDate));
  const to = max([from, min([lastEndDate, context.today])]);
  const isLocked = await loadLockedDates(context);
  const openDates = listDates(from, to).filter(date => !isLocked(date));
  const selection = await selectVisits(context, openDates, { from, to });
  const options = {
    clientFilter: createClientFilter(authorizations),
    usageFrom: min(authorizations.map(each => each.endDate)),
  };
  return { ...(await loadLedger(context, selection, options)), selection };
}

export async function recordUnbilledVisits(
  context,
  { ledger, selection },
  authorizations,
) {
  const filter = createClientFilter(authorizations);
  for await (const visits of readUnbilledVisits(context, selection, filter)) {
    recordVisits(ledger, visits);
  }
}

/** Loads a ledger with every visit under `authorizations`, billed or not. */
export async function loadUsedUnits(context, authorizations) {
  const units = await loadBilledUnits(context, authorizations);
  await recordUnbilledVisits(context, units, authorizations);
  return units;
}

/** Returns the occurrences from today to the last end date, for a year at most. */
export function findPlannedOccurrences(context, authorizations) {
  const { today } = context;
  const lastEndDate = max([today, ...authorizations.map(each => each.endDate)]);
  return findOccurrences(context, {
    from: today,
    to: min([lastEndDate, addDays(today, limits.scheduleRangeDays - 1)]),
    clientIds: listClientIds(authorizations),
  });
}

/** Records the `occurrences` yet to start. Staff who share a group count once. */
export function recordPlannedVisits({ now }, ledger, occurrences) {
  const visits = occurrences
    .filter(({ serviceId, start }) => serviceId && start > now)
    .flatMap(occurrence =>
      occurrence.clientIds.map(clientId => ({
        id: `${occurrence.groupId ?? occurrence.id} ${clientId}`,
        clientId,
        serviceId: occurrence.serviceId,
        effectiveStart: occurrence.start,
        effectiveEnd: occurrence.end,
        groupSize: occurrence.clientIds.length,
      })),
    );
  recordVisits(ledger, uniqBy(visits, 'id'));
}

/** Returns `getUsage(authorization, usedUnits)`, which knows of renewals in `setup`. */
export function createUsageReader({ today }, setup) {
  const getKey = ({ clientId, serviceId }, date) => clientId + serviceId + date;
  const startKeys = new Set(
    setup.authorizations.map(each => getKey(each, each.startDate)),
  );
  return function getUsage(authorization, usedUnits) {
    const isRenewed = startKeys.has(
      getKey(authorization, addDays(authorization.endDate, 1)),
    );
    return getAuthorizationUsage(
      { ...authorization, isRenewed },
      usedUnits,
      today,
    );
  };
}

/** Adds `usedUnits`, `scheduledUnits`, `leftUnits`, `runOutDate` and `status`. */
export async function addFullUsage(context, authorizations) {
  if (authorizations.length === 0) {
    return [];
  }
  const { ledger, setup } = await loadUsedUnits(context, authorizations);
  const getUsage = createUsageReader(context, setup);
  const withUsage = authorizations.map(each => ({
    ...each,
    ...getUsage(each, ledger.getUsedUnits(each.id)),
  }));
  const occurrences = await findPlannedOccurrences(context, authorizations);
  recordPlannedVisits(context, ledger, occurrences);
  return withUsage.map(each => ({
    ...each,
    scheduledUnits: ledger.getUsedUnits(each.id) - each.usedUnits,
  }));
}
