import { pageQuerySchema } from '../../../rules/schemas/common.js';

export const auditRoutes = [
  {
    method: 'GET',
    url: '/audit',
    summary: 'List the audit trail, newest first',
    permission: 'audit-read',
    query: pageQuerySchema,
    handler: ({ store, query }) =>
      store.auditEntries.list({ ...query, direction: 'desc' }),
  },
];
