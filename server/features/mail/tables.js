import { isAdmin } from '../../../rules/accessChanges.js';
import {
  defineTable,
  encrypted,
  hidden,
  optional,
  required,
} from '../../store/defineTable.js';
import { createNotExcludedFilter } from '../../store/scopes.js';

export const mailsTable = defineTable({
  name: 'mails',
  columns: {
    template: required('text'),
    data: required('json'),
    status: optional('text', 'queued'),
    attemptCount: optional('integer', 0),
    lastAttemptAt: optional('timestamp'),
    recipient: encrypted(optional('text')),
    lastError: encrypted(optional('text')),
    /** The staff who may not know of the record that the mail is about. */
    excludedStaffIds: hidden(optional('json', [])),
  },
  // Other mail may name the family of a client outside the reader's caseload.
  scope: actor => [
    isAdmin(actor)
      ? createNotExcludedFilter(actor)
      : { template: 'invitation' },
  ],
});
