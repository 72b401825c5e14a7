// A flag is `{ code, reason }`. `reason` is the worker's explanation, or null.
import uniqBy from 'lodash/uniqBy.js';
import { isAccurateFix, isTooFar } from './location.js';

export const createFlag = (code, reason = null) => ({ code, reason });

/** `fix` is null for a manual visit. `nearest` is from `findNearestPlace`. */
export function getClockInFlags({ fix, nearest, reason }) {
  if (!fix) {
    return [createFlag('manual', reason)];
  }
  return [
    !nearest && createFlag('address_not_pinned'),
    isTooFar(nearest) && createFlag('far_from_address', reason),
    !isAccurateFix(fix) && createFlag('weak_fix', reason),
    fix.mocked && createFlag('mocked_location'),
  ].filter(Boolean);
}

export function getClockOutFlags({ shift, fix, nearest, reason }) {
  if (!fix) {
    return shift.manual ? [] : [createFlag('clock_out_no_location', reason)];
  }
  return [
    isTooFar(nearest) && createFlag('clock_out_far', reason),
    fix.mocked && createFlag('mocked_location'),
  ].filter(Boolean);
}

export const hasFlag = (shift, code) =>
  shift.flags.some(flag => flag.code === code);

/** Tells whether `clockOutAt` is a time that someone stated, and not a captured one. */
export const hasStatedEnd = shift => hasFlag(shift, 'no_clock_out');

export const omitFlag = (shift, code) =>
  shift.flags.filter(flag => flag.code !== code);

export const mergeFlags = (flags, addedFlags) =>
  uniqBy([...flags, ...addedFlags], 'code');

export function getShiftStatus({ flags, clockOutAt }) {
  if (flags.length > 0) {
    return 'flagged';
  }
  return clockOutAt ? 'ended' : 'active';
}
