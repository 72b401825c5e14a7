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
  present: (context, note) => note,
};
