import { createSubmittedCounter, findOwnDrafts } from '../review/queries.js';
import { caseNoteType } from './recordType.js';
import { caseNoteRoutes } from './routes.js';
import { caseNotesTable } from './tables.js';

export default {
  tables: [caseNotesTable],
  routes: caseNoteRoutes,
  listeners: {
    'fieldData.reading': async (context, { fieldData }) => {
      fieldData.caseNotes = await findOwnDrafts(context, caseNoteType);
    },
  },
  counters: { notesToApprove: createSubmittedCounter(caseNoteType) },
};
