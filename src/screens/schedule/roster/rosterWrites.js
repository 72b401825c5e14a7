import pick from 'lodash/pick';
import { getStaffTimeSpan } from '../../../../rules/staffTimes';

const identifyRoster = occurrence =>
  pick(occurrence, 'assignmentId', 'occurrenceStart');

export const getAbsenceId = (occurrence, clientId) =>
  `${occurrence.groupId}:${clientId}`;

export const buildAbsenceWrite = (occurrence, client, absent) => ({
  recordType: 'absence',
  recordId: getAbsenceId(occurrence, client.id),
  isCreate: true,
  label: { key: 'absence', clientName: client.displayName },
  reportsOffline: true,
  request: {
    method: 'POST',
    url: '/attendance/absences',
    data: { ...identifyRoster(occurrence), clientId: client.id, absent },
  },
  preview: { absent },
});

/** Ends the `shift` that a coworker started for `client`. `fix` may be null. */
export const buildDepartureWrite = (
  occurrence,
  { client, shift },
  { at, fix },
) => ({
  recordType: 'departure',
  recordId: shift.id,
  isCreate: true,
  label: { key: 'clockOut', clientName: client.displayName },
  reportsOffline: true,
  request: {
    method: 'POST',
    url: '/attendance/departures',
    data: {
      ...identifyRoster(occurrence),
      shiftId: shift.id,
      clockOutAt: at,
      clockOutLat: fix?.lat,
      clockOutLng: fix?.lng,
      clockOutAccuracyM: fix?.accuracyM,
      mocked: fix?.mocked,
    },
  },
  preview: { effectiveEnd: at },
});

/** `times` is `{ clockInAt, clockOutAt?, manual? }`, and replaces any earlier ones. */
export const buildStaffTimeWrite = (occurrence, times) => ({
  recordType: 'staffTime',
  recordId: occurrence.id,
  isCreate: true,
  label: { key: 'staffTime' },
  reportsOffline: true,
  request: {
    method: 'POST',
    url: '/attendance/staff-times',
    data: { ...identifyRoster(occurrence), ...times },
  },
  preview: getStaffTimeSpan(times, occurrence),
});
