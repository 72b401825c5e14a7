// A correction is `{ id, clockInAt, clockOutAt, reason, status, ... }`, where a
// null time is left as it is. Its status is `pending`, `confirmed`, `declined`,
// or `replaced` by a later request.
import { createFlag, hasFlag, hasStatedEnd, mergeFlags } from './shiftFlags.js';
import {
  getEffectiveTimes,
  isPossibleLength,
  MAX_SHIFT_MINUTES,
} from './shiftTimes.js';
import { countMinutes } from './time.js';

export const MAX_CORRECTIONS = 50;

export const findPendingCorrection = shift =>
  shift.corrections.find(({ status }) => status === 'pending');

/** Returns the corrections of `shift`, with the pending one marked `replaced`. */
export const replacePendingCorrection = shift =>
  shift.corrections.map(each =>
    each.status === 'pending' ? { ...each, status: 'replaced' } : each,
  );

/** Returns the adjusted times that `shift` has once `correction` is confirmed. */
export const getAdjustedTimes = (shift, correction) => ({
  adjustedClockInAt: correction.clockInAt ?? shift.adjustedClockInAt,
  adjustedClockOutAt: correction.clockOutAt ?? shift.adjustedClockOutAt,
});

export const getCorrectedTimes = (shift, correction) =>
  getEffectiveTimes({ ...shift, ...getAdjustedTimes(shift, correction) });

/**
 * Returns `{ field, code }` if `correction` would give `shift` impossible times,
 * else null. No time that it states may be after `latestAt`, if that is given.
 */
export function findTimeProblem(shift, correction, latestAt) {
  const statedFields = ['clockOutAt', 'clockInAt'].filter(
    field => correction[field],
  );
  const { start, end, minutes } = getCorrectedTimes(shift, correction);
  if (statedFields.length === 0) {
    return { field: 'clockOutAt', code: 'time_required' };
  }
  const futureField = statedFields.find(
    field => latestAt && correction[field] > latestAt,
  );
  if (futureField) {
    return { field: futureField, code: 'time_in_future' };
  }
  if (end && end < start) {
    return { field: statedFields[0], code: 'clock_out_before_clock_in' };
  }
  return minutes > MAX_SHIFT_MINUTES
    ? { field: statedFields[0], code: 'shift_too_long' }
    : null;
}

/**
 * Returns the changes that record `request` as the pending correction of `shift`.
 * A stated end stops a running shift at once, so that the next one can start.
 * It is an adjusted time, which `clockOutAt` mirrors until one is captured.
 */
export function getCorrectionRequestChanges(shift, request) {
  const earlierCorrections = replacePendingCorrection(shift);
  const endsShift = Boolean(request.clockOutAt) && !shift.effectiveEnd;
  return {
    corrections: [...earlierCorrections, { ...request, status: 'pending' }],
    hasPendingCorrection: true,
    ...(endsShift && {
      adjustedClockOutAt: isPossibleLength(
        countMinutes(shift.effectiveStart, request.clockOutAt),
      )
        ? request.clockOutAt
        : shift.effectiveStart,
      flags: mergeFlags(shift.flags, [createFlag('no_clock_out')]),
    }),
  };
}

/** Tells whether the end of `shift` rests only on its worker's statement. */
export const hasUnconfirmedEnd = shift =>
  Boolean(shift.effectiveEnd) &&
  hasStatedEnd(shift) &&
  !hasFlag(shift, 'duplicate') &&
  !shift.corrections.some(
    ({ status, clockOutAt }) => status === 'confirmed' && clockOutAt,
  );
