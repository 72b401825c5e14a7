import {
  payerPatchSchema,
  payerSchema,
} from '../../../../rules/schemas/billingSetup.js';
import { pageQuerySchema } from '../../../../rules/schemas/common.js';
import { toSearchText } from '../../../../rules/searchText.js';
import { ConflictError } from '../../../http/errors.js';
import { createSearchFilter } from '../../../store/filters.js';
import { acquireBillingLock } from '../lockedPeriods.js';
import { extractValidChanges } from './validChanges.js';

const presentPayer = async ({ store }, payer) => ({
  ...payer,
  serviceTerms: await store.serviceTerms.findAll({
    where: { payerId: payer.id },
    sort: 'procedureCode',
  }),
});

function updatePayer(context) {
  const { store, record } = context;
  const changes = extractValidChanges(context, payerSchema);
  const searchText = toSearchText(changes.name ?? record.name);
  return store.payers.update(record.id, { ...changes, searchText });
}

async function deletePayer(context) {
  const { store, record } = context;
  const where = { payerId: record.id };
  await acquireBillingLock(context);
  const reference =
    (await store.authorizations.find(where, { fields: [] })) ??
    (await store.billingLines.find(where, { fields: [] }));
  if (reference) {
    throw new ConflictError('payer_in_use');
  }
  await store.serviceTerms.removeWhere(where);
  await store.payers.remove(record.id);
  return { id: record.id };
}

export const payerRoutes = [
  {
    method: 'GET',
    url: '/payers',
    summary: 'List payers',
    query: pageQuerySchema,
    handler: ({ store, query }) =>
      store.payers.list({
        ...query,
        where: createSearchFilter(query.q),
        sort: 'searchText',
      }),
  },
  {
    method: 'POST',
    url: '/payers',
    summary: 'Add a payer',
    status: 201,
    body: payerSchema,
    audit: 'payer.create',
    handler: ({ store, body }) =>
      store.payers.insert({ ...body, searchText: toSearchText(body.name) }),
    present: presentPayer,
  },
  {
    method: 'GET',
    url: '/payers/:id',
    summary: 'Read a payer with its services and rates',
    present: presentPayer,
  },
  {
    method: 'PATCH',
    url: '/payers/:id',
    summary: 'Change a payer',
    body: payerPatchSchema,
    audit: 'payer.update',
    handler: updatePayer,
    present: presentPayer,
  },
  {
    method: 'DELETE',
    url: '/payers/:id',
    summary: 'Delete a payer that has no authorizations and was never billed',
    audit: 'payer.delete',
    handler: deletePayer,
  },
].map(route => ({ permission: 'billing-manage', table: 'payers', ...route }));
