import pick from 'lodash/pick';
import { getStaffTimeSpan } from '../../../../rules/staffTimes';
import { toClockOutBody } from '../../../sync/shiftWrites';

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

/** Ends the `shift` that a coworker started for `client`. `event` is `{ at, fix }`. */
export const buildDepartureWrite = (occurrence, { client, shift }, event) => ({
  recordType: 'departure',
  recordId: shift.id,
  isCreate: true,
  label: { key: 'clockOut', clientName: client.displayName },
  reportsOffline: true,
  resendsAsLate: true,
  request: {
    method: 'POST',
    url: '/attendance/departures',
    data: {
      ...identifyRoster(occurrence),
      shiftId: shift.id,
      ...toClockOutBody(event),
    },
  },
  preview: { effectiveEnd: event.at },
});

/** `times` are the fields of `staffTimeSchema`, and replace any earlier ones. */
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
