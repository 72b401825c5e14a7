// A row is one visit of one person, a client or a staff member, with its outcome.
import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  countWorkedMinutes,
  getPlannedMinutes,
  isLateAt,
  joinClientNames,
} from '../../../rules/occurrences.js';
import { listWorkedSpans } from '../../../rules/staffTimes.js';

const joinUnique = (records, field) =>
  uniq(records.map(record => record[field])).join(', ');

/** Returns null while the person can still turn up. */
function getOutcome(occurrence, shifts, { isAbsent, isCovered }) {
  if (shifts.length > 0) {
    const arrivedAt = min(shifts.map(shift => shift.effectiveStart));
    return isLateAt(occurrence, arrivedAt) ? 'late' : 'onTime';
  }
  if (isAbsent) {
    return 'absent';
  }
  if (isCovered) {
    return 'covered';
  }
  if (occurrence.status === 'cancelled') {
    return 'cancelled';
  }
  return occurrence.status === 'missed' ? 'missed' : null;
}

function describeWork(shifts) {
  const isRunning = shifts.some(shift => !shift.effectiveEnd);
  return {
    shiftIds: shifts.map(shift => shift.id),
    arrivedAt: min(shifts.map(shift => shift.effectiveStart)) ?? null,
    leftAt:
      (!isRunning && max(shifts.map(shift => shift.effectiveEnd))) || null,
    workedMinutes: countWorkedMinutes(shifts),
  };
}

function toScheduledRow(occurrence, personId, shifts, circumstances) {
  const outcome = getOutcome(occurrence, shifts, circumstances);
  return {
    id: `${personId}:${occurrence.groupId ?? occurrence.id}`,
    personId,
    outcome,
    date: occurrence.date,
    serviceName: occurrence.serviceName,
    start: occurrence.start,
    end: occurrence.end,
    plannedMinutes: outcome === 'cancelled' ? 0 : getPlannedMinutes(occurrence),
    ...describeWork(shifts),
  };
}

/** A client who never joined a group that took place counts as absent. */
const toClientRows = occurrence =>
  occurrence.clients.map(({ id, displayName }) => {
    const shifts = occurrence.shifts.filter(shift => shift.clientId === id);
    const isAbsent =
      occurrence.absentClientIds.includes(id) || occurrence.status === 'done';
    return {
      ...toScheduledRow(occurrence, id, shifts, { isAbsent }),
      clientName: displayName,
      staffName: joinUnique(shifts, 'staffName') || occurrence.staffName,
    };
  });

function toStaffRow(occurrence) {
  const { staffId, staffName } = occurrence;
  const shifts = listWorkedSpans(occurrence);
  const isCovered = occurrence.shifts.length > 0;
  return {
    ...toScheduledRow(occurrence, staffId, shifts, { isCovered }),
    clientName: joinClientNames(occurrence),
    staffName,
  };
}

const toUnscheduledRows = (shifts, idField) =>
  Object.values(
    groupBy(shifts, shift => shift[idField] + (shift.groupId ?? shift.id)),
  ).map(visitShifts => ({
    id: visitShifts[0].id,
    personId: visitShifts[0][idField],
    outcome: 'unscheduled',
    date: visitShifts[0].serviceDate,
    serviceName: visitShifts[0].serviceName,
    start: null,
    end: null,
    plannedMinutes: 0,
    ...describeWork(visitShifts),
    clientName: joinUnique(visitShifts, 'clientName'),
    staffName: joinUnique(visitShifts, 'staffName'),
  }));

/** Returns the rows `by` client or staff for `visits`, and for `shifts` beyond them. */
export function buildAttendanceRows(by, visits, shifts) {
  // Of a group's several occurrences, a client's row follows the longest uncancelled one.
  const orderedVisits = sortBy(visits, [
    'cancelled',
    visit => -getPlannedMinutes(visit),
  ]);
  const scheduledRows = uniqBy(
    orderedVisits.flatMap(by === 'client' ? toClientRows : toStaffRow),
    'id',
  );
  const scheduledShiftIds = new Set(scheduledRows.flatMap(row => row.shiftIds));
  const otherShifts = shifts.filter(({ id }) => !scheduledShiftIds.has(id));
  return sortBy(
    [
      ...scheduledRows.filter(row => row.outcome),
      ...toUnscheduledRows(otherShifts, `${by}Id`),
    ],
    row => row.start ?? row.arrivedAt,
  );
}
