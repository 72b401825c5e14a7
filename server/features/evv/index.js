import { countExceptions } from './exceptions.js';
import { evvListeners } from './listeners.js';
import { evvRoutes } from './routes.js';
import { countWaitingVisits } from './settings.js';
import { settingsRoutes } from './settingsRoutes.js';
import { evvTables } from './tables.js';
import { transferJob } from './transferJob.js';

export default {
  tables: evvTables,
  routes: [...evvRoutes, ...settingsRoutes],
  jobs: [transferJob],
  listeners: evvListeners,
  counters: {
    visitExceptions: { permission: 'record-review', count: countExceptions },
    visitsAwaitingAggregator: {
      permission: 'organization-manage',
      count: countWaitingVisits,
    },
  },
};
