import {
  defineTable,
  hidden,
  optional,
  required,
} from '../../store/defineTable.js';
import { staffWideRecords } from '../../store/scopes.js';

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
  },
  scope: staffWideRecords,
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
  scope: staffWideRecords,
});

const sitesTable = defineTable({
  name: 'sites',
  columns: {
    name: required('text'),
    searchText: hidden(required('text')),
    address: required('json'),
    active: optional('boolean', true),
  },
  scope: staffWideRecords,
});

export const organizationTables = [
  organizationsTable,
  servicesTable,
  sitesTable,
];
