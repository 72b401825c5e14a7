/**
 * Returns `addItem(orgId, item)`, which resolves to the result of `work(context,
 * items)` in a transaction that reads and commits after the call. Items that
 * arrive during an organization's transaction share its next one.
 */
export function createTransactionBatcher(transact, work) {
  const lastBatchByOrgId = new Map();

  async function runBatch(orgId, batch, previousResult) {
    await Promise.allSettled([previousResult]);
    try {
      return await transact(orgId, context => {
        batch.isOpen = false;
        return work(context, batch.items);
      });
    } finally {
      batch.isOpen = false;
    }
  }

  return function addItem(orgId, item) {
    let batch = lastBatchByOrgId.get(orgId);
    if (!batch?.isOpen) {
      const previousResult = batch?.result;
      batch = { items: [], isOpen: true };
      batch.result = runBatch(orgId, batch, previousResult);
      lastBatchByOrgId.set(orgId, batch);
    }
    batch.items.push(item);
    return batch.result;
  };
}
