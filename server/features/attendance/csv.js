import { attendanceOutcomes } from '../../../rules/attendance.js';
import { toLocalTime } from '../../../rules/time.js';
import { createCsvResponse } from '../../http/csv.js';
import { listAttendanceVisits, sumAttendance } from './report.js';

const minuteColumnKeys = [
  'attendance.plannedMinutes',
  'attendance.workedMinutes',
];

const visitColumnKeys = [
  'terms.labels.date',
  'terms.labels.client',
  'terms.labels.staff',
  'terms.labels.service',
  'terms.labels.status',
  'attendance.plannedStart',
  'attendance.plannedEnd',
  'terms.labels.clockIn',
  'terms.labels.clockOut',
  ...minuteColumnKeys,
];

const createExport = ({ translate, query }, kind, columnKeys, rows) =>
  createCsvResponse(
    `attendance-${query.by}-${kind}-${query.from}-${query.to}.csv`,
    [columnKeys.map(key => translate(key)), ...rows],
  );

export async function exportTotals(context) {
  const { by } = context.query;
  const outcomes = attendanceOutcomes[by];
  const columnKeys = [
    `terms.labels.${by}`,
    ...outcomes.map(outcome => `scheduleTerms.outcomes.${outcome}`),
    ...minuteColumnKeys,
  ];
  const rows = (await sumAttendance(context)).map(totals => [
    totals.name,
    ...outcomes.map(outcome => totals.counts[outcome]),
    totals.plannedMinutes,
    totals.workedMinutes,
  ]);
  return createExport(context, 'totals', columnKeys, rows);
}

export async function exportVisits(context) {
  const { translate, organization } = context;
  const toTime = instant =>
    instant && toLocalTime(instant, organization.timezone);
  const rows = (await listAttendanceVisits(context)).map(visit => [
    visit.date,
    visit.clientName,
    visit.staffName,
    visit.serviceName,
    translate(`scheduleTerms.outcomes.${visit.outcome}`),
    ...[visit.start, visit.end, visit.arrivedAt, visit.leftAt].map(toTime),
    visit.plannedMinutes,
    visit.workedMinutes,
  ]);
  return createExport(context, 'visits', visitColumnKeys, rows);
}
