import { demoLogins } from '../../dev/demo/logins.js';
import { seedDemoAgency } from '../../dev/demo/seedDemoAgency.js';
import { startTestServer } from '../support/startTestServer.js';
import {
  getButton,
  getText,
  getTitle,
  signIn,
  submitCredentials,
} from './support/actions.js';
import {
  expect,
  setDeviceLocation,
  TABLET,
  test as base,
} from './support/fixtures.js';
import {
  buildUrl,
  findScreenProblems,
  installAxe,
  listDeclaredPaths,
  navigateInApp,
} from './support/screenAudit.js';
import {
  buildAdminExamples,
  buildEntryExamples,
  buildFieldExamples,
  buildManagerExamples,
  takeToken,
} from './support/screenExamples.js';

const TIMEOUT_MS = 400000;

// The sidebar and the drawer are audited once for each set of links.
const NAVIGATION_PATHS = ['home', 'admin'];

const test = base.extend({
  // Playwright requires a destructuring pattern here.
  demoServer: async ({}, provide, testInfo) => {
    testInfo.setTimeout(TIMEOUT_MS);
    const server = await startTestServer({ store: 'memory' });
    await seedDemoAgency(server);
    await provide(server);
    await server.stop();
  },
});

async function auditScreen(page, label) {
  const exclude = NAVIGATION_PATHS.includes(label) ? [] : ['nav'];
  expect.soft(await findScreenProblems(page, exclude), label).toEqual([]);
}

async function auditClientTabs(page) {
  const tabNames = await page
    .getByRole('tab', { selected: false })
    .allInnerTexts();
  expect(tabNames).toContain('Trends');
  for (const name of tabNames) {
    await page.getByRole('tab', { name, exact: true }).click();
    await auditScreen(page, `the client tab "${name}"`);
  }
}

async function auditScreens(page, paramsByPath) {
  for (const [path, params] of Object.entries(paramsByPath)) {
    const url = buildUrl(path, params);
    await navigateInApp(page, url);
    await auditScreen(page, path);
    // The app replaces the address of a screen that it can't open.
    expect.soft(page.url()).toContain(url.split('?')[0]);
    if (path === 'clients/:id') {
      await auditClientTabs(page);
    }
  }
}

async function openPage(browser, server, options) {
  const page = await browser.newPage({ baseURL: server.url, ...options });
  await installAxe(page);
  page.on('pageerror', error => expect.soft(error, page.url()).toBeNull());
  return page;
}

test('no screen has a serious accessibility violation, a raw message key or an error', async ({
  demoServer: server,
  browser,
}) => {
  const entryExamples = await buildEntryExamples(server.demo);
  const fieldExamples = await buildFieldExamples(server.demo);
  const managerExamples = await buildManagerExamples(server.demo);
  const adminExamples = await buildAdminExamples(server.demo);
  const coveredPaths = [
    'organizations',
    ...Object.keys({ ...entryExamples, ...fieldExamples, ...managerExamples }),
  ];
  // A new screen is audited as the admin, and needs an example only if it has params.
  for (const path of listDeclaredPaths()) {
    if (!coveredPaths.includes(path)) {
      adminExamples[path] ??= {};
    }
  }

  const entryPage = await openPage(browser, server);
  await entryPage.goto('/app/');
  await expect(getButton(entryPage, 'Sign in')).toBeVisible();
  await auditScreens(entryPage, entryExamples);
  await submitCredentials(entryPage, demoLogins.secondManager);
  await entryPage.waitForURL(/organizations/);
  await auditScreen(entryPage, 'organizations');
  const [guardian] = server.demo.clients.ana.contacts;
  await entryPage.goto(
    buildUrl('sign/:token', await takeToken(server, guardian.email)),
  );
  await expect(entryPage.getByRole('heading').first()).toBeVisible();
  await auditScreen(entryPage, "the signer's page");
  await entryPage.close();

  const fieldPage = await openPage(browser, server);
  await setDeviceLocation(fieldPage, 0);
  await signIn(fieldPage, demoLogins.dsp);
  await getButton(fieldPage, 'Open roster').click();
  await expect(getTitle(fieldPage, 'Location')).toBeVisible();
  await auditScreen(fieldPage, 'the location explainer');
  await getButton(fieldPage, 'Continue').click();
  await auditScreens(fieldPage, fieldExamples);
  await fieldPage.close();

  const managerPage = await openPage(browser, server, { viewport: TABLET });
  await signIn(managerPage, demoLogins.manager);
  await auditScreens(managerPage, managerExamples);
  await managerPage.close();

  const adminPage = await openPage(browser, server, { viewport: TABLET });
  await signIn(adminPage, demoLogins.admin);
  await auditScreens(adminPage, adminExamples);
  await adminPage.close();
});

test('a task is reached through the drawer and completed by keyboard', async ({
  page,
  agency: { dsp },
}) => {
  await dsp.ok.post('/tasks', {
    title: 'Renew the bus pass',
    assigneeId: dsp.id,
  });
  await signIn(page, dsp);
  await getButton(page, 'Open menu').press('Enter');
  await expect(getButton(page, 'Home')).toBeFocused();
  await page.getByRole('button', { name: /^Tasks/ }).press('Enter');
  await expect(getTitle(page, 'Tasks')).toBeVisible();
  await page.getByRole('checkbox').press('Space');
  await expect(getText(page, 'You have no open tasks')).toBeVisible();
});
