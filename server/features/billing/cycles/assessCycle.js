import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { assessVisits } from '../../../../rules/billing/holds.js';
import { findOverlappingIds } from '../../../../rules/billing/overlaps.js';
import { addToTotals, createTotals } from '../../../../rules/billing/totals.js';
import { isDischargedBefore } from '../../../../rules/clientDetails.js';
import { listDates } from '../../../../rules/occurrences.js';
import { overlapFields } from '../../../../rules/shiftOverlap.js';
import { loadLedger } from '../loadLedger.js';
import {
  createNearbyShiftFilter,
  readUnbilledVisits,
  selectVisits,
} from '../unbilledVisits.js';
import { readClaimClients } from './subscribers.js';

/** Both shifts of an overlap are flagged. One whose log was voided doesn't count. */
async function readOverlappingIds(context, selection) {
  const flaggedShifts = await context.orgStore.shifts.findAll({
    where: {
      ...createNearbyShiftFilter(context, selection),
      status: 'flagged',
      effectiveEnd: { ne: null },
    },
    fields: [...overlapFields, 'logStatus'],
  });
  return findOverlappingIds(
    flaggedShifts.filter(shift => !selection.isVoided(shift)),
  );
}

/** Returns `addFacts(visits)`, which adds what `assessVisits` needs to each, in place. */
async function createFactLoader(context, selection) {
  const { orgStore, organization } = context;
  const services = keyBy(await orgStore.services.findAll(), 'id');
  const overlappingIds = await readOverlappingIds(context, selection);
  const clientsById = new Map();

  return async function addFacts(visits) {
    const newClientIds = uniq(visits.map(visit => visit.clientId)).filter(
      id => !clientsById.has(id),
    );
    for (const client of await readClaimClients(context, newClientIds)) {
      clientsById.set(client.id, pick(client, 'missingFields', 'dischargedOn'));
    }
    const logs = await orgStore.serviceLogs.findAll({
      where: { id: { in: visits.flatMap(visit => visit.logId ?? []) } },
      fields: ['evvStatus'],
    });
    const evvStatuses = new Map(logs.map(log => [log.id, log.evvStatus]));
    const releases = await orgStore.holdReleases.findAll({
      where: { shiftId: { in: visits.map(visit => visit.id) } },
    });
    const releasesByShift = groupBy(releases, 'shiftId');
    return visits.map(visit =>
      Object.assign(visit, {
        needsEvv:
          organization.evvEnabled && services[visit.serviceId].evvRequired,
        evvStatus: evvStatuses.get(visit.logId) ?? 'not_sent',
        overlaps: overlappingIds.has(visit.id),
        missingClientFields: clientsById.get(visit.clientId).missingFields,
        isAfterDischarge: isDischargedBefore(
          clientsById.get(visit.clientId),
          visit.serviceDate,
        ),
        releases: keyBy(releasesByShift[visit.id], 'code'),
      }),
    );
  };
}

/** Moves each batch's last date to the next batch, which may have more of it. */
async function* keepDatesTogether(batches) {
  let lastDateVisits = [];
  for await (const batch of batches) {
    const visits = [...lastDateVisits, ...batch];
    const lastDate = visits.at(-1)?.serviceDate;
    lastDateVisits = visits.filter(visit => visit.serviceDate === lastDate);
    yield visits.filter(visit => visit.serviceDate !== lastDate);
  }
  yield lastDateVisits;
}

/** Yields batches of `assessVisits` results for an open cycle, carried visits first. */
export async function* assessCycle(context, { periodStart, periodEnd }) {
  const selection = await selectVisits(
    context,
    listDates(periodStart, periodEnd),
    { to: periodStart },
  );
  const { ledger } = await loadLedger(context, selection);
  const addFacts = await createFactLoader(context, selection);
  const batches = readUnbilledVisits(context, selection);
  for await (const visits of keepDatesTogether(batches)) {
    yield assessVisits(await addFacts(visits), ledger);
  }
}

/** Totals an open cycle. `onBatch(assessments)` is awaited for each batch. */
export async function summarizeOpenCycle(context, cycle, onBatch) {
  const summary = {
    ...createTotals(),
    visitCount: 0,
    heldCount: 0,
    heldCents: 0,
    holdCounts: {},
  };
  for await (const assessments of assessCycle(context, cycle)) {
    for (const { lines, holds, isHeld } of assessments) {
      if (isHeld) {
        summary.heldCount += 1;
        summary.heldCents += sumBy(lines, 'amountCents');
      } else {
        summary.visitCount += 1;
        addToTotals(summary, lines);
      }
      for (const { code } of holds.filter(hold => !hold.release)) {
        summary.holdCounts[code] = (summary.holdCounts[code] ?? 0) + 1;
      }
    }
    await onBatch?.(assessments);
  }
  return summary;
}
