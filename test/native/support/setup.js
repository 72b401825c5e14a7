import { AppState, NativeModules, Platform } from 'react-native';
import { installTestClock } from '../../support/clock';
import { addAppStateListener, resetPhone } from '../standIns/phone';
import { nativeModules } from '../standIns/nativeModules';

installTestClock();

// Node has these, and React Native's Hermes doesn't.
delete globalThis.TextDecoder;
delete globalThis.structuredClone;
delete Intl.PluralRules;
delete Intl.ListFormat;
delete Intl.RelativeTimeFormat;

Object.assign(NativeModules, nativeModules);
AppState.addEventListener = addAppStateListener;

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => require('../standIns/database').database,
}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../standIns/fileSystem'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: async () => {} },
}));
jest.mock('react-native-webview', () => require('../standIns/webView'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

beforeEach(() => {
  resetPhone();
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(Platform.select({ android: 36, ios: '18.0' }));
});

afterEach(() => jest.useRealTimers());
