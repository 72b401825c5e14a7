import { caseloadRoutes } from './routes.js';
import { caseloadsTable } from './tables.js';

export default { tables: [caseloadsTable], routes: caseloadRoutes };
