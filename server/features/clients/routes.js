import pick from 'lodash/pick.js';
import { isLikelyDuplicate } from '../../../rules/clientDetails.js';
import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  clientIdentitySchema,
  clientPatchSchema,
  clientQuerySchema,
  dischargeSchema,
  newClientSchema,
  rosterQuerySchema,
} from '../../../rules/schemas/clients.js';
import { createSearchFilter } from '../../store/filters.js';
import { findAllInPages } from '../../store/readPages.js';
import {
  createClient,
  dischargeClient,
  readmitClient,
  updateClient,
} from './changes.js';
import { listRoster } from './roster.js';

const MAX_DUPLICATE_COUNT = 10;

const dischargeFilters = {
  false: { dischargedOn: null },
  true: { dischargedOn: { ne: null } },
  any: {},
};

const listClients = ({ store, query }) =>
  store.clients.list({
    cursor: query.cursor,
    limit: query.limit,
    where: {
      and: [dischargeFilters[query.discharged], createSearchFilter(query.q)],
    },
    fields: ['displayName', 'language', 'programCodes', 'dischargedOn'],
    sort: 'searchText',
  });

async function listDuplicates({ store, body }) {
  const clients = await findAllInPages(store.clients, {
    fields: [...Object.keys(clientIdentitySchema.shape), 'dischargedOn'],
    sort: 'searchText',
  });
  const items = clients
    .filter(client => client.id !== body.id && isLikelyDuplicate(client, body))
    .slice(0, MAX_DUPLICATE_COUNT)
    .map(client => pick(client, 'id', 'displayName', 'dob', 'dischargedOn'));
  return { items, nextCursor: null };
}

const manageRoute = { permission: 'client-manage', table: 'clients' };

export const clientRoutes = [
  {
    method: 'GET',
    url: '/clients',
    summary: 'List and search the clients whom the caller may see',
    permission: ANY_STAFF,
    query: clientQuerySchema,
    handler: listClients,
  },
  {
    method: 'GET',
    url: '/clients/roster',
    summary: 'List clients with what their records lack for EVV and billing',
    permission: 'client-manage',
    query: rosterQuerySchema,
    handler: listRoster,
  },
  {
    method: 'POST',
    url: '/clients/duplicates',
    summary: 'Find the clients who are likely the same person as the one given',
    permission: 'client-manage',
    body: clientIdentitySchema,
    audit: false,
    receipt: false,
    handler: listDuplicates,
  },
  {
    ...manageRoute,
    method: 'POST',
    url: '/clients',
    summary: 'Add a client',
    status: 201,
    body: newClientSchema,
    audit: 'client.create',
    handler: createClient,
  },
  {
    method: 'GET',
    url: '/clients/:id',
    summary: "Open a client's record",
    permission: ANY_STAFF,
    table: 'clients',
    audit: 'client.open',
  },
  {
    ...manageRoute,
    method: 'PATCH',
    url: '/clients/:id',
    summary: 'Change a client',
    body: clientPatchSchema,
    audit: 'client.update',
    handler: updateClient,
  },
  {
    ...manageRoute,
    method: 'POST',
    url: '/clients/:id/discharge',
    summary: 'Discharge a client, keeping their record',
    body: dischargeSchema,
    audit: 'client.discharge',
    handler: dischargeClient,
  },
  {
    ...manageRoute,
    method: 'POST',
    url: '/clients/:id/readmit',
    summary: 'Readmit a discharged client',
    audit: 'client.readmit',
    handler: readmitClient,
  },
];
