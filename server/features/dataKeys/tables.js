import { defineTable, required } from '../../store/defineTable.js';
import { getEmptyScope } from '../../store/scopes.js';

/** The id of the key that the data is under. During a rotation there are two. */
const dataKeysTable = defineTable({
  name: 'dataKeys',
  global: true,
  columns: { keyId: required('text') },
  scope: getEmptyScope,
});

/** Row security hides `organizations` from a command that must visit them all. */
const organizationIdsTable = defineTable({
  name: 'organizationIds',
  global: true,
  columns: {},
  scope: getEmptyScope,
});

export const dataKeyTables = [dataKeysTable, organizationIdsTable];
