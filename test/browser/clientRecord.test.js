import { addClient } from '../support/agency.js';
import { listItems } from '../support/apiClient.js';
import {
  createBehavior,
  createDraftNote,
  createGoal,
  createSubmittedNote,
} from '../support/clientRecords.js';
import { readPdfText } from '../support/readPdf.js';
import { scheduleVisit } from '../support/visits.js';
import {
  clockIn,
  clockOut,
  downloadFile,
  getButton,
  getField,
  getSheet,
  getText,
  openLink,
  pickOption,
  signIn,
} from './support/actions.js';
import { expect, setDeviceLocation, TABLET, test } from './support/fixtures.js';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

const openRow = (page, text) =>
  page.getByRole('button').filter({ hasText: text }).first().click();

async function openClient(page) {
  await openLink(page, 'Clients');
  await expect(getField(page, 'Search clients')).toBeVisible();
  await openRow(page, 'Ana Rivera');
}

async function goOffline(page) {
  await expect(getText(page, 'No shifts today')).toBeVisible();
  await page.context().setOffline(true);
}

const exportPdfText = async page =>
  readPdfText(await downloadFile(getButton(page, 'Export PDF')));

test("a goal goes from its creation, through a DSP's offline taps, to the chart", async ({
  page,
  signInOnOtherDevice,
  agency,
}) => {
  const tablet = await signInOnOtherDevice(agency.manager, TABLET);
  await openClient(tablet);
  await openTab(tablet, 'Goals');
  await getButton(tablet, 'Add goal').click();
  await getField(tablet, 'Outcome').fill('Make lunch');
  await getField(tablet, 'Target, in percent of tries').fill('60');
  await getButton(tablet, 'Save').click();
  await expect(getText(tablet, 'Target: done on 60% of tries')).toBeVisible();

  await scheduleVisit(agency);
  await setDeviceLocation(page, 50);
  await signIn(page, agency.dsp);
  await clockIn(page);
  await page.context().setOffline(true);
  for (const result of ['Done', 'Not done', 'Done']) {
    await getButton(page, `Make lunch: ${result}`).click();
  }
  await expect(getText(page, 'Recorded: 2 of 3 done')).toBeVisible();
  await clockOut(page);
  await expect(getText(page, 'Make lunch')).toHaveCount(3);
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await agency.dsp.ok.get('/field-data')).observations)
    .toHaveLength(3);

  await openTab(tablet, 'Trends');
  const chart = tablet.getByRole('img', { name: 'Chart: Make lunch' });
  await expect(chart.locator('circle')).toHaveCount(1);
  await getButton(tablet, 'Table: Make lunch').click();
  await expect(tablet.getByRole('cell', { name: '67%' })).toBeVisible();
});

test('an incident goes from an offline phone to closed', async ({
  page,
  signInOnOtherDevice,
  agency,
}) => {
  await signIn(page, agency.dsp);
  await goOffline(page);
  await openLink(page, 'Incidents');
  await getButton(page, 'Report an incident').click();
  await pickOption(page, 'Client', 'Ana Rivera');
  await pickOption(page, 'Type', 'Fall');
  await pickOption(page, 'Severity', 'High');
  await getButton(page, 'It just happened').click();
  await getField(page, 'What happened').fill('Ana slipped by the sink.');
  await getButton(page, 'Mark an injury').click();
  await getButton(page, 'Right knee, front').click();
  await page.getByRole('radio', { name: 'Bruise' }).click();
  await getButton(page, 'Add').click();
  await getButton(page, 'Submit for review').click();
  await expect(getText(page, 'Not sent yet')).toBeVisible();
  await expect(getText(page, 'left to report')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => listItems(agency.manager, '/incidents'))
    .toMatchObject([{ status: 'submitted' }]);

  const tablet = await signInOnOtherDevice(agency.manager, TABLET);
  await openRow(tablet, 'left to report');
  await expect(getText(tablet, 'Right knee, front')).toBeVisible();
  await getButton(tablet, 'Record as reported').click();
  await getButton(tablet, 'Save').click();
  await expect(getText(tablet, 'Reported on time')).toBeVisible();
  await getButton(tablet, 'Mark reviewed').click();
  await getButton(tablet, 'Close incident').click();
  await getField(tablet, 'Outcome').fill('A mat is in place.');
  await getButton(getSheet(tablet), 'Close incident').click();
  await expect(getText(tablet, 'Closed by Daniel Okafor')).toBeVisible();
});

