import {
  incidentClosingSchema,
  incidentPatchSchema,
  incidentQuerySchema,
  incidentReportSchema,
  newIncidentSchema,
  notificationSchema,
} from '../../../rules/schemas/incidents.js';
import {
  createActionRoute,
  createDraftRoutes,
  createExportRoute,
  createListRoute,
  createNewDraftRoute,
  createRejectRoute,
  createSubmitRoute,
  createVoidRoute,
} from '../review/routes.js';
import { approveRecord } from '../review/transitions.js';
import {
  addNotification,
  closeIncident,
  insertIncident,
  recordReport,
} from './incidents.js';
import { exportIncident } from './pdf.js';
import { incidentType } from './recordType.js';
import { incidentListFields } from './tables.js';

const { authorPermission, reviewPermission } = incidentType;

export const incidentRoutes = [
  createListRoute(incidentType, {
    querySchema: incidentQuerySchema,
    staffField: 'reporterId',
    filterFields: ['severity'],
    fields: incidentListFields,
  }),
  {
    ...createNewDraftRoute(incidentType, newIncidentSchema, insertIncident),
    present: incidentType.present,
  },
  ...createDraftRoutes(incidentType, incidentPatchSchema),
  createSubmitRoute(incidentType),
  createRejectRoute(incidentType),
  createVoidRoute(incidentType),
  createExportRoute(incidentType, exportIncident),
  createActionRoute(incidentType, 'review', {
    summary: 'Mark as reviewed',
    permission: reviewPermission,
    handler: context =>
      approveRecord(context, incidentType, context.record, 'review'),
  }),
  createActionRoute(incidentType, 'close', {
    summary: 'Close a reviewed incident, with its outcome as `reason`',
    permission: reviewPermission,
    body: incidentClosingSchema,
    handler: closeIncident,
  }),
  createActionRoute(incidentType, 'notifications', {
    summary: 'Record who was told, after submitting',
    permission: [authorPermission, reviewPermission],
    body: notificationSchema,
    handler: addNotification,
  }),
  createActionRoute(incidentType, 'report', {
    summary: 'Record that the incident was reported under a deadline',
    permission: [authorPermission, reviewPermission],
    body: incidentReportSchema,
    handler: recordReport,
  }),
];
