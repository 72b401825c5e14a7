import { getShiftStatus, hasStatedEnd } from './shiftFlags.js';
import { getEffectiveTimes } from './shiftTimes.js';
import { toLocalDate } from './time.js';

/** Returns the fields of a shift that follow from its times and flags. */
export function deriveShiftFields(shift, timeZone) {
  const { start, end, minutes } = getEffectiveTimes(shift);
  return {
    ...(hasStatedEnd(shift) && { clockOutAt: end }),
    effectiveStart: start,
    effectiveEnd: end,
    serviceDate: toLocalDate(start, timeZone),
    minutes,
    status: getShiftStatus(shift),
  };
}
