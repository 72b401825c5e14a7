import { dataKeyTables } from './tables.js';

export default {
  tables: dataKeyTables,
  listeners: {
    'organization.created': ({ store }, { organization }) =>
      store.organizationIds.insert({ id: organization.id }),
  },
};
