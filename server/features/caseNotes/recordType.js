import min from 'lodash/min.js';
import { caseNoteSubmissionSchema } from '../../../rules/schemas/caseNotes.js';
import { approvalTransitions } from '../../../rules/statusTransitions.js';

export const caseNoteType = {
  name: 'caseNote',
  table: 'caseNotes',
  path: '/case-notes',
  transitions: approvalTransitions,
  authorPermission: 'work-record',
  reviewPermission: 'record-review',
  submissionSchema: caseNoteSubmissionSchema,
  // A device whose clock is ahead sends a future date with work that must be kept.
  deriveFields: ({ today }, note) => ({
    serviceDate: min([note.serviceDate, today]),
  }),
  present: (context, note) => note,
};
