import noop from 'lodash/noop.js';
import sortBy from 'lodash/sortBy.js';
import { createListeners } from './createListeners.js';

const PREFIX = 'outbox:';

// A delivered item stays as a preview for the saved reads that predate it.
const MAX_DELIVERED_ITEMS = 200;

/** Stands for an item that can't be decrypted, so that its loss is shown. */
const createUnreadableItem = id => ({
  id,
  sequence: 0,
  recordId: id,
  dependsOn: [],
  label: { key: 'unreadable' },
  request: {},
  refusal: { code: 'unreadable_item' },
});

async function readStoredItems(storage) {
  const entries = await storage.readAll(PREFIX);
  const items = entries.map(([id, item]) => item ?? createUnreadableItem(id));
  return sortBy(items, 'sequence');
}

/** Call it only with no saved reads left, as it resets the delivery count. */
export async function removeDeliveredItems(storage) {
  const items = await readStoredItems(storage);
  await Promise.all(
    items
      .filter(item => item.deliveryNumber)
      .map(item => storage.remove(PREFIX + item.id)),
  );
}

/** The outbox's items in sequence, each stored under a key of its own. */
export async function openOutboxQueue(storage) {
  const storedItems = await readStoredItems(storage);
  const pendingItems = new Map(
    storedItems
      .filter(item => !item.deliveryNumber)
      .map(item => [item.id, item]),
  );
  const deliveredItems = sortBy(
    storedItems.filter(item => item.deliveryNumber),
    'deliveryNumber',
  );
  const { subscribe, notify } = createListeners();
  let lastSequence = storedItems.at(-1)?.sequence ?? 0;
  let snapshot = null;

  const getDeliveryCount = () => deliveredItems.at(-1)?.deliveryNumber ?? 0;

  function publishChange() {
    snapshot = null;
    notify();
  }

  async function saveItem(item) {
    await storage.write(PREFIX + item.id, item);
    pendingItems.set(item.id, item);
    publishChange();
  }

  async function removeItems(items) {
    await Promise.all(items.map(item => storage.remove(PREFIX + item.id)));
    items.forEach(item => pendingItems.delete(item.id));
    publishChange();
  }

  return {
    pendingItems,
    subscribe,
    getDeliveryCount,
    saveItem,
    removeItems,

    /** Returns the same `{ pending, delivered }` object until either changes. */
    getSnapshot() {
      snapshot ??= {
        pending: [...pendingItems.values()],
        delivered: [...deliveredItems],
      };
      return snapshot;
    },

    appendItem(item) {
      lastSequence += 1;
      return saveItem({ ...item, sequence: lastSequence });
    },

    /**
     * The next two go on if storage is full, so that the queue can still drain.
     * After a restart the item is then sent again, with the same result.
     */
    async markRefused(batch, refusal) {
      for (const item of batch) {
        const refusedItem = { ...item, refusal };
        await storage.write(PREFIX + item.id, refusedItem).catch(noop);
        pendingItems.set(item.id, refusedItem);
      }
      publishChange();
    },

    async markDelivered(batch, reply) {
      const [{ request, ...item }] = batch;
      if (item.batchField || !item.preview) {
        await removeItems(batch);
        return;
      }
      const deliveredItem = {
        ...item,
        preview: { ...item.preview, ...(reply.id === item.recordId && reply) },
        deliveryNumber: getDeliveryCount() + 1,
      };
      await storage.write(PREFIX + item.id, deliveredItem).catch(noop);
      pendingItems.delete(item.id);
      deliveredItems.push(deliveredItem);
      const excessCount = deliveredItems.length - MAX_DELIVERED_ITEMS;
      await removeItems(deliveredItems.splice(0, excessCount));
    },
  };
}
