import { createSharedWatch } from '../../src/device/createSharedWatch';
import { toFix } from '../../src/device/toFix';

const positionOptions = { enableHighAccuracy: true, maximumAge: 10000 };

function startWatch(onFix) {
  const watchId = navigator.geolocation.watchPosition(
    position => onFix(toFix(position)),
    null,
    positionOptions,
  );
  return () => navigator.geolocation.clearWatch(watchId);
}

// A page can't read the location once it is hidden, so it never has `background`.
export const location = {
  async getPermission() {
    const { state } = await navigator.permissions.query({
      name: 'geolocation',
    });
    return state === 'granted' ? 'foreground' : 'denied';
  },

  requestPermission: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('foreground'),
        error =>
          resolve(
            error.code === error.PERMISSION_DENIED ? 'denied' : 'foreground',
          ),
        { timeout: 1000 },
      );
    }),

  watchPosition: createSharedWatch(startWatch).subscribe,
};
