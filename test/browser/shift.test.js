import { addMinutes } from '../../rules/time.js';
import { getPointFromHome } from '../support/agency.js';
import { listItems } from '../support/apiClient.js';
import { getMinutesAgo, scheduleVisit, startShift } from '../support/visits.js';
import {
  clockIn,
  clockOut,
  getButton,
  getField,
  getText,
  getTitle,
  openClockIn,
  signIn,
} from './support/actions.js';
import { expect, setDeviceLocation, test } from './support/fixtures.js';

test.beforeEach(({ agency }) => scheduleVisit(agency));

test('without location permission, Start shift explains and offers settings', async ({
  page,
  agency,
}) => {
  await signIn(page, agency.dsp);
  await getButton(page, 'Start shift').click();
  await expect(getText(page, 'Why Kithline needs your location')).toBeVisible();
  await getButton(page, 'Open settings').click();
  await expect(getText(page, 'Set Location to Allow')).toBeVisible();
});

test("a shift can't start while permission is refused", async ({
  page,
  agency,
}) => {
  await page.context().grantPermissions([]);
  await signIn(page, agency.dsp);
  await openClockIn(page);
  await expect(getText(page, 'Location is turned off')).toBeVisible();
  await expect(getButton(page, 'Clock in')).toHaveCount(0);
});

test('clocking in 50 m away starts an unflagged shift with its coordinates', async ({
  page,
  agency,
}) => {
  await setDeviceLocation(page, 50);
  await signIn(page, agency.dsp);
  await clockIn(page);
  const { lat, lng } = getPointFromHome(50);
  await expect
    .poll(() => listItems(agency.dsp, '/shifts'))
    .toMatchObject([
      { status: 'active', offline: false, clockInLat: lat, clockInLng: lng },
    ]);
});

test('clocking in 2 km away needs a reason and flags the shift', async ({
  page,
  agency,
}) => {
  await setDeviceLocation(page, 2000);
  await signIn(page, agency.dsp);
  await openClockIn(page);
  await getButton(page, 'Clock in').click();
  await expect(getText(page, 'This is required.')).toBeVisible();
  await getField(page, 'Why are you starting here?').fill('Met at the clinic');
  await getButton(page, 'Clock in').click();
  await expect
    .poll(() => listItems(agency.dsp, '/shifts'))
    .toMatchObject([
      { status: 'flagged', flags: [{ reason: 'Met at the clinic' }] },
    ]);
});

test('a fix worse than 100 m keeps clock-in disabled', async ({
  page,
  agency,
}) => {
  await setDeviceLocation(page, 50, 250);
  await signIn(page, agency.dsp);
  await openClockIn(page);
  await expect(getText(page, 'The GPS signal is weak')).toBeVisible();
  await expect(getButton(page, 'Clock in')).toBeDisabled();
});

test('double taps on Start shift and Clock in make one shift', async ({
  page,
  agency,
}) => {
  const clockInRequests = [];
  page.on(
    'request',
    request =>
      request.url().endsWith('/shifts') && clockInRequests.push(request),
  );
  await setDeviceLocation(page, 50);
  await signIn(page, agency.dsp);
  await getButton(page, 'Start shift').dblclick();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Clock in').dblclick();
  await expect.poll(() => listItems(agency.dsp, '/shifts')).toHaveLength(1);
  await expect(getText(page, 'unsent')).toHaveCount(0);
  expect(clockInRequests).toHaveLength(1);
});

test('a running shift survives a restart, and a bar leads back to it', async ({
  page,
  agency,
}) => {
  await setDeviceLocation(page, 50);
  await signIn(page, agency.dsp);
  await clockIn(page);
  await page.goto('/app/service-logs');
  await getButton(page, 'On shift with Ana Rivera').click();
  await expect(getText(page, 'Seizures: call 911')).toBeVisible();
});

test('ending a 38-minute shift opens a log with 3 units and its activities', async ({
  page,
  agency,
}) => {
  await page.clock.install();
  await setDeviceLocation(page, 50);
  await signIn(page, agency.dsp);
  const shift = await startShift(agency, {
    clockInAt: getMinutesAgo(agency, 38),
  });
  await page.goto(`/app/shifts/${shift.id}/active`);
  await getButton(page, 'Add activity').click();
  await page.getByRole('radio', { name: 'Meal' }).click();
  await getField(page, 'Details (optional)').fill('Made soup');
  await getButton(page, 'Save').click();
  await page.clock.setFixedTime(addMinutes(shift.clockInAt, 38));
  await clockOut(page);
  await expect(getText(page, '3 units')).toBeVisible();
  await expect(getText(page, 'Made soup')).toBeVisible();
  await expect
    .poll(() => listItems(agency.dsp, '/service-logs'))
    .toMatchObject([{ units: 3 }]);
});

test('a log written after the shift reaches the case manager', async ({
  page,
  agency,
}) => {
  await setDeviceLocation(page, 50);
  await signIn(page, agency.dsp);
  await clockIn(page);
  await clockOut(page);
  await getField(page, 'Narrative').fill('Ana made soup.');
  await getButton(page, 'Submit for approval').click();
  await expect(getTitle(page, 'Home')).toBeVisible();
  await expect
    .poll(() => listItems(agency.manager, '/service-logs'))
    .toMatchObject([{ status: 'submitted', flagged: false }]);
});
