import { assignmentRoutes } from './assignmentRoutes.js';
import { transferAssignments } from './caseloadTransfer.js';
import { findLateVisits, findUncoveredVisits } from './occurrences.js';
import { scheduleRoutes } from './routes.js';
import { scheduleTables } from './tables.js';

export default {
  tables: scheduleTables,
  routes: [...assignmentRoutes, ...scheduleRoutes],
  listeners: { 'caseload.transferred': transferAssignments },
  counters: {
    lateVisits: {
      permission: 'schedule-manage',
      count: async context => (await findLateVisits(context)).length,
    },
    uncoveredVisits: {
      permission: 'schedule-manage',
      count: async context => (await findUncoveredVisits(context)).length,
    },
  },
};
