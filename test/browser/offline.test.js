import { addMinutes } from '../../rules/time.js';
import { listItems } from '../support/apiClient.js';
import { faults, startFaultyProxy } from '../support/faultyProxy.js';
import {
  createDraftLog,
  createSubmittedLog,
  getMinutesAgo,
  scheduleVisit,
} from '../support/visits.js';
import {
  clockIn,
  clockOut,
  getButton,
  getField,
  getSheet,
  getText,
  getTitle,
  openClockIn,
  openLink,
  signIn,
} from './support/actions.js';
import { test as base, expect, setDeviceLocation } from './support/fixtures.js';

const test = base.extend({
  network: async ({ server }, provide) => {
    const network = await startFaultyProxy(server.url);
    await provide(network);
    network.stop();
  },
  baseURL: ({ network }, provide) => provide(network.url),
});

async function prepareVisit(page, agency, distanceM) {
  const assignment = await scheduleVisit(agency);
  await setDeviceLocation(page, distanceM);
  await signIn(page, agency.dsp);
  await expect(getButton(page, 'Start shift')).toBeVisible();
  return assignment;
}

async function openDraftLog(page, agency) {
  const log = await createDraftLog(agency);
  await signIn(page, agency.dsp);
  await page.goto(`/app/service-logs/${log.id}`);
  await expect(getField(page, 'Narrative')).toHaveValue(log.narrative);
  return log;
}

test('a shift worked with the network cut syncs with its original times', async ({
  page,
  context,
  agency,
}) => {
  await page.clock.install();
  await prepareVisit(page, agency, 50);
  await context.setOffline(true);
  const clockInAt = getMinutesAgo(agency, 4);
  const clockOutAt = addMinutes(clockInAt, 2);
  await page.clock.setFixedTime(clockInAt);
  await clockIn(page);
  await page.clock.setFixedTime(clockOutAt);
  await clockOut(page);
  await expect(getText(page, '3 unsent')).toBeVisible();
  expect(await listItems(agency.dsp, '/shifts')).toEqual([]);

  await context.setOffline(false);
  await expect
    .poll(() => listItems(agency.dsp, '/shifts'))
    .toMatchObject([{ offline: true, clockInAt, clockOutAt, status: 'ended' }]);
});

test('behind a captive portal, the 500 m rule still asks for a reason', async ({
  page,
  network,
  agency,
}) => {
  await prepareVisit(page, agency, 2000);
  network.setFault(faults.captivePortal);
  await openClockIn(page);
  await getField(page, 'Why are you starting here?').fill('Met at the clinic');
  await getButton(page, 'Clock in').click();
  await getText(page, '1 unsent').click();
  await expect(getText(page, "until you're back online")).toBeVisible();
});

test('a log that was returned since it was last read is listed and editable offline', async ({
  page,
  agency,
}) => {
  const log = await createSubmittedLog(agency);
  await signIn(page, agency.dsp);
  await page.goto(`/app/service-logs/${log.id}`);
  await expect(getText(page, log.narrative)).toBeVisible();
  await agency.manager.ok.post(`/service-logs/${log.id}/reject`, {
    reason: 'Add the meal',
  });
  await page.goto('/app/');
  await expect(getText(page, 'Add the meal')).toBeVisible();
  await page.context().setOffline(true);
  await openLink(page, 'Service Logs');
  await expect(getTitle(page, 'Service Logs')).toBeVisible();
  await getText(page, 'Add the meal').click();
  await expect(getField(page, 'Narrative')).toHaveValue(log.narrative);
});

test('a refused clock-in is sent again from the active shift', async ({
  page,
  agency,
}) => {
  const assignment = await prepareVisit(page, agency, 50);
  await openClockIn(page);
  await agency.admin.ok.delete(`/assignments/${assignment.id}`);
  await getButton(page, 'Clock in').click();
  await getButton(page, 'Fix it').click();
  await getButton(page, 'Send again').click();
  await expect
    .poll(() => listItems(agency.dsp, '/shifts'))
    .toMatchObject([{ offline: true }]);
});

