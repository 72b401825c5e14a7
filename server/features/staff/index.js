import { staffRoutes } from './routes.js';
import { staffTable } from './tables.js';

export default { tables: [staffTable], routes: staffRoutes };
