import { haveTimesChanged } from '../../../rules/shiftTimes.js';
import { flagShift } from '../shifts/saveShift.js';
import { addAuthorizationWarnings } from './authorizations/scheduleWarnings.js';
import { findBilledVisit } from './billedVisits.js';
import { recordGroupAdjustments } from './groupAdjustments.js';
import { acquireBillingLock, isDateLocked } from './lockedPeriods.js';
import { recordUnitAdjustments } from './unitAdjustments.js';
import { hasOnlyVoidedLogs, readVisitLogs } from './voidedVisits.js';

/**
 * Records adjustments if `shift` is billed. Otherwise it carries the shift,
 * and returns true, if its date is locked. Hold the billing lock.
 */
async function adjustOrCarry(context, shift) {
  const { carriedVisits } = context.orgStore;
  const { id, serviceDate } = shift;
  const billedVisit = await findBilledVisit(context, id);
  if (billedVisit) {
    await recordUnitAdjustments(context, billedVisit);
    return false;
  }
  const isCarried =
    (await isDateLocked(context, serviceDate)) &&
    !hasOnlyVoidedLogs(await readVisitLogs(context, shift));
  await carriedVisits.removeWhere({ id });
  if (isCarried) {
    await carriedVisits.insertMany([{ id, serviceDate }]);
  }
  return isCarried;
}

/** Like `adjustOrCarry`, and then adjusts the rates of the shift's group. */
async function updateBilling(context, shift) {
  const isCarried = await adjustOrCarry(context, shift);
  if (shift.groupId) {
    await recordGroupAdjustments(context, shift.groupId);
  }
  return isCarried;
}

async function handleNewTimes(context, { shift, previous }) {
  const { today } = context;
  // Today's clock events take no lock. A cycle that is locked meanwhile has
  // carried the running shift, or is seen by the shift's next clock event.
  const wasLive =
    !previous || (!previous.effectiveEnd && previous.serviceDate === today);
  const isLive = wasLive && !shift.offline && shift.serviceDate === today;
  if (isLive && !(await isDateLocked(context, today))) {
    return;
  }
  await acquireBillingLock(context);
  const isCarried = await updateBilling(context, shift);
  if (isCarried && !previous) {
    await flagShift(context, shift.id, 'cycle_locked');
  }
}

async function replacesVoidedLog(context, { shiftId, clientId }) {
  const logs = await readVisitLogs(context, { id: shiftId, clientId });
  return logs.voidedLogs.length > 0;
}

/** Approving a log that replaces a voided one makes its visit count again. */
async function handleLogAction(context, { record: log, action }) {
  const isReplacement =
    action === 'approve' && (await replacesVoidedLog(context, log));
  const isWithdrawal = action === 'void' && log.submittedAt !== null;
  if (isWithdrawal || isReplacement) {
    const shift = await context.orgStore.shifts.getForUpdate(log.shiftId);
    await acquireBillingLock(context);
    await updateBilling(context, shift);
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
