import { createHttpClient } from '../api/httpClient.js';
import { createStore } from '../store/index.js';
import { createConnectionMonitor } from '../sync/connectionMonitor.js';
import { createIdleLock } from './idleLock.js';
import { createSessionManager } from './sessionManager.js';

/** Creates the services that need no screens. */
export function createSessionServices({ device, serverUrl, i18n }) {
  const services = {
    device,
    i18n,
    serverUrl,
    /** The signed-in user's HTTP client, outbox and saved data, or null. */
    workspace: null,

    /** Without `credentials`, the client can call public routes only. */
    createHttpClient: credentials =>
      createHttpClient({
        credentials,
        getServerUrl: () => services.serverUrl,
        getLanguage: () => i18n.language,
        onReachability: isReachable => services.connection.report(isReachable),
        onForbidden: () => services.sessions.reloadProfile(),
      }),

    /** Opens the stored session, at start or after the app was halted. */
    async resume() {
      device.claimStorage?.(() => services.sessions.halt('openElsewhere'));
      await services.sessions.restore();
    },

    /** Returns a function that stops all background work. */
    start() {
      // The monitor needs the server's address, which `resume` reads.
      const started = services.resume().then(services.connection.start);
      return () => {
        started.then(stopMonitor => stopMonitor());
        services.sessions.halt('restoring');
      };
    },
  };
  services.store = createStore(services);
  services.publicHttp = services.createHttpClient();
  services.connection = createConnectionMonitor(services);
  services.idleLock = createIdleLock(services);
  services.sessions = createSessionManager(services);
  return services;
}
