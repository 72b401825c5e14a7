import { serviceLogListeners } from './listeners.js';
import { serviceLogRoutes } from './routes.js';
import { serviceLogsTable } from './tables.js';

export default {
  tables: [serviceLogsTable],
  routes: serviceLogRoutes,
  listeners: serviceLogListeners,
  counters: {
    logsToApprove: {
      permission: 'record-review',
      count: ({ store }) =>
        store.serviceLogs.count({ status: 'submitted', voidedAt: null }),
    },
  },
};
