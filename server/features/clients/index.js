import { rosterCounters } from './roster.js';
import { clientRoutes } from './routes.js';
import { clientsTable } from './tables.js';

export default {
  tables: [clientsTable],
  routes: clientRoutes,
  counters: rosterCounters,
};
