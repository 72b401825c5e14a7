import { scheduleRoutes } from './routes.js';
import { assignmentsTable } from './tables.js';

export default { tables: [assignmentsTable], routes: scheduleRoutes };
