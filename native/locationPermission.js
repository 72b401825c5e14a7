import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const permissionsByPlatform = {
  ios: {
    foreground: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
    background: [PERMISSIONS.IOS.LOCATION_ALWAYS],
  },
  android: {
    // Android 12 ignores a request for fine location without coarse location.
    foreground: [
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ],
    background: [PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION],
  },
};

const ANDROID_10_API_LEVEL = 29;

async function resolvePermission(getStatuses) {
  const { foreground, background } = permissionsByPlatform[Platform.OS];
  const areGranted = async permissions =>
    Object.values(await getStatuses(permissions)).every(
      status => status === RESULTS.GRANTED,
    );
  if (!(await areGranted(foreground))) {
    return 'denied';
  }
  const isBackgroundImplied =
    Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL;
  return isBackgroundImplied || (await areGranted(background))
    ? 'background'
    : 'foreground';
}

export const getPermission = () => resolvePermission(checkMultiple);

export const requestPermission = () => resolvePermission(requestMultiple);
