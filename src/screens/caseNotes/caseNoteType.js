import {
  caseNoteDraftSchema,
  caseNoteStatuses,
  caseNoteSubmissionSchema,
} from '../../../rules/schemas/caseNotes';

export const caseNoteType = {
  name: 'caseNote',
  path: '/case-notes',
  reviewPermission: 'record-review',
  listName: 'caseNotes',
  screens: { list: 'CaseNotes', detail: 'CaseNote', create: 'NewCaseNote' },
  icon: 'note-text-outline',
  statuses: caseNoteStatuses,
  composeType: 'case_note',
  textField: 'body',
  draftSchema: caseNoteDraftSchema,
  submissionSchema: caseNoteSubmissionSchema,
};
