import { createSubmittedCounter } from '../review/queries.js';
import { serviceLogListeners } from './listeners.js';
import { serviceLogType } from './recordType.js';
import { serviceLogRoutes } from './routes.js';
import { serviceLogsTable } from './tables.js';

export default {
  tables: [serviceLogsTable],
  routes: serviceLogRoutes,
  listeners: serviceLogListeners,
  counters: { logsToApprove: createSubmittedCounter(serviceLogType) },
};
