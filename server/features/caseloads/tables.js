import {
  defineTable,
  joined,
  joinedClientName,
  joinStaffName,
  optional,
  required,
} from '../../store/defineTable.js';
import { getCaseloadScope } from '../../store/scopes.js';

export const caseloadsTable = defineTable({
  name: 'caseloads',
  columns: {
    staffId: required('uuid'),
    clientId: required('uuid'),
    role: optional('text', 'primary'),
    startDate: required('date'),
    endDate: optional('date'),
  },
  joins: {
    clientName: joinedClientName,
    staffName: joinStaffName('staffId'),
    staffRole: joined('staffId', 'staff', 'role'),
    staffActive: joined('staffId', 'staff', 'active'),
  },
  scope: getCaseloadScope,
});
