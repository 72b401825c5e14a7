import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Linking } from 'react-native';
import { version as getUuidVersion } from 'uuid';
import { addMinutes, MINUTE_MS, MINUTES_PER_DAY } from '../../rules/time';
import { navigationRef } from '../../src/navigation/navigationRef';
import { changeAppState, emitPosition, phone } from './standIns/phone';
import {
  enterServerAddress,
  fillField,
  launchAndSignIn,
  launchApp,
  openScreen,
  pressButton,
  runAtInstant,
  signOutDuringShift,
} from './support/app';
import { forkServer } from './support/forkServer';

const { runCommand } = forkServer();
let agency;

const getTimeInMinutes = minutes =>
  addMinutes(new Date().toISOString(), minutes);
const listPings = shift => runCommand('listItems', `/shifts/${shift.id}/pings`);
const getPendingAlerts = () => [...phone.pendingAlerts.values()];

const waitForTracking = () =>
  waitFor(() => expect(phone.serviceNotification).not.toBeNull());

const waitForPingCount = (shift, count) =>
  waitFor(async () => expect(await listPings(shift)).toHaveLength(count));

async function reportPosition(accuracy) {
  await waitFor(() => expect(phone.watchOptions).not.toBeNull());
  await act(async () => emitPosition({ ...agency.address, accuracy }));
}

const reportPositionAt = at =>
  runAtInstant(at, () => emitPosition(agency.address));

async function clockOut() {
  await pressButton('End shift');
  await reportPosition();
  await pressButton('Clock out');
  await screen.findByLabelText('Narrative');
}

beforeEach(async () => {
  agency = await runCommand('createAgency');
});

test('the release entry point refuses a plain HTTP address', async () => {
  launchApp();
  await enterServerAddress(agency.serverUrl);
  expect(await screen.findByText(/must be secure/)).toBeOnTheScreen();
});

test('returning to Home after a minute shows a newly planned visit', async () => {
  await launchAndSignIn(agency);
  await openScreen('Clients');
  await screen.findByText('Ana Rivera');
  await runCommand('scheduleVisit');
  const dateNow = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.now() + MINUTE_MS);
  await act(async () => navigationRef.goBack());
  await screen.findByText('Start shift').finally(() => dateNow.mockRestore());
});

