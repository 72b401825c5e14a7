import debounce from 'lodash/debounce.js';
import { invalidateServerData } from '../api/api.js';
import { createHomeCache } from '../api/homeCache.js';
import { toastAdded } from '../store/toastSlice.js';
import { openLocalValues } from '../sync/localValues.js';
import { openOutbox } from '../sync/outbox.js';
import { openOutboxQueue, removeDeliveredItems } from '../sync/outboxQueue.js';
import { countQueueEntries } from '../sync/queueEntries.js';
import { openSavedReads, removeSavedReads } from '../sync/savedReads.js';
import { openUserStorage } from '../sync/userStorage.js';

const REFETCH_DELAY_MS = 150;

/** Opens what belongs to one user on this device. `http` carries their tokens. */
export async function openWorkspace(services, { userId, http }) {
  const { device, store, i18n } = services;
  const storage = await openUserStorage(device, userId);
  const outboxOptions = {
    storage,
    http,
    onDelivered: debounce(
      () => store.dispatch(invalidateServerData()),
      REFETCH_DELAY_MS,
    ),
    onRefused({ message }) {
      store.dispatch(toastAdded({ tone: 'bad', message }));
    },
    onDelayed() {
      const message = i18n.t('records.sendDelayed');
      store.dispatch(toastAdded({ tone: 'notice', message }));
    },
  };
  const [outbox, savedReads, localValues] = await Promise.all([
    openOutbox(outboxOptions),
    openSavedReads(storage),
    openLocalValues(storage),
  ]);
  return {
    userId,
    http,
    outbox,
    savedReads,
    localValues,
    homeCache: createHomeCache(savedReads),
    close() {
      savedReads.close();
      return outbox.stop();
    },
  };
}

/** Removes all that the server has a copy of. Unsent work and drafts stay. */
export async function removeServerCopies(device, userId) {
  const storage = await openUserStorage(device, userId);
  await removeSavedReads(storage);
  await removeDeliveredItems(storage);
}

export async function countUnsentEntries(device, userId) {
  const queue = await openOutboxQueue(await openUserStorage(device, userId));
  return countQueueEntries(queue.getSnapshot().pending);
}
