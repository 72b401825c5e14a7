// Every field write is saved here first, online or not, and sent in order.
//
// A write passed to `enqueue` has:
// - `request`: `{ method, url, data }`.
// - `label`: `{ key, clientName }`, which names it in the queue.
// - `recordType`, `recordId`, `preview`, `isCreate`: what `overlayRecords` shows.
// - `dependsOn`: ids of the records whose refusal must hold it back.
// - `reportsOffline`: send `offline`, true unless it went out as it happened.
// - `batchField`: send it with others for its URL, as a list under this field.
// - `createFields`: the same change as fields of the record's create request.
import PQueue from 'p-queue';
import { v4 as createId } from 'uuid';
import { openOutboxQueue } from './outboxQueue.js';
import { buildRequest, findNextBatch } from './sendOrder.js';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60000;

const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status);

export async function openOutbox({ storage, http, onDelivered, onRefused }) {
  const queue = await openOutboxQueue(storage);
  const mutations = new PQueue({ concurrency: 1 });
  // Neither of these survives a restart, which may have interrupted a request.
  const liveItemIds = new Set();
  let unattemptedLastItemId = null;
  let activeFlush = null;
  let retryTimer = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  /** Folds `write` into its record's create, if that is last and still unsent. */
  async function saveWrite({ createFields, ...write }) {
    const lastItem = queue.pendingItems.get(unattemptedLastItemId);
    if (
      createFields &&
      lastItem?.isCreate &&
      lastItem.recordId === write.recordId
    ) {
      const data = { ...lastItem.request.data, ...createFields };
      await queue.saveItem({
        ...lastItem,
        request: { ...lastItem.request, data },
        preview: { ...lastItem.preview, ...write.preview },
      });
      return;
    }
    const id = createId();
    const savedAt = new Date().toISOString();
    await queue.appendItem({
      id,
      savedAt,
      recordId: id,
      dependsOn: [],
      ...write,
    });
    liveItemIds.add(id);
    unattemptedLastItemId = id;
  }

  function takeNextBatch() {
    const batch = isStopped ? [] : findNextBatch(queue.pendingItems.values());
    if (batch.some(item => item.id === unattemptedLastItemId)) {
      unattemptedLastItemId = null;
    }
    return batch;
  }

  async function sendBatch(batch) {
    const isLate = !liveItemIds.has(batch[0].id);
    batch.forEach(item => liveItemIds.delete(item.id));
    const markEach = markItem =>
      mutations.add(() => Promise.all(batch.map(markItem)));
    try {
      const { data } = await http.request(buildRequest(batch, { isLate }));
      await markEach(item => queue.markDelivered(item, data));
      if (batch[0].preview) {
        onDelivered();
      }
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      const refusal = { ...error, message: error.message };
      await markEach(item => queue.markRefused(item, refusal));
      onRefused(refusal);
    }
  }

  async function drainQueue() {
    try {
      let batch;
      while ((batch = await mutations.add(takeNextBatch)).length > 0) {
        await sendBatch(batch);
        retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
    } catch {
      liveItemIds.clear();
      retryTimer = isStopped ? null : setTimeout(flush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } finally {
      activeFlush = null;
    }
  }

  /** Sends what can be sent. Resolves when that is done or has to wait. */
  function flush() {
    clearTimeout(retryTimer);
    activeFlush ??= drainQueue();
    return activeFlush;
  }

  async function mutateAndFlush(mutate) {
    await mutations.add(mutate);
    flush();
  }

  return {
    subscribe: queue.subscribe,
    getSnapshot: queue.getSnapshot,
    getDeliveryCount: queue.getDeliveryCount,
    flush,

    /** Resolves once `write` is stored, and rejects if it couldn't be. */
    enqueue: write => mutateAndFlush(() => saveWrite(write)),

    /** Queues a refused item again, with `changes` merged into its request. */
    retryItem: (id, changes) =>
      mutateAndFlush(() => {
        const { refusal, request, preview, ...item } =
          queue.pendingItems.get(id);
        return queue.saveItem({
          ...item,
          request: { ...request, data: { ...request.data, ...changes } },
          preview: preview && { ...preview, ...changes },
        });
      }),

    discardItem: id => mutateAndFlush(() => queue.removeItem(id)),

    /** A request in flight may still finish. Sending it again is harmless. */
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      return mutations.onIdle();
    },
  };
}
