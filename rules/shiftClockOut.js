import { hasUnconfirmedEnd } from './shiftCorrections.js';
import {
  createFlag,
  getClockOutFlags,
  mergeFlags,
  omitFlag,
} from './shiftFlags.js';
import { isPossibleLength } from './shiftTimes.js';
import { countMinutes } from './time.js';

// A whole day, on the night when the clocks go back.
const LONG_SHIFT_MINUTES = 25 * 60;

/**
 * Returns the changes that a clock-out at `at` makes to `shift`. The time is
 * always kept as captured. If it gives an impossible length, the shift counts as
 * zero minutes until it is corrected. It replaces an end that was only stated.
 */
export function getClockOutChanges(shift, { at, fix, nearest, reason }) {
  const minutes = countMinutes(shift.effectiveStart, at);
  const confirmedEnd = hasUnconfirmedEnd(shift) ? null : shift.effectiveEnd;
  return {
    clockOutAt: at,
    clockOutLat: fix?.lat,
    clockOutLng: fix?.lng,
    clockOutAccuracyM: fix?.accuracyM,
    clockOutDistanceM: nearest?.distanceM ?? null,
    adjustedClockOutAt:
      confirmedEnd ?? (isPossibleLength(minutes) ? null : shift.effectiveStart),
    flags: mergeFlags(omitFlag(shift, 'no_clock_out'), [
      ...getClockOutFlags({ shift, fix, nearest, reason }),
      ...(minutes < 0 ? [createFlag('device_clock')] : []),
      ...(minutes > LONG_SHIFT_MINUTES ? [createFlag('long_shift')] : []),
    ]),
  };
}
