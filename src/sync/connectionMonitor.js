import noop from 'lodash/noop.js';
import { invalidateServerData } from '../api/api.js';
import { connectionChanged } from '../store/connectionSlice.js';

const PROBE_INTERVAL_MS = 10000;
const NEW_NETWORK_TIMEOUT_MS = 8000;

/** The app is online when Kithline answers, whatever the radio reports. */
export function createConnectionMonitor(services) {
  const { store, device } = services;
  const isOnline = () => store.getState().connection.isOnline;

  function probeServer(config) {
    if (services.serverUrl) {
      services.publicHttp.request({ url: '/health', ...config }).catch(noop);
    }
  }

  function probeIfOffline() {
    if (!isOnline()) {
      probeServer();
    }
  }

  function report(isReachable) {
    if (isReachable === isOnline()) {
      return;
    }
    store.dispatch(connectionChanged(isReachable));
    if (isReachable) {
      services.workspace?.outbox.flush();
      store.dispatch(invalidateServerData());
    }
  }

  function start() {
    const timer = setInterval(probeIfOffline, PROBE_INTERVAL_MS);
    // Wi-Fi with no internet behind it may leave requests unanswered.
    const unsubscribe = device.network.subscribe(isConnected =>
      isConnected
        ? probeServer({ timeout: NEW_NETWORK_TIMEOUT_MS })
        : report(false),
    );
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return { report, start };
}
