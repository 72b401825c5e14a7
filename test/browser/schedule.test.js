import { addDays, getWeekStart } from '../../rules/time.js';
import { addClient } from '../support/agency.js';
import { listItems } from '../support/apiClient.js';
import { readPdfText } from '../support/readPdf.js';
import {
  addColleague,
  listOccurrences,
  scheduleOn,
  toAgencyInstant,
} from '../support/schedule.js';
import { scheduleVisit, startShift } from '../support/visits.js';
import {
  downloadFile,
  getButton,
  getField,
  getSheet,
  getText,
  getTitle,
  openLink,
  pickOption,
  signIn,
} from './support/actions.js';
import { expect, setDeviceLocation, TABLET, test } from './support/fixtures.js';

async function openSchedule(page, user) {
  await signIn(page, user);
  await openLink(page, 'Schedule');
}

test("Download PDF gives the week's three assignments", async ({
  page,
  agency,
}) => {
  const monday = getWeekStart(agency.today, 1);
  for (const [offset, serviceCode] of ['T1019', 'S5150', 'H2015'].entries()) {
    await scheduleOn(agency, addDays(monday, offset), { serviceCode });
  }
  await openSchedule(page, agency.dsp);
  const text = await readPdfText(
    await downloadFile(getButton(page, 'Download PDF')),
  );
  expect(text.match(/9:00 AM.*?Maya Thompson/g)).toEqual([
    '9:00 AM – 11:00 AM Ana Rivera Personal care Maya Thompson',
    '9:00 AM – 11:00 AM Ana Rivera Respite Maya Thompson',
    '9:00 AM – 11:00 AM Ana Rivera Community support Maya Thompson',
  ]);
});

test('the summary stays expanded after a restart', async ({ page, agency }) => {
  await scheduleVisit(agency);
  await openSchedule(page, agency.dsp);
  await getText(page, 'Summary').click();
  await expect(getText(page, 'By service')).toBeVisible();
  await page.reload();
  await expect(getText(page, 'By service')).toBeVisible();
});

test('the editor warns of a double booking, then saves the repeat as an RRULE', async ({
  page,
  agency,
}) => {
  await scheduleOn(agency, addDays(agency.today, 1));
  await openSchedule(page, agency.manager);
  await getButton(page, 'New assignment').click();
  await pickOption(page, 'Clients', 'Ana Rivera');
  await getButton(page, 'Done').click();
  await pickOption(page, 'Staff', 'Maya Thompson');
  await pickOption(page, 'Service', 'Respite');
  await pickOption(page, 'Repeats', 'Every day');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Maya Thompson is already booked')).toBeVisible();
  await getButton(page, 'Save anyway').click();
  await expect
    .poll(() => listItems(agency.manager, '/assignments'))
    .toMatchObject([{ recurrence: null }, { recurrence: 'FREQ=DAILY' }]);
});

test("a manager moves a colleague's whole series from the week board", async ({
  page,
  agency,
}) => {
  const tomorrow = addDays(agency.today, 1);
  await scheduleOn(agency, agency.today, { recurrence: 'FREQ=DAILY' });
  await page.setViewportSize(TABLET);
  await openSchedule(page, agency.manager);
  await expect(
    page.getByRole('switch', { name: 'Other schedules' }),
  ).toBeChecked();
  await page.getByRole('button', { name: 'Ana Rivera' }).first().click();
  await getButton(page, 'Edit').click();
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await getField(page, 'Start time').fill('14:00');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => listOccurrences(agency.dsp, tomorrow))
    .toMatchObject([
      {
        start: toAgencyInstant(tomorrow, '14:00'),
        end: toAgencyInstant(tomorrow, '16:00'),
      },
    ]);
});

test("Escape closes a visit's sheet, and returns focus to its row", async ({
  page,
  agency,
}) => {
  await scheduleVisit(agency);
  await openSchedule(page, agency.dsp);
  const row = page.getByRole('button', { name: /Ana Rivera/ }).first();
  await row.press('Enter');
  await getButton(page, 'Close').click({ trial: true });
  await page.keyboard.press('Escape');
  await expect(getSheet(page)).toBeHidden();
  await expect(row).toBeFocused();
});

test('the own week opens offline', async ({ page, agency }) => {
  await scheduleVisit(agency);
  await signIn(page, agency.dsp);
  await expect(getButton(page, 'Start shift')).toBeVisible();
  await page.context().setOffline(true);
  await openLink(page, 'Schedule');
  await expect(getTitle(page, 'Schedule')).toBeVisible();
  await expect(getText(page, 'Ana Rivera').first()).toBeVisible();
});

test('a task that is created and completed offline is sent later', async ({
  page,
  agency,
}) => {
  await signIn(page, agency.dsp);
  await getText(page, 'Add a task').click();
  await page.context().setOffline(true);
  await getField(page, 'What needs doing?').fill('Buy gloves');
  await getButton(page, 'Save').click();
  const checkbox = page.getByRole('checkbox', { name: 'Done: Buy gloves' });
  await checkbox.click();
  await expect(getText(page, 'You have no open tasks')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => listItems(agency.dsp, '/tasks'))
    .toMatchObject([{ status: 'done' }]);
});

test.describe('a roster', () => {
  const getMember = (page, name) => page.getByRole('group', { name });
  let clients;

  test.beforeEach(async ({ page, agency }) => {
    const { admin, dsp, client } = agency;
    clients = [
      client,
      await addClient(admin, [dsp]),
      await addClient(admin, [dsp], { displayName: 'Linh Nguyễn' }),
    ];
    await scheduleOn(agency, agency.today, {
      clientIds: clients.map(({ id }) => id),
    });
    await setDeviceLocation(page, 50);
    await signIn(page, dsp);
    await getButton(page, 'Open roster').click();
    await getButton(page, 'Continue').click();
    await expect(getText(page, "You're at the address")).toBeVisible();
  });

  test('gives each present client a shift that ends at their own time', async ({
    page,
    agency,
  }) => {
    await getMember(page, 'Marcus Bell').getByRole('checkbox').click();
    await getButton(page, 'Clock in 2 present').click();
    await getButton(getMember(page, 'Ana Rivera'), 'Clock out').click();
    await getButton(getSheet(page), 'Clock out').click();
    await expect
      .poll(async () =>
        (await listItems(agency.dsp, '/shifts'))
          .map(
            shift =>
              `${shift.clientName}: ${shift.status}, log ${shift.logStatus}`,
          )
          .sort(),
      )
      .toEqual([
        'Ana Rivera: ended, log draft',
        'Linh Nguyễn: active, log none',
      ]);
  });

  test('yields to a coworker who clocked a client in first', async ({
    page,
    agency,
  }) => {
    const colleague = await addColleague(agency, clients);
    const { id: assignmentId } = await scheduleOn(agency, agency.today, {
      staffId: colleague.id,
      clientIds: clients.map(({ id }) => id),
    });
    await startShift({ ...agency, dsp: colleague }, { assignmentId });
    await getButton(page, 'Clock in 3 present').click();
    await expect(getMember(page, 'Ana Rivera')).toContainText('Luis Hernández');
    await expect(getText(page, 'Needs fixing')).toHaveCount(0);
  });
});