describe('with a visit that starts in an hour', () => {
  let visit;

  beforeEach(async () => {
    visit = await runCommand('scheduleVisit', { start: getTimeInMinutes(60) });
    await launchAndSignIn(agency);
  });

  test('a shift worked on the phone reaches the case manager with its log', async () => {
    phone.locationPromptAnswer = 'background';
    await pressButton('Start shift');
    await pressButton('Continue');
    await reportPosition();
    await pressButton('Clock in');
    await clockOut();
    await fillField('Narrative', 'Ana made soup.');
    await pressButton('Submit for approval');

    await waitFor(async () =>
      expect(await runCommand('listItems', '/service-logs')).toMatchObject([
        { status: 'submitted' },
      ]),
    );
    const { lat } = agency.address;
    expect(await runCommand('listItems', '/shifts')).toMatchObject([
      { status: 'ended', clockInLat: lat, clockOutLat: lat },
    ]);
  });

  test("without permission, Start shift explains and opens the device's settings", async () => {
    await pressButton('Start shift');
    await screen.findByText('Why Kithline needs your location');
    await pressButton('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test("Android's back button returns to the previous screen", async () => {
    await pressButton('Start shift');
    await screen.findByText('Why Kithline needs your location');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(await screen.findByText("Today's shifts")).toBeOnTheScreen();
  });

  test('its sheet on the schedule starts the shift', async () => {
    await openScreen('Schedule');
    await pressButton(/Ana Rivera/);
    await screen.findByText('Picture schedule');
    await pressButton('Start shift');
    await screen.findByText('Why Kithline needs your location');
    expect(
      screen.queryByText('Picture schedule', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('an alert is scheduled 30 minutes before it', () =>
    waitFor(() =>
      expect(getPendingAlerts()).toMatchObject([
        { trigger: { timestamp: Date.parse(addMinutes(visit.start, -30)) } },
      ]),
    ));

  test('closing the app keeps the alert', async () => {
    await waitFor(() => expect(getPendingAlerts()).toHaveLength(1));
    await screen.unmountAsync();
    expect(getPendingAlerts()).toHaveLength(1);
  });
});

describe('with background permission and a shift that began 6 minutes ago', () => {
  let visit;
  let shift;

  beforeEach(async () => {
    phone.locationPermission = 'background';
    visit = await runCommand('scheduleVisit');
    shift = await runCommand('startShift', {
      assignmentId: visit.id,
      occurrenceStart: visit.start,
      clockInAt: getTimeInMinutes(-6),
    });
    await launchAndSignIn(agency);
    await waitForTracking();
    await waitFor(() => expect(getPendingAlerts()).toHaveLength(1));
  });

  const waitForIdlePhone = () =>
    waitFor(() =>
      expect(phone).toMatchObject({
        watchOptions: null,
        serviceNotification: null,
        pendingAlerts: new Map(),
      }),
    );

  test('fixes in the background become one ping every 5 minutes', async () => {
    const getShiftTime = minutes => addMinutes(shift.clockInAt, minutes);
    act(() => changeAppState('background'));
    for (const minutes of [4, 5, 6, 9, 10, 11]) {
      await reportPositionAt(getShiftTime(minutes));
    }
    await waitFor(async () =>
      expect(await listPings(shift)).toMatchObject([
        { at: getShiftTime(5) },
        { at: getShiftTime(10) },
      ]),
    );
  });

  test('pings resume after a restart', async () => {
    await screen.unmountAsync();
    await waitFor(() => expect(phone.watchOptions).toBeNull());
    launchApp();
    await reportPosition();
    await waitForPingCount(shift, 1);
  });

  test('an alert is scheduled 15 minutes after the planned end', () => {
    expect(getPendingAlerts()).toMatchObject([
      { trigger: { timestamp: Date.parse(addMinutes(visit.end, 15)) } },
    ]);
  });

  test('no notification names the client', () => {
    expect(
      JSON.stringify([phone.serviceNotification, getPendingAlerts()]),
    ).not.toMatch(/Ana|Rivera/);
  });

  test('clocking out stops tracking and cancels the alert', async () => {
    await pressButton('Open shift');
    await clockOut();
    await waitForIdlePhone();
  });

  test("a finished visit isn't among the client's next visits", async () => {
    await pressButton('Open shift');
    await clockOut();
    await openScreen('Client', { id: agency.client.id });
    expect(
      await screen.findByText('No visits are coming up.'),
    ).toBeOnTheScreen();
  });

  test('signing out stops tracking and cancels the alert', async () => {
    await signOutDuringShift();
    await waitForIdlePhone();
  });
});

test('each shift of a group gets the ping', async () => {
  phone.locationPermission = 'background';
  const shifts = await runCommand('startGroup', {
    clockInAt: getTimeInMinutes(-6),
  });
  await launchAndSignIn(agency);
  await reportPosition();
  await waitForPingCount(shifts[0], 1);
  await waitForPingCount(shifts[1], 1);
});

test('pings begin only once background permission is granted', async () => {
  phone.locationPermission = 'foreground';
  const shift = await runCommand('startShift', {
    clockInAt: getTimeInMinutes(-6),
  });
  await launchAndSignIn(agency);
  await pressButton(/On shift with/);
  await screen.findByText(/allow location all the time/);
  await reportPosition(11);

  act(() => changeAppState('background'));
  phone.locationPermission = 'background';
  act(() => changeAppState('active'));
  await waitForTracking();
  await reportPosition(22);
  await waitFor(async () =>
    expect(await listPings(shift)).toMatchObject([{ accuracyM: 22 }]),
  );
});

describe('during a shift', () => {
  let shift;

  beforeEach(async () => {
    shift = await runCommand('startShift');
  });

  test('a log that is open twice shows the latest text after going back', async () => {
    const log = await runCommand('createLog', shift.id);
    await launchAndSignIn(agency);
    await openScreen('ServiceLog', { id: log.id });
    await fillField('Narrative', 'Ana made soup.');
    await pressButton(/On shift with/);
    await pressButton('Write log');
    await fillField('Narrative', 'Ana made soup and tea.');
    await pressButton('Back');
    await pressButton('Back');
    expect(screen.getByLabelText('Narrative')).toHaveDisplayValue(
      'Ana made soup and tea.',
    );
  });

  test("a new log's id is time-ordered, as the timeline sorts a day by id", async () => {
    await launchAndSignIn(agency);
    await pressButton(/On shift with/);
    await pressButton('Write log');
    await screen.findByLabelText('Narrative');
    expect(getUuidVersion(navigationRef.getCurrentRoute().params.id)).toBe(7);
  });

  test("a clock-out that is waiting for a fix can't be cancelled", async () => {
    await launchAndSignIn(agency);
    await pressButton(/On shift with/);
    await pressButton('End shift');
    await pressButton('Clock out');
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
    await reportPosition();
    await screen.findByLabelText('Narrative');
  });

  test("a press on a sheet's scrim dismisses the keyboard, and not the sheet", async () => {
    await launchAndSignIn(agency);
    await pressButton(/On shift with/);
    await pressButton('Add activity');
    jest.spyOn(Keyboard, 'dismiss');
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    fireEvent.press(screen.getByTestId('sheet-scrim'));
    expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

test('a group is clocked out without location permission', async () => {
  await runCommand('startGroup');
  await launchAndSignIn(agency);
  await pressButton(/On a group shift/);
  await pressButton('Clock out all');
  fireEvent.press(screen.getAllByRole('button', { name: 'Clock out' })[0]);
  await waitFor(async () =>
    expect(await runCommand('listItems', '/shifts')).toMatchObject([
      { clockOutAt: expect.any(String) },
      { clockOutAt: expect.any(String) },
    ]),
  );
});

describe('offline, newer field data wins over the saved read of', () => {
  /** Refreshes Home, and then opens the screen `name` with no connection. */
  async function reopenOffline(name, params) {
    await act(async () => navigationRef.goBack());
    await runCommand('scheduleVisit');
    act(() => changeAppState('active'));
    await screen.findByRole('button', { name: 'Start shift' });
    phone.isServerReachable = false;
    await openScreen(name, params);
  }

  beforeEach(() => launchAndSignIn(agency));

  test("a client's alerts", async () => {
    const { id, medicaidId } = agency.client;
    await openScreen('Client', { id });
    await screen.findByText(medicaidId);
    await runCommand('updateRecord', {
      path: `/clients/${id}`,
      alerts: ['Choking risk'],
    });
    await reopenOffline('Client', { id });
    expect(await screen.findByText(/Choking risk/)).toBeOnTheScreen();
  });

  test("a behavior's instructions", async () => {
    const params = { id: agency.client.id, tab: 'goals' };
    const { id } = await runCommand('createBehavior');
    await openScreen('Client', params);
    await screen.findByText('Shouting');
    await runCommand('updateRecord', {
      path: `/behaviors/${id}`,
      instructions: 'Offer a walk.',
    });
    await reopenOffline('Client', params);
    expect(await screen.findByText('Offer a walk.')).toBeOnTheScreen();
  });

  test('the list of clients', async () => {
    await openScreen('Clients');
    await screen.findByText('Ana Rivera');
    await runCommand('addClient');
    await reopenOffline('Clients');
    expect(await screen.findByText('Marcus Bell')).toBeOnTheScreen();
  });
});

describe('a new case note', () => {
  const findServiceDate = () => screen.findByLabelText(/^Service date: /);

  beforeEach(() => launchAndSignIn(agency));

  test('offers "Draft with AI" only until text is typed', async () => {
    await openScreen('NewCaseNote');
    const button = await screen.findByRole('button', { name: 'Draft with AI' });
    expect(button).toBeEnabled();
    await fillField('Note', 'Called the pharmacy.');
    expect(button).toBeDisabled();
  });

  test('keeps its service date past midnight', async () => {
    jest.useFakeTimers({
      now: Date.now(),
      doNotFake: [
        'setTimeout',
        'clearTimeout',
        'queueMicrotask',
        'nextTick',
        'setImmediate',
      ],
    });
    await openScreen('NewCaseNote');
    const { accessibilityLabel } = (await findServiceDate()).props;
    jest.setSystemTime(new Date(getTimeInMinutes(MINUTES_PER_DAY)));
    act(() => jest.advanceTimersByTime(MINUTE_MS));
    expect(screen.getByLabelText(accessibilityLabel)).toBeOnTheScreen();
  });
});
