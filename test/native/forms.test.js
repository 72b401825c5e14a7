import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import LockGate from '../../src/components/common/LockGate';
import { LockExemptionContext } from '../../src/hooks/useIsLocked';
import { createStore } from '../../src/store';
import { sessionOpened } from '../../src/store/sessionSlice';
import { injectJavaScript } from './standIns/webView';
import { launchAndSignIn, pressButton } from './support/app';
import { forkServer } from './support/forkServer';

const { runCommand } = forkServer();

const postPadMessage = data =>
  screen.getByTestId('web-view').props.onMessage({ nativeEvent: { data } });

test("a signer in person draws on the device's pad", async () => {
  const { serverUrl } = await runCommand('createAgency');
  const { manager, image } = await runCommand('sendForm', [
    { key: 'returnsOn', label: 'Returns on', type: 'date', filledBy: 'signer' },
  ]);
  injectJavaScript.mockImplementation(
    script => script.startsWith('readSignature') && postPadMessage(image),
  );
  await launchAndSignIn({ serverUrl, dsp: manager });
  fireEvent.press(
    await screen.findByText('Forms and Signatures', {
      includeHiddenElements: true,
    }),
  );
  fireEvent.press(await screen.findByText('Lake trip'));
  await pressButton('Sign here now');

  fireEvent.press(
    await screen.findByRole('checkbox', { name: /I have read this form/ }),
  );
  await act(async () => postPadMessage('END'));
  await pressButton('Sign');
  expect(
    await screen.findByText('Thank you, you have signed'),
  ).toBeOnTheScreen();
});

test("a locked session doesn't cover exempt content, such as a signer's date sheet", () => {
  const store = createStore({});
  store.dispatch(sessionOpened({ isLocked: true }));
  render(
    <StoreProvider store={store}>
      <LockExemptionContext.Provider value>
        <LockGate>
          <Text>Returns on</Text>
        </LockGate>
      </LockExemptionContext.Provider>
    </StoreProvider>,
  );
  expect(screen.getByText('Returns on')).toBeVisible();
});
