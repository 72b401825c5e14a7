// An assignment's row holds its latest plan. Changing "this and following" moves
// the earlier plan to `assignmentPeriods`, and changing one occurrence adds a row
// to `assignmentExceptions`, so the id that shifts refer to never changes.
import { ANY_STAFF, hasPermission } from '../../../rules/permissions.js';
import {
  defineTable,
  encrypted,
  joined,
  joinStaffName,
  optional,
  required,
} from '../../store/defineTable.js';
import { getEmptyScope } from '../../store/scopes.js';
import { joinedServiceFields } from '../organization/services.js';

const planColumns = {
  staffId: optional('uuid'),
  clientIds: required('json'),
  clientCount: optional('integer', 1),
  serviceId: optional('uuid'),
  siteId: optional('uuid'),
  picture: optional('text'),
  start: required('timestamp'),
  end: required('timestamp'),
  title: encrypted(optional('text')),
  note: encrypted(optional('text', '')),
};

const planJoins = {
  ...joinedServiceFields,
  staffName: joinStaffName('staffId'),
  siteName: joined('siteId', 'sites', 'name'),
};

/** The rule counts from `start`, and applies from `firstDate` through `lastDate`. */
export const periodColumns = {
  ...planColumns,
  recurrence: optional('text'),
  firstDate: optional('date'),
  lastDate: optional('date'),
};

/** It replaces the occurrence that the rule gives at `occurrenceStart`, on `ruleDate`. */
export const exceptionColumns = {
  ...planColumns,
  ruleDate: required('date'),
  occurrenceStart: required('timestamp'),
  cancelled: required('boolean'),
};

function getAssignmentScope(actor) {
  if (actor.role === 'admin') {
    return [{}];
  }
  const isVisible = {
    or: [{ clientCount: 0 }, { clientIds: { includesAny: actor.clientIds } }],
  };
  if (hasPermission(actor, 'schedule-manage')) {
    return [isVisible];
  }
  return hasPermission(actor, ANY_STAFF)
    ? [{ staffId: actor.id, ...isVisible }]
    : [];
}

const assignmentsTable = defineTable({
  name: 'assignments',
  columns: periodColumns,
  joins: planJoins,
  scope: getAssignmentScope,
});

const assignmentPeriodsTable = defineTable({
  name: 'assignmentPeriods',
  columns: { assignmentId: required('uuid'), ...periodColumns },
  joins: planJoins,
  scope: getEmptyScope,
});

const assignmentExceptionsTable = defineTable({
  name: 'assignmentExceptions',
  columns: { assignmentId: required('uuid'), ...exceptionColumns },
  joins: {
    ...planJoins,
    recurrence: joined('assignmentId', 'assignments', 'recurrence'),
  },
  scope: getEmptyScope,
});

export const scheduleTables = [
  assignmentsTable,
  assignmentPeriodsTable,
  assignmentExceptionsTable,
];
