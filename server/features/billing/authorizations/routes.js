import pick from 'lodash/pick.js';
import { authorizationReadPermissions } from '../../../../rules/billing/authorizations.js';
import {
  authorizationPatchSchema,
  authorizationQuerySchema,
  authorizationSchema,
} from '../../../../rules/schemas/billing.js';
import { pageQuerySchema } from '../../../../rules/schemas/common.js';
import { ConflictError } from '../../../http/errors.js';
import { createSearchFilter } from '../../../store/filters.js';
import { createClientNameFilter } from '../../clients/queries.js';
import { acquireBillingLock } from '../lockedPeriods.js';
import { extractValidChanges } from '../setup/validChanges.js';
import { findAtRiskIds } from './atRisk.js';
import { addFullUsage } from './usage.js';

async function readPage(context) {
  const { store, orgStore, query, today } = context;
  const filters = [
    pick(query, 'clientId'),
    await createClientNameFilter(orgStore, query.q),
  ];
  if (query.view === 'attention') {
    filters.push({
      id: { in: await findAtRiskIds(context, { and: filters }) },
    });
  }
  const endDate = { current: { gte: today }, ended: { lt: today } }[query.view];
  return store.authorizations.list({
    ...query,
    where: { and: filters, ...(endDate && { endDate }) },
    sort: 'endDate',
    direction: query.view === 'current' ? 'asc' : 'desc',
  });
}

async function listAuthorizations(context) {
  const page = await readPage(context);
  return { ...page, items: await addFullUsage(context, page.items) };
}

/** One date of one service has one authorization, and so one payer. */
async function refuseOverlap({ store }, authorization) {
  const overlapCount = await store.authorizations.count({
    ...pick(authorization, 'clientId', 'serviceId'),
    id: { ne: authorization.id },
    startDate: { lte: authorization.endDate },
    endDate: { gte: authorization.startDate },
  });
  if (overlapCount > 0) {
    throw new ConflictError('authorizations_overlap');
  }
}

async function createAuthorization(context) {
  const { store, orgStore, body } = context;
  await orgStore.clients.get(body.clientId, { fields: [] });
  await store.services.get(body.serviceId, { fields: [] });
  await store.payers.getForUpdate(body.payerId);
  await acquireBillingLock(context);
  const authorization = await store.authorizations.insert(body);
  await refuseOverlap(context, authorization);
  return authorization;
}

async function updateAuthorization(context) {
  const { store, record } = context;
  const changes = extractValidChanges(context, authorizationSchema);
  await acquireBillingLock(context);
  const authorization = await store.authorizations.update(record.id, changes);
  await refuseOverlap(context, authorization);
  return authorization;
}

async function deleteAuthorization(context) {
  const { store, record } = context;
  await acquireBillingLock(context);
  if ((await store.billingLines.count({ authorizationId: record.id })) > 0) {
    throw new ConflictError('authorization_billed');
  }
  await store.authorizations.remove(record.id);
  return { id: record.id };
}

async function presentAuthorization(context, authorization) {
  const [presented] = await addFullUsage(context, [authorization]);
  return presented;
}

export const authorizationRoutes = [
  {
    method: 'GET',
    url: '/authorizations',
    summary: 'List authorizations, with units used, scheduled and left',
    permission: authorizationReadPermissions,
    query: authorizationQuerySchema,
    handler: listAuthorizations,
  },
  {
    method: 'POST',
    url: '/authorizations',
    summary: "Add a client's authorization for a service",
    status: 201,
    body: authorizationSchema,
    audit: 'authorization.create',
    handler: createAuthorization,
    present: presentAuthorization,
  },
  {
    method: 'GET',
    url: '/authorizations/:id',
    summary: 'Read an authorization',
    permission: authorizationReadPermissions,
    present: presentAuthorization,
  },
  {
    method: 'PATCH',
    url: '/authorizations/:id',
    summary: "Change an authorization's number, dates or units",
    body: authorizationPatchSchema,
    audit: 'authorization.update',
    handler: updateAuthorization,
    present: presentAuthorization,
  },
  {
    method: 'DELETE',
    url: '/authorizations/:id',
    summary: 'Delete an authorization that nothing was billed to',
    audit: 'authorization.delete',
    handler: deleteAuthorization,
  },
  {
    method: 'GET',
    url: '/billing-clients',
    summary: "List every client's name, for billing staff to pick from",
    query: pageQuerySchema,
    handler: ({ orgStore, query }) =>
      orgStore.clients.list({
        ...query,
        where: createSearchFilter(query.q),
        fields: ['displayName'],
        sort: 'searchText',
      }),
  },
].map(route => ({
  permission: 'billing-manage',
  table: 'authorizations',
  ...route,
}));
