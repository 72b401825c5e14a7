import debounce from 'lodash/debounce';
import { invalidateServerData } from '../api/api';
import { toastAdded } from '../store/toastSlice';
import { openLocalValues } from '../sync/localValues';
import { openOutbox } from '../sync/outbox';
import { openSavedReads } from '../sync/savedReads';
import { openUserStorage } from '../sync/userStorage';

const REFETCH_DELAY_MS = 150;

/** Opens what belongs to one user on this device. `http` carries their tokens. */
export async function openWorkspace(services, { userId, http }) {
  const { device, store, sessions } = services;
  const storage = await openUserStorage(device, userId);
  const outbox = await openOutbox({
    storage,
    http,
    onDelivered: debounce(
      () => store.dispatch(invalidateServerData()),
      REFETCH_DELAY_MS,
    ),
    onRefused({ status, message }) {
      store.dispatch(toastAdded({ tone: 'bad', message }));
      if (status === 403) {
        sessions.reloadProfile();
      }
    },
  });
  return {
    userId,
    http,
    outbox,
    savedReads: await openSavedReads(storage),
    localValues: await openLocalValues(storage),
  };
}
