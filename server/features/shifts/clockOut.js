import { hasCoordinates } from '../../../rules/location.js';
import { getClockOutChanges } from '../../../rules/shiftClockOut.js';
import { hasStatedEnd, mergeFlags } from '../../../rules/shiftFlags.js';
import { ConflictError, FieldError } from '../../http/errors.js';
import {
  getDeviceClockFlags,
  locateShiftFix,
  requireOwnShift,
} from './clockEvents.js';
import { updateShift } from './saveShift.js';

function readFix(body) {
  const fix = {
    lat: body.clockOutLat,
    lng: body.clockOutLng,
    accuracyM: body.clockOutAccuracyM,
    mocked: body.mocked,
  };
  return hasCoordinates(fix) ? fix : null;
}

/** Ends `shift` with a body of `clockOutSchema`. The caller authorizes it. */
export async function endShift(context, shift, body) {
  const { clockOutAt } = body;
  if (shift.clockOutAt && !hasStatedEnd(shift)) {
    // A coworker or another device ended it first, which the sender can't know.
    // A refusal would hold back the log that follows in its outbox.
    if (shift.clockOutAt === clockOutAt || shift.groupId || body.offline) {
      return shift;
    }
    throw new ConflictError('shift_ended');
  }
  // An offline device's clock may have jumped back, and its work is never refused.
  const isBeforeStart =
    clockOutAt < shift.clockInAt && clockOutAt < shift.effectiveStart;
  if (isBeforeStart && !body.offline) {
    throw new FieldError('clockOutAt', 'clock_out_before_clock_in');
  }
  const fix = readFix(body);
  const changes = getClockOutChanges(shift, {
    at: clockOutAt,
    fix,
    nearest: await locateShiftFix(context, shift, fix),
    reason: body.reason || null,
  });
  return updateShift(context, shift, {
    ...changes,
    offline: shift.offline || body.offline,
    flags: mergeFlags(changes.flags, getDeviceClockFlags(context, clockOutAt)),
  });
}

export function clockOut(context) {
  requireOwnShift(context, context.record);
  return endShift(context, context.record, context.body);
}
