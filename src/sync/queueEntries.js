// The outbox as its user sees it. An entry is one item, or one shift's pings.
import groupBy from 'lodash/groupBy.js';
import { filterSendableItems, needsAnyRecord } from './sendOrder.js';

const getEntryId = ({ id, batchField, request, refusal }) =>
  batchField ? `${request.url} ${Boolean(refusal)}` : id;

/**
 * Returns `{ id, items, state }` for each entry, in order. `state` is `pending`,
 * `refused`, or `blocked` if it waits for a refused entry.
 */
export function listQueueEntries(pendingItems) {
  const sendableItems = new Set(filterSendableItems(pendingItems));
  const getState = item => {
    if (item.refusal) {
      return 'refused';
    }
    return sendableItems.has(item) ? 'pending' : 'blocked';
  };
  return Object.entries(groupBy(pendingItems, getEntryId)).map(
    ([id, items]) => ({ id, items, state: getState(items[0]) }),
  );
}

export const countQueueEntries = pendingItems =>
  new Set(pendingItems.map(getEntryId)).size;

/** Returns the entries that need the record which the refused `entry` creates. */
export function findDependentEntries(entries, entry) {
  const [{ isCreate, recordId }] = entry.items;
  const missingRecordIds = new Set(isCreate ? [recordId] : []);
  const dependentEntries = [];
  for (const laterEntry of entries.slice(entries.indexOf(entry) + 1)) {
    const [item] = laterEntry.items;
    if (needsAnyRecord(item, missingRecordIds)) {
      dependentEntries.push(laterEntry);
      missingRecordIds.add(item.recordId);
    }
  }
  return dependentEntries;
}
