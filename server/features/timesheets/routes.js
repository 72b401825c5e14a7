import pick from 'lodash/pick.js';
import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  payrollPeriodSchema,
  timesheetQuerySchema,
  timesheetWeekQuerySchema,
} from '../../../rules/schemas/timesheets.js';
import { createSearchFilter } from '../../store/filters.js';
import {
  createActionRoute,
  createApproveRoutes,
  createRejectRoute,
} from '../review/routes.js';
import { exportPayroll } from './payroll.js';
import { createMissedPayrollFilter } from './payrollPeriods.js';
import { addApproverId, presentSheet } from './sheetContent.js';
import { lockSheet } from './sheets.js';
import { submitSheet, timesheetType } from './submission.js';

const MAX_DUE_WEEKS = 3;

async function createStaffNameFilter(store, searchText) {
  if (!searchText) {
    return {};
  }
  const members = await store.staff.findAll({
    where: createSearchFilter(searchText),
    fields: [],
  });
  return { staffId: { in: members.map(member => member.id) } };
}

async function listSheets(context) {
  const { store, query } = context;
  const filters = [
    { started: true, ...pick(query, 'staffId') },
    query.status === 'missed_payroll'
      ? await createMissedPayrollFilter(context)
      : pick(query, 'status'),
    await createStaffNameFilter(store, query.q),
  ];
  const page = await store.timesheets.list({
    ...query,
    where: { and: filters },
    sort: 'weekStart',
    direction: 'desc',
  });
  return { ...page, items: page.items.map(addApproverId) };
}

/** `dueWeeks` are the caller's other weeks that are waiting to be submitted. */
async function readOwnWeek(context) {
  const { store, actor, query, today } = context;
  const sheet = await lockSheet(context, actor.id, query.date ?? today);
  const dueWeeks = await store.timesheets.findAll({
    where: {
      id: { ne: sheet.id },
      staffId: actor.id,
      started: true,
      or: [{ status: 'rejected' }, { status: 'open', weekEnd: { lt: today } }],
    },
    fields: ['weekStart', 'weekEnd', 'status'],
    sort: 'weekStart',
    limit: MAX_DUE_WEEKS,
  });
  return { ...(await presentSheet(context, sheet)), dueWeeks };
}

export const timesheetRoutes = [
  {
    method: 'GET',
    url: '/timesheets',
    summary: 'List timesheets, with their totals as last submitted',
    permission: ANY_STAFF,
    query: timesheetQuerySchema,
    handler: listSheets,
  },
  {
    method: 'GET',
    url: '/timesheets/week',
    summary: "Read the caller's timesheet for the week of a date",
    permission: ANY_STAFF,
    query: timesheetWeekQuerySchema,
    isReadOnly: false,
    handler: readOwnWeek,
  },
  {
    method: 'POST',
    url: '/timesheets/payroll.csv',
    summary:
      "Export a period's approved weeks, and earlier ones that were missed",
    permission: timesheetType.reviewPermission,
    body: payrollPeriodSchema,
    audit: 'timesheet.export',
    handler: exportPayroll,
  },
  {
    method: 'GET',
    url: '/timesheets/:id',
    summary: 'Read a timesheet with its entries and adjustments',
    permission: ANY_STAFF,
    table: 'timesheets',
    present: presentSheet,
  },
  createActionRoute(timesheetType, 'submit', {
    summary: 'Submit for approval',
    permission: ANY_STAFF,
    handler: submitSheet,
  }),
  ...createApproveRoutes(timesheetType),
  createRejectRoute(timesheetType),
];
