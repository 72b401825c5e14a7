import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import { recordAudits } from '../audit/recordAudit.js';
import { Calendar } from './Calendar.js';
import { findFirstOpenDates } from './changeTarget.js';
import { getYearFrom } from './checkProposal.js';
import { loadCoverage } from './coverage.js';
import { findConcurrentIds } from './doubleBookings.js';
import { loadOccurrences } from './loadOccurrences.js';
import { loadManySeries, updateManySeries } from './series.js';
import { reassignFrom } from './seriesChanges.js';

async function loadComingOccurrences(context, from, where) {
  const occurrences = await loadOccurrences(context, getYearFrom(from), where);
  return occurrences.filter(
    ({ cancelled, date, end }) =>
      !cancelled && date >= from && end > context.now,
  );
}

/**
 * Reassigns the visits of a moved caseload from its `startDate` on, and adds the
 * counts to `result`. An assignment stays, and so needs cover, if it would
 * double-book `toStaffId` or has a client outside their caseload.
 */
export async function transferAssignments(context, transfer) {
  const { orgStore, organization, today } = context;
  const { fromStaffId, toStaffId, clientIds, startDate, result } = transfer;
  const calendar = new Calendar(organization.timezone);
  const from = max([startDate, today]);
  const planned = await loadComingOccurrences(context, from, {
    staffId: fromStaffId,
    clientIds: { includesAny: clientIds },
  });
  const conflictingIds = findConcurrentIds(
    planned,
    await loadComingOccurrences(context, from, { staffId: toStaffId }),
  );
  const isCovered = await loadCoverage(context, [{ staffId: toStaffId }]);
  const isReassignable = occurrence =>
    !conflictingIds.has(occurrence.id) &&
    occurrence.clientIds.every(id => isCovered(toStaffId, id, occurrence.date));

  const plannedById = groupBy(planned, 'assignmentId');
  const assignments = await orgStore.assignments.findAll({
    where: { id: { in: Object.keys(plannedById) } },
    sort: 'id',
    forUpdate: true,
  });
  const seriesList = await loadManySeries(context, assignments);
  const openDates = await findFirstOpenDates(context, calendar, seriesList);

  const changes = [];
  let uncoveredCount = 0;
  for (const stored of seriesList) {
    const fromDate = max([from, openDates.get(stored.id)]);
    const unworked = plannedById[stored.id].filter(
      each => each.ruleDate >= fromDate,
    );
    if (!unworked.every(isReassignable)) {
      uncoveredCount += 1;
    } else if (unworked.length > 0) {
      const series = reassignFrom(stored, fromDate, transfer);
      changes.push({ stored, series });
    }
  }
  await updateManySeries(context, changes);
  await recordAudits(
    context,
    changes.map(({ series }) => ({
      action: 'assignment.update',
      recordId: series.id,
    })),
  );
  result.movedAssignmentCount = changes.length;
  result.uncoveredAssignmentCount = uncoveredCount;
}
