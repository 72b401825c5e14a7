import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import { toDecimalHours } from '../../../rules/timesheets.js';
import { createCsvResponse } from '../../http/csv.js';
import { ConflictError } from '../../http/errors.js';
import { createRangeFilter } from '../../store/filters.js';
import { assignPayrollDates } from './payrollPeriods.js';

const header = [
  'last_name',
  'first_name',
  'payroll_id',
  'week_start',
  'week_end',
  'regular_hours',
  'overtime_hours',
  'leave_hours',
  'total_minutes',
];

const toPayrollRow = (sheet, member) => [
  member.lastName || member.displayName,
  member.firstName,
  member.payrollId,
  sheet.weekStart,
  sheet.weekEnd,
  toDecimalHours(sheet.regularMinutes),
  toDecimalHours(sheet.overtimeMinutes),
  toDecimalHours(sheet.leaveMinutes),
  sheet.totalMinutes,
];

export async function exportPayroll(context) {
  const { store, body: period } = context;
  await assignPayrollDates(context, period);
  const sheets = await store.timesheets.findAll({
    where: createRangeFilter('payrollDate', period),
    fields: [
      'staffId',
      'weekStart',
      'weekEnd',
      'regularMinutes',
      'overtimeMinutes',
      'leaveMinutes',
      'totalMinutes',
    ],
    sort: 'weekStart',
  });
  if (sheets.length === 0) {
    throw new ConflictError('no_approved_timesheets');
  }
  const members = await store.staff.findAll({
    fields: ['displayName', 'firstName', 'lastName', 'payrollId'],
  });
  const membersById = keyBy(members, 'id');
  const rows = sheets.map(sheet =>
    toPayrollRow(sheet, membersById[sheet.staffId]),
  );
  return createCsvResponse(`payroll-${period.from}-${period.to}.csv`, [
    header,
    ...sortBy(rows, ([lastName, firstName]) => `${lastName} ${firstName}`),
  ]);
}
