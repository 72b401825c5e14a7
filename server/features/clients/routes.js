import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  clientPatchSchema,
  clientQuerySchema,
  newClientSchema,
} from '../../../rules/schemas/clients.js';
import { extractChanges } from '../../http/patch.js';
import { createSearchFilter } from '../../store/filters.js';
import { getClientSearchText } from './queries.js';

const listClients = ({ store, query }) =>
  store.clients.list({
    ...query,
    where: {
      dischargedOn: query.discharged ? { ne: null } : null,
      ...createSearchFilter(query.q),
    },
    fields: ['displayName', 'language', 'programCodes', 'dischargedOn'],
    sort: 'searchText',
  });

const createClient = ({ store, body }) =>
  store.clients.insert({ ...body, searchText: getClientSearchText(body) });

function updateClient({ store, record, body }) {
  const changes = extractChanges(record, body);
  const searchText = getClientSearchText({ ...record, ...changes });
  return store.clients.update(record.id, { ...changes, searchText });
}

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
    method: 'POST',
    url: '/clients',
    summary: 'Add a client',
    permission: 'client-manage',
    table: 'clients',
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
    method: 'PATCH',
    url: '/clients/:id',
    summary: 'Change a client',
    permission: 'client-manage',
    table: 'clients',
    body: clientPatchSchema,
    audit: 'client.update',
    handler: updateClient,
  },
];
