import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { addMinutes } from '../../rules/time';
import { changeAppState } from './standIns/phone';
import {
  launchAndSignIn,
  launchApp,
  pressButton,
  runAtInstant,
} from './support/app';
import { forkServer } from './support/forkServer';

const sensor = NativeModules.ReactNativeBiometrics;
const { runCommand } = forkServer();

describe('after a restart with the biometric lock on', () => {
  beforeEach(async () => {
    sensor.isSensorAvailable.mockResolvedValue({ available: true });
    sensor.simplePrompt.mockResolvedValue({ success: true });
    await launchAndSignIn(await runCommand('createAgency'));
    await pressButton('Open menu');
    fireEvent.press(
      screen.getByText('Settings', { includeHiddenElements: true }),
    );
    await screen.findByText(/Also lock at every start/);
    fireEvent(screen.getByLabelText('Biometric lock'), 'valueChange', true);
    await waitFor(() =>
      expect(screen.getByLabelText('Biometric lock')).toHaveProp('on', true),
    );
    await screen.unmountAsync();
    launchApp();
    await screen.findByText('Kithline is locked');
  });

  test('a recognized fingerprint unlocks the app', async () => {
    await pressButton('Use face or fingerprint');
    expect(await screen.findByText("Today's shifts")).toBeOnTheScreen();
  });

  test('a cancelled prompt leaves Home hidden', async () => {
    sensor.simplePrompt.mockClear().mockResolvedValue({ success: false });
    await pressButton('Use face or fingerprint');
    await waitFor(() => expect(sensor.simplePrompt).toHaveBeenCalled());
    await screen.findByRole('button', {
      name: 'Use face or fingerprint',
      busy: false,
    });
    expect(screen.queryByText("Today's shifts")).toBeNull();
  });
});

test("a screen reader's click, which has no touch, postpones the lock", async () => {
  await launchAndSignIn(await runCommand('createAgency'));
  const signedInAt = new Date().toISOString();
  const button = screen.getByRole('button', { name: 'Open menu' });
  await runAtInstant(addMinutes(signedInAt, 10), () =>
    fireEvent(button, 'clickCapture'),
  );
  await runAtInstant(addMinutes(signedInAt, 20), () =>
    changeAppState('active'),
  );
  expect(screen.getByText("Today's shifts")).toBeOnTheScreen();
});
