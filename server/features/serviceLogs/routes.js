import {
  newServiceLogSchema,
  serviceLogPatchSchema,
  serviceLogQuerySchema,
} from '../../../rules/schemas/serviceLogs.js';
import {
  createActionRoute,
  createApproveRoutes,
  createDraftRoutes,
  createExportRoute,
  createListRoute,
  createNewDraftRoute,
  createRejectRoute,
  createSubmitRoute,
  createVoidRoute,
} from '../review/routes.js';
import { createServiceLog, reopenServiceLog } from './logs.js';
import { exportServiceLog } from './pdf.js';
import { serviceLogType } from './recordType.js';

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
    permission: ['work-record', 'record-review'],
    handler: reopenServiceLog,
  }),
  createExportRoute(serviceLogType, exportServiceLog),
];
