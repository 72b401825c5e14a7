import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import { addDays, toLocalDate } from '../../rules/time';
import LockGate from '../../src/components/common/LockGate';
import { LockExemptionContext } from '../../src/hooks/useIsLocked';
import { createI18n } from '../../src/i18n';
import { createStore } from '../../src/store';
import { sessionOpened } from '../../src/store/sessionSlice';
import { createApiClient } from '../support/apiClient';
import { injectJavaScript } from './standIns/webView';
import {
  fillField,
  launchAndSignIn,
  openScreen,
  pressButton,
} from './support/app';
import { forkServer } from './support/forkServer';

const { runCommand } = forkServer();

const remarksField = {
  key: 'remarks',
  label: 'Remarks',
  type: 'text',
  filledBy: 'signer',
};

const postPadMessage = data =>
  screen.getByTestId('web-view').props.onMessage({ nativeEvent: { data } });

/** Signs in a manager who has a draft of the starter "Release of information". */
async function launchWithDraftRelease() {
  const { serverUrl, client } = await runCommand('createAgency');
  const { manager } = await runCommand('sendForm', [remarksField]);
  const templates = await runCommand('listItems', '/form-templates');
  const form = await createApiClient(serverUrl, manager.session).ok.post(
    '/forms',
    {
      templateId: templates.find(
        ({ name }) => name === 'Release of information',
      ).id,
      clientId: client.id,
    },
  );
  await launchAndSignIn({ serverUrl, dsp: manager });
  return form;
}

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

test("a member's answers are kept after leaving their signature request", async () => {
  const { serverUrl } = await runCommand('createAgency');
  const { manager } = await runCommand('sendForm', [remarksField]);
  const [form] = await runCommand('listItems', '/forms');
  const { ok } = createApiClient(serverUrl, manager.session);
  const { id } = await ok.post('/workflows', {
    name: 'Own request',
    formInstanceId: form.id,
    signers: [{ userId: manager.id }],
  });
  await ok.post(`/workflows/${id}/send`);
  await launchAndSignIn({ serverUrl, dsp: manager });

  fireEvent.press(await screen.findByText('Outing consent'));
  await fillField('Remarks', 'She needs a life jacket.');
  await pressButton('Back');
  fireEvent.press(await screen.findByText('Outing consent'));
  expect(await screen.findByLabelText('Remarks')).toHaveDisplayValue(
    'She needs a life jacket.',
  );
});

test('a new workflow expires in 365 days by default', async () => {
  const form = await launchWithDraftRelease();
  await openScreen('NewWorkflow', { formId: form.id });
  await screen.findByDisplayValue('Release of information');
  await pressButton('Save draft');
  await screen.findByText('Draft saved');

  const [draft] = await runCommand(
    'listItems',
    `/workflows?formInstanceId=${form.id}`,
  );
  const today = toLocalDate(draft.createdAt, 'America/New_York');
  expect(draft.expiresOn).toBe(addDays(today, 365));
});

describe('after a change to Spanish', () => {
  const SPANISH_NAME = 'Autorización para divulgar información';
  let form;
  beforeEach(async () => {
    form = await launchWithDraftRelease();
    await screen.findByText('Release of information');
    await openScreen('Settings');
    fireEvent.press(await screen.findByText('Español'));
    await screen.findByText('Idioma');
  });

  test('Home shows the Spanish name of a draft form', async () => {
    expect(
      await screen.findByText(SPANISH_NAME, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test("a new workflow starts with its form's Spanish name", async () => {
    await openScreen('NewWorkflow', { formId: form.id });
    expect(await screen.findByDisplayValue(SPANISH_NAME)).toBeOnTheScreen();
  });
});

test("the app's Spanish messages format numbers for the US", () => {
  const translate = createI18n([]).getFixedT('es');
  expect(translate('validation.tooLong', { limit: 20000 })).toContain('20,000');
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
