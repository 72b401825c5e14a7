import NetInfo from '@react-native-community/netinfo';
import range from 'lodash/range';
import { NativeModules } from 'react-native';
import { biometrics } from '../../../native/biometrics';
import { network } from '../../../native/network';
import { secureStore } from '../../../native/secureStore';
import { storage } from '../../../native/storage';
import { phone } from '../standIns/phone';

describe('secureStore', () => {
  beforeEach(() => secureStore.setItem('tokens', 'secret'));

  test('each key keeps its own value', async () => {
    await secureStore.setItem('profile', 'other');
    expect(await secureStore.getItem('tokens')).toBe('secret');
  });

  test('a removed key reads as null', async () => {
    await secureStore.removeItem('tokens');
    expect(await secureStore.getItem('tokens')).toBeNull();
  });

  test('a value is readable while the phone is locked, on this device only', () => {
    expect([...phone.keychain.values()]).toMatchObject([
      { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    ]);
  });
});

test('storage reads more keys than one SQL query accepts', async () => {
  const keys = range(2000).map(String);
  await Promise.all(keys.map(key => storage.setItem(key, key)));
  expect(Object.values(await storage.getMany(keys))).toEqual(keys);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('network reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  network.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(expected);
});

describe('biometrics', () => {
  const { isSensorAvailable, simplePrompt } =
    NativeModules.ReactNativeBiometrics;

  test.each([true, false])('isAvailable resolves to %s', async available => {
    isSensorAvailable.mockResolvedValueOnce({ available });
    expect(await biometrics.isAvailable()).toBe(available);
  });

  test.each([true, false])('authenticate resolves to %s', async success => {
    simplePrompt.mockResolvedValueOnce({ success });
    expect(await biometrics.authenticate('Unlock')).toBe(success);
  });

  test('a lockout resolves to false', async () => {
    simplePrompt.mockRejectedValueOnce(new Error('Too many attempts'));
    expect(await biometrics.authenticate('Unlock')).toBe(false);
  });

  test("the prompt doesn't accept the device's passcode", async () => {
    simplePrompt.mockResolvedValueOnce({ success: true });
    await biometrics.authenticate('Unlock');
    expect(simplePrompt.mock.lastCall[0].allowDeviceCredentials).toBe(false);
  });
});
