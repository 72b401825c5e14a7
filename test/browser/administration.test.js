import { HOME_ADDRESS } from '../support/agency.js';
import {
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
import { chooseRoster } from './support/rosters.js';

async function searchQuickActions(page, user, text) {
  await signIn(page, user);
  await openLink(page, 'Admin Panel');
  await getField(page, 'Search modules and forms').fill(text);
}

async function runQuickAction(page, user, label) {
  await searchQuickActions(page, user, label);
  await getButton(page, label).last().click();
}

async function readClient({ admin }, q) {
  const { items } = await admin.ok.get('/clients', { q });
  return admin.ok.get(`/clients/${items[0].id}`);
}

test("a case manager's Quick Actions leave out what only an admin may do", async ({
  page,
  agency,
}) => {
  await searchQuickActions(page, agency.manager, 'roles');
  await expect(
    getText(page, 'No module or action matches “roles”.'),
  ).toBeVisible();
});

test("a filter's sheet scrolls to its last option", async ({
  page,
  agency,
}) => {
  const { items } = await agency.admin.ok.get('/audit/actions');
  await runQuickAction(page, agency.admin, 'Audit trail');
  await page.getByRole('button', { name: 'Action:' }).click();
  await getSheet(page).getByRole('radio').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20000);
    await expect(
      getSheet(page).getByText(items.at(-1).description, { exact: true }),
    ).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
});

test("an abandoned change of role isn't saved with a later edit", async ({
  page,
  agency,
}) => {
  const { admin, dsp } = agency;
  await runQuickAction(page, admin, 'Staff');
  await getText(page, dsp.displayName).click();
  await page.getByRole('radio', { name: 'Administrator' }).click();
  await getButton(page, 'Back').click();
  await getText(page, dsp.displayName).click();
  await getField(page, 'Payroll ID').fill('P-17');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => admin.ok.get(`/staff/${dsp.id}`))
    .toMatchObject({ payrollId: 'P-17', role: 'dsp' });
});

for (const timezoneId of ['Pacific/Honolulu', 'Asia/Tokyo']) {
  test.describe(`with the device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a date of birth is saved and shown as it was entered', async ({
      page,
      agency,
    }) => {
      await runQuickAction(page, agency.admin, 'Add client');
      await getField(page, 'Legal first name').fill('Sam');
      await getField(page, 'Date of birth').fill('1990-01-01');
      await getButton(page, 'Save').click();
      await expect(getTitle(page, 'Sam')).toBeVisible();
      await expect(getText(page, 'Jan 1, 1990')).toBeVisible();
      expect((await readClient(agency, 'sam')).dob).toBe('1990-01-01');
    });
  });
}

test('a likely duplicate is named before saving', async ({ page, agency }) => {
  await runQuickAction(page, agency.admin, 'Add client');
  await getField(page, 'Display name').fill('ana rivera');
  await getButton(page, 'Save').click();
  await expect(getSheet(page)).toContainText('Ana Rivera · Born Apr 12, 1990');
});

test('addresses are pinned from the device and from a pasted pair', async ({
  page,
  agency,
}) => {
  await setDeviceLocation(page, 0);
  await runQuickAction(page, agency.admin, 'Add client');
  await getField(page, 'Display name').fill('Sam');
  await getButton(page, 'Add an address').click();
  await getButton(page, 'Use my location').click();
  await expect(getField(page, 'Coordinates')).not.toBeEmpty();
  await getButton(page, 'Add an address').click();
  await getField(page, 'Coordinates').nth(1).fill('40.1° N, 83.2° W');
  await getButton(page, 'Save').click();
  await expect(getTitle(page, 'Sam')).toBeVisible();
  expect((await readClient(agency, 'sam')).addresses).toMatchObject([
    { lat: HOME_ADDRESS.lat, lng: HOME_ADDRESS.lng },
    { lat: 40.1, lng: -83.2 },
  ]);
});

test('an unrecognized column is matched by hand', async ({ page, agency }) => {
  await runQuickAction(page, agency.admin, 'Import clients');
  await chooseRoster(page, ['Who,City', 'Sam Lee,Dayton']);
  await expect(getText(page, 'Row 1 · Name')).toBeVisible();
  await getButton(page, 'Change the matching').click();
  await getButton(page, 'Name: Not imported').click();
  await getSheet(page).getByText('Who').click();
  await getButton(page, 'Confirm import').click();
  await expect(getText(page, 'The import is complete')).toBeVisible();
  expect((await readClient(agency, 'sam')).displayName).toBe('Sam Lee');
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });

  test('a permission ticked in the grid reaches the role', async ({
    page,
    agency,
  }) => {
    await runQuickAction(page, agency.admin, 'Roles and permissions');
    await page
      .getByRole('checkbox', { name: 'Direct support: Add timesheet entries' })
      .click();
    await getButton(page, 'Save').click();
    await expect
      .poll(async () => (await agency.dsp.ok.get('/me')).permissions)
      .toContain('timesheet-create');
  });

  test("a caseload moves to a colleague from its member's page", async ({
    page,
    agency,
  }) => {
    await runQuickAction(page, agency.admin, 'Staff');
    await getText(page, 'Maya Thompson').click();
    await getButton(page, 'Move caseload').click();
    await pickOption(page, 'To', 'Daniel Okafor');
    await getButton(page, 'Move all clients').click();
    await expect(getText(page, 'Nobody is assigned yet.')).toBeVisible();
  });
});
