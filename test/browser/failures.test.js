import { createDraftLog, scheduleVisit } from '../support/visits.js';
import {
  getButton,
  getField,
  getText,
  getTitle,
  openLink,
  signIn,
} from './support/actions.js';
import { expect, TABLET, test } from './support/fixtures.js';

const FAILURE_TEXT = 'This screen ran into a problem';

test.use({ viewport: TABLET });

/** Replaces the list `field` in replies from `path` with one that can't be rendered. */
const corruptList = (page, path, field) =>
  page.route(
    url => url.pathname === path,
    async route => {
      const response = await route.fetch();
      const json = { ...(await response.json()), [field]: [null] };
      await route.fulfill({ response, json });
    },
  );

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('a screen that throws leads back to Home, and keeps the outbox', async ({
  page,
  agency,
}) => {
  const path = `/service-logs/${(await createDraftLog(agency)).id}`;
  await signIn(page, agency.dsp);
  await page.goto(`/app${path}`);
  await expect(getField(page, 'Narrative')).toBeVisible();
  await page.route(path, route => route.abort());
  await getField(page, 'Narrative').fill('Ana took the bus alone.');
  await getButton(page, 'Save draft').click();
  await expect(getText(page, '1 unsent').first()).toBeVisible();

  await corruptList(page, '/case-notes', 'items');
  await openLink(page, 'Case Notes');
  await expect(getText(page, FAILURE_TEXT)).toBeVisible();
  await getButton(page, 'Go to Home').click();
  await expect(getTitle(page, 'Home')).toBeVisible();

  await page.unroute(path);
  await expect
    .poll(async () => (await agency.dsp.ok.get(path)).narrative)
    .toBe('Ana took the bus alone.');
});

// The user's tasks feed both a section of Home and the `background` alerts.
test('a shift can be started while a Home section and a background entry throw', async ({
  page,
  agency,
}) => {
  await scheduleVisit(agency);
  await corruptList(page, '/field-data', 'tasks');
  await signIn(page, agency.dsp);
  await expect(getText(page, FAILURE_TEXT)).toBeVisible();
  await getButton(page, 'Start shift').click();
  await expect(getButton(page, 'Continue')).toBeVisible();
});

test('a screen whose chunk failed to load opens on a retry', async ({
  page,
  agency,
}) => {
  const chunkUrl = /DataExportScreen.*\.js$/;
  await signIn(page, agency.admin);
  await page.route(chunkUrl, route => route.abort());
  await page.goto('/app/admin/data-export');
  await expect(getText(page, FAILURE_TEXT)).toBeVisible();

  await page.unroute(chunkUrl);
  await getButton(page, 'Try again').click();
  await expect(getTitle(page, 'Export all data')).toBeVisible();
});
