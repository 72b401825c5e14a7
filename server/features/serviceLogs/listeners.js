import { deriveLogFields } from '../../../rules/serviceLogFields.js';
import { ConflictError } from '../../http/errors.js';
import { reviewListFields } from '../review/columns.js';
import { confirmFlagsByApproval } from '../shifts/confirmation.js';
import { canTakeOverLog, linkLogToShift } from './logs.js';

async function requireEndedShift({ orgStore }, log) {
  const shift = await orgStore.shifts.get(log.shiftId, {
    fields: ['effectiveEnd'],
  });
  if (!shift.effectiveEnd) {
    throw new ConflictError('shift_not_ended');
  }
}

/** Adds the `log` that the caller may read, and whether they may write one. */
async function attachLog(context, shift) {
  shift.log =
    shift.logId &&
    (await context.store.serviceLogs.find(
      { id: shift.logId },
      { fields: [...reviewListFields, 'authorName', 'units', 'evvStatus'] },
    ));
  // An author who is still on the staff can always finish their own draft.
  const isLogMissing = !shift.logId || (!shift.log && !shift.staffActive);
  shift.canTakeOverLog = isLogMissing && (await canTakeOverLog(context, shift));
}

export const serviceLogListeners = {
  'shift.presenting': (context, { shift }) => attachLog(context, shift),
  'shift.changed': async ({ orgStore }, { shift }) => {
    if (shift.logId) {
      const changes = deriveLogFields(shift);
      await orgStore.serviceLogs.updateWhere({ id: shift.logId }, changes);
    }
  },
  'serviceLog.transitioning': async (context, { record, action }) => {
    if (action === 'submit') {
      await requireEndedShift(context, record);
    }
    if (action === 'approve' && record.flagged) {
      await confirmFlagsByApproval(context, record.shiftId);
    }
  },
  'serviceLog.transitioned': (context, { record }) =>
    linkLogToShift(context, record.shiftId, record.voidedAt ? null : record),
  'serviceLog.deleting': (context, { record }) =>
    linkLogToShift(context, record.shiftId, null),
};
