import { holdReleaseSchema } from '../../../../rules/schemas/billing.js';
import { ConflictError } from '../../../http/errors.js';
import { acquireBillingLock } from '../lockedPeriods.js';

async function requireUnbilled(context, shiftId) {
  await acquireBillingLock(context);
  if ((await context.store.billingLines.count({ shiftId })) > 0) {
    throw new ConflictError('visit_billed');
  }
}

async function releaseHold(context) {
  const { store, actor, record: shift, body } = context;
  await requireUnbilled(context, shift.id);
  context.annotateAudit({ shiftId: shift.id, holdCode: body.code });
  return store.holdReleases.insert({
    ...body,
    shiftId: shift.id,
    releasedBy: actor.id,
  });
}

async function restoreHold(context) {
  const { store, record: release } = context;
  await requireUnbilled(context, release.shiftId);
  await store.holdReleases.remove(release.id);
  return { id: release.id };
}

export const holdReleaseRoutes = [
  {
    method: 'POST',
    url: '/shifts/:id/hold-releases',
    summary: 'Let a visit be billed despite one kind of hold, with a reason',
    permission: 'billing-manage',
    parentTable: 'shifts',
    table: 'holdReleases',
    status: 201,
    body: holdReleaseSchema,
    audit: 'billingHold.release',
    handler: releaseHold,
  },
  {
    method: 'DELETE',
    url: '/hold-releases/:id',
    summary: "Undo the release of a hold on a visit that isn't billed yet",
    permission: 'billing-manage',
    table: 'holdReleases',
    audit: 'billingHold.restore',
    handler: restoreHold,
  },
];
