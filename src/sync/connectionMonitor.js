import noop from 'lodash/noop';
import { invalidateServerData } from '../api/api';
import { connectionChanged } from '../store/connectionSlice';

const PROBE_INTERVAL_MS = 10000;

/** The app is online when Kithline answers, whatever the radio reports. */
export function createConnectionMonitor(services) {
  const { store, device } = services;
  const isOnline = () => store.getState().connection.isOnline;

  function probeIfOffline() {
    if (!isOnline() && services.serverUrl) {
      services.publicHttp.request({ url: '/health' }).catch(noop);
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
    const unsubscribe = device.network.subscribe(isConnected =>
      isConnected ? probeIfOffline() : report(false),
    );
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return { report, start };
}
