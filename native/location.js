import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { toFix } from '../src/device/toFix';

const permissions = Platform.select({
  ios: {
    foreground: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
    background: PERMISSIONS.IOS.LOCATION_ALWAYS,
  },
  android: {
    foreground: PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    background: PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION,
  },
});

async function resolvePermission(getStatus) {
  if ((await getStatus(permissions.foreground)) !== RESULTS.GRANTED) {
    return 'denied';
  }
  const backgroundStatus = await getStatus(permissions.background);
  return backgroundStatus === RESULTS.GRANTED ? 'background' : 'foreground';
}

export const location = {
  getPermission: () => resolvePermission(check),
  requestPermission: () => resolvePermission(request),
  openSettings: () => Linking.openSettings(),

  watchPosition(onFix) {
    const watchId = Geolocation.watchPosition(
      position => onFix(toFix(position)),
      undefined,
      { enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0 },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
