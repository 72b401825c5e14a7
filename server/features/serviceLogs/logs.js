import pick from 'lodash/pick.js';
import { deriveLogFields } from '../../../rules/serviceLogFields.js';
import { ConflictError, ForbiddenError } from '../../http/errors.js';
import { loadCaseloadPredicate } from '../caseloads/queries.js';
import { applyTransition, markVoided } from '../review/transitions.js';
import { isShiftReviewer } from '../shifts/confirmation.js';
import { serviceLogType } from './recordType.js';

/** Copies the log's id and status to its shift. `log` is null if there is none. */
export const linkLogToShift = ({ orgStore }, shiftId, log) =>
  orgStore.shifts.updateWhere(
    { id: shiftId },
    { logId: log?.id ?? null, logStatus: log?.status ?? 'none' },
  );

/** A reviewer may write the missing log of someone who has left. */
export async function canTakeOverLog({ orgStore, actor, today }, shift) {
  if (shift.staffId === actor.id || !isShiftReviewer(actor, shift)) {
    return false;
  }
  if (!shift.staffActive) {
    return true;
  }
  const worker = await orgStore.staff.get(shift.staffId, { fields: ['role'] });
  const hasClient = await loadCaseloadPredicate(orgStore, worker, today);
  return !hasClient(shift.clientId);
}

/** Voids the log that matches `where`, if it was never submitted. */
async function voidUnsubmittedDraft(context, where, reason) {
  const draft = await context.orgStore.serviceLogs.find({
    ...where,
    submittedAt: null,
    voidedAt: null,
  });
  if (draft) {
    await markVoided(context, serviceLogType, draft, reason);
  }
}

async function takeOverShiftLog(context, shift) {
  if (!(await canTakeOverLog(context, shift))) {
    throw new ForbiddenError();
  }
  if (!shift.staffActive) {
    await voidUnsubmittedDraft(
      context,
      { shiftId: shift.id, authorId: shift.staffId },
      context.translate('serviceLogs.abandonedDraft'),
    );
  }
}

/** A worker's log may arrive after a reviewer has begun one in their place. */
const voidReviewerDraft = (context, shift) =>
  voidUnsubmittedDraft(
    context,
    { shiftId: shift.id, authorId: { ne: shift.staffId } },
    context.translate('serviceLogs.replacedDraft'),
  );

export async function createServiceLog(context, values) {
  const { store, actor } = context;
  const shift = await store.shifts.getForUpdate(values.shiftId);
  if (shift.staffId !== actor.id) {
    await takeOverShiftLog(context, shift);
  } else if (shift.logId) {
    await voidReviewerDraft(context, shift);
  }
  const log = await store.serviceLogs.insert({
    ...values,
    ...deriveLogFields(shift),
  });
  await linkLogToShift(context, shift.id, log);
  return log;
}

/** Turns a log whose transfer was rejected into a draft again. */
export function reopenServiceLog(context) {
  const { record: log } = context;
  if (log.evvStatus !== 'rejected') {
    throw new ConflictError('log_read_only');
  }
  return applyTransition(context, serviceLogType, log, {
    action: 'reopen',
    version: pick(log, 'narrative', 'units', 'approverName', 'approvedAt'),
    changes: { approvedBy: null, approvedAt: null, evvStatus: 'not_sent' },
  });
}
