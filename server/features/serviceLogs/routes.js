import {
  newServiceLogSchema,
  serviceLogPatchSchema,
  serviceLogQuerySchema,
} from '../../../rules/schemas/serviceLogs.js';
import {
  createActionRoute,
  createApproveRoutes,
  createDraftRoutes,
  createListRoute,
  createNewDraftRoute,
  createRejectRoute,
  createSubmitRoute,
  createVoidRoute,
} from '../review/routes.js';
import { createServiceLog, reopenServiceLog } from './logs.js';
import { exportServiceLog } from './pdf.js';
import { serviceLogType } from './recordType.js';

const writePermissions = ['work-record', 'record-review'];

export const serviceLogRoutes = [
  createListRoute(serviceLogType, {
    querySchema: serviceLogQuerySchema,
    staffField: 'staffId',
    filterFields: ['evvStatus'],
    fields: [
      'shiftId',
      'clientId',
      'clientName',
      'staffId',
      'staffName',
      'serviceName',
      'serviceDate',
      'units',
      'flagged',
      'evvStatus',
      'evvNotice',
    ],
  }),
  createNewDraftRoute(serviceLogType, newServiceLogSchema, createServiceLog),
  ...createDraftRoutes(serviceLogType, serviceLogPatchSchema),
  createSubmitRoute(serviceLogType),
  ...createApproveRoutes(serviceLogType),
  createRejectRoute(serviceLogType),
  createVoidRoute(serviceLogType),
  createActionRoute(serviceLogType, 'reopen', {
    summary: 'Reopen a log whose transfer was rejected, to correct it',
    permission: writePermissions,
    handler: reopenServiceLog,
  }),
  {
    method: 'GET',
    url: '/service-logs/:id/pdf',
    summary: 'Export a service log as a PDF',
    permission: writePermissions,
    table: 'serviceLogs',
    audit: 'serviceLog.export',
    handler: exportServiceLog,
  },
];
