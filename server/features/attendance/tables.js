import {
  defineTable,
  encrypted,
  optional,
  required,
} from '../../store/defineTable.js';
import { getEmptyScope } from '../../store/scopes.js';
import { joinedServiceFields } from '../organization/services.js';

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
    // As the worker recorded them. A distance is null without a usable fix.
    clockInAt: required('timestamp'),
    clockInDistanceM: optional('integer'),
    clockOutAt: optional('timestamp'),
    clockOutDistanceM: optional('integer'),
    /** An approver's, shaped like a shift's. The last one gives the times that count. */
    corrections: encrypted(optional('json', [])),
    effectiveStart: required('timestamp'),
    effectiveEnd: required('timestamp'),
    running: required('boolean'),
    manual: required('boolean'),
    /** Set unless it was clocked on site within the planned hours, or corrected. */
    unconfirmed: required('boolean'),
  },
  joins: joinedServiceFields,
  scope: getEmptyScope,
});
