import {
  auditFilterSchema,
  auditQuerySchema,
} from '../../../rules/schemas/audit.js';
import { pageQuerySchema } from '../../../rules/schemas/common.js';
import { findActions, listEntries } from './entries.js';
import { exportEntries } from './exportEntries.js';

export const auditRoutes = [
  {
    method: 'GET',
    url: '/audit',
    summary: 'List and filter the audit trail, newest first',
    permission: 'audit-read',
    query: auditQuerySchema,
    handler: context => listEntries(context, context.query),
  },
  {
    method: 'GET',
    url: '/audit/actions',
    summary: 'List the actions that the audit trail records',
    permission: 'audit-read',
    query: pageQuerySchema.pick({ q: true }),
    handler: ({ translate, query }) => ({
      items: findActions(translate, query.q),
      nextCursor: null,
    }),
  },
  {
    method: 'GET',
    url: '/audit/export',
    summary: 'Export the filtered audit trail as CSV',
    permission: 'audit-read',
    query: auditFilterSchema,
    audit: 'audit.export',
    transaction: false,
    handler: exportEntries,
  },
];
