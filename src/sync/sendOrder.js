import { limits } from '../../rules/limits.js';

export const needsAnyRecord = ({ recordId, dependsOn }, recordIds) =>
  [recordId, ...dependsOn].some(id => recordIds.has(id));

/** Yields the items that neither were refused nor depend on a refused one. */
export function* filterSendableItems(items) {
  const blockedRecordIds = new Set();
  for (const item of items) {
    if (item.refusal || needsAnyRecord(item, blockedRecordIds)) {
      blockedRecordIds.add(item.recordId);
    } else {
      yield item;
    }
  }
}

/** Returns the items of the next request: one, or a batch for the same URL. */
export function findNextBatch(items) {
  const sendableItems = filterSendableItems(items);
  const { value: first } = sendableItems.next();
  if (!first?.batchField) {
    return first ? [first] : [];
  }
  const batch = [first];
  for (const item of sendableItems) {
    if (
      item.request.url === first.request.url &&
      batch.length < limits.pingsPerRequest
    ) {
      batch.push(item);
    }
  }
  return batch;
}

/** Returns the axios config for `batch`. A batch's route removes repeats itself. */
export function buildRequest(batch, { isLate }) {
  const [{ id, request, batchField, reportsOffline }] = batch;
  if (batchField) {
    return {
      ...request,
      data: { [batchField]: batch.map(item => item.request.data) },
    };
  }
  return {
    ...request,
    data: { ...request.data, ...(reportsOffline && { offline: isLate }) },
    headers: { 'Idempotency-Key': id },
  };
}
