import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  catalogQuerySchema,
  newServiceSchema,
  servicePatchSchema,
} from '../../../rules/schemas/organization.js';
import { HttpError } from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { listCatalog } from './catalog.js';
import { toServiceRow } from './services.js';

const managePermissions = ['organization-manage', 'billing-manage'];

const updateService = (store, service, changes) =>
  store.services.update(service.id, toServiceRow({ ...service, ...changes }));

/** A body with its own `id` asks for a new record, so it can't take over another. */
async function saveService({ store, body: { id, ...values } }) {
  const existing = (await store.services.findAll()).find(
    ({ code }) => code.toUpperCase() === values.code.toUpperCase(),
  );
  if (existing && (id || existing.code !== values.code)) {
    throw new HttpError(409, 'service_code_taken', {
      field: 'code',
      params: { name: existing.name },
    });
  }
  return existing
    ? updateService(store, existing, { active: true, ...values })
    : store.services.insert(toServiceRow({ id, ...values }));
}

export const serviceRoutes = [
  {
    method: 'GET',
    url: '/services',
    summary: 'List services',
    permission: ANY_STAFF,
    query: catalogQuerySchema,
    handler: ({ store, query }) => listCatalog(store.services, query),
  },
  {
    method: 'POST',
    url: '/services',
    summary: 'Add a service. With no `id`, one that has this code is updated',
    permission: managePermissions,
    table: 'services',
    status: 201,
    body: newServiceSchema,
    audit: 'service.save',
    handler: saveService,
  },
  {
    method: 'PATCH',
    url: '/services/:id',
    summary: 'Change a service',
    permission: managePermissions,
    table: 'services',
    body: servicePatchSchema,
    audit: 'service.save',
    handler: ({ store, record, body }) =>
      updateService(store, record, extractChanges(record, body)),
  },
];
