import pick from 'lodash/pick.js';
import { hasPermission } from '../../../rules/permissions.js';
import {
  defineTable,
  encrypted,
  hidden,
  joined,
  joinStaffName,
  optional,
  required,
} from '../../store/defineTable.js';
import { createPermissionScope, getEmptyScope } from '../../store/scopes.js';
import { reviewColumns, reviewJoins } from '../review/columns.js';

function getTimesheetScope(actor) {
  if (actor.role === 'admin') {
    return [{}];
  }
  const ownSheets = { staffId: actor.id };
  return hasPermission(actor, 'timesheet-approve')
    ? [ownSheets, { reviewerId: actor.id }, { openToApprovers: true }]
    : [ownSheets];
}

const timesheetsTable = defineTable({
  name: 'timesheets',
  columns: {
    ...pick(reviewColumns, [
      'authorId',
      'submittedAt',
      'approvedBy',
      'approvedAt',
      'returnReason',
      'history',
    ]),
    status: optional('text', 'open'),
    staffId: required('uuid'),
    weekStart: required('date'),
    weekEnd: required('date'),
    // The sheet pays the time between these, whatever the time zone becomes.
    startsAt: required('timestamp'),
    endsAt: required('timestamp'),
    /** Null until a payroll file has the week. */
    payrollDate: optional('date'),
    /** Mirrors `staff.approverId`, so that the scope can filter on it. */
    reviewerId: optional('uuid'),
    /** Set if neither a named approver nor another admin could approve it. */
    openToApprovers: optional('boolean', false),
    /** False for a week that was only looked at. Lists leave those out. */
    started: optional('boolean', false),
    // As last submitted. An editable sheet is computed from its shifts instead.
    shiftEntries: hidden(optional('json', [])),
    regularMinutes: optional('integer'),
    overtimeMinutes: optional('integer'),
    leaveMinutes: optional('integer'),
    totalMinutes: optional('integer'),
  },
  joins: {
    approverName: reviewJoins.approverName,
    reviewerName: joinStaffName('reviewerId'),
    staffName: joinStaffName('staffId'),
    staffActive: joined('staffId', 'staff', 'active'),
  },
  scope: getTimesheetScope,
});

/** Manual entries only. Entries for shifts are derived from the shifts. */
const timesheetEntriesTable = defineTable({
  name: 'timesheetEntries',
  columns: {
    staffId: required('uuid'),
    date: required('date'),
    minutes: required('integer'),
    serviceCode: required('text'),
    note: encrypted(optional('text', '')),
  },
  scope: actor => [{ staffId: actor.id }],
});

/** Minutes paid on `timesheetId` for the week of `workedTimesheetId`. */
const timesheetAdjustmentsTable = defineTable({
  name: 'timesheetAdjustments',
  columns: {
    timesheetId: required('uuid'),
    workedTimesheetId: required('uuid'),
    regularMinutes: required('integer'),
    overtimeMinutes: required('integer'),
  },
  joins: {
    workedWeekStart: joined('workedTimesheetId', 'timesheets', 'weekStart'),
  },
  scope: getEmptyScope,
});

/** The period of each exported payroll file, up to the day of its export. */
const payrollPeriodsTable = defineTable({
  name: 'payrollPeriods',
  columns: { periodStart: required('date'), periodEnd: required('date') },
  scope: createPermissionScope('timesheet-approve'),
});

export const timesheetTables = [
  timesheetsTable,
  timesheetEntriesTable,
  timesheetAdjustmentsTable,
  payrollPeriodsTable,
];
