import { assignmentRoutes } from './assignmentRoutes.js';
import { findLateVisits } from './occurrences.js';
import { scheduleRoutes } from './routes.js';
import { scheduleTables } from './tables.js';

export default {
  tables: scheduleTables,
  routes: [...assignmentRoutes, ...scheduleRoutes],
  counters: {
    lateVisits: {
      permission: 'schedule-manage',
      count: async context => (await findLateVisits(context)).length,
    },
  },
};
