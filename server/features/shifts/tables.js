import { hasPermission } from '../../../rules/permissions.js';
import {
  defineTable,
  encrypted,
  joined,
  joinedClientName,
  joinStaffName,
  optional,
  required,
} from '../../store/defineTable.js';
import {
  createCaseloadFilter,
  createPartitionedCaseloadFilter,
  getEmptyScope,
} from '../../store/scopes.js';
import { joinedServiceFields } from '../organization/services.js';

/** A worker keeps a shift until its log is submitted, whatever their caseload. */
function getShiftScope(actor) {
  if (actor.role === 'admin' || hasPermission(actor, 'billing-manage')) {
    return [{}];
  }
  const isUndocumented = { logStatus: { in: ['none', 'draft'] } };
  if (hasPermission(actor, ['record-review', 'schedule-manage'])) {
    return [
      createPartitionedCaseloadFilter(actor),
      { staffId: actor.id, ...isUndocumented },
    ];
  }
  return [
    { staffId: actor.id, or: [createCaseloadFilter(actor), isUndocumented] },
  ];
}

export const shiftsTable = defineTable({
  name: 'shifts',
  columns: {
    staffId: required('uuid'),
    clientId: required('uuid'),
    serviceId: required('uuid'),
    assignmentId: optional('uuid'),
    occurrenceStart: optional('timestamp'),
    // The occurrence's times at clock-in.
    plannedStart: optional('timestamp'),
    plannedEnd: optional('timestamp'),
    groupId: optional('uuid'),
    siteId: optional('uuid'),
    clockInAt: required('timestamp'),
    clockInLat: encrypted(optional('number')),
    clockInLng: encrypted(optional('number')),
    clockInAccuracyM: optional('number'),
    clockInDistanceM: optional('integer'),
    clockOutAt: optional('timestamp'),
    clockOutLat: encrypted(optional('number')),
    clockOutLng: encrypted(optional('number')),
    clockOutAccuracyM: optional('number'),
    clockOutDistanceM: optional('integer'),
    adjustedClockInAt: optional('timestamp'),
    adjustedClockOutAt: optional('timestamp'),
    flags: encrypted(optional('json', [])),
    offline: optional('boolean', false),
    manual: optional('boolean', false),
    /** Who entered the shift in the office, in place of its worker. */
    enteredBy: optional('uuid'),
    confirmedAt: optional('timestamp'),
    confirmedBy: optional('uuid'),
    /** The state's code for why the times were last stated or changed. */
    reasonCode: optional('text'),
    /** See `rules/shiftCorrections.js`. */
    corrections: encrypted(optional('json', [])),
    hasPendingCorrection: optional('boolean', false),
    // Derived by `deriveShiftFields`, and stored so that queries can use them.
    effectiveStart: required('timestamp'),
    effectiveEnd: optional('timestamp'),
    serviceDate: required('date'),
    minutes: required('integer'),
    status: required('text'),
    // Mirror the shift's service log that isn't voided.
    logId: optional('uuid'),
    logStatus: optional('text', 'none'),
  },
  joins: {
    ...joinedServiceFields,
    clientName: joinedClientName,
    staffName: joinStaffName('staffId'),
    enteredByName: joinStaffName('enteredBy'),
    confirmerName: joinStaffName('confirmedBy'),
    staffActive: joined('staffId', 'staff', 'active'),
  },
  scope: getShiftScope,
});

// These two are read through `orgStore`, after their shift has been authorized.

const locationPingsTable = defineTable({
  name: 'locationPings',
  columns: {
    shiftId: required('uuid'),
    at: required('timestamp'),
    lat: encrypted(required('number')),
    lng: encrypted(required('number')),
    accuracyM: required('number'),
    mocked: optional('boolean', false),
  },
  scope: getEmptyScope,
});

const shiftActivitiesTable = defineTable({
  name: 'shiftActivities',
  columns: {
    shiftId: required('uuid'),
    at: required('timestamp'),
    type: required('text'),
    note: encrypted(optional('text', '')),
  },
  scope: getEmptyScope,
});

export const shiftTables = [
  shiftsTable,
  locationPingsTable,
  shiftActivitiesTable,
];
