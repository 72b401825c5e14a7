import { readLink, takeMail } from '../support/accounts.js';
import { HOME_ADDRESS, TIME_ZONE } from '../support/agency.js';
import { runSql } from '../support/databases.js';
import { createInstallation } from '../support/installation.js';
import {
  getButton,
  getField,
  getSheet,
  getText,
  getTitle,
  openLink,
  pickOption,
} from './support/actions.js';
import { expect, setDeviceLocation, test as base } from './support/fixtures.js';
import { chooseRoster } from './support/rosters.js';

const PASSWORD = 'a long first password';
const DSP_EMAIL = 'maya@agency.example';
const staffRoster = [
  'First Name,Last Name,Email',
  `Maya,Thompson,${DSP_EMAIL}`,
];
const clientRoster = [
  'FIRST;LAST;BIRTHDATE;LAT;LON',
  `José;Núñez;6/5/1979;${HOME_ADDRESS.lat};${HOME_ADDRESS.lng}`,
  'Grace;Bell;;;',
];

const test = base.extend({
  // Playwright requires a destructuring pattern here.
  installation: async ({}, provide) => {
    const installation = await createInstallation();
    await provide(installation);
    await installation.remove();
  },
  baseURL: ({ installation }, provide) => provide(installation.url),
});

// The real entry point reads the system's clock.
test.use({ browserClockOffsetMs: 0 });

async function acceptInvitation(page, url) {
  await page.goto(url);
  await getField(page, 'New password').fill(PASSWORD);
  await getButton(page, 'Set password').click();
  await expect(getTitle(page, 'Home')).toBeVisible();
}

async function importRoster(page, checklistStep, lines) {
  await getText(page, checklistStep).click();
  await getButton(page, 'Import').click();
  await chooseRoster(page, lines);
  await getButton(page, 'Confirm import').click();
  await getButton(page, 'Done').click();
  await openLink(page, 'Dashboard');
}

test('an agency goes from an empty database to its first clock-in', async ({
  page,
  installation,
}) => {
  test.slow();
  const invitationUrl = await installation.createOrganization({
    name: 'Maple Supports',
    timezone: TIME_ZONE,
    adminName: 'Ruth Alvarez',
    adminEmail: 'ruth@agency.example',
  });
  await installation.startServer();
  await acceptInvitation(page, invitationUrl);

  await openLink(page, 'Admin Panel');
  await importRoster(page, 'Add your staff', staffRoster);
  await importRoster(page, 'Add your clients', clientRoster);

  await getButton(page, 'Assign caseload').click();
  await pickOption(page, 'Staff member', 'Maya Thompson');
  await pickOption(page, 'Clients', 'José Núñez');
  await getButton(getSheet(page), 'Done').click();
  await getButton(page, 'Assign').click();
  await getButton(page, 'Dismiss').click();

  await openLink(page, 'Staff');
  expect(installation.smtp.messages).toEqual([]);
  await getButton(page, 'Send invitations').click();
  await getButton(page, 'Send').click();

  await setDeviceLocation(page, 50);
  await acceptInvitation(
    page,
    readLink(await takeMail(installation, DSP_EMAIL)),
  );
  await getButton(page, 'Start an unscheduled visit').click();
  await pickOption(page, 'Service', 'Personal care');
  await getButton(page, 'Next').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Clock in').click();
  await expect(getTitle(page, 'Active shift')).toBeVisible();
  await expect
    .poll(() =>
      runSql(installation.settings.DATABASE_URL, 'SELECT status FROM shifts'),
    )
    .toEqual([{ status: 'active' }]);
});
