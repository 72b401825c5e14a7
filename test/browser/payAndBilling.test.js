import { addDays } from '../../rules/time.js';
import {
  buildTimes,
  readCsvRows,
  readX12Segments,
  setUpPayer,
} from '../support/billing.js';
import { createApprovedLog } from '../support/visits.js';
import {
  downloadFile,
  getButton,
  getField,
  getSheet,
  getText,
  openLink,
  signIn,
} from './support/actions.js';
import { expect, PHONE, TABLET, test } from './support/fixtures.js';

async function confirmAction(page, label, confirmLabel = label) {
  await getButton(page, label).click();
  await getButton(getSheet(page), confirmLabel).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function openCycle(page, date) {
  await page.goto('/app/billing');
  await getButton(page, 'New cycle').click();
  await getField(page, 'From').fill(date);
  await getField(page, 'To').fill(date);
  await getButton(page, 'Open cycle').click();
}

test('"New entry" appears on refocus once the permission is granted', async ({
  page,
  agency,
}) => {
  const { admin, dsp } = agency;
  await signIn(page, dsp);
  await openLink(page, 'Timesheets');
  await expect(getButton(page, 'Submit')).toBeVisible();
  await expect(getButton(page, 'New entry')).toHaveCount(0);

  const permissions = [...dsp.permissions, 'timesheet-create'];
  await admin.ok.patch(`/staff/${dsp.id}`, { permissions });
  await openLink(page, 'Home');
  await openLink(page, 'Timesheets');
  await expect(getButton(page, 'New entry')).toBeVisible();
});

test('a manual entry is added to the week, and can be changed', async ({
  page,
  agency,
}) => {
  await signIn(page, agency.manager);
  await openLink(page, 'Timesheets');
  await getButton(page, 'New entry').click();
  await page.getByRole('radio', { name: 'Training' }).click();
  await getField(page, 'Hours').fill('1.5');
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: /Training 1 h 30 min/ }).click();
  await getField(page, 'Minutes').fill('45');
  await getButton(page, 'Save').click();
  await expect(
    page.getByRole('button', { name: /Training 1 h 45 min/ }),
  ).toBeVisible();
});

test.describe('in the office', () => {
  test.use({ viewport: TABLET });

  test('one shift reaches the payroll file and the claim', async ({
    page,
    signInOnOtherDevice,
    agency,
  }) => {
    const date = addDays(agency.today, -7);
    await setUpPayer(agency);
    await createApprovedLog(agency, buildTimes(date, 135));

    const dspPage = await signInOnOtherDevice(agency.dsp, PHONE);
    await openLink(dspPage, 'Timesheets');
    await getText(dspPage, "A week isn't submitted yet").click();
    await expect(getText(dspPage, 'Ana Rivera')).toBeVisible();
    await confirmAction(dspPage, 'Submit', 'Submit for approval');

    await signIn(page, agency.admin);
    await getText(page, '1 timesheet to approve').click();
    await confirmAction(page, 'Approve 1', 'Approve');
    await getButton(page, 'Payroll file').click();
    expect(
      readCsvRows(await downloadFile(getButton(page, 'Export CSV'))),
    ).toMatchObject([{ last_name: 'Thompson', regular_hours: '2.25' }]);

    await openCycle(page, date);
    await confirmAction(page, 'Lock cycle');
    await confirmAction(page, 'Export');
    const segments = await readX12Segments(
      await downloadFile(getButton(page, 'Download 837P for Medicaid')),
    );
    expect(segments.filter(({ name }) => name === 'SV1')).toMatchObject([
      { 2: '58.5', 4: '9' },
    ]);
  });

  test("a held visit's links lead to the rate and the authorization that free it", async ({
    page,
    agency,
  }) => {
    const date = addDays(agency.today, -7);
    await setUpPayer(agency, { requiresAuthorization: true }, { rates: [] });
    await createApprovedLog(agency, buildTimes(date, 60));
    await signIn(page, agency.admin);
    await openCycle(page, date);
    await page.getByRole('tab', { name: 'Held' }).click();

    await getButton(page, 'Set the rate').click();
    await getText(page, /^Personal care$/).click();
    await getButton(page, 'Add rate').click();
    await getField(page, 'Amount for one unit').fill('7.15');
    await getField(page, 'Starts on').fill(date);
    await getButton(page, 'Save').click();
    await expect(getText(page, '$7.15 a quarter hour')).toBeVisible();
    await getButton(page, 'Back').click();

    await getButton(page, 'Add authorization').click();
    await getField(page, 'Authorization number').fill('PA-1');
    await getField(page, 'From').fill(date);
    await getField(page, 'To').fill(agency.today);
    await getField(page, 'Units authorized').fill('40');
    await getButton(page, 'Save').click();

    await expect(getText(page, 'No visits are held')).toBeVisible();
    await page.getByRole('tab', { name: 'Ready' }).click();
    await expect(getText(page, '$28.60')).toBeVisible();
  });

  test('a payer and its first service are set up from the screens', async ({
    page,
    agency,
  }) => {
    await signIn(page, agency.admin);
    await page.goto('/app/payers');
    await getButton(page, 'Add payer').click();
    await getField(page, 'Name').fill('County Board');
    await page.getByRole('switch', { name: '837P claim files' }).click();
    await getButton(page, 'Save').click();

    await getButton(page, 'Add service').click();
    await page.getByRole('button', { name: /^Service:/ }).click();
    await getText(getSheet(page), 'Respite').click();
    await getField(page, 'Modifiers').fill('u1 tf');
    await page.getByRole('radio', { name: 'Day' }).click();
    await getField(page, 'Amount for one unit').fill('180');
    await getField(page, 'Starts on').fill(agency.today);
    await getButton(page, 'Save').click();
    await expect(getText(page, 'S5150 U1 TF · $180.00 a day')).toBeVisible();
  });
});
