import { goalListeners } from './listeners.js';
import { observationRoutes } from './observationRoutes.js';
import { planRoutes } from './planRoutes.js';
import { goalTables } from './tables.js';

export default {
  tables: goalTables,
  routes: [...planRoutes, ...observationRoutes],
  listeners: goalListeners,
};
