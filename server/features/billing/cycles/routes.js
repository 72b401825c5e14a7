import {
  billingFileQuerySchema,
  cycleVisitQuerySchema,
  newBillingCycleSchema,
} from '../../../../rules/schemas/billing.js';
import {
  pageQuerySchema,
  reasonBodySchema,
} from '../../../../rules/schemas/common.js';
import { ConflictError } from '../../../http/errors.js';
import { createActionRoute } from '../../review/routes.js';
import { acquireBillingLock } from '../lockedPeriods.js';
import { downloadBillingFile, exportCycle } from './exportCycle.js';
import { listCycleVisits } from './listVisits.js';
import { lockCycle, requireCycleStatus, unlockCycle } from './lockCycle.js';
import { presentCycle } from './presentCycle.js';
import { replaceClaimFile } from './replaceClaimFile.js';

const cycleType = {
  name: 'billingCycle',
  table: 'billingCycles',
  path: '/billing-cycles',
  present: presentCycle,
};

async function createCycle(context) {
  const { store, body } = context;
  await acquireBillingLock(context);
  const overlapCount = await store.billingCycles.count({
    periodStart: { lte: body.periodEnd },
    periodEnd: { gte: body.periodStart },
  });
  if (overlapCount > 0) {
    throw new ConflictError('cycles_overlap');
  }
  return store.billingCycles.insert(body);
}

async function deleteCycle({ store, record: cycle }) {
  requireCycleStatus(cycle, 'open');
  await store.billingCycles.remove(cycle.id);
  return { id: cycle.id };
}

export const cycleRoutes = [
  {
    method: 'GET',
    url: '/billing-cycles',
    summary: 'List cycles, newest first. The totals are zero until locking',
    query: pageQuerySchema,
    handler: ({ store, query }) =>
      store.billingCycles.list({
        ...query,
        sort: 'periodStart',
        direction: 'desc',
      }),
  },
  {
    method: 'POST',
    url: '/billing-cycles',
    summary: 'Open a cycle',
    status: 201,
    body: newBillingCycleSchema,
    audit: 'billingCycle.create',
    handler: createCycle,
    present: presentCycle,
  },
  {
    method: 'GET',
    url: '/billing-cycles/:id',
    summary: 'Read a cycle with its totals, holds and files',
    present: presentCycle,
  },
  {
    method: 'DELETE',
    url: '/billing-cycles/:id',
    summary: 'Delete an open cycle',
    audit: 'billingCycle.delete',
    handler: deleteCycle,
  },
  {
    method: 'GET',
    url: '/billing-cycles/:id/visits',
    summary: "List a cycle's ready or billed visits, or else its held ones",
    query: cycleVisitQuerySchema,
    handler: listCycleVisits,
  },
  createActionRoute(cycleType, 'lock', {
    summary: 'Bill the ready visits, and carry the held ones',
    handler: lockCycle,
  }),
  createActionRoute(cycleType, 'unlock', {
    summary: "Reopen a cycle that isn't exported yet, with a reason",
    body: reasonBodySchema,
    handler: unlockCycle,
  }),
  createActionRoute(cycleType, 'export', {
    summary: "Make a locked cycle's CSV and 837P files, once",
    handler: exportCycle,
  }),
  {
    method: 'GET',
    url: '/billing-files/:id',
    summary: "Download one of an exported cycle's files",
    table: 'billingFiles',
    query: billingFileQuerySchema,
    audit: 'billingCycle.download',
    handler: downloadBillingFile,
  },
  {
    method: 'POST',
    url: '/billing-files/:id/replace',
    summary:
      'Issue a corrected 837P for one that its payer refused, with a reason',
    table: 'billingFiles',
    status: 201,
    body: reasonBodySchema,
    audit: 'billingCycle.replaceFile',
    handler: replaceClaimFile,
  },
].map(route => ({
  permission: 'billing-manage',
  table: 'billingCycles',
  ...route,
}));
