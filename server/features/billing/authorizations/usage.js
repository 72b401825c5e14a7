import max from 'lodash/max.js';
import min from 'lodash/min.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  getAuthorizationUsage,
  needsAttention,
} from '../../../../rules/billing/authorizations.js';
import { limits } from '../../../../rules/limits.js';
import { listDates } from '../../../../rules/occurrences.js';
import { addDays } from '../../../../rules/time.js';
import { findOccurrences } from '../../schedule/occurrences.js';
import { loadLedger } from '../loadLedger.js';
import { loadLockedDates } from '../lockedPeriods.js';
import { readUnbilledVisits, selectVisits } from '../unbilledVisits.js';

const listClientIds = authorizations =>
  uniq(authorizations.map(each => each.clientId));

function recordVisits(ledger, visits) {
  for (const visit of visits) {
    ledger.recordLines(ledger.priceVisit(visit).map(part => part.line));
  }
}

/** Loads a ledger with every visit under `authorizations`, billed or not. */
export async function loadUsedUnits(context, authorizations) {
  // The day before the first start may have a visit that runs past midnight.
  const from = addDays(min(authorizations.map(each => each.startDate)), -1);
  const lastEndDate = max(authorizations.map(each => each.endDate));
  const to = max([from, min([lastEndDate, context.today])]);
  const isLocked = await loadLockedDates(context);
  const openDates = listDates(from, to).filter(date => !isLocked(date));
  const selection = await selectVisits(context, openDates, { from, to });
  const filter = { clientId: { in: listClientIds(authorizations) } };
  const { ledger, setup } = await loadLedger(context, selection, filter);
  for await (const visits of readUnbilledVisits(context, selection, filter)) {
    recordVisits(ledger, visits);
  }
  return { ledger, setup };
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

function addUsage({ today }, { ledger, setup }, authorizations) {
  const getKey = ({ clientId, serviceId }, date) => clientId + serviceId + date;
  const startKeys = new Set(
    setup.authorizations.map(each => getKey(each, each.startDate)),
  );
  return authorizations.map(authorization => {
    const isRenewed = startKeys.has(
      getKey(authorization, addDays(authorization.endDate, 1)),
    );
    const usage = getAuthorizationUsage(
      { ...authorization, isRenewed },
      ledger.getUsedUnits(authorization.id),
      today,
    );
    return { ...authorization, ...usage };
  });
}

/** Adds `usedUnits`, `scheduledUnits`, `leftUnits`, `runOutDate` and `status`. */
export async function addFullUsage(context, authorizations) {
  if (authorizations.length === 0) {
    return [];
  }
  const { ledger, setup } = await loadUsedUnits(context, authorizations);
  const withUsage = addUsage(context, { ledger, setup }, authorizations);
  const occurrences = await findPlannedOccurrences(context, authorizations);
  recordPlannedVisits(context, ledger, occurrences);
  return withUsage.map(each => ({
    ...each,
    scheduledUnits: ledger.getUsedUnits(each.id) - each.usedUnits,
  }));
}

/** Returns the caller's current authorizations that are about to run out or expire. */
export async function findAuthorizationsAtRisk(context, filter) {
  const { store, today } = context;
  const authorizations = await store.authorizations.findAll({
    where: { ...filter, startDate: { lte: today }, endDate: { gte: today } },
    sort: 'endDate',
  });
  if (authorizations.length === 0) {
    return [];
  }
  const usedUnits = await loadUsedUnits(context, authorizations);
  return addUsage(context, usedUnits, authorizations).filter(needsAttention);
}
