// A `recordType` is `{ name, table, transitions, reviewPermission }`, with
// a `submissionSchema` that a record must match in order to be submitted, and
// optionally `deriveFields(context, record)` for columns that follow from others,
// and `listExcludedIds(record)` for the staff from whom it is hidden.
//
// Each action emits `<name>.transitioning` with `{ record, action }` before the
// change, where a listener may refuse it, and `<name>.transitioned` after it.
import {
  canEditDraft,
  canVoid,
  isOwnRecord,
} from '../../../rules/recordAccess.js';
import { getNextStatus } from '../../../rules/statusTransitions.js';
import { ConflictError, ForbiddenError } from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { parseInput } from '../../http/requestInput.js';
import { findMembersWithPermission } from '../staff/members.js';

export const appendHistory = ({ actor, now }, record, entry) => [
  ...record.history,
  { at: now, staffId: actor.id, staffName: actor.displayName, ...entry },
];

async function saveAction(context, recordType, record, { changes, ...entry }) {
  const { action } = entry;
  const repository = context.orgStore[recordType.table];
  await context.emitEvent(`${recordType.name}.transitioning`, {
    record,
    action,
  });
  const saved = await repository.update(record.id, {
    ...changes,
    history: appendHistory(context, record, entry),
  });
  await context.emitEvent(`${recordType.name}.transitioned`, {
    record: saved,
    action,
  });
  // A listener may have changed the record again.
  return repository.get(record.id);
}

/**
 * Moves the locked `record` by `step.action`, writes `step.changes` with it,
 * and adds the rest of `step` to its history. Throws a 409 in a wrong status.
 */
export function applyTransition(context, recordType, record, step) {
  const status = getNextStatus(recordType.transitions, record, step.action);
  if (!status) {
    throw new ConflictError('wrong_status');
  }
  const changes = { ...step.changes, status };
  return saveAction(context, recordType, record, { ...step, changes });
}

/** Returns a device's `instant`, unless it is absent or in the future. */
export const clampToNow = ({ now }, instant) => (instant < now ? instant : now);

export function requireEditableDraft(context, recordType, record) {
  if (!getNextStatus(recordType.transitions, record, 'submit')) {
    throw new ConflictError('not_draft');
  }
  if (!canEditDraft(context.actor, record, recordType.reviewPermission)) {
    throw new ForbiddenError();
  }
}

/** Whoever changes a draft becomes its author, and the history says so. */
export function updateDraft(context, recordType, record, changes) {
  const { orgStore, actor } = context;
  const takeover = record.authorId !== actor.id && {
    authorId: actor.id,
    history: appendHistory(context, record, { action: 'correct' }),
  };
  return orgStore[recordType.table].update(record.id, {
    ...changes,
    ...recordType.deriveFields?.(context, { ...record, ...changes }),
    ...takeover,
  });
}

/** Authorizes and applies a PATCH `body` to the locked draft `record`. */
export function patchDraft(context, recordType, record, body) {
  requireEditableDraft(context, recordType, record);
  return updateDraft(context, recordType, record, extractChanges(record, body));
}

/** The history has the time of arrival; `submittedAt` may be the device's. */
export function submitRecord(context, recordType, record, submittedAt) {
  requireEditableDraft(context, recordType, record);
  if (recordType.submissionSchema) {
    parseInput(recordType.submissionSchema, record, context.translate);
  }
  return applyTransition(context, recordType, record, {
    action: 'submit',
    changes: {
      submittedAt: clampToNow(context, submittedAt),
      returnReason: null,
    },
  });
}

/** Only a sole approver may approve their own `record`, and the audit entry says so. */
export async function checkSelfApproval(context, recordType, record) {
  if (!isOwnRecord(context.actor, record)) {
    return;
  }
  const approvers = await findMembersWithPermission(
    context,
    recordType.reviewPermission,
  );
  const excludedIds = recordType.listExcludedIds?.(record) ?? [];
  const canApprove = member =>
    !isOwnRecord(member, record) && !excludedIds.includes(member.id);
  if (approvers.some(canApprove)) {
    throw new ForbiddenError('self_approval');
  }
  context.annotateAudit({ selfApproved: true });
}

export async function approveRecord(
  context,
  recordType,
  record,
  action = 'approve',
) {
  await checkSelfApproval(context, recordType, record);
  return applyTransition(context, recordType, record, {
    action,
    changes: { approvedBy: context.actor.id, approvedAt: context.now },
  });
}

export const rejectRecord = (context, recordType, record, reason) =>
  applyTransition(context, recordType, record, {
    action: 'reject',
    reason,
    changes: { returnReason: reason },
  });

/** Voids `record` unconditionally. Routes call `voidRecord`. */
export const markVoided = (context, recordType, record, reason) =>
  saveAction(context, recordType, record, {
    action: 'void',
    reason,
    changes: {
      voidedAt: context.now,
      voidedBy: context.actor.id,
      voidReason: reason,
    },
  });

export function voidRecord(context, recordType, record, reason) {
  if (!canVoid(context.actor, record, recordType.reviewPermission)) {
    throw new ForbiddenError();
  }
  if (record.voidedAt || !record.submittedAt) {
    throw new ConflictError('wrong_status');
  }
  return markVoided(context, recordType, record, reason);
}

/** Emits `<name>.deleting` with `{ record }` first. */
export async function deleteDraft(context, recordType, record) {
  if (record.submittedAt || record.voidedAt) {
    throw new ConflictError('void_instead');
  }
  await context.emitEvent(`${recordType.name}.deleting`, { record });
  await context.store[recordType.table].remove(record.id);
  return { id: record.id };
}
