import { randomUUID } from 'node:crypto';
import {
  findPendingCorrection,
  findTimeProblem,
  getAdjustedTimes,
  getCorrectionRequestChanges,
  hasUnconfirmedEnd,
  MAX_CORRECTIONS,
} from '../../../rules/shiftCorrections.js';
import { ConflictError, FieldError, NotFoundError } from '../../http/errors.js';
import { clampToNow } from '../review/transitions.js';
import { getLatestPlausibleTime } from './clockEvents.js';
import {
  checkReasonCode,
  getConfirmation,
  requireReviewer,
} from './confirmation.js';
import { updateShift } from './saveShift.js';

const findCorrection = (shift, correctionId) =>
  shift.corrections.find(({ id }) => id === correctionId);

export function requirePossibleTimes(shift, correction, latestAt) {
  const problem = findTimeProblem(shift, correction, latestAt);
  if (problem) {
    throw new FieldError(problem.field, problem.code);
  }
}

/** Writes `decision` to the pending correction, and returns that correction. */
async function saveDecision(context, shift, decision, shiftChanges) {
  const { actor, now } = context;
  const decided = {
    ...findPendingCorrection(shift),
    ...decision,
    decidedBy: actor.id,
    deciderName: actor.displayName,
    decidedAt: now,
  };
  await updateShift(context, shift, {
    ...shiftChanges,
    corrections: shift.corrections.map(each =>
      each.id === decided.id ? decided : each,
    ),
    hasPendingCorrection: false,
  });
  return decided;
}

async function applyPendingCorrection(context, shift) {
  const { reasonCode = null } = context.body;
  const correction = findPendingCorrection(shift);
  // A clock-out may have arrived since the request.
  requirePossibleTimes(shift, correction);
  await checkReasonCode(context, reasonCode);
  return saveDecision(
    context,
    shift,
    { status: 'confirmed', reasonCode },
    {
      ...getAdjustedTimes(shift, correction),
      ...(shift.effectiveEnd && getConfirmation(context)),
      reasonCode,
    },
  );
}

function buildRequest(context, shift) {
  const { actor, body } = context;
  return {
    id: body.id ?? randomUUID(),
    shiftId: shift.id,
    clockInAt: body.clockInAt ?? null,
    // Replacing a request must not leave its stated end without a decision.
    clockOutAt:
      body.clockOutAt ??
      (hasUnconfirmedEnd(shift)
        ? findPendingCorrection(shift).clockOutAt
        : null),
    reason: body.reason,
    requestedBy: actor.id,
    requesterName: actor.displayName,
    requestedAt: clampToNow(context, body.requestedAt),
  };
}

export async function requestCorrection(context) {
  const { record: shift, actor, body } = context;
  context.annotateAudit({ recordId: shift.id });
  if (shift.staffId !== actor.id || body.confirm) {
    await requireReviewer(context, shift);
  }
  const repeated = findCorrection(shift, body.id);
  if (repeated) {
    return repeated;
  }
  if (shift.corrections.length >= MAX_CORRECTIONS) {
    throw new ConflictError('too_many_corrections', { limit: MAX_CORRECTIONS });
  }
  const request = buildRequest(context, shift);
  // An offline device's clock may have been ahead when the time was stated.
  const latestAt = body.offline ? undefined : getLatestPlausibleTime(context);
  requirePossibleTimes(shift, request, latestAt);
  const saved = await updateShift(
    context,
    shift,
    getCorrectionRequestChanges(shift, request),
  );
  // A stated end that reveals a duplicate leaves nothing to confirm.
  return body.confirm && saved.hasPendingCorrection
    ? applyPendingCorrection(context, saved)
    : findCorrection(saved, request.id);
}

async function authorizeDecision(context) {
  const { record: shift, params } = context;
  const correction = findCorrection(shift, params.correctionId.toLowerCase());
  if (!correction) {
    throw new NotFoundError();
  }
  context.annotateAudit({ recordId: shift.id });
  await requireReviewer(context, shift);
  if (correction.status !== 'pending') {
    throw new ConflictError('wrong_status');
  }
}

export async function confirmCorrection(context) {
  await authorizeDecision(context);
  return applyPendingCorrection(context, context.record);
}

export async function declineCorrection(context) {
  const { record: shift, body } = context;
  await authorizeDecision(context);
  if (hasUnconfirmedEnd(shift)) {
    throw new ConflictError('end_required');
  }
  const decision = { status: 'declined', declineReason: body.reason };
  return saveDecision(context, shift, decision);
}
