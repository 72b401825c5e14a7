import pick from 'lodash/pick.js';
import { billingAdjustmentQuerySchema } from '../../../rules/schemas/billing.js';
import { reasonBodySchema } from '../../../rules/schemas/common.js';
import { ConflictError } from '../../http/errors.js';
import { createClientNameFilter } from '../clients/queries.js';

/** Returns the fields by which an adjustment refers to `line`. */
export const pickLineKeys = line =>
  pick(line, [
    'cycleId',
    'shiftId',
    'clientId',
    'payerId',
    'authorizationId',
    'serviceDate',
  ]);

const listAdjustments = async ({ store, orgStore, query }) =>
  store.billingAdjustments.list({
    ...query,
    where: {
      resolvedAt: query.resolved ? { ne: null } : null,
      ...(await createClientNameFilter(orgStore, query.q)),
    },
    direction: 'desc',
  });

function resolveAdjustment({ store, actor, record, body, now }) {
  if (record.resolvedAt) {
    throw new ConflictError('wrong_status');
  }
  return store.billingAdjustments.update(record.id, {
    resolvedAt: now,
    resolvedBy: actor.id,
    resolution: body.reason,
  });
}

export const adjustmentRoutes = [
  {
    method: 'GET',
    url: '/billing-adjustments',
    summary: 'List the changes to make to claims that were already billed',
    permission: 'billing-manage',
    query: billingAdjustmentQuerySchema,
    handler: listAdjustments,
  },
  {
    method: 'POST',
    url: '/billing-adjustments/:id/resolve',
    summary: 'Record how an adjustment was settled with the payer',
    permission: 'billing-manage',
    table: 'billingAdjustments',
    body: reasonBodySchema,
    audit: 'billingAdjustment.resolve',
    handler: resolveAdjustment,
  },
];
