// The state of the simulated phone, which the stand-in native modules share.
import { AppState, DeviceEventEmitter } from 'react-native';

export const phone = {};

const appStateListeners = new Set();

export function resetPhone() {
  AppState.currentState = 'active';
  Object.assign(phone, {
    isServerReachable: true,
    /** `denied`, `foreground` or `background`. */
    locationPermission: 'denied',
    /** What `locationPermission` becomes when the app asks for it. */
    locationPromptAnswer: 'denied',
    /** The options of the running location watch, or null. */
    watchOptions: null,
    notificationSettings: { authorizationStatus: 1, android: { alarm: 1 } },
    /** The notification of the running foreground service, or null. */
    serviceNotification: null,
    pendingAlerts: new Map(),
    keychain: new Map(),
    databaseRows: new Map(),
    files: new Map(),
  });
}

resetPhone();

export function addAppStateListener(eventName, listener) {
  const entry = { eventName, listener };
  appStateListeners.add(entry);
  return { remove: () => appStateListeners.delete(entry) };
}

export function changeAppState(state) {
  AppState.currentState = state;
  [...appStateListeners]
    .filter(({ eventName }) => eventName === 'change')
    .forEach(({ listener }) => listener(state));
}

export const emitPosition = ({ lat, lng, accuracy = 10, ...fields }) =>
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: lat, longitude: lng, accuracy },
    timestamp: Date.now(),
    mocked: false,
    ...fields,
  });
