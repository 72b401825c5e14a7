import { createModelStandIn } from '../../dev/modelStandIn.js';
import { createModelClient } from '../../server/adapters/modelClient.js';
import { NO_REPLY, startModelServer } from '../standIns/modelServer.js';
import { addDocument, buildPdf } from '../support/documents.js';
import { createDraftLog, createSubmittedLog } from '../support/visits.js';
import {
  getButton,
  getField,
  getSheet,
  getText,
  openLink,
  pickOption,
  signIn,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const ALLERGY_SENTENCE = 'Ana is allergic to penicillin.';
const planPdf = await buildPdf([
  'Ana enjoys cooking.',
  ALLERGY_SENTENCE,
  'Ana rides the bus.',
]);

test.afterEach(({ server }) => {
  server.parts.model = createModelStandIn();
});

async function openClientTab(page, user, tabName) {
  await signIn(page, user);
  await openLink(page, 'Clients');
  await page.getByRole('button', { name: /Ana Rivera/ }).click();
  await page.getByRole('tab', { name: tabName }).click();
}

async function startComposing(page, user, prompt) {
  await signIn(page, user);
  await openLink(page, 'Case Notes');
  await getButton(page, 'Draft with AI').click();
  await pickOption(page, 'Client', 'Ana Rivera');
  await getField(page, 'Prompt').fill(prompt);
}

test('an answer from an uploaded PDF cites page 2, and its chip opens that page', async ({
  page,
  agency,
}) => {
  await openClientTab(page, agency.dsp, 'Documents');
  const pendingChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await pendingChooser
  ).setFiles({
    name: 'Plan.pdf',
    mimeType: 'application/pdf',
    buffer: planPdf,
  });
  await expect(page.getByRole('button', { name: /Plan\.pdf/ })).toContainText(
    'Ready',
  );

  await page.getByRole('tab', { name: 'Ask a Question' }).click();
  await getField(page, 'Question').fill('Does she have any allergies?');
  await getButton(page, 'Ask').click();
  await page.getByRole('button', { name: /Page 2 · Plan\.pdf/ }).click();

  await expect(getText(page, `“${ALLERGY_SENTENCE}”`)).toBeVisible();
  await expect(
    page.locator('.textLayer').getByText(ALLERGY_SENTENCE),
  ).toBeInViewport();
  await expect(getText(page, 'Page 2 of 3')).toBeVisible();
});

test('closing a PDF while its first page loads throws nothing', async ({
  page,
  agency,
}) => {
  // Delays pdf.js's requests for pages until it tells its worker to terminate.
  await page.addInitScript(() => {
    const { prototype } = globalThis.Worker;
    const { postMessage } = prototype;
    globalThis.pageRequests = [];
    prototype.postMessage = function (message, ...options) {
      if (message.action === 'GetPage') {
        globalThis.pageRequests.push(message);
        return;
      }
      if (message.action === 'Terminate') {
        globalThis.pageRequests.forEach(request =>
          postMessage.call(this, request),
        );
      }
      postMessage.call(this, message, ...options);
    };
  });
  await addDocument(agency, planPdf);
  await openClientTab(page, agency.dsp, 'Documents');
  await page.getByRole('button', { name: /plan\.pdf/ }).click();
  await expect
    .poll(() => page.evaluate(() => globalThis.pageRequests.length))
    .toBeGreaterThan(0);
  await getButton(page, 'Back').click();
  await expect.poll(() => page.workers()).toEqual([]);
  expect(await page.pageErrors()).toEqual([]);
});

test('a manager voids a misfiled document', async ({ page, agency }) => {
  await addDocument(agency, planPdf);
  await openClientTab(page, agency.manager, 'Documents');
  await page.getByRole('button', { name: /plan\.pdf/ }).click();
  await getButton(page, 'Document details').click();
  await getButton(page, 'Void').click();
  await getField(page, 'Reason').fill('Wrong client');
  await getButton(getSheet(page), 'Void').click();
  await expect(getText(page, 'Voided')).toBeVisible();
});

