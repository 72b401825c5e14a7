// Every field write is saved here first, online or not, and sent in order.
//
// A write passed to `enqueue` has:
// - `request`: `{ method, url, data }`.
// - `label`: `{ key, clientName }`, which names it in the queue.
// - `recordType`, `recordId`, `preview`, `isCreate`: what `overlayRecords` shows.
// - `dependsOn`: ids of the records whose refusal must hold it back.
// - `reportsOffline`: send `offline`, true unless it went out as it happened.
// - `resendsAsLate`: if it is refused as it happens, send it again with `offline`,
//   which the server keeps and flags. A parked clock-out would leave a shift running.
// - `batchField`: send it with others for its URL, as a list under this field.
// - `createFields`: the same change as fields of the record's create request.
import PQueue from 'p-queue';
import { v4 as createId } from 'uuid';
import { openOutboxQueue } from './outboxQueue.js';
import { buildRequest, findNextBatch } from './sendOrder.js';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60000;

export const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status);

const isServerFailure = ({ status, isTimeout }) => status >= 500 || isTimeout;

/** A record that is already gone counts as deleted. */
const sendRequest = (http, request) =>
  http.request(request).catch(error => {
    if (request.method === 'DELETE' && error.status === 404) {
      return { data: {} };
    }
    throw error;
  });

const mergeIntoItem = (item, { data, preview }) => ({
  ...item,
  request: { ...item.request, data: { ...item.request.data, ...data } },
  preview: item.preview && { ...item.preview, ...preview },
});

/** After an edit conflict, the item is rebased on the server's values. */
function buildRetryItem({ refusal, ...item }, changes) {
  const rebase = refusal.current && {
    base: { ...item.request.data.base, ...refusal.current },
  };
  return mergeIntoItem(item, {
    data: { ...changes, ...rebase },
    preview: changes,
  });
}

/**
 * `onDelivered()` is called after each delivery, except of writes with a `batchField`.
 * `onDelayed()` is called once for each run of server errors and timeouts.
 */
export async function openOutbox({
  storage,
  http,
  onDelivered,
  onRefused,
  onDelayed,
}) {
  const queue = await openOutboxQueue(storage);
  const mutations = new PQueue({ concurrency: 1 });
  // Neither of these survives a restart, which may have interrupted a request.
  const liveItemIds = new Set();
  let unattemptedLastItemId = null;
  let isFlushing = false;
  let lastFlush = null;
  let retryTimer = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isDelayReported = false;
  let isStopped = false;

  /** Folds `write` into its record's create, if that is last and still unsent. */
  async function saveWrite({ createFields, ...write }) {
    const lastItem = queue.pendingItems.get(unattemptedLastItemId);
    const canFold =
      !isStopped && lastItem?.isCreate && lastItem.recordId === write.recordId;
    if (createFields && canFold) {
      await queue.saveItem(
        mergeIntoItem(lastItem, { data: createFields, preview: write.preview }),
      );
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
    if (!retryTimer) {
      liveItemIds.add(id);
    }
    unattemptedLastItemId = id;
  }

  /** Ends the flush if nothing is left, so that the next write starts a new one. */
  function takeNextBatch() {
    const batch = isStopped ? [] : findNextBatch(queue.pendingItems.values());
    if (batch.some(item => item.id === unattemptedLastItemId)) {
      unattemptedLastItemId = null;
    }
    if (batch.length === 0) {
      endFlush();
    }
    return batch;
  }

  function endFlush() {
    liveItemIds.clear();
    isFlushing = false;
  }

  /** Once stopped, the storage may belong to a newer outbox, which sends again. */
  const saveOutcome = markBatch =>
    mutations.add(() => isStopped || markBatch());

  async function sendBatch(batch) {
    const isLate = !liveItemIds.has(batch[0].id);
    batch.forEach(item => liveItemIds.delete(item.id));
    try {
      const { data } = await sendRequest(http, buildRequest(batch, { isLate }));
      await saveOutcome(() => queue.markDelivered(batch, data));
      if (!batch[0].batchField) {
        onDelivered();
      }
    } catch (error) {
      if (isStopped || !isRefusal(error)) {
        throw error;
      }
      if (!isLate && batch[0].resendsAsLate) {
        return;
      }
      const refusal = { ...error, message: error.message };
      await saveOutcome(() => queue.markRefused(batch, refusal));
      onRefused(refusal);
    }
  }

  async function drainQueue() {
    try {
      let batch;
      while ((batch = await mutations.add(takeNextBatch)).length > 0) {
        await sendBatch(batch);
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        isDelayReported = false;
      }
      return { error: null };
    } catch (error) {
      endFlush();
      retryTimer = isStopped ? null : setTimeout(flush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      if (isServerFailure(error) && !isDelayReported && !isStopped) {
        isDelayReported = true;
        onDelayed();
      }
      return { error };
    }
  }

  /** Sends what can be sent. Resolves to `{ error }`, set if the rest must wait. */
  function flush() {
    clearTimeout(retryTimer);
    retryTimer = null;
    if (!isFlushing) {
      isFlushing = true;
      lastFlush = drainQueue();
    }
    return lastFlush;
  }

  return {
    subscribe: queue.subscribe,
    getSnapshot: queue.getSnapshot,
    getDeliveryCount: queue.getDeliveryCount,
    flush,

    /** Resolves once `write` is stored, and rejects if it couldn't be. */
    async enqueue(write) {
      await mutations.add(() => saveWrite(write));
      if (!retryTimer) {
        flush();
      }
    },

    /** Queues refused `items` again, with `changes` merged into their requests. */
    async retryItems(items, changes) {
      await mutations.add(() =>
        Promise.all(
          items.map(item => queue.saveItem(buildRetryItem(item, changes))),
        ),
      );
      flush();
    },

    async discardItems(items) {
      await mutations.add(() => queue.removeItems(items));
      flush();
    },

    /** A request in flight may still finish. Sending it again is harmless. */
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      return mutations.onIdle();
    },
  };
}
