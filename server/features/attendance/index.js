import { clearAbsence } from './roster.js';
import { attendanceRoutes } from './routes.js';
import { absencesTable } from './tables.js';

export default {
  tables: [absencesTable],
  routes: attendanceRoutes,
  listeners: { 'shift.changed': clearAbsence },
};
