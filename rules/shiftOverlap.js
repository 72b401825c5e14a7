import { getEffectiveTimes } from './shiftTimes.js';
import { countSharedMinutes } from './time.js';

const HANDOVER_MINUTES = 15;

function countOverlapMinutes(firstShift, secondShift) {
  const first = getEffectiveTimes(firstShift);
  const second = getEffectiveTimes(secondShift);
  return Math.max(0, countSharedMinutes(first, second));
}

export const isSameGroup = (first, second) =>
  Boolean(first.groupId) && first.groupId === second.groupId;

const isPlannedTwoToOne = (first, second) =>
  Boolean(first.assignmentId && second.assignmentId) &&
  first.assignmentId !== second.assignmentId &&
  !isSameGroup(first, second);

/**
 * Tells whether two ended shifts claim the same time. Members of one group, a
 * handover and planned two-to-one support don't.
 */
export function isOverlap(first, second) {
  const sharedMinutes = countOverlapMinutes(first, second);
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
