import { countMinutes, MINUTES_PER_DAY } from './time.js';
import { countUnits } from './units.js';

export const MAX_SHIFT_MINUTES = 7 * MINUTES_PER_DAY;

export const isPossibleLength = minutes =>
  minutes >= 0 && minutes <= MAX_SHIFT_MINUTES;

export const isAdjusted = shift =>
  Boolean(shift.adjustedClockInAt || shift.adjustedClockOutAt);

export const haveTimesChanged = (previous, shift) =>
  previous.effectiveStart !== shift.effectiveStart ||
  previous.effectiveEnd !== shift.effectiveEnd;

/**
 * Returns the times that count for logs, pay, claims and EVV: the adjusted
 * times if there are any, else the captured ones. `end` is null while running.
 */
export function getEffectiveTimes(shift) {
  const start = shift.adjustedClockInAt ?? shift.clockInAt;
  const end = shift.adjustedClockOutAt ?? shift.clockOutAt ?? null;
  const minutes = end ? countMinutes(start, end) : 0;
  return { start, end, minutes, units: countUnits(minutes) };
}
