import keyBy from 'lodash/keyBy.js';
import { lacksEvv } from '../../../../rules/billing/holds.js';
import { ConflictError } from '../../../http/errors.js';

/** A visit loses its acceptance when it is sent again, as to a new address. */
async function hasUnacceptedVisit({ orgStore, organization }, cycle) {
  const logs = await orgStore.serviceLogs.findAll({
    where: {
      evvStatus: { in: ['queued', 'sent', 'rejected'] },
      evvAccountKey: { ne: null },
      voidedAt: null,
    },
    fields: ['shiftId', 'evvStatus', 'evvRequired'],
  });
  const logsByShift = keyBy(logs, 'shiftId');
  const shiftId = { in: Object.keys(logsByShift) };
  const releases = await orgStore.holdReleases.findAll({
    where: { shiftId, code: 'evv_not_accepted' },
    fields: ['shiftId'],
  });
  const lines = await orgStore.billingLines.findAll({
    where: {
      cycleId: cycle.id,
      shiftId: { ...shiftId, notIn: releases.map(each => each.shiftId) },
    },
    fields: ['shiftId', 'payerId'],
  });
  const payers = keyBy(await orgStore.payers.findAll(), 'id');
  return lines.some(line => {
    const { evvStatus, evvRequired } = logsByShift[line.shiftId];
    const needsEvv = organization.evvEnabled && evvRequired;
    return lacksEvv({ needsEvv, evvStatus }, payers[line.payerId]);
  });
}

/** Throws if a visit of the locked `cycle` is no longer as it was billed. */
export async function requireUnchanged(context, cycle) {
  const { billingAdjustments } = context.store;
  if ((await billingAdjustments.count({ cycleId: cycle.id })) > 0) {
    throw new ConflictError('cycle_changed');
  }
  if (await hasUnacceptedVisit(context, cycle)) {
    throw new ConflictError('cycle_evv_not_accepted');
  }
}
