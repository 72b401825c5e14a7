import { hasPermission } from '../../../rules/permissions.js';
import {
  defineTable,
  encrypted,
  joinedClientName,
  optional,
  required,
} from '../../store/defineTable.js';
import {
  createPartitionedCaseloadFilter,
  createReviewedScope,
} from '../../store/scopes.js';
import { reviewColumns, reviewJoins } from '../review/columns.js';

const getReviewedScope = createReviewedScope({
  ownerField: 'authorId',
  readPermission: 'record-review',
});

/**
 * The whole care team reads a submitted note. A generated summary draws on logs
 * and incidents, so like them it is only for its author and for reviewers.
 */
function getCaseNoteScope(actor) {
  if (hasPermission(actor, 'record-review')) {
    return getReviewedScope(actor);
  }
  const careTeamNotes = {
    ...createPartitionedCaseloadFilter(actor),
    status: { ne: 'draft' },
    or: [{ type: 'case_note' }, { aiGenerated: false }],
  };
  return [...getReviewedScope(actor), careTeamNotes];
}

export const caseNotesTable = defineTable({
  name: 'caseNotes',
  columns: {
    clientId: required('uuid'),
    type: optional('text', 'case_note'),
    serviceDate: required('date'),
    language: required('text'),
    body: encrypted(optional('text', '')),
    aiGenerated: optional('boolean', false),
    ...reviewColumns,
  },
  joins: { ...reviewJoins, clientName: joinedClientName },
  scope: getCaseNoteScope,
});
