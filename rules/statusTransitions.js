// A transition table maps each action to `{ from: [statuses], to: status }`.

export const approvalTransitions = {
  submit: { from: ['draft'], to: 'submitted' },
  approve: { from: ['submitted'], to: 'approved' },
  reject: { from: ['submitted'], to: 'draft' },
  reopen: { from: ['approved'], to: 'draft' },
};

/** Returns the status after `action`, or null if `record` doesn't allow it. */
export function getNextStatus(transitions, record, action) {
  const { from, to } = transitions[action];
  return !record.voidedAt && from.includes(record.status) ? to : null;
}

/** Returns the stored status, refined with `voided` and `returned`. */
export function getDisplayStatus(record) {
  if (record.voidedAt) {
    return 'voided';
  }
  return record.returnReason ? 'returned' : record.status;
}
