import noop from 'lodash/noop.js';
import { createHttpClient } from '../../../src/api/httpClient.js';
import { openOutbox } from '../../../src/sync/outbox.js';
import { openUserStorage } from '../../../src/sync/userStorage.js';
import { createMemoryStorage } from '../../standIns/memoryStorage.js';

/** The app's outbox and HTTP client for `session`, over storage in memory. */
export async function startOutboxDevice({ serverUrl, session, getNow }) {
  const stores = {
    storage: createMemoryStorage(),
    secureStore: createMemoryStorage(),
  };
  let tokens = session;

  const device = {
    refusalCodes: [],

    /** Drops everything that isn't in storage. */
    async restart() {
      await device.outbox?.stop();
      device.outbox = await openOutbox({
        storage: await openUserStorage(stores, session.user.id),
        http: createHttpClient({
          credentials: {
            getTokens: () => tokens,
            saveTokens(newTokens) {
              tokens = newTokens;
            },
            onExpired: noop,
          },
          getServerUrl: () => serverUrl,
          getLanguage: () => 'en',
          onReachability: noop,
          onForbidden: noop,
          getNow,
        }),
        onDelivered: noop,
        onDelayed: noop,
        onRefused: ({ code }) => device.refusalCodes.push(code),
      });
    },
  };
  await device.restart();
  return device;
}
