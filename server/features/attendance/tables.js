import { defineTable, joined, required } from '../../store/defineTable.js';
import { getEmptyScope } from '../../store/scopes.js';

/** A client who was marked absent on a group's roster. */
export const absencesTable = defineTable({
  name: 'absences',
  columns: {
    groupId: required('uuid'),
    clientId: required('uuid'),
    markedBy: required('uuid'),
  },
  scope: getEmptyScope,
});

/** A worker's own paid time on a group's roster. */
export const staffTimesTable = defineTable({
  name: 'staffTimes',
  columns: {
    staffId: required('uuid'),
    assignmentId: required('uuid'),
    occurrenceStart: required('timestamp'),
    serviceId: required('uuid'),
    effectiveStart: required('timestamp'),
    effectiveEnd: required('timestamp'),
    running: required('boolean'),
    manual: required('boolean'),
    /** Set unless both ends were clocked, within the worker's planned hours. */
    unconfirmed: required('boolean'),
  },
  joins: {
    serviceCode: joined('serviceId', 'services', 'code'),
    serviceName: joined('serviceId', 'services', 'name'),
  },
  scope: getEmptyScope,
});
