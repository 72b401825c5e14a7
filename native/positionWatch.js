import Geolocation from '@react-native-community/geolocation';
import noop from 'lodash/noop';
import { AppState, Platform } from 'react-native';
import { MINUTE_MS } from '../rules/time';
import { createSharedWatch } from '../src/device/createSharedWatch';
import { toFix } from '../src/device/toFix';

const FOREGROUND_INTERVAL_MS = 2000;

export const isInBackground = () => AppState.currentState === 'background';

// iOS starts with a cached position of any age, and marks an invalid one with a
// negative accuracy. Android applies `maximumAge`, and stamps with GPS time.
const isUsablePosition = ({ coords, timestamp }) =>
  Platform.OS !== 'ios' ||
  (coords.accuracy >= 0 && Date.now() - timestamp <= MINUTE_MS);

function startWatch(onFix) {
  Geolocation.setRNConfiguration({
    // On iOS, only the library's own request enables background updates.
    skipPermissionRequests: Platform.OS !== 'ios',
    authorizationLevel: 'always',
    // Unlike GPS alone, it works indoors. Without Play services, GPS is used.
    locationProvider: 'playServices',
  });
  const watchId = Geolocation.watchPosition(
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
  return () => Geolocation.clearWatch(watchId);
}

// Geolocation reuses the ids of cleared watches, so only one may ever be open.
export const positionWatch = createSharedWatch(startWatch);
