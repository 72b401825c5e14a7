import noop from 'lodash/noop.js';
import sortBy from 'lodash/sortBy.js';
import { createListeners } from './createListeners.js';

const PREFIX = 'outbox:';

// A delivered item stays as a preview for the saved reads that predate it.
const MAX_DELIVERED_ITEMS = 200;

/** The outbox's items in sequence, each stored under a key of its own. */
export async function openOutboxQueue(storage) {
  const entries = await storage.readAll(PREFIX);
  const storedItems = sortBy(
    entries.map(([, item]) => item),
    'sequence',
  );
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

  async function removeItem(id) {
    await storage.remove(PREFIX + id);
    pendingItems.delete(id);
    publishChange();
  }

  return {
    pendingItems,
    subscribe,
    getDeliveryCount,
    saveItem,
    removeItem,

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
    async markRefused(item, refusal) {
      const refusedItem = { ...item, refusal };
      await storage.write(PREFIX + item.id, refusedItem).catch(noop);
      pendingItems.set(item.id, refusedItem);
      publishChange();
    },

    async markDelivered({ request, ...item }, reply) {
      if (!item.preview) {
        await removeItem(item.id);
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
      if (deliveredItems.length > MAX_DELIVERED_ITEMS) {
        await storage.remove(PREFIX + deliveredItems.shift().id);
      }
      publishChange();
    },
  };
}
