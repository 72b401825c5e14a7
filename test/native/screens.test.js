import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { format } from 'node:util';
import { createRegistry } from '../../src/navigation/createRegistry';
import { navigationRef } from '../../src/navigation/navigationRef';
import { areas } from '../../src/screens';
import { phone } from './standIns/phone';
import {
  enterServerAddress,
  fillField,
  launchAndSignIn,
  launchApp,
  pressButton,
} from './support/app';
import { forkServer } from './support/forkServer';

const IDLE_FRAME_COUNT = 3;

const { runCommand } = forkServer();
const { getEntries } = createRegistry(areas);
const screens = [...getEntries('screens'), ...getEntries('entryScreens')];
const consoleError = jest.spyOn(console, 'error').mockImplementation();
let demo;
let pendingRequestCount = 0;

const sendRequest = axios.getAdapter(axios.defaults.adapter);
axios.defaults.adapter = config => {
  pendingRequestCount += 1;
  return sendRequest(config).finally(() => {
    pendingRequestCount -= 1;
  });
};

/** The store notifies on the next frame, whose render may send more requests. */
async function waitUntilLoaded() {
  let idleFrameCount = 0;
  while (idleFrameCount < IDLE_FRAME_COUNT) {
    await act(() => new Promise(requestAnimationFrame));
    idleFrameCount = pendingRequestCount === 0 ? idleFrameCount + 1 : 0;
  }
}

/** Lists the strings under `element` that a phone can't draw. */
function listBareStrings(element, isInText = false) {
  if (typeof element === 'string') {
    return isInText ? [] : [`"${element}" is outside <Text>`];
  }
  return element.children.flatMap(child =>
    listBareStrings(child, isInText || element.type === 'Text'),
  );
}

/** The preset's mock of `ScrollView` omits React Native's own check for this. */
function listNestedLists(element, isInScrollView = false) {
  if (typeof element === 'string') {
    return [];
  }
  const { type, props, children } = element;
  const scrollsVertically = type === 'RCTScrollView' && !props.horizontal;
  if (isInScrollView && scrollsVertically && props.renderItem) {
    return ['a virtualized list is inside a ScrollView'];
  }
  return children.flatMap(child =>
    listNestedLists(child, isInScrollView || scrollsVertically),
  );
}

/** Returns the problems since the last call. React logs each render error. */
async function collectProblems(label) {
  await waitUntilLoaded();
  const loggedErrors = consoleError.mock.calls.map(call => format(...call));
  consoleError.mockClear();
  return [
    ...loggedErrors,
    ...listBareStrings(screen.UNSAFE_root),
    ...listNestedLists(screen.UNSAFE_root),
  ].map(problem => `${label}: ${problem}`);
}

async function visitTabs(path) {
  const problems = [];
  const tabCount = screen.queryAllByRole('tab').length;
  for (let index = 1; index < tabCount; index += 1) {
    await act(async () => fireEvent.press(screen.getAllByRole('tab')[index]));
    problems.push(...(await collectProblems(`${path}, tab ${index}`)));
  }
  return problems;
}

async function visitScreens(paramsByPath) {
  const problems = [];
  for (const [path, params] of Object.entries(paramsByPath)) {
    const { name } = screens.find(entry => entry.path === path);
    await act(async () =>
      navigationRef.dispatch(
        CommonActions.reset({ routes: [{ name, params }] }),
      ),
    );
    expect(navigationRef.getCurrentRoute().name).toBe(name);
    problems.push(...(await collectProblems(path)), ...(await visitTabs(path)));
  }
  return problems;
}

const signInAs = role =>
  launchAndSignIn({ serverUrl: demo.serverUrl, dsp: demo.logins[role] });

beforeAll(async () => {
  demo = await runCommand('seedDemo');
});

beforeEach(() => {
  phone.locationPermission = 'background';
});

test('the screens before sign-in render without an error', async () => {
  launchApp();
  await enterServerAddress(demo.serverUrl.replace('http:', 'https:'));
  await screen.findByLabelText('E-mail address');
  expect(await visitScreens(demo.examples.entry)).toEqual([]);
});

test('the choice of organization renders without an error', async () => {
  const { email, password } = demo.logins.secondManager;
  launchApp();
  await enterServerAddress(demo.serverUrl.replace('http:', 'https:'));
  await fillField('E-mail address', email);
  await fillField('Password', password);
  await pressButton('Sign in');
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute().name).toBe('OrganizationChoice'),
  );
  expect(await collectProblems('organizations')).toEqual([]);
});

test("a DSP's screens render without an error", async () => {
  await signInAs('dsp');
  expect(await visitScreens(demo.examples.dsp)).toEqual([]);
});

test("a case manager's screens render without an error", async () => {
  await signInAs('manager');
  expect(await visitScreens(demo.examples.manager)).toEqual([]);
});

test('every other screen renders for an admin without an error', async () => {
  const coveredPaths = Object.values(demo.examples).flatMap(Object.keys);
  const screensWithoutParams = getEntries('screens')
    .filter(({ path }) => !coveredPaths.includes(path))
    .map(({ path }) => [path, {}]);
  await signInAs('admin');
  expect(
    await visitScreens({
      ...demo.examples.admin,
      ...Object.fromEntries(screensWithoutParams),
    }),
  ).toEqual([]);
});
