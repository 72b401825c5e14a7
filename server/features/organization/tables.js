import {
  defineTable,
  hidden,
  optional,
  required,
} from '../../store/defineTable.js';
import { getStaffWideScope } from '../../store/scopes.js';

const organizationsTable = defineTable({
  name: 'organizations',
  columns: {
    name: required('text'),
    timezone: required('text'),
    evvEnabled: optional('boolean', true),
    aggregatorStateCode: optional('text', ''),
    defaultLanguage: optional('text', 'en'),
    weekStartDay: optional('integer', 1),
    idleLockMinutes: optional('integer', 15),
    signInCodeRequired: optional('boolean', false),
    rolePermissions: optional('json', {}),
    /** PostgreSQL renews it on any change to this row, the staff or the caseloads. */
    accessVersion: hidden(optional('text')),
  },
  scope: getStaffWideScope,
});

const servicesTable = defineTable({
  name: 'services',
  columns: {
    code: required('text'),
    name: required('text'),
    searchText: hidden(required('text')),
    evvRequired: optional('boolean', true),
    active: optional('boolean', true),
  },
  uniqueKeys: [{ name: 'services_code', fields: ['code'] }],
  scope: getStaffWideScope,
});

const sitesTable = defineTable({
  name: 'sites',
  columns: {
    name: required('text'),
    searchText: hidden(required('text')),
    address: required('json'),
    active: optional('boolean', true),
  },
  scope: getStaffWideScope,
});

export const organizationTables = [
  organizationsTable,
  servicesTable,
  sitesTable,
];
