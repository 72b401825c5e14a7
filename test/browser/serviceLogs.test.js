import { AGGREGATOR_ERROR } from '../standIns/aggregator.js';
import {
  createApprovedLog,
  createDraftLog,
  createSubmittedLog,
  getMinutesAgo,
} from '../support/visits.js';
import {
  getButton,
  getField,
  getSheet,
  getText,
  openLink,
  pickOption,
  signIn,
} from './support/actions.js';
import { expect, TABLET, test } from './support/fixtures.js';

test.use({ viewport: TABLET });

const getRows = page => page.getByRole('button', { name: /Ana Rivera/ });

async function openOnlyLog(page, user) {
  await signIn(page, user);
  await openLink(page, 'Service Logs');
  await getRows(page).click();
}

test('an approved log shows as accepted, with its attempt', async ({
  page,
  agency,
}) => {
  await createSubmittedLog(agency);
  await openOnlyLog(page, agency.manager);
  await getButton(page, 'Approve').click();
  await expect(getRows(page)).toContainText('EVV accepted');
  await expect(getText(page, 'Aggregator transfer')).toBeVisible();
  await expect(getText(page, 'Attempt 1: accepted')).toBeVisible();
});

test('after three aggregator errors the log shows as rejected, with the message', async ({
  page,
  agency,
  server,
}) => {
  server.parts.aggregator.mode = 'error';
  await createSubmittedLog(agency);
  await openOnlyLog(page, agency.manager);
  await getButton(page, 'Approve').click();
  await expect(getRows(page)).toContainText('EVV rejected');
  await expect(getText(page, AGGREGATOR_ERROR)).toHaveCount(3);
});

test('a rejected transfer can be corrected and resubmitted', async ({
  page,
  agency,
  server,
}) => {
  server.parts.aggregator.mode = 'refuse';
  const { id } = await createApprovedLog(agency);
  await openOnlyLog(page, agency.dsp);
  await getButton(page, 'Correct and resubmit').click();
  await getField(page, 'Narrative').fill('Corrected.');
  await getButton(page, 'Submit for approval').click();
  await expect
    .poll(() => agency.manager.ok.get(`/service-logs/${id}`))
    .toMatchObject({ status: 'submitted', narrative: 'Corrected.' });
});

test('a returned log shows its reason on the row', async ({ page, agency }) => {
  await createSubmittedLog(agency);
  await openOnlyLog(page, agency.manager);
  await getButton(page, 'Return').click();
  await getField(page, 'What needs to change?').fill('Add the meal.');
  await getButton(getSheet(page), 'Return').click();
  await expect(getRows(page)).toContainText(/Add the meal\..*Returned/);
});

test('approving many leaves the flagged log waiting', async ({
  page,
  agency,
}) => {
  await createSubmittedLog(agency);
  await createSubmittedLog(agency, { clockInAt: getMinutesAgo(agency, 200) });
  await createSubmittedLog(agency, {
    clockInAt: getMinutesAgo(agency, 400),
    mocked: true,
  });
  await signIn(page, agency.manager);
  await getButton(page, 'Review all submitted logs').click();
  await getButton(page, 'Approve all 2').click();
  await getButton(getSheet(page), 'Approve').click();
  await expect(getRows(page)).toHaveText([/Flagged/]);
});

test('the staff filter is remembered and applied on load', async ({
  page,
  agency,
}) => {
  await createSubmittedLog(agency);
  await createSubmittedLog(
    { ...agency, dsp: agency.admin },
    { clockInAt: getMinutesAgo(agency, 200) },
  );
  await signIn(page, agency.manager);
  await openLink(page, 'Service Logs');
  await pickOption(page, 'Staff', 'Ruth Alvarez');
  await expect(getRows(page)).toHaveText([/Ruth Alvarez/]);
  await page.reload();
  await expect(getRows(page)).toHaveText([/Ruth Alvarez/]);
});

test('typed text survives leaving the screen and a restart', async ({
  page,
  agency,
}) => {
  const { id } = await createDraftLog(agency);
  await openOnlyLog(page, agency.dsp);
  await getField(page, 'Narrative').fill('Half a sentence');
  await openLink(page, 'Settings');
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await page.goto(`/app/service-logs/${id}`);
  await expect(getField(page, 'Narrative')).toHaveValue('Half a sentence');
});

test('a draft can be deleted', async ({ page, agency }) => {
  await createDraftLog(agency);
  await openOnlyLog(page, agency.dsp);
  await getButton(page, 'Delete draft').click();
  await getButton(getSheet(page), 'Delete').click();
  await expect(getText(page, 'No service logs yet')).toBeVisible();
});

test('a submitted log can be voided', async ({ page, agency }) => {
  await createSubmittedLog(agency);
  await openOnlyLog(page, agency.manager);
  await getButton(page, 'Void').click();
  await getField(page, 'Reason').fill('Wrong client');
  await getButton(getSheet(page), 'Void').click();
  await expect(getRows(page)).toContainText('Voided');
});