test('full storage gives an error and keeps the text on screen', async ({
  page,
  agency,
}) => {
  await openDraftLog(page, agency);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await getField(page, 'Narrative').fill('Ana made soup.');
  await getButton(page, 'Submit for approval').click();
  await expect(getText(page, 'This device is out of storage')).toBeVisible();
  await expect(getField(page, 'Narrative')).toHaveValue('Ana made soup.');
});

test('a conflicting edit shows both versions, and is mended from the queue', async ({
  page,
  context,
  agency,
}) => {
  const { id } = await openDraftLog(page, agency);
  const path = `/service-logs/${id}`;
  await context.setOffline(true);
  await getField(page, 'Narrative').fill('Made soup.');
  await getButton(page, 'Save draft').click();
  await agency.dsp.ok.patch(path, { narrative: 'Took a walk.' });
  await context.setOffline(false);
  await getText(page, '1 unsent').click();
  await page
    .getByRole('button', { name: /^Service log.*Someone else/ })
    .click();
  const sheet = getSheet(page);
  await expect(getText(sheet, 'Took a walk.')).toBeVisible();
  const ownVersion = getField(sheet, 'Narrative: your version');
  await expect(ownVersion).toHaveValue('Made soup.');
  await ownVersion.fill('Made soup. Took a walk.');
  await getButton(sheet, 'Send mine').click();
  await expect
    .poll(() => agency.dsp.ok.get(path))
    .toMatchObject({ narrative: 'Made soup. Took a walk.' });
});

test("a second tab takes over the first one's unsent work", async ({
  page,
  context,
  agency,
}) => {
  await prepareVisit(page, agency, 50);
  await page.route('**/shifts', route => route.abort());
  await clockIn(page);
  await (await context.newPage()).goto('/app/');
  await expect(getText(page, 'Kithline is open in another tab')).toBeVisible();
  await expect.poll(() => listItems(agency.dsp, '/shifts')).toHaveLength(1);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  const waitForServiceWorker = page =>
    page.waitForFunction(() => navigator.serviceWorker.controller);

  test('a visit is worked across restarts while the server is unreachable', async ({
    page,
    network,
    agency,
  }) => {
    await page.clock.install();
    await prepareVisit(page, agency, 50);
    await waitForServiceWorker(page);
    network.setFault(faults.dropRequest);
    const clockInAt = getMinutesAgo(agency, 0);
    const clockOutAt = addMinutes(clockInAt, 2);
    await page.clock.setFixedTime(clockInAt);
    await page.reload();
    await clockIn(page);
    await page.clock.setFixedTime(clockOutAt);
    await page.reload();
    await clockOut(page);
    await getField(page, 'Narrative').fill('Ana made soup.');
    await getButton(page, 'Submit for approval').click();
    await expect(getTitle(page, 'Home')).toBeVisible();
    await page.goto('/app/settings');
    await expect(getText(page, '3 items are waiting')).toBeVisible();

    network.setFault(faults.none);
    await getButton(page, 'Sync now').click();
    await expect(getText(page, 'Everything is sent')).toBeVisible();
    expect(await listItems(agency.dsp, '/shifts')).toMatchObject([
      { offline: true, clockInAt, clockOutAt, logStatus: 'submitted' },
    ]);
  });

  test("it answers neither for the API nor for a signer's link", async ({
    page,
  }) => {
    await page.goto('/app/');
    await waitForServiceWorker(page);
    const isFromCache = async path =>
      (await page.goto(path)).fromServiceWorker();
    const apiReply = page.waitForResponse('**/health?again');
    await page.evaluate(() => fetch('/health?again'));
    expect((await apiReply).fromServiceWorker()).toBe(false);
    expect(await isFromCache('/app/sign-in')).toBe(true);
    expect(await isFromCache('/app/sign/token')).toBe(false);
  });
});