test('the list, the face sheet and the goals open with no connection', async ({
  page,
  agency,
}) => {
  await addClient(agency.admin, [agency.dsp]);
  await createGoal(agency);
  await signIn(page, agency.dsp);
  await goOffline(page);
  await openLink(page, 'Clients');
  await getField(page, 'Search clients').fill('riv');
  await expect(getText(page, 'Marcus Bell')).toHaveCount(0);
  await openRow(page, 'Ana Rivera');
  await expect(getText(page, 'Seizures: call 911')).toBeVisible();
  await expect(getText(page, 'Daniel Okafor')).toBeVisible();
  await openTab(page, 'Goals');
  await expect(getText(page, 'Make her own lunch')).toBeVisible();
});

test("a behavior's details start an incident, and stay out of the address", async ({
  page,
  agency,
}) => {
  await createBehavior(agency);
  await signIn(page, agency.dsp);
  await openClient(page);
  await openTab(page, 'Goals');
  await getButton(page, 'Record entries').click();
  await getButton(page, 'Shouting: Severe').click();
  await openRow(page, 'Add details');
  await getField(page, 'What came before').fill('Alarm');
  await getButton(page, 'Save, and report an incident').click();
  await expect(getField(page, 'What happened')).toHaveValue(
    'Shouting: Severe\nWhat came before: Alarm',
  );
  expect(page.url()).not.toMatch(/Alarm|Rivera/);
});

test("an incident's date with no time isn't dropped by Save draft", async ({
  page,
  agency,
}) => {
  await signIn(page, agency.dsp);
  await openLink(page, 'Incidents');
  await getButton(page, 'Report an incident').click();
  await pickOption(page, 'Client', 'Ana Rivera');
  await getField(page, 'Incident date').fill(agency.today);
  await getButton(page, 'Save draft').click();
  await expect(getText(page, 'This is required.')).toBeVisible();
  await expect(getField(page, 'Incident date')).toHaveValue(agency.today);
});

test('a case note is saved as a draft, edited and submitted', async ({
  page,
  agency,
}) => {
  await signIn(page, agency.dsp);
  await openLink(page, 'Case Notes');
  await getButton(page, 'Write a case note').click();
  await pickOption(page, 'Client', 'Ana Rivera');
  await getButton(page, 'Save draft').click();
  await openRow(page, 'Case note ·');
  await getField(page, 'Note').fill('Carmen called.');
  await getButton(page, 'Submit for approval').click();
  await expect
    .poll(() =>
      listItems(agency.manager, `/clients/${agency.client.id}/timeline`),
    )
    .toMatchObject([{ status: 'submitted', excerpt: 'Carmen called.' }]);
});

test("a draft's PDF includes text that wasn't saved yet", async ({
  page,
  agency,
}) => {
  await createDraftNote(agency);
  await signIn(page, agency.dsp);
  await openRow(page, 'Case note ·');
  await getField(page, 'Note').fill('Typed a moment ago.');
  expect(await exportPdfText(page)).toContain('Typed a moment ago.');
});

test('a case manager exports an audit packet', async ({ page, agency }) => {
  const note = await createSubmittedNote(agency);
  await signIn(page, agency.manager);
  await openClient(page);
  await getButton(page, 'Audit packet').click();
  await pickOption(page, 'Period', 'This quarter');
  expect(await exportPdfText(page)).toContain(note.body);
});
