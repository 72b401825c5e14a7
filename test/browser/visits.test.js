import { addMinutes, toLocalDate, toLocalTime } from '../../rules/time.js';
import { STAND_IN_HOST } from '../standIns/aggregator.js';
import { TIME_ZONE } from '../support/agency.js';
import { FORGOT_CODE, setUpAggregator } from '../support/aggregators.js';
import {
  createSubmittedLog,
  getMinutesAgo,
  scheduleVisit,
  startShift,
  workShift,
} from '../support/visits.js';
import {
  getButton,
  getField,
  getSheet,
  getText,
  getTitle,
  openClockIn,
  openLink,
  pickOption,
  signIn,
} from './support/actions.js';
import { expect, setDeviceLocation, TABLET, test } from './support/fixtures.js';

const listShifts = async ({ dsp }) => (await dsp.ok.get('/shifts')).items;

async function fillDateTime(page, label, instant) {
  await getField(page, `${label} date`).fill(toLocalDate(instant, TIME_ZONE));
  await getField(page, `${label} time`).fill(toLocalTime(instant, TIME_ZONE));
}

test('a forgotten clock-out goes through correction and approval to accepted', async ({
  page,
  signInOnOtherDevice,
  agency,
  server,
}) => {
  await setUpAggregator(agency.admin);
  await scheduleVisit(agency);
  const forgotten = await startShift(agency, {
    clockInAt: getMinutesAgo(agency, 600),
  });
  await setDeviceLocation(page, 50);
  await signIn(page, agency.dsp);
  await openClockIn(page);
  await fillDateTime(page, 'End', addMinutes(forgotten.clockInAt, 120));
  await getButton(page, 'Save and continue').click();
  await getButton(page, 'Clock in').click();
  await expect(getTitle(page, 'Active shift')).toBeVisible();
  await getButton(page, 'Back').click();
  await getText(page, 'Write the log for Ana Rivera').click();
  await getField(page, 'Narrative').fill('Ana made soup.');
  await getButton(page, 'Submit for approval').click();
  await expect
    .poll(() => listShifts(agency))
    .toMatchObject([{ status: 'active' }, { logStatus: 'submitted' }]);

  const office = await signInOnOtherDevice(agency.manager, TABLET);
  await getText(office, '1 visit needs attention').click();
  await getButton(office, 'Review and confirm').click();
  await pickOption(office, 'State reason code', 'Staff forgot to clock out');
  await getButton(office, 'Confirm').click();
  await expect(getText(office, 'Every visit is in order')).toBeVisible();
  await office.goto('/app/service-logs');
  await office.getByRole('button', { name: /8 units/ }).click();
  await getButton(office, 'Approve').click();
  await expect(getText(office, 'Attempt 1: accepted')).toBeVisible();
  expect(server.parts.aggregator.receivedVisits.at(-1)).toMatchObject({
    clockOut: { lat: null },
    change: { reasonCode: FORGOT_CODE },
  });
});

test('an unscheduled visit starts from Home with no connection', async ({
  page,
  agency,
}) => {
  await setDeviceLocation(page, 50);
  await signIn(page, agency.dsp);
  await getButton(page, 'Start an unscheduled visit').click();
  await page.context().setOffline(true);
  await pickOption(page, 'Service', 'Respite');
  await getButton(page, 'Next').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Clock in').click();
  await expect(getTitle(page, 'Active shift')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => listShifts(agency))
    .toMatchObject([{ assignmentId: null, serviceCode: 'S5150', flags: [] }]);
});

test('with no good fix, a visit is recorded by hand', async ({
  page,
  agency,
}) => {
  await scheduleVisit(agency);
  await setDeviceLocation(page, 50, 250);
  await signIn(page, agency.dsp);
  await openClockIn(page);
  await getButton(page, 'Record this visit by hand').click();
  const start = getMinutesAgo(agency, 90);
  await fillDateTime(page, 'Start', start);
  await fillDateTime(page, 'End', addMinutes(start, 60));
  await getField(page, 'Why is there no location?').fill('Basement');
  await getButton(page, 'Record visit').click();
  await expect(getField(page, 'Narrative')).toBeVisible();
  await expect
    .poll(() => listShifts(agency))
    .toMatchObject([
      { minutes: 60, flags: [{ code: 'manual', reason: 'Basement' }] },
    ]);
});

test('a correction asked for offline reaches the manager', async ({
  page,
  agency,
}) => {
  const { id, shift } = await createSubmittedLog(agency);
  await signIn(page, agency.dsp);
  await page.goto(`/app/service-logs/${id}`);
  await getButton(page, 'Times and corrections').click();
  await getButton(page, 'Ask for a correction').click();
  await page.context().setOffline(true);
  await fillDateTime(page, 'End', addMinutes(shift.clockInAt, 20));
  await getField(page, 'What happened?').fill('I left early.');
  await getButton(page, 'Send to a manager').click();
  await expect(getText(page, 'Waiting for a manager')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => agency.manager.ok.get('/evv/exceptions'))
    .toMatchObject({ counts: { correction: 1 } });
});

test('a reviewer writes the missing log of someone who has left', async ({
  page,
  agency,
}) => {
  await workShift(agency, { clockInAt: getMinutesAgo(agency, 300) });
  await agency.admin.ok.patch(`/staff/${agency.dsp.id}`, { active: false });
  await signIn(page, agency.manager);
  await getText(page, '1 visit needs attention').click();
  await getButton(page, 'Open the visit').click();
  await getText(page, 'Write log').click();
  await getField(page, 'Narrative').fill('From her paper notes.');
  await getButton(page, 'Submit for approval').click();
  await expect
    .poll(() => agency.admin.ok.get('/service-logs'))
    .toMatchObject({
      items: [{ authorId: agency.manager.id, staffId: agency.dsp.id }],
    });
});

test('an admin tests and saves the aggregator settings', async ({
  page,
  agency,
}) => {
  await page.setViewportSize(TABLET);
  await signIn(page, agency.admin);
  await openLink(page, 'Admin Panel');
  await openLink(page, 'Agency setup');
  await openLink(page, 'EVV aggregator');
  await pickOption(page, 'Address', `https://${STAND_IN_HOST}`);
  await getField(page, 'User name').fill('maple');
  await getField(page, 'Password').fill('secret');
  await getField(page, 'Account number').fill('20417');
  await getField(page, 'Provider ID').fill('7654321');
  await getButton(page, 'Test connection').click();
  await expect(getText(page, 'accepted these credentials')).toBeVisible();
  await getButton(page, "Add a service's codes").click();
  await getField(page, 'Payer code').fill('ODM');
  await getField(page, 'Program code').fill('IO');
  await getButton(getSheet(page), 'Done').click();
  await getButton(page, 'Add a reason code').click();
  await getField(page, 'Code').fill('99');
  await getField(page, 'What it means').fill('Other');
  await getButton(getSheet(page), 'Done').click();
  await pickOption(page, 'Default reason', 'Other');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'visits are sent to Sandata')).toBeVisible();
  await expect(getField(page, 'Password')).toHaveValue('');
});
