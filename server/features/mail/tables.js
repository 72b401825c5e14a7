import { isAdmin } from '../../../rules/accessChanges.js';
import {
  defineTable,
  encrypted,
  optional,
  required,
} from '../../store/defineTable.js';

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
  },
  // Other mail may name the family of a client outside the reader's caseload.
  scope: actor => [isAdmin(actor) ? {} : { template: 'invitation' }],
});