test('a note composed in Spanish is saved as a generated draft', async ({
  page,
  agency,
}) => {
  await startComposing(page, agency.dsp, 'good visit, no concerns');
  await pickOption(page, 'Output language', 'Español');
  await getButton(page, 'Generate').click();
  await expect(getField(page, 'Note')).toHaveValue(/^Ana estuvo de buen ánimo/);
  expect((await agency.dsp.ok.get('/case-notes')).items).toMatchObject([
    { status: 'draft', language: 'es', aiGenerated: true },
  ]);
});

test('a form is composed from a template and a prompt', async ({
  page,
  agency,
}) => {
  await startComposing(page, agency.dsp, 'likes cooking and music');
  await page.getByRole('radio', { name: 'Form', exact: true }).click();
  await pickOption(page, 'Template', 'Intake');
  await getButton(page, 'Generate').click();
  await expect(getField(page, 'Medicaid ID')).toHaveValue('100000000001');
  await expect(getText(page, 'AI-assisted')).toBeVisible();
});

test('Cancel stops the model, and keeps the prompt', async ({
  page,
  agency,
  server,
}) => {
  const modelServer = await startModelServer();
  modelServer.script(NO_REPLY);
  server.parts.model = createModelClient({ aiUrl: modelServer.url });
  await startComposing(page, agency.dsp, 'made lunch');
  await getButton(page, 'Generate').click();
  await expect.poll(() => modelServer.requests).toHaveLength(1);
  await getButton(page, 'Cancel').click();
  await expect.poll(() => modelServer.requests[0].isClosed).toBe(true);
  await expect(getField(page, 'Prompt')).toHaveValue('made lunch');
  modelServer.stop();
});

test('with no model, the prompt is carried into the editor', async ({
  page,
  agency,
  server,
}) => {
  server.parts.model = null;
  await startComposing(page, agency.dsp, 'made lunch');
  await expect(getText(page, "Drafting isn't set up")).toBeVisible();
  await getButton(page, 'Continue in the editor').click();
  await expect(getField(page, 'Note')).toHaveValue('made lunch');
});

test('offline, the assistant says that it is unavailable', async ({
  page,
  agency,
}) => {
  await openClientTab(page, agency.dsp, 'Ask a Question');
  await page.context().setOffline(true);
  await expect(getText(page, 'AI unavailable offline')).toBeVisible();
});

test("a log's generated narrative can be edited and submitted", async ({
  page,
  agency,
}) => {
  const { id } = await createDraftLog(agency, { narrative: '' });
  await signIn(page, agency.dsp);
  await page.goto(`/app/service-logs/${id}`);
  await getField(page, 'Narrative').fill('good visit');
  await getButton(page, 'Draft with AI').click();
  await expect(getField(page, 'Prompt')).toHaveValue('good visit');
  await getButton(page, 'Generate').click();
  await expect(getField(page, 'Narrative')).toHaveValue(
    /^Ana was in good spirits/,
  );
  await getField(page, 'Narrative').fill('Ana was cheerful.');
  await getButton(page, 'Submit for approval').click();
  await expect
    .poll(() => agency.dsp.ok.get(`/service-logs/${id}`))
    .toMatchObject({
      status: 'submitted',
      narrative: 'Ana was cheerful.',
      aiGenerated: true,
    });
});

test("a log's editor is covered until it shows the generated narrative", async ({
  page,
  agency,
}) => {
  const { id } = await createDraftLog(agency);
  await signIn(page, agency.dsp);
  await page.goto(`/app/service-logs/${id}`);
  const pendingRoute = new Promise(resolve =>
    page.route('**/ai/draft', resolve),
  );
  await getButton(page, 'Draft with AI').click();
  await getButton(page, 'Generate').click();
  await expect(getSheet(page)).toContainText('Writing the draft');
  await (await pendingRoute).continue();
  await expect(getSheet(page)).toBeHidden();
  expect(await getField(page, 'Narrative').inputValue()).toMatch(
    /^Ana was in good spirits/,
  );
});

test('a summary is saved as a progress summary', async ({ page, agency }) => {
  await createSubmittedLog(agency);
  await openClientTab(page, agency.manager, 'Progress Summary');
  await getButton(page, 'Summarize').click();
  await getButton(page, 'Save as progress summary').click();
  await expect(getField(page, 'Note')).toHaveValue(
    /Ana made lunch with one prompt\.» \(Service log, /,
  );
});
