import { gzipSync } from 'node:zlib';
import axe from 'axe-core';
import sum from 'lodash/sum.js';
import { createSmtpMailer } from '../../server/adapters/smtpMailer.js';
import { addMember, readLink, takeMail } from '../support/accounts.js';
import { buildSigner, sendWorkflow } from '../support/forms.js';
import { readPdfText } from '../support/readPdf.js';
import { startSmtpServer } from '../support/smtpServer.js';
import {
  downloadFile,
  getButton,
  getField,
  getSheet,
  getText,
  getTitle,
  openLink,
  pickOption,
  signIn,
} from './support/actions.js';
import { expect, TABLET, test as base } from './support/fixtures.js';

const MAX_SCRIPT_BYTES = 150000;

const test = base.extend({
  /** Routes the server's mail through SMTP, and gives a `takeMail` for that inbox. */
  takeSmtpMail: async ({ agency: { server } }, provide) => {
    const inbox = await startSmtpServer();
    const { mailer } = server.parts;
    server.parts.mailer = createSmtpMailer({
      smtpUrl: inbox.url,
      mailFrom: 'forms@maple.example',
    });
    await provide(address => takeMail({ parts: { mailer: inbox } }, address));
    server.parts.mailer = mailer;
    await inbox.stop();
  },
});

async function openSignerPage(page, agency, signerValues) {
  const signer = buildSigner(signerValues);
  const workflow = await sendWorkflow(agency, { signers: [signer] });
  await page.goto(readLink(await takeMail(agency.server, signer.email)));
  await expect(getTitle(page, 'Outing consent')).toBeVisible();
  return workflow;
}

async function drawSignature(page) {
  const canvas = page.locator('canvas');
  await canvas.hover({ position: { x: 30, y: 120 } });
  await page.mouse.down();
  await canvas.hover({ position: { x: 90, y: 40 } });
  await canvas.hover({ position: { x: 150, y: 130 } });
  await canvas.hover({ position: { x: 220, y: 60 } });
  await page.mouse.up();
}

async function signInApp(page) {
  await page.getByRole('checkbox', { name: 'I have read this form' }).click();
  await drawSignature(page);
  await getButton(page, 'Sign').click();
  await expect(getText(page, 'Thank you, you have signed')).toBeVisible();
}

test('a sent workflow keeps a new name, and its signers', async ({
  page,
  agency,
}) => {
  const { id, signers } = await sendWorkflow(agency);
  await signIn(page, agency.manager);
  await openLink(page, 'Forms and Signatures');
  await getText(page, 'Lake trip').click();
  await getButton(page, 'Rename').click();
  await getField(page, 'Workflow name').fill('June lake trip');
  await getButton(page, 'Save').click();
  await expect(getTitle(page, 'June lake trip')).toBeVisible();

  await page.reload();
  await expect(getTitle(page, 'June lake trip')).toBeVisible();
  expect((await agency.manager.ok.get(`/workflows/${id}`)).signers).toEqual(
    signers,
  );
});

test('a guardian signs in Spanish from a mail, and downloads the PDF', async ({
  page,
  agency,
  takeSmtpMail,
}) => {
  const signer = buildSigner({ language: 'es' });
  await sendWorkflow(agency, { signers: [signer] });
  await page.goto(readLink(await takeSmtpMail(signer.email)));
  await page.getByLabel('Puede nadar').check();
  await page.getByLabel('He leído este formulario').check();
  await drawSignature(page);
  await getButton(page, 'Firmar').click();
  await expect(getTitle(page, 'Gracias, ya firmó')).toBeVisible();

  await page.goto(readLink(await takeSmtpMail(signer.email)));
  const bytes = await downloadFile(
    page.getByRole('link', { name: 'Descargar el PDF' }),
  );
  expect(await readPdfText(bytes)).toMatch(
    /Permiso de salida.*Puede nadar Sí.*Carmen Rivera.*Signature certificate/,
  );
});

test("the signer's page works by keyboard, and passes axe with errors shown", async ({
  page,
  agency,
}) => {
  await openSignerPage(page, agency);
  const pressKeys = async (...keys) => {
    for (const key of keys) {
      await page.keyboard.press(key);
    }
  };
  await pressKeys('Tab', 'Tab', 'Tab', 'Enter');
  await expect(page.getByLabel('I have read this form')).toBeFocused();
  await page.evaluate(axe.source);
  expect((await page.evaluate(() => window.axe.run())).violations).toEqual([]);

  await pressKeys('Space', 'Tab', 'ArrowRight', 'Tab');
  await page.keyboard.type('Carmen Rivera');
  await pressKeys('Tab', 'Enter');
  await expect(getTitle(page, 'Thank you, you have signed')).toBeFocused();
});

test("the signer's page keeps a script tag in a name as text", async ({
  page,
  agency,
}) => {
  const name = '<script>document.body.remove()</script>';
  await openSignerPage(page, agency, { name });
  await expect(getText(page, name)).toBeVisible();
});

