import { createSubmittedCounter } from '../review/queries.js';
import { composeIncidentMail } from './assignReviewers.js';
import { deadlineRoutes } from './deadlineRoutes.js';
import { findUnreportedIncidents } from './deadlines.js';
import { incidentListeners } from './listeners.js';
import { incidentType } from './recordType.js';
import { incidentRoutes } from './routes.js';
import { incidentTables } from './tables.js';

export default {
  tables: incidentTables,
  routes: [...incidentRoutes, ...deadlineRoutes],
  listeners: incidentListeners,
  mailTemplates: { urgentIncident: composeIncidentMail },
  counters: {
    incidentsToReview: createSubmittedCounter(incidentType),
    incidentsToReport: {
      permission: incidentType.reviewPermission,
      count: async context => (await findUnreportedIncidents(context)).length,
    },
  },
};
