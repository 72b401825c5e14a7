import { recordAudits } from './recordAudit.js';

/**
 * Returns `auditRead(orgId, entry)`, which resolves once `entry` is committed.
 * Entries that arrive during an organization's commit share its next one.
 */
export function createReadAuditor(transact) {
  const lastBatchByOrgId = new Map();

  function createBatch(orgId, previousBatch) {
    const batch = { entries: [], isOpen: true };
    batch.committed = Promise.allSettled([previousBatch?.committed]).then(
      () => {
        batch.isOpen = false;
        return transact(orgId, context => recordAudits(context, batch.entries));
      },
    );
    return batch;
  }

  return function auditRead(orgId, entry) {
    const lastBatch = lastBatchByOrgId.get(orgId);
    const batch = lastBatch?.isOpen ? lastBatch : createBatch(orgId, lastBatch);
    lastBatchByOrgId.set(orgId, batch);
    batch.entries.push(entry);
    return batch.committed;
  };
}
