import { createHttpClient } from './api/httpClient';
import { createI18n } from './i18n';
import { createRegistry } from './navigation/createRegistry';
import { areas } from './screens';
import { createSessionManager } from './session/sessionManager';
import { createStore } from './store';
import { createConnectionMonitor } from './sync/connectionMonitor';

/** Creates the long-lived objects that screens reach through `useServices`. */
export function createServices({ device, serverUrl }) {
  const i18n = createI18n(areas);
  const services = {
    device,
    i18n,
    registry: createRegistry(areas),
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
      }),

    /** Returns a function that stops all background work. */
    start() {
      services.sessions.restore();
      const stopMonitor = services.connection.start();
      return () => {
        stopMonitor();
        services.workspace?.outbox.stop();
      };
    },
  };
  services.store = createStore(services);
  services.publicHttp = services.createHttpClient();
  services.connection = createConnectionMonitor(services);
  services.sessions = createSessionManager(services);
  return services;
}
