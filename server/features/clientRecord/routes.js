import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  createDateRangeSchema,
  pageQuerySchema,
} from '../../../rules/schemas/common.js';
import { exportAuditPacket } from './auditPacket.js';
import { findCareTeams } from './careTeams.js';
import { computeClientFigures } from './figures.js';
import { listTimeline } from './timeline.js';

const clientReadRoute = {
  method: 'GET',
  permission: ANY_STAFF,
  parentTable: 'clients',
};

export const clientRecordRoutes = [
  {
    ...clientReadRoute,
    url: '/clients/:id/care-team',
    summary: 'List the staff who have the client on their caseload today',
    handler: async context => ({
      items: await findCareTeams(context, [context.record.id]),
      nextCursor: null,
    }),
  },
  {
    ...clientReadRoute,
    url: '/clients/:id/timeline',
    summary: "List the client's logs, notes and incidents, the newest first",
    query: pageQuerySchema.omit({ q: true }),
    handler: listTimeline,
  },
  {
    ...clientReadRoute,
    url: '/clients/:id/trends',
    summary: 'Read goal, behavior, mood and incident figures for a period',
    query: createDateRangeSchema(),
    handler: context =>
      computeClientFigures(context, context.record.id, context.query),
  },
  {
    ...clientReadRoute,
    url: '/clients/:id/audit-packet',
    summary:
      "Export a period's logs, goal data, notes and incidents as one PDF",
    permission: 'record-review',
    query: createDateRangeSchema(),
    transaction: false,
    audit: 'auditPacket.export',
    handler: exportAuditPacket,
  },
];
