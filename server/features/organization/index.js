import { organizationRoutes } from './routes.js';
import { serviceRoutes } from './serviceRoutes.js';
import { siteRoutes } from './siteRoutes.js';
import { organizationTables } from './tables.js';

export default {
  tables: organizationTables,
  routes: [...organizationRoutes, ...serviceRoutes, ...siteRoutes],
};
