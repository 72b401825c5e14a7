import axe from 'axe-core';
import { demoLogins } from '../../dev/demo/logins.js';
import { seedDemoAgency } from '../../dev/demo/seedDemoAgency.js';
import { palette, textStyles, tones } from '../../src/styles/theme.js';
import { startTestServer } from '../support/startTestServer.js';
import {
  getButton,
  getSheet,
  getText,
  getTitle,
  signIn,
  submitCredentials,
} from './support/actions.js';
import { expect, setDeviceLocation, TABLET, test } from './support/fixtures.js';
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
  createSpanishDraft,
  takeToken,
} from './support/screenExamples.js';

const TIMEOUT_MS = 400000;
const MIN_TEXT_CONTRAST = 4.5;

// The sidebar and the drawer are audited once for each set of links.
const NAVIGATION_PATHS = ['home', 'admin'];

/** Returns the examples of each role, which together cover every screen. */
async function buildExamples(demo) {
  const entry = await buildEntryExamples(demo);
  const field = await buildFieldExamples(demo);
  const manager = await buildManagerExamples(demo);
  const admin = await buildAdminExamples(demo);
  const coveredPaths = [
    'organizations',
    ...Object.keys({ ...entry, ...field, ...manager }),
  ];
  // A new screen is audited as the admin, and needs an example only if it has params.
  for (const path of listDeclaredPaths()) {
    if (!coveredPaths.includes(path)) {
      admin[path] ??= {};
    }
  }
  return { entry, field, manager, admin };
}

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

test.describe('no serious violation, raw message key or error shows', () => {
  let demoServer;
  let examples;

  // One worker runs these tests, so that the demo agency is seeded once.
  test.describe.configure({ mode: 'default', timeout: TIMEOUT_MS });
  // Playwright requires a destructuring pattern here.
  test.use({ baseURL: ({}, provide) => provide(demoServer?.url) });

  test.beforeAll(async () => {
    demoServer = await startTestServer({ store: 'memory' });
    await seedDemoAgency(demoServer);
    examples = await buildExamples(demoServer.demo);
  });
  test.afterAll(() => demoServer.stop());
  test.beforeEach(({ page }) => installAxe(page));

  test('on the screens before Home', async ({ page }) => {
    await page.goto('/app/');
    await expect(getButton(page, 'Sign in')).toBeVisible();
    await auditScreens(page, examples.entry);
    await submitCredentials(page, demoLogins.secondManager);
    await page.waitForURL(/organizations/);
    await auditScreen(page, 'organizations');
  });

  test("on a signer's page", async ({ page }) => {
    const [{ email }] = demoServer.demo.clients.ana.contacts;
    await page.goto(
      buildUrl('sign/:token', await takeToken(demoServer, email)),
    );
    await expect(page.getByRole('heading').first()).toBeVisible();
    await auditScreen(page, "the signer's page");
  });

  test("on a support worker's screens", async ({ page }) => {
    await setDeviceLocation(page, 0);
    await signIn(page, demoLogins.dsp);
    await getButton(page, 'Open roster').first().click();
    await expect(getTitle(page, 'Location')).toBeVisible();
    await auditScreen(page, 'the location explainer');
    await getButton(page, 'Continue').click();
    await auditScreens(page, examples.field);
  });

  for (const role of ['manager', 'admin']) {
    test(`on the ${role}'s screens`, async ({ page }) => {
      await page.setViewportSize(TABLET);
      await signIn(page, demoLogins[role]);
      await auditScreens(page, examples[role]);
    });
  }

  test('on what covers a screen: a toast, the sheets and the lock, in Spanish', async ({
    page,
  }) => {
    async function auditSheet(buttonName) {
      await getButton(page, buttonName).click();
      await expect(getSheet(page)).toBeVisible();
      await auditScreen(page, `the sheet of ${buttonName}`);
    }
    await page.clock.install();
    await page.goto('/app/');
    await submitCredentials(page, demoLogins.spanishDsp);
    await expect(getTitle(page, 'Inicio')).toBeVisible();

    await getButton(page, 'Iniciar visita no programada').click();
    await auditSheet(/^Cliente:/);
    await getSheet(page).getByRole('radio').first().click();
    await getButton(page, 'Cerrar').click();

    await navigateInApp(page, buildUrl('case-notes/new'));
    await getButton(page, 'Enviar a revisión').click();
    await expect(getText(page, 'Hay datos que corregir.')).toBeVisible();
    await auditScreen(page, 'field errors with their toast');
    await auditSheet(/^Escrita en:/);
    await getButton(page, 'Cerrar').click();

    const draft = await createSpanishDraft(demoServer.demo);
    await navigateInApp(page, buildUrl('case-notes/:id', draft));
    await auditSheet('Eliminar borrador');
    await page.clock.fastForward('16:00');
    await expect(getText(page, 'Kithline está bloqueado')).toBeVisible();
    await auditScreen(page, 'the lock');
  });
});

test('every text color is legible on every light background', () => {
  const { Color, getContrast } = axe.commons.color;
  const parseColor = color => new Color().parseString(color);
  const textColors = [
    palette.faint,
    ...Object.values({ ...textStyles, ...tones }).map(({ color }) => color),
  ];
  const backgrounds = [
    palette.page,
    palette.surface,
    ...Object.values(tones).map(({ tint }) => tint),
  ];
  for (const textColor of new Set(textColors)) {
    for (const background of backgrounds) {
      expect(
        getContrast(parseColor(background), parseColor(textColor)),
        `${textColor} on ${background}`,
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }
  }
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
