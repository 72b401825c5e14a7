import { act, renderHook } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { location } from '../../../native/location';
import { MINUTE_MS } from '../../../rules/time';
import { readCurrentFix } from '../../../src/device/readCurrentFix';
import { ServicesContext } from '../../../src/hooks/useServices';
import { useLocationFix } from '../../../src/screens/shifts/useLocationFix';
import { changeAppState, emitPosition, phone } from '../standIns/phone';
import { describeOnPlatform } from '../support/describeOnPlatform';

const { RNCGeolocation, RNPermissions } = NativeModules;
const POINT = { lat: 39.9, lng: -83 };
const NOTICE = { title: 'Shift in progress', body: 'Location is noted.' };

const stopFunctions = [];

function startSubscription(subscribe) {
  const onFix = jest.fn();
  const stop = subscribe(onFix);
  stopFunctions.push(stop);
  return { onFix, stop };
}

const startWatching = () => startSubscription(location.watchPosition);

const startTracking = () =>
  startSubscription(onFix => location.trackPosition({ notice: NOTICE, onFix }));

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const settleWatch = () => jest.advanceTimersByTimeAsync(1000);

describe('location', () => {
  beforeEach(() => jest.useFakeTimers());

  afterEach(async () => {
    stopFunctions.splice(0).forEach(stop => stop());
    await settleWatch();
  });

  test.each(['denied', 'foreground', 'background'])(
    'a request that the user answers with %s resolves to it',
    async answer => {
      phone.locationPromptAnswer = answer;
      expect(await location.requestPermission()).toBe(answer);
    },
  );

  test('reading the permission shows no prompt', async () => {
    phone.locationPromptAnswer = 'background';
    expect(await location.getPermission()).toBe('denied');
  });

  test('a fix has the coordinates, the accuracy and the mocked flag', () => {
    const { onFix } = startWatching();
    emitPosition({ ...POINT, accuracy: 12, mocked: true });
    expect(onFix).toHaveBeenCalledWith({
      ...POINT,
      accuracyM: 12,
      mocked: true,
      at: new Date().toISOString(),
    });
  });

  test("a screen's fix expires when the device stops reporting one", async () => {
    const services = { device: { location } };
    const { result, unmount } = await renderHook(useLocationFix, {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>{children}</ServicesContext>
      ),
    });
    await act(() => emitPosition(POINT));
    expect(result.current).toMatchObject(POINT);
    await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));
    expect(result.current).toBeNull();
    await unmount();
  });

  test('a second subscriber gets the current fix without a new position', async () => {
    startWatching();
    emitPosition(POINT);
    expect(await readCurrentFix(location)).toMatchObject(POINT);
  });

  test('a second subscriber restarts the watch instead of getting a stale fix', async () => {
    startWatching();
    emitPosition(POINT);
    jest.advanceTimersByTime(30000);
    const { onFix } = startWatching();
    expect(onFix).not.toHaveBeenCalled();
    await settleWatch();
    expect(RNCGeolocation.startObserving).toHaveBeenCalledTimes(2);
  });

  test('a watch that reports nothing for 90 seconds restarts', async () => {
    startWatching();
    jest.advanceTimersByTime(90000);
    await settleWatch();
    expect(RNCGeolocation.startObserving).toHaveBeenCalledTimes(2);
  });

  test('a subscriber keeps getting fixes after another one stops', () => {
    const first = startWatching();
    const second = startWatching();
    first.stop();
    emitPosition(POINT);
    expect(first.onFix).not.toHaveBeenCalled();
    expect(second.onFix).toHaveBeenCalledTimes(1);
  });

  test('the native watch stops with its last subscriber', async () => {
    startWatching().stop();
    await settleWatch();
    expect(phone.watchOptions).toBeNull();
  });

  test('the native watch is not cleared while it may still be starting', async () => {
    startWatching().stop();
    await flushPromises();
    expect(phone.watchOptions).not.toBeNull();
  });

  test("a screen's watch stops in the background", async () => {
    startWatching();
    changeAppState('background');
    await settleWatch();
    expect(phone.watchOptions).toBeNull();
  });

  test("a screen's watch resumes in the foreground", async () => {
    const { onFix } = startWatching();
    changeAppState('background');
    changeAppState('active');
    await settleWatch();
    emitPosition(POINT);
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  test('tracking reports fixes in the background', async () => {
    const { onFix } = startTracking();
    changeAppState('background');
    await settleWatch();
    emitPosition(POINT);
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  describeOnPlatform('android', () => {
    test('fine and coarse location are requested together', async () => {
      await location.requestPermission();
      expect(RNPermissions.requestMultiple).toHaveBeenCalledWith([
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
      ]);
    });

    test('before Android 10, foreground permission includes the background', async () => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);
      phone.locationPermission = 'foreground';
      expect(await location.getPermission()).toBe('background');
    });

    test('tracking runs a foreground service of the location type', async () => {
      startTracking();
      await flushPromises();
      expect(phone.serviceNotification).toMatchObject({
        ...NOTICE,
        android: { asForegroundService: true, foregroundServiceTypes: [8] },
      });
    });

    test('tracking that stops while it starts leaves no service', async () => {
      startTracking().stop();
      await flushPromises();
      expect(phone.serviceNotification).toBeNull();
    });

    test('tracking slows to one fix a minute in the background', async () => {
      startTracking();
      changeAppState('background');
      await settleWatch();
      expect(phone.watchOptions.interval).toBe(60000);
    });
  });

  describeOnPlatform('ios', () => {
    test('the watch is configured for background updates', () => {
      startTracking();
      expect(RNCGeolocation.setConfiguration.mock.lastCall[0]).toMatchObject({
        authorizationLevel: 'always',
        skipPermissionRequests: false,
      });
    });

    test('a position cached an hour ago is ignored', () => {
      const { onFix } = startWatching();
      emitPosition({ ...POINT, timestamp: Date.now() - 3600000 });
      expect(onFix).not.toHaveBeenCalled();
    });

    test('a position with a negative accuracy is ignored', () => {
      const { onFix } = startWatching();
      emitPosition({ ...POINT, accuracy: -1 });
      expect(onFix).not.toHaveBeenCalled();
    });
  });
});
