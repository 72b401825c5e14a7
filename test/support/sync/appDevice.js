import noop from 'lodash/noop.js';
import { createInstance } from 'i18next';
import { createSessionServices } from '../../../src/session/createSessionServices.js';
import { createMemoryStorage } from '../../standIns/memoryStorage.js';
import { createAgency } from '../agency.js';
import { startFaultyProxy } from '../faultyProxy.js';

/**
 * Returns an object that, for each test, becomes the app without its screens:
 * its services, a `proxy` to `server`, and a new `agency` whose DSP is signed in.
 */
export function setUpAppDevice(server) {
  const app = {
    getSession: () => app.services.store.getState().session,
    getOutbox: () => app.services.workspace.outbox,
    getPendingItems: () => app.getOutbox().getSnapshot().pending,

    async restart() {
      await app.sessions?.halt('restoring');
      app.services = createSessionServices({
        device: app.device,
        serverUrl: app.proxy.url,
        i18n: createEmptyI18n(),
      });
      app.sessions = app.services.sessions;
      await app.services.resume();
    },

    async signIn({ email, password, ok }) {
      const session = await ok.post('/auth/login', { email, password });
      await app.sessions.open(session, { password });
      return session;
    },
  };

  beforeEach(async () => {
    app.agency = await createAgency(server);
    app.proxy = await startFaultyProxy(server.url);
    app.device = {
      storage: createMemoryStorage(),
      secureStore: createMemoryStorage(),
      network: { subscribe: () => noop },
    };
    await app.restart();
    await app.signIn(app.agency.dsp);
  });

  afterEach(async () => {
    await app.sessions.halt('restoring');
    app.proxy.stop();
  });

  return app;
}

/** An i18next instance with no messages, whose `t` returns the key. */
function createEmptyI18n() {
  const i18n = createInstance();
  i18n.init({ lng: 'en', resources: {}, initAsync: false });
  return i18n;
}
