import {
  caseNotePatchSchema,
  caseNoteQuerySchema,
  newCaseNoteSchema,
} from '../../../rules/schemas/caseNotes.js';
import {
  createApproveRoutes,
  createDraftRoutes,
  createExportRoute,
  createListRoute,
  createNewDraftRoute,
  createRejectRoute,
  createSubmitRoute,
  createVoidRoute,
} from '../review/routes.js';
import { insertCaseNote } from './insertCaseNote.js';
import { exportCaseNote } from './pdf.js';
import { caseNoteType } from './recordType.js';

export const caseNoteRoutes = [
  createListRoute(caseNoteType, {
    querySchema: caseNoteQuerySchema,
    staffField: 'authorId',
    filterFields: ['type'],
    fields: [
      'clientId',
      'clientName',
      'authorName',
      'type',
      'serviceDate',
      'language',
      'aiGenerated',
    ],
  }),
  createNewDraftRoute(caseNoteType, newCaseNoteSchema, insertCaseNote),
  ...createDraftRoutes(caseNoteType, caseNotePatchSchema),
  createSubmitRoute(caseNoteType),
  ...createApproveRoutes(caseNoteType),
  createRejectRoute(caseNoteType),
  createVoidRoute(caseNoteType),
  createExportRoute(caseNoteType, exportCaseNote),
];
