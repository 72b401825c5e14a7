import { haveTimesChanged } from '../../../rules/shiftTimes.js';
import { flagShift } from '../shifts/saveShift.js';
import { recordAdjustment } from './adjustments.js';
import { addAuthorizationWarnings } from './authorizations/scheduleWarnings.js';
import { recordGroupAdjustments } from './groupAdjustments.js';
import { acquireBillingLock, isDateLocked } from './lockedPeriods.js';

/**
 * Records an adjustment if `shift` is billed. Otherwise it carries the shift,
 * and returns true, if its date is locked. Hold the billing lock.
 */
async function adjustOrCarry(context, shift, cause) {
  const { billingLines, carriedVisits } = context.orgStore;
  const { id, serviceDate } = shift;
  const where = { shiftId: id };
  const lines = await billingLines.findAll({ where, sort: 'dayIndex' });
  if (lines.length > 0) {
    await recordAdjustment(context, shift, lines, cause);
    return false;
  }
  const isCarried =
    cause !== 'voided' && (await isDateLocked(context, serviceDate));
  await carriedVisits.removeWhere({ id });
  if (isCarried) {
    await carriedVisits.insertMany([{ id, serviceDate }]);
  }
  return isCarried;
}

/** Like `adjustOrCarry`, and then adjusts the rates of the shift's group. */
async function updateBilling(context, shift, cause) {
  const isCarried = await adjustOrCarry(context, shift, cause);
  if (shift.groupId) {
    await recordGroupAdjustments(context, shift.groupId);
  }
  return isCarried;
}

const hasVoidedLog = async ({ orgStore }, shift) =>
  (await orgStore.serviceLogs.count({
    clientId: shift.clientId,
    shiftId: shift.id,
    voidedAt: { ne: null },
  })) > 0;

async function handleNewTimes(context, { shift, previous }) {
  const wasEnded = Boolean(previous?.effectiveEnd);
  // Today's clock events take no lock. A cycle that is locked meanwhile has
  // carried the running shift, or is seen by the shift's next clock event.
  const isLive =
    !wasEnded && !shift.offline && shift.serviceDate === context.today;
  if (isLive && !(await isDateLocked(context, shift.serviceDate))) {
    return;
  }
  await acquireBillingLock(context);
  const isVoided =
    wasEnded && !shift.logId && (await hasVoidedLog(context, shift));
  const cause = isVoided ? 'voided' : 'corrected';
  const isCarried = await updateBilling(context, shift, cause);
  if (isCarried && !previous) {
    await flagShift(context, shift.id, 'cycle_locked');
  }
}

/** Approving a log that replaces a voided one makes its visit count again. */
async function handleLogAction(context, { record: log, action }) {
  const isReplacement =
    action === 'approve' &&
    (await hasVoidedLog(context, { id: log.shiftId, clientId: log.clientId }));
  if (action === 'void' || isReplacement) {
    const shift = await context.orgStore.shifts.getForUpdate(log.shiftId);
    await acquireBillingLock(context);
    await updateBilling(context, shift, isReplacement ? 'corrected' : 'voided');
  }
}

export const billingListeners = {
  'shift.changed': async (context, { shift, previous }) => {
    if (!previous || haveTimesChanged(previous, shift)) {
      await handleNewTimes(context, { shift, previous });
    }
  },
  'serviceLog.transitioned': handleLogAction,
  'assignment.checking': addAuthorizationWarnings,
};
