import {
  defineTable,
  joinedClientName,
  joinStaffName,
  optional,
  required,
} from '../../store/defineTable.js';
import { createCaseloadFilter } from '../../store/scopes.js';

export const auditEntriesTable = defineTable({
  name: 'auditEntries',
  columns: {
    staffId: optional('uuid'),
    action: required('text'),
    recordId: optional('uuid'),
    clientId: optional('uuid'),
    fields: optional('json', []),
    details: optional('json', {}),
  },
  joins: {
    staffName: joinStaffName('staffId'),
    clientName: joinedClientName,
    /** Null unless the record is a staff member. */
    subjectName: joinStaffName('recordId'),
  },
  scope: actor => [{ or: [{ clientId: null }, createCaseloadFilter(actor)] }],
});
