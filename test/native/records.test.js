import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { navigationRef } from '../../src/navigation/navigationRef';
import { phone } from './standIns/phone';
import {
  fillField,
  launchAndSignIn,
  openScreen,
  pressButton,
} from './support/app';
import { forkServer } from './support/forkServer';

const GENERATED_TEXT = /^Ana was in good spirits/;

const { runCommand } = forkServer();
let agency;

const goBack = () => act(async () => navigationRef.goBack());
const pressTab = async name =>
  fireEvent.press(await screen.findByRole('tab', { name }));

async function pickOption(label, optionText) {
  await pressButton(new RegExp(`^${label}:`));
  fireEvent.press(
    await screen.findByRole('radio', { name: new RegExp(optionText) }),
  );
}

beforeEach(async () => {
  agency = await runCommand('createAgency');
});

describe('generating a log', () => {
  const onDraftResponse = jest.fn();
  axios.interceptors.response.use(async response => {
    if (response.config.url === '/ai/draft') {
      await onDraftResponse();
    }
    return response;
  });

  beforeEach(async () => {
    const { id } = await runCommand('createDraftLog');
    await launchAndSignIn(agency);
    await openScreen('ServiceLog', { id });
    await pressButton('Draft with AI');
  });

  async function generateDraft() {
    await pressButton('Generate');
    await screen.findByText('Cancel');
    await waitFor(() =>
      expect(screen.queryByText('Cancel')).not.toBeOnTheScreen(),
    );
  }

  test('shows the result although the next read fails', async () => {
    onDraftResponse.mockImplementationOnce(() => {
      phone.isServerReachable = false;
    });
    await generateDraft();
    expect(screen.getByLabelText('Narrative')).toHaveDisplayValue(
      GENERATED_TEXT,
    );
  });

  test('shows the saved result although its response is lost', async () => {
    onDraftResponse.mockRejectedValueOnce(new axios.CanceledError());
    await generateDraft();
    expect(screen.getByLabelText('Narrative')).toHaveDisplayValue(
      GENERATED_TEXT,
    );
  });
});

describe("a client's new incident", () => {
  beforeEach(async () => {
    await runCommand('addClient');
    await launchAndSignIn(agency);
    await openScreen('NewIncident', { clientId: agency.client.id });
  });

  test('resumes in a blank editor for that client only', async () => {
    await fillField('What happened', 'Ana slipped.');
    await goBack();
    await openScreen('NewIncident');
    await pickOption('Client', 'Marcus Bell');
    expect(screen.queryByDisplayValue('Ana slipped.')).not.toBeOnTheScreen();
    await pickOption('Client', 'Ana Rivera');
    expect(await screen.findByDisplayValue('Ana slipped.')).toBeOnTheScreen();
  });
});

describe('a manager with a submitted log', () => {
  let log;

  beforeEach(async () => {
    log = await runCommand('createSubmittedLog');
    await launchAndSignIn({ ...agency, dsp: agency.manager });
  });

  test('keeps a return reason after a press on the scrim', async () => {
    await openScreen('ServiceLog', { id: log.id });
    await pressButton('Return');
    await fillField('What needs to change?', 'Add the lunch.');
    await act(async () => fireEvent.press(screen.getByTestId('sheet-scrim')));
    expect(screen.getByDisplayValue('Add the lunch.')).toBeOnTheScreen();
  });

  test('reviews all submitted logs without the remembered staff filter', async () => {
    await openScreen('ServiceLogs');
    await pickOption('Staff', agency.manager.displayName);
    await goBack();
    await pressButton('Review all submitted logs');
    expect(await screen.findByText('Ana Rivera')).toBeOnTheScreen();
  });

  test('keeps a summary after a change of tab', async () => {
    await openScreen('Client', { id: agency.client.id });
    await pressTab('Progress Summary');
    await pressButton('Summarize');
    await screen.findByText('Save as progress summary');
    await pressTab('Overview');
    await pressTab('Progress Summary');
    expect(
      await screen.findByText('Save as progress summary'),
    ).toBeOnTheScreen();
  });
});