test("the signer's page loads at most 150 KB of gzipped script", async ({
  page,
  agency,
}) => {
  const scripts = [];
  page.on('response', response => {
    if (response.request().resourceType() === 'script') {
      scripts.push(response.body());
    }
  });
  await openSignerPage(page, agency);
  const byteCount = sum(
    (await Promise.all(scripts)).map(script => gzipSync(script).length),
  );
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_SCRIPT_BYTES);
});

test("the signer's page drops the form when it finds the link voided", async ({
  page,
  agency,
}) => {
  const { id } = await openSignerPage(page, agency);
  await agency.manager.ok.post(`/workflows/${id}/void`, {
    reason: 'Wrong client',
  });
  await page.getByLabel('Language').selectOption('es');
  await expect(getTitle(page, 'Este formulario fue anulado')).toBeVisible();
  await expect(page.getByText('Alum Creek')).toHaveCount(0);
});

test('someone who signs in person reaches nothing else', async ({
  page,
  agency,
}) => {
  await sendWorkflow(agency);
  await signIn(page, agency.manager);
  await openLink(page, 'Forms and Signatures');
  await getText(page, 'Lake trip').click();
  await getButton(page, 'Sign here now').click();
  await expect(getText(page, 'Staff will stay nearby.')).toBeVisible();

  await page.goBack();
  await page.keyboard.press('Escape');
  await page.setViewportSize(TABLET);
  await expect(page.getByRole('navigation')).toHaveCount(0);
  await signInApp(page);
  await getButton(page, 'Hand the device back').click();
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await page.goto('/app/clients');
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await expect(page.getByRole('navigation')).toHaveCount(0);
});

test('an account with the signer role signs from Home', async ({
  page,
  agency,
}) => {
  const guardian = await addMember(agency.server, agency.admin, {
    displayName: 'Carmen Rivera',
    role: 'signer',
  });
  await sendWorkflow(agency, { signers: [{ userId: guardian.id }] });
  await signIn(page, guardian);
  await getText(page, 'Outing consent').click();
  await signInApp(page);
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Nothing to sign')).toBeVisible();
  await expect(getButton(page, 'Export PDF')).toBeVisible();
});

test('an admin builds a template', async ({ page, agency }) => {
  await page.setViewportSize(TABLET);
  await signIn(page, agency.admin);
  await openLink(page, 'Admin Panel');
  await openLink(page, 'Agency setup');
  await openLink(page, 'Form templates');
  await getButton(page, 'New template').click();
  await getField(page, 'Template name').fill('Van rides');
  await getButton(page, 'Signature').click();
  await getField(page, 'Label').fill('Guardian');
  await getButton(page, 'Done').click();
  await getButton(page, 'Text').click();
  await getField(page, 'Label').fill('Rider');
  await pickOption(page, "Fill from the client's record", 'Name');
  await getButton(page, 'Done').click();
  await getButton(page, 'Move up: Rider').click();
  await getButton(page, 'Save').click();
  await expect(getTitle(page, 'Van rides')).toBeVisible();

  const { items } = await agency.admin.ok.get('/form-templates', { q: 'van' });
  expect(items[0].fields).toMatchObject([
    { label: 'Rider', type: 'text', prefill: 'displayName' },
    { label: 'Guardian', type: 'signature', filledBy: 'signer' },
  ]);
});

test('a form from Quick Actions is sent from a reopened draft workflow', async ({
  page,
  agency,
}) => {
  const contact = buildSigner({
    name: 'Minh Nguyễn',
    relationship: 'Father',
    language: 'vi',
  });
  await agency.admin.ok.patch(`/clients/${agency.client.id}`, {
    contacts: [contact],
  });
  await signIn(page, agency.manager);
  await openLink(page, 'Admin Panel');
  await getField(page, 'Search modules and forms').fill('photo');
  await getText(page, 'Photo consent').click();
  await getButton(page, 'Fill this form').click();
  await pickOption(page, 'Client', 'Ana Rivera');
  await getButton(page, 'Continue').click();
  await getField(page, 'Date of birth').fill('1990-04-21');
  await getButton(page, 'Send for signature').click();
  await getButton(page, 'Minh Nguyễn · Father').click();
  await expect(
    getText(page, 'This form has no wording in Tiếng Việt'),
  ).toBeVisible();
  await getButton(page, 'Save draft').click();
  await expect(getTitle(page, 'Photo consent')).toBeVisible();

  await page.goto('/app/forms');
  await getText(page, 'Photo consent').click();
  await getButton(page, 'Send').click();
  await getButton(getSheet(page), 'Send').click();
  await page.goto(readLink(await takeMail(agency.server, contact.email)));
  await expect(getText(page, '21 thg 4, 1990')).toBeVisible();
});
