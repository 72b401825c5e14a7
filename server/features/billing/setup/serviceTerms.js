import {
  serviceTermsPatchSchema,
  serviceTermsSchema,
} from '../../../../rules/schemas/billingSetup.js';
import { extractValidChanges } from './validChanges.js';

async function createTerms({ store, body }) {
  await store.payers.getForUpdate(body.payerId);
  await store.services.get(body.serviceId, { fields: [] });
  return store.serviceTerms.insert(body);
}

const updateTerms = context =>
  context.store.serviceTerms.update(
    context.record.id,
    extractValidChanges(context, serviceTermsSchema),
  );

async function deleteTerms({ store, record }) {
  await store.serviceTerms.remove(record.id);
  return { id: record.id };
}

export const serviceTermsRoutes = [
  {
    method: 'POST',
    url: '/service-terms',
    summary: "Set a payer's procedure code, unit and rates for a service",
    status: 201,
    body: serviceTermsSchema,
    audit: 'serviceTerms.create',
    handler: createTerms,
  },
  {
    method: 'GET',
    url: '/service-terms/:id',
    summary: "Read a payer's terms for a service",
  },
  {
    method: 'PATCH',
    url: '/service-terms/:id',
    summary: "Change a payer's terms. Locked cycles keep theirs",
    body: serviceTermsPatchSchema,
    audit: 'serviceTerms.update',
    handler: updateTerms,
  },
  {
    method: 'DELETE',
    url: '/service-terms/:id',
    summary: 'Remove a service from a payer',
    audit: 'serviceTerms.delete',
    handler: deleteTerms,
  },
].map(route => ({
  permission: 'billing-manage',
  table: 'serviceTerms',
  ...route,
}));
