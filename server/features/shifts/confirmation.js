import { hasPermission } from '../../../rules/permissions.js';
import {
  hasUnconfirmedTimes,
  isConfirmable,
} from '../../../rules/shiftReview.js';
import { ConflictError, ForbiddenError } from '../../http/errors.js';
import { canReadClient } from '../../store/scopes.js';
import { findMembersWithPermission } from '../staff/members.js';
import { updateShift } from './saveShift.js';

const REVIEW_PERMISSION = 'record-review';

/** The billing permission shows every shift, but reviews follow the caseload. */
export const isShiftReviewer = (actor, shift) =>
  hasPermission(actor, REVIEW_PERMISSION) &&
  canReadClient(actor, shift.clientId);

/** Nobody decides on their own shift, except an organization's sole approver. */
export async function canDecideOnShift(context, shift) {
  const { actor } = context;
  return (
    isShiftReviewer(actor, shift) &&
    (shift.staffId !== actor.id ||
      (await findMembersWithPermission(context, REVIEW_PERMISSION)).length ===
        1)
  );
}

export async function requireReviewer(context, shift) {
  const isOwnShift = shift.staffId === context.actor.id;
  if (!(await canDecideOnShift(context, shift))) {
    throw new ForbiddenError(isOwnShift ? 'self_approval' : 'forbidden');
  }
  if (isOwnShift) {
    context.annotateAudit({ selfApproved: true });
  }
}

export const getConfirmation = ({ actor, now }) => ({
  confirmedAt: now,
  confirmedBy: actor.id,
});

/** A listener of `shift.confirmingTimes` may refuse `reasonCode`. */
export const checkReasonCode = (context, reasonCode) =>
  context.emitEvent('shift.confirmingTimes', { reasonCode });

export async function confirmShift(context) {
  const { record: shift, body } = context;
  await requireReviewer(context, shift);
  if (shift.hasPendingCorrection) {
    throw new ConflictError('correction_pending');
  }
  if (!isConfirmable(shift)) {
    throw new ConflictError('wrong_status');
  }
  if (shift.manual) {
    await checkReasonCode(context, body.reasonCode);
  }
  return updateShift(context, shift, {
    ...getConfirmation(context),
    ...(shift.manual && { reasonCode: body.reasonCode }),
  });
}

/**
 * A flagged log is approved one at a time, with its flags in view, so approval
 * confirms them. Stated times still need a confirmation with a reason code.
 */
export async function confirmFlagsByApproval(context, shiftId) {
  const shift = await context.orgStore.shifts.getForUpdate(shiftId);
  if (isConfirmable(shift) && !hasUnconfirmedTimes(shift)) {
    await updateShift(context, shift, getConfirmation(context));
  }
}
