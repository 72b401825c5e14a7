import { shiftReviewRoutes } from './reviewRoutes.js';
import { shiftRoutes } from './routes.js';
import { shiftTables } from './tables.js';

export default {
  tables: shiftTables,
  routes: [...shiftRoutes, ...shiftReviewRoutes],
};
