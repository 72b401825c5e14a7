// Builds the outbox writes of a shift. Each preview applies the rules that the
// server will, so that an offline shift reads as it does once it is sent.
import pick from 'lodash/pick.js';
import { findNearestPlace, getVisitPlaces } from '../../rules/location.js';
import { getClockOutChanges } from '../../rules/shiftClockOut.js';
import { getCorrectionRequestChanges } from '../../rules/shiftCorrections.js';
import { deriveShiftFields } from '../../rules/shiftFields.js';
import { getClockInFlags } from '../../rules/shiftFlags.js';

/** Returns `{ place, distanceM }` for a visit to `clientId`, or null. */
export function locateFix({ clients, sites }, { clientId, siteId }, fix) {
  const client = clients.find(({ id }) => id === clientId);
  return fix && client
    ? findNearestPlace(fix, getVisitPlaces({ fix, client, sites, siteId }))
    : null;
}

const visitFields = [
  'id',
  'clientId',
  'assignmentId',
  'occurrenceStart',
  'groupId',
  'serviceCode',
];

const describeShiftWrite = (shift, key) => ({
  recordType: 'shift',
  recordId: shift.id,
  label: { key, clientName: shift.clientName },
  reportsOffline: true,
});

/**
 * `visit` has the new shift's `id`, `clientId`, `serviceCode`, the ids of its
 * plan, and the names that screens show. `fix` is null for a manual visit.
 */
export function buildClockInWrite(
  visit,
  { at, fix, nearest, reason, timeZone },
) {
  const captured = {
    clockInAt: at,
    clockInLat: fix?.lat,
    clockInLng: fix?.lng,
    clockInAccuracyM: fix?.accuracyM,
    manual: !fix,
  };
  const shift = {
    ...visit,
    ...captured,
    clockInDistanceM: nearest?.distanceM ?? null,
    clockOutAt: null,
    flags: getClockInFlags({ fix, nearest, reason }),
    corrections: [],
    logStatus: 'none',
  };
  return {
    ...describeShiftWrite(shift, 'clockIn'),
    isCreate: true,
    request: {
      method: 'POST',
      url: '/shifts',
      data: {
        ...pick(visit, visitFields),
        ...captured,
        mocked: fix?.mocked,
        reason,
      },
    },
    preview: { ...shift, ...deriveShiftFields(shift, timeZone) },
  };
}

const previewChanges = (shift, changes, timeZone) => ({
  ...changes,
  ...deriveShiftFields({ ...shift, ...changes }, timeZone),
});

/** Returns the body of a clock-out. `fix` may be null. */
export const toClockOutBody = ({ at, fix, reason }) => ({
  clockOutAt: at,
  clockOutLat: fix?.lat,
  clockOutLng: fix?.lng,
  clockOutAccuracyM: fix?.accuracyM,
  mocked: fix?.mocked,
  reason,
});

export function buildClockOutWrite(shift, { timeZone, ...event }) {
  return {
    ...describeShiftWrite(shift, 'clockOut'),
    resendsAsLate: true,
    request: {
      method: 'POST',
      url: `/shifts/${shift.id}/clock-out`,
      data: toClockOutBody(event),
    },
    preview: previewChanges(shift, getClockOutChanges(shift, event), timeZone),
  };
}

/** `correction` is `{ id, clockInAt?, clockOutAt?, reason, requestedAt }`. */
export function buildCorrectionWrite(shift, correction, timeZone) {
  const changes = getCorrectionRequestChanges(shift, {
    ...correction,
    requesterName: shift.staffName,
  });
  return {
    ...describeShiftWrite(shift, 'correction'),
    resendsAsLate: true,
    request: {
      method: 'POST',
      url: `/shifts/${shift.id}/corrections`,
      data: correction,
    },
    preview: previewChanges(shift, changes, timeZone),
  };
}

/** `activity` is `{ id, at, type, note }`. */
export const buildActivityWrite = (shift, activity) => ({
  recordType: 'activity',
  recordId: activity.id,
  dependsOn: [shift.id],
  label: { key: 'activity', clientName: shift.clientName },
  isCreate: true,
  request: {
    method: 'POST',
    url: `/shifts/${shift.id}/activities`,
    data: activity,
  },
  preview: { ...activity, shiftId: shift.id },
});

export const buildPingWrite = (shift, fix) => ({
  dependsOn: [shift.id],
  label: { key: 'ping', clientName: shift.clientName },
  batchField: 'pings',
  request: { method: 'POST', url: `/shifts/${shift.id}/pings`, data: fix },
});
