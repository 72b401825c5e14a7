import { auditRoutes } from './routes.js';
import { auditEntriesTable } from './tables.js';

export default { tables: [auditEntriesTable], routes: auditRoutes };
