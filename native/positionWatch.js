import Geolocation from '@react-native-community/geolocation';
import noop from 'lodash/noop';
import PQueue from 'p-queue';
import { AppState, Platform } from 'react-native';
import { MINUTE_MS } from '../rules/time';
import { createSharedWatch } from '../src/device/createSharedWatch';
import { toFix } from '../src/device/toFix';

const FOREGROUND_INTERVAL_MS = 2000;
// The native side starts asynchronously. A watch that is cleared before it has
// started keeps the GPS on until the process ends.
const MIN_WATCH_DURATION_MS = 1000;

// Geolocation reuses the ids of cleared watches, so only one may ever be open.
const watchQueue = new PQueue({ concurrency: 1 });

export const isInBackground = () => AppState.currentState === 'background';

// iOS starts with a cached position of any age, and marks an invalid one with a
// negative accuracy. Android applies `maximumAge`, and stamps with GPS time.
const isUsablePosition = ({ coords, timestamp }) =>
  Platform.OS !== 'ios' ||
  (coords.accuracy >= 0 && Date.now() - timestamp <= MINUTE_MS);

/** Returns the watch's id. */
function openWatch(onFix) {
  Geolocation.setRNConfiguration({
    // On iOS, only the library's own request enables background updates.
    skipPermissionRequests: Platform.OS !== 'ios',
    authorizationLevel: 'always',
    // Unlike GPS alone, it works indoors. Without Play services, GPS is used.
    locationProvider: 'playServices',
  });
  return Geolocation.watchPosition(
    position => isUsablePosition(position) && onFix(toFix(position)),
    // An error means that there is no fix yet, which screens already show.
    noop,
    {
      enableHighAccuracy: true,
      distanceFilter: 0,
      maximumAge: 0,
      interval: isInBackground() ? MINUTE_MS : FOREGROUND_INTERVAL_MS,
    },
  );
}

async function runWatch(onFix, signal) {
  const watchId = openWatch(onFix);
  await Promise.all([
    new Promise(resolve => setTimeout(resolve, MIN_WATCH_DURATION_MS)),
    new Promise(resolve => signal.addEventListener('abort', resolve)),
  ]);
  Geolocation.clearWatch(watchId);
}

function startWatch(onFix) {
  const controller = new AbortController();
  const { signal } = controller;
  watchQueue.add(() => !signal.aborted && runWatch(onFix, signal));
  return () => controller.abort();
}

export const positionWatch = createSharedWatch(startWatch);
