import { countSharedMinutes } from './time.js';

const HANDOVER_MINUTES = 15;

/** The stored fields of a shift that `isOverlap` reads. */
export const overlapFields = [
  'staffId',
  'clientId',
  'groupId',
  'assignmentId',
  'plannedStart',
  'plannedEnd',
  'effectiveStart',
  'effectiveEnd',
];

const getWorkedPeriod = shift => ({
  start: shift.effectiveStart,
  end: shift.effectiveEnd,
});

export const countSharedWorkedMinutes = (first, second) =>
  countSharedMinutes(getWorkedPeriod(first), getWorkedPeriod(second));

const getPlannedPeriod = shift => ({
  start: shift.plannedStart,
  end: shift.plannedEnd,
});

export const isSameGroup = (first, second) =>
  Boolean(first.groupId) && first.groupId === second.groupId;

const isPlannedTwoToOne = (first, second) =>
  Boolean(first.plannedStart && second.plannedStart) &&
  first.assignmentId !== second.assignmentId &&
  !isSameGroup(first, second) &&
  countSharedMinutes(getPlannedPeriod(first), getPlannedPeriod(second)) >
    HANDOVER_MINUTES;

/**
 * Tells whether two ended shifts claim the same time. Members of one group, a
 * handover and planned two-to-one support don't.
 */
export function isOverlap(first, second) {
  const sharedMinutes = countSharedWorkedMinutes(first, second);
  const isSameClient = first.clientId === second.clientId;
  if (first.staffId === second.staffId) {
    return sharedMinutes > 0 && (isSameClient || !isSameGroup(first, second));
  }
  return (
    isSameClient &&
    sharedMinutes > HANDOVER_MINUTES &&
    !isPlannedTwoToOne(first, second)
  );
}
