import { AppState, Linking, Platform } from 'react-native';
import { startLocationService, stopLocationService } from './locationService';
import { getPermission, requestPermission } from './locationPermission';
import { isInBackground, positionWatch } from './positionWatch';

export const location = {
  getPermission,
  requestPermission,
  openSettings: () => Linking.openSettings(),

  watchPosition(onFix) {
    let unsubscribe = null;
    const followAppState = () => {
      if (isInBackground()) {
        unsubscribe?.();
      } else {
        unsubscribe = positionWatch.subscribe(onFix);
      }
    };
    followAppState();
    const listener = AppState.addEventListener('change', followAppState);
    return () => {
      listener.remove();
      unsubscribe?.();
    };
  },

  trackPosition({ notice, onFix, onError }) {
    const unsubscribe = positionWatch.subscribe(onFix);
    if (Platform.OS !== 'android') {
      return unsubscribe;
    }
    startLocationService(notice).catch(onError);
    // The watch's interval depends on the app's state when it starts.
    const listener = AppState.addEventListener(
      'change',
      positionWatch.restartWatch,
    );
    return () => {
      listener.remove();
      unsubscribe();
      stopLocationService().catch(onError);
    };
  },
};
