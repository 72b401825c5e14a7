import {
  createEmail,
  setUpOrganization,
  readLink,
  takeMail,
} from '../support/accounts.js';
import { createSubmittedLog, getMinutesAgo } from '../support/visits.js';
import {
  getButton,
  getField,
  getSheet,
  getText,
  getTitle,
  openLink,
  signIn,
  submitCredentials,
} from './support/actions.js';
import { expect, TABLET, test } from './support/fixtures.js';

test.use({ viewport: TABLET });

test('an invited person sets a password and lands on Home', async ({
  page,
  agency,
  server,
}) => {
  const email = createEmail();
  await agency.admin.ok.post('/staff', {
    displayName: 'Noor Haddad',
    email,
    role: 'dsp',
  });
  await page.goto(readLink(await takeMail(server, email)));
  await getField(page, 'New password').fill('a long enough password');
  await getButton(page, 'Set password').click();
  await expect(getText(page, 'Hello, Noor')).toBeVisible();
});

test('a member of two organizations chooses one', async ({
  page,
  agency,
  server,
}) => {
  await setUpOrganization(server, {
    name: 'Lakeside',
    timezone: 'UTC',
    admin: agency.dsp,
  });
  await page.goto('/app/');
  await submitCredentials(page, agency.dsp);
  await getText(page, 'Lakeside').click();
  await expect(getTitle(page, 'Home')).toBeVisible();
  await expect(getText(page, 'Lakeside')).toBeVisible();
});

test('requests that meet an expired token together share one refresh', async ({
  page,
  agency,
  server,
}) => {
  await signIn(page, agency.manager);
  await expect(getText(page, 'No logs are waiting')).toBeVisible();
  await createSubmittedLog(agency);
  await page.goto('about:blank');
  const refreshRequests = [];
  page.on(
    'request',
    request =>
      request.url().endsWith('/auth/refresh') && refreshRequests.push(request),
  );
  server.parts.clock.setTime(getMinutesAgo(agency, -16));
  await page.goto('/app/');
  await expect(getButton(page, 'Review all submitted logs')).toBeVisible();
  expect(refreshRequests).toHaveLength(1);
});

test('a 403 shows "Not permitted" and reloads permissions', async ({
  page,
  agency,
}) => {
  const { id } = await createSubmittedLog(agency);
  await signIn(page, agency.manager);
  await page.goto(`/app/service-logs/${id}`);
  // Revoked any earlier, the start-up's own reload could remove the button.
  await page.route('**/approve', async route => {
    await agency.admin.ok.patch(`/staff/${agency.manager.id}`, {
      permissions: [],
    });
    await route.continue();
  });
  await getButton(page, 'Approve').click();
  await expect(getText(page, 'Not permitted').first()).toBeVisible();
  await openLink(page, 'Home');
  await expect(getText(page, 'Pending approvals')).toHaveCount(0);
});

test('a failed request shows a toast and keeps the input', async ({
  page,
  agency,
}) => {
  const { id } = await createSubmittedLog(agency);
  await signIn(page, agency.manager);
  await page.goto(`/app/service-logs/${id}`);
  await page.route('**/reject', route => route.fulfill({ status: 502 }));
  await getButton(page, 'Return').click();
  await getField(page, 'What needs to change?').fill('Add the meal.');
  await getButton(getSheet(page), 'Return').click();
  await expect(getText(page, "Kithline can't be reached")).toBeVisible();
  await expect(getField(page, 'What needs to change?')).toHaveValue(
    'Add the meal.',
  );
});

test('the chosen language applies at once and is saved to the account', async ({
  page,
  agency,
}) => {
  await signIn(page, agency.dsp);
  await openLink(page, 'Settings');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(getTitle(page, 'Ajustes')).toBeVisible();
  await expect
    .poll(() => agency.dsp.ok.get('/me'))
    .toMatchObject({ language: 'es' });
});
