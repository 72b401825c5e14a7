import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  absenceSchema,
  attendanceQuerySchema,
  departureSchema,
  staffTimeCorrectionSchema,
  staffTimeSchema,
} from '../../../rules/schemas/attendance.js';
import { presentWholeList } from '../schedule/routes.js';
import { exportTotals, exportVisits } from './csv.js';
import { listAttendanceVisits, sumAttendance } from './report.js';
import { markAbsence, recordDeparture } from './roster.js';
import { correctStaffTime, recordStaffTime } from './staffTimes.js';

const report = {
  method: 'GET',
  permission: 'schedule-manage',
  query: attendanceQuerySchema,
};

export const attendanceRoutes = [
  {
    ...report,
    url: '/attendance',
    summary: 'Sum attendance by client or by staff member',
    handler: sumAttendance,
    present: presentWholeList,
  },
  {
    ...report,
    url: '/attendance.csv',
    summary: 'Export attendance totals as CSV',
    audit: 'attendance.export',
    handler: exportTotals,
  },
  {
    ...report,
    url: '/attendance/visits',
    summary: 'List each visit with its outcome',
    handler: listAttendanceVisits,
    present: presentWholeList,
  },
  {
    ...report,
    url: '/attendance/visits.csv',
    summary: 'Export each visit with its outcome as CSV',
    audit: 'attendance.export',
    handler: exportVisits,
  },
  {
    method: 'POST',
    url: '/attendance/absences',
    summary: "Mark a client absent or present on a group's roster",
    permission: ['work-record', 'schedule-manage'],
    body: absenceSchema,
    audit: 'attendance.mark',
    handler: markAbsence,
  },
  {
    method: 'POST',
    url: '/attendance/departures',
    summary: 'Clock out a group member whom a coworker clocked in',
    permission: ANY_STAFF,
    body: departureSchema,
    audit: 'attendance.depart',
    handler: recordDeparture,
  },
  {
    method: 'POST',
    url: '/attendance/staff-times',
    summary: "Record the caller's own start and end on a group's roster",
    permission: 'work-record',
    body: staffTimeSchema,
    audit: 'attendance.staffTime',
    handler: recordStaffTime,
  },
  {
    method: 'POST',
    url: '/timesheets/:id/staff-time-corrections',
    summary: "Confirm or correct a worker's own time with a group",
    permission: 'timesheet-approve',
    parentTable: 'timesheets',
    body: staffTimeCorrectionSchema,
    audit: 'attendance.correctStaffTime',
    handler: correctStaffTime,
  },
];
