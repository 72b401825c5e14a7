import { clearAbsence } from './roster.js';
import { attendanceRoutes } from './routes.js';
import { absencesTable, staffTimesTable } from './tables.js';

export default {
  tables: [absencesTable, staffTimesTable],
  routes: attendanceRoutes,
  listeners: { 'shift.changed': clearAbsence },
};
