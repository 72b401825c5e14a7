import {
  defineTable,
  encrypted,
  hidden,
  joinStaffName,
  optional,
  required,
} from '../../store/defineTable.js';
import { getStaffWideScope } from '../../store/scopes.js';

export const staffTable = defineTable({
  name: 'staff',
  columns: {
    /** Null until the invitation is accepted. */
    accountId: optional('uuid'),
    displayName: required('text'),
    searchText: hidden(required('text')),
    email: required('text'),
    role: required('text'),
    grantedPermissions: optional('json', []),
    revokedPermissions: optional('json', []),
    language: required('text'),
    active: optional('boolean', true),
    invitedAt: optional('timestamp'),
    firstName: optional('text', ''),
    lastName: optional('text', ''),
    dob: encrypted(optional('date')),
    stateWorkerId: encrypted(optional('text', '')),
    payrollId: optional('text', ''),
    /** Who approves this person's timesheets. Null means the admins. */
    approverId: optional('uuid'),
  },
  joins: { approverName: joinStaffName('approverId') },
  uniqueKeys: [
    { name: 'staff_email', fields: ['email'], errorCode: 'email_taken' },
  ],
  scope: getStaffWideScope,
});
