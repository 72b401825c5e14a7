import {
  defineTable,
  encrypted,
  optional,
  required,
} from '../../store/defineTable.js';
import { createPermissionScope } from '../../store/scopes.js';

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
  scope: createPermissionScope('staff-manage'),
});
