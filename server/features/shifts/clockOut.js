import { hasCoordinates } from '../../../rules/location.js';
import {
  createFlag,
  getClockOutFlags,
  mergeFlags,
} from '../../../rules/shiftFlags.js';
import { ConflictError, FieldError } from '../../http/errors.js';
import {
  getDeviceClockFlags,
  locateFix,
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
  if (shift.clockOutAt === clockOutAt) {
    return shift;
  }
  if (shift.clockOutAt) {
    throw new ConflictError('shift_ended');
  }
  // An offline device's clock may have jumped back. Its clock-out is kept as
  // captured, and counts as zero minutes until a manager corrects it.
  const isBeforeStart = clockOutAt < shift.effectiveStart;
  if (isBeforeStart && !body.offline) {
    throw new FieldError('clockOutAt', 'clock_out_before_clock_in');
  }
  const fix = readFix(body);
  const nearest = await locateFix(context, shift, fix);
  const flags = mergeFlags(shift.flags, [
    ...getClockOutFlags({ shift, fix, nearest, reason: body.reason || null }),
    ...getDeviceClockFlags(context, clockOutAt),
    ...(isBeforeStart ? [createFlag('device_clock')] : []),
  ]);
  return updateShift(context, shift, {
    clockOutAt,
    clockOutLat: fix?.lat,
    clockOutLng: fix?.lng,
    clockOutAccuracyM: fix?.accuracyM,
    clockOutDistanceM: nearest?.distanceM,
    offline: shift.offline || body.offline,
    flags,
    ...(isBeforeStart && {
      adjustedClockOutAt: shift.adjustedClockOutAt ?? shift.effectiveStart,
    }),
  });
}

export function clockOut(context) {
  requireOwnShift(context, context.record);
  return endShift(context, context.record, context.body);
}
