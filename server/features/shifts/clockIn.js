import { isDischargedBefore } from '../../../rules/clientDetails.js';
import {
  isAccurateFix,
  isTooFar,
  MAX_ACCURACY_M,
  MAX_DISTANCE_M,
} from '../../../rules/location.js';
import { createFlag, getClockInFlags } from '../../../rules/shiftFlags.js';
import { toLocalDate } from '../../../rules/time.js';
import { ConflictError, FieldError } from '../../http/errors.js';
import { resolveShiftOccurrence } from '../schedule/shiftOccurrence.js';
import { authorizeFieldWork } from './authorizeFieldWork.js';
import { getDeviceClockFlags, locateShiftFix } from './clockEvents.js';
import { insertShift } from './saveShift.js';

/** Returns null for a manual visit. */
function readFix(body) {
  if (body.manual) {
    return null;
  }
  for (const field of ['clockInLat', 'clockInLng', 'clockInAccuracyM']) {
    if (!Number.isFinite(body[field])) {
      throw new FieldError(field, 'fix_required');
    }
  }
  return {
    lat: body.clockInLat,
    lng: body.clockInLng,
    accuracyM: body.clockInAccuracyM,
    mocked: body.mocked,
  };
}

/** An offline shift keeps the service that its device showed at the time. */
async function resolveServiceId(context, plannedServiceId) {
  const { offline, serviceCode: code } = context.body;
  if (plannedServiceId && !offline) {
    return plannedServiceId;
  }
  const service =
    code &&
    (await context.store.services.find({ code }, { fields: ['active'] }));
  if (service && !service.active && !offline) {
    throw new FieldError('serviceCode', 'service_retired');
  }
  const serviceId = service?.id ?? plannedServiceId;
  if (!serviceId) {
    const errorCode = code ? 'unknown_service' : 'service_required';
    throw new FieldError('serviceCode', errorCode, { code });
  }
  return serviceId;
}

async function resolvePlan(context) {
  const { body } = context;
  const plan = body.assignmentId
    ? await resolveShiftOccurrence(context, body)
    : {};
  return {
    ...plan,
    serviceId: await resolveServiceId(context, plan.serviceId),
  };
}

/** A late shift from an offline device may be from before the running one. */
async function hasConflictingShift(
  { orgStore, actor, body },
  { clientId, groupId },
) {
  const runningShifts = await orgStore.shifts.findAll({
    where: {
      staffId: actor.id,
      effectiveEnd: null,
      ...(body.offline && { effectiveStart: { lte: body.clockInAt } }),
    },
    fields: ['clientId', 'groupId'],
  });
  return runningShifts.some(
    shift =>
      !groupId || shift.groupId !== groupId || shift.clientId === clientId,
  );
}

/** Refuses what the worker can still correct. Offline work is flagged instead. */
function checkLiveClockIn({ fix, nearest, reason, hasConflict, isDischarged }) {
  if (isDischarged) {
    throw new ConflictError('client_discharged');
  }
  if (fix && !isAccurateFix(fix)) {
    throw new FieldError('clockInAccuracyM', 'weak_fix', {
      limit: MAX_ACCURACY_M,
    });
  }
  if (!fix && !reason) {
    throw new FieldError('reason', 'manual_reason_required');
  }
  if (isTooFar(nearest) && !reason) {
    throw new FieldError('reason', 'distance_reason_required', {
      distance: nearest.distanceM,
      limit: MAX_DISTANCE_M,
    });
  }
  if (hasConflict) {
    throw new ConflictError('shift_running');
  }
}

export async function clockIn(context) {
  const { orgStore, actor, organization, body } = context;
  const { id, clientId, groupId, clockInAt, offline, manual } = body;
  const reason = body.reason || null;
  const date = toLocalDate(clockInAt, organization.timezone);
  const isOffCaseload = await authorizeFieldWork(context, {
    clientId,
    date,
    offline,
  });
  const client = await orgStore.clients.get(clientId, {
    fields: ['dischargedOn'],
  });
  const isDischarged = isDischargedBefore(client, date);
  const fix = readFix(body);
  await orgStore.acquireLock(`shifts:${actor.id}`);
  const visit = { clientId, groupId, ...(await resolvePlan(context)) };
  const nearest = await locateShiftFix(context, visit, fix);
  const hasConflict = await hasConflictingShift(context, visit);
  if (!offline) {
    checkLiveClockIn({ fix, nearest, reason, hasConflict, isDischarged });
  }
  const shift = await insertShift(context, {
    ...visit,
    id,
    staffId: actor.id,
    clockInAt,
    clockInLat: fix?.lat,
    clockInLng: fix?.lng,
    clockInAccuracyM: fix?.accuracyM,
    clockInDistanceM: nearest?.distanceM,
    offline,
    manual,
    flags: [
      ...getClockInFlags({ fix, nearest, reason }),
      ...getDeviceClockFlags(context, clockInAt),
      ...(isOffCaseload ? [createFlag('left_caseload')] : []),
      ...(isDischarged ? [createFlag('client_discharged')] : []),
      ...(hasConflict ? [createFlag('overlap')] : []),
    ],
  });
  // A listener of `shift.changed` may have added a flag.
  return orgStore.shifts.get(shift.id);
}
