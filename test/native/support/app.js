import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry } from 'react-native';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { phone } from '../standIns/phone';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const Root = registerComponent.mock.lastCall[1]();

// Stands in for the proxy that terminates TLS, since `index.js` requires HTTPS.
axios.interceptors.request.use(config => ({
  ...config,
  baseURL: config.baseURL.replace('https:', 'http:'),
}));

axios.interceptors.request.use(config =>
  phone.isServerReachable ? config : Promise.reject(new Error('Network Error')),
);

configure({ asyncUtilTimeout: 20000 });

beforeEach(() => {
  // Real responses update the app at any time, not only inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Renders the component that `index.js` registers, as a launch does. */
export const launchApp = () => render(<Root />);

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export const openScreen = (name, params) =>
  act(async () => navigationRef.navigate(name, params));

/** Runs `action` while the device's clock reads the instant `at`. */
export const runAtInstant = (at, action) =>
  act(async () => {
    jest.useFakeTimers({
      now: new Date(at),
      doNotFake: ['setTimeout', 'clearTimeout', 'queueMicrotask'],
    });
    action();
    jest.useRealTimers();
  });

export const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function enterServerAddress(url) {
  await fillField('Server address', url);
  await pressButton('Continue');
}

export async function launchAndSignIn({ serverUrl, dsp }) {
  launchApp();
  await enterServerAddress(serverUrl.replace('http:', 'https:'));
  await fillField('E-mail address', dsp.email);
  await fillField('Password', dsp.password);
  await pressButton('Sign in');
  await screen.findByText("Today's shifts");
}

/** Confirms the warning that a running shift causes. */
export async function signOutDuringShift() {
  await pressButton('Open menu');
  // Reanimated reveals the drawer outside React, so it still reads as hidden.
  fireEvent.press(
    screen.getByText('Settings', { includeHiddenElements: true }),
  );
  await pressButton('Sign out');
  await pressButton('Sign out anyway');
}
