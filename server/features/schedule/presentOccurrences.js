import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import {
  getOccurrenceId,
  getOccurrenceStatus,
} from '../../../rules/occurrences.js';
import { findByIds } from '../../store/findByIds.js';
import { findUncancelledShifts } from '../shifts/queries.js';
import { loadCoverage } from './coverage.js';
import { collectClientIds, filterClients } from './loadOccurrences.js';

/** What coworkers on a roster may know of a shift: no locations and no flags. */
export const rosterShiftFields = [
  'assignmentId',
  'occurrenceStart',
  'clientId',
  'staffId',
  'staffName',
  'effectiveStart',
  'effectiveEnd',
];

async function loadShiftsByOccurrenceId({ orgStore }, occurrences) {
  const members = occurrences.flatMap(each => [each, ...each.coworkers]);
  const starts = members.map(member => member.occurrenceStart);
  const shifts = await findUncancelledShifts(orgStore.shifts, {
    where: {
      assignmentId: {
        in: [...new Set(members.map(each => each.assignmentId))],
      },
      occurrenceStart: { gte: min(starts), lte: max(starts) },
    },
    fields: rosterShiftFields,
  });
  return groupBy(shifts, getOccurrenceId);
}

async function loadAbsenceKeys({ orgStore }, occurrences) {
  const groupIds = occurrences.flatMap(({ groupId }) => groupId ?? []);
  const absences = await orgStore.absences.findAll({
    where: { groupId: { in: groupIds } },
    fields: ['groupId', 'clientId'],
  });
  return new Set(absences.map(each => each.groupId + each.clientId));
}

const getStaffTimeKey = record => record.staffId + getOccurrenceId(record);

async function loadStaffTimesByKey({ orgStore }, occurrences) {
  const groups = occurrences.filter(({ groupId }) => groupId);
  if (groups.length === 0) {
    return {};
  }
  const starts = groups.map(group => group.occurrenceStart);
  const staffTimes = await orgStore.staffTimes.findAll({
    where: {
      assignmentId: { in: [...new Set(groups.map(each => each.assignmentId))] },
      occurrenceStart: { gte: min(starts), lte: max(starts) },
    },
    fields: [
      'staffId',
      'assignmentId',
      'occurrenceStart',
      'effectiveStart',
      'effectiveEnd',
      'running',
    ],
  });
  return keyBy(staffTimes, getStaffTimeKey);
}

/** Relief staff also see the name on a coming visit that their caseload will cover. */
function hideUnreadableClients({ actor, today }, occurrences, isCovered) {
  const caseloadIds = new Set(actor.clientIds);
  return filterClients(
    occurrences,
    (clientId, { staffId, date }) =>
      actor.role === 'admin' ||
      caseloadIds.has(clientId) ||
      (staffId === actor.id &&
        date > today &&
        isCovered(staffId, clientId, date)),
  );
}

/** Narrows `loadOccurrences`' result to the caller's clients, and adds what happened. */
export async function presentOccurrences(context, loadedOccurrences) {
  const isCovered = await loadCoverage(context, loadedOccurrences);
  const occurrences = hideUnreadableClients(
    context,
    loadedOccurrences,
    isCovered,
  );
  if (occurrences.length === 0) {
    return [];
  }
  const clientsById = await findByIds(
    context.orgStore.clients,
    collectClientIds(occurrences),
    ['displayName'],
  );
  const shiftsById = await loadShiftsByOccurrenceId(context, occurrences);
  const absenceKeys = await loadAbsenceKeys(context, occurrences);
  const staffTimesByKey = await loadStaffTimesByKey(context, occurrences);

  // The occurrences belong to this request, and copying thousands of them is slow.
  for (const occurrence of occurrences) {
    const { staffId, clientIds, groupId, date } = occurrence;
    occurrence.clients = clientIds.map(id => clientsById[id]);
    occurrence.shifts = [occurrence, ...occurrence.coworkers]
      .flatMap(({ id }) => shiftsById[id] ?? [])
      .filter(shift => clientIds.includes(shift.clientId));
    occurrence.absentClientIds = clientIds.filter(id =>
      absenceKeys.has(groupId + id),
    );
    occurrence.staffTime =
      (groupId && staffTimesByKey[getStaffTimeKey(occurrence)]) ?? null;
    occurrence.status = getOccurrenceStatus(occurrence, context.now);
    occurrence.needsCover =
      ['upcoming', 'late'].includes(occurrence.status) &&
      staffId !== null &&
      !clientIds.every(id => isCovered(staffId, id, date));
  }
  return occurrences;
}
