import {
  act,
  configure,
  fireEvent,
  screen,
} from '@testing-library/react-native';
import { injectJavaScript } from './standIns/webView';
import { launchAndSignIn, pressButton } from './support/app';
import { describeOnPlatform } from './support/describeOnPlatform';
import { forkServer } from './support/forkServer';

configure({ asyncUtilTimeout: 20000 });

const { runCommand, stop: stopServer } = forkServer();

const postPadMessage = data =>
  screen.getByTestId('web-view').props.onMessage({ nativeEvent: { data } });

afterAll(() => {
  stopServer();
});

beforeEach(async () => {
  // Real responses update the app at any time, not only inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const { serverUrl } = await runCommand('createAgency');
  const { manager, image } = await runCommand('sendForm', [
    { key: 'returnsOn', label: 'Returns on', type: 'date', filledBy: 'signer' },
  ]);
  injectJavaScript.mockImplementation(
    script => script.startsWith('readSignature') && postPadMessage(image),
  );
  await launchAndSignIn({ serverUrl, dsp: manager });
  fireEvent.press(
    screen.getByText('Forms and Signatures', { includeHiddenElements: true }),
  );
  fireEvent.press(await screen.findByText('Lake trip'));
  await pressButton('Sign here now');
});

test("a signer in person draws on the device's pad", async () => {
  fireEvent.press(
    await screen.findByRole('checkbox', { name: /I have read this form/ }),
  );
  await act(async () => postPadMessage('END'));
  await pressButton('Sign');
  expect(
    await screen.findByText('Thank you, you have signed'),
  ).toBeOnTheScreen();
});

describeOnPlatform('ios', () => {
  test("the lock doesn't cover the date sheet of a signer in person", async () => {
    await pressButton('Returns on: Choose');
    await pressButton('Done');
    expect(await screen.findByLabelText('Clear Returns on')).toBeOnTheScreen();
  });
});
