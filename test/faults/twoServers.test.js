import times from 'lodash/times.js';
import { limits } from '../../rules/limits.js';
import { startSandataServer } from '../standIns/sandataServer.js';
import { createEmail } from '../support/accounts.js';
import { createAgency } from '../support/agency.js';
import { setUpAggregator } from '../support/aggregators.js';
import { createApiClient } from '../support/apiClient.js';
import { addDocument, buildPdf } from '../support/documents.js';
import { createApprovedLog } from '../support/visits.js';
import { setUpDeployment } from './support/deployment.js';

const deployment = setUpDeployment({ startsServer: false });
let aggregator, secondUrl;

beforeAll(async () => {
  aggregator = await startSandataServer();
  deployment.settings.AGGREGATOR_HOSTS = aggregator.url;
  const [, second] = await Promise.all([
    deployment.startServer(),
    deployment.startServer({ PORT: '0' }),
  ]);
  [secondUrl] = second.output.match(/http:\S+/);
  await deployment.connect();
});
afterAll(() => aggregator.stop());

const onSecondServer = user => createApiClient(secondUrl, user.session);

const PLAN_TEXT = 'Ana takes lamotrigine every morning with her breakfast.';

test('a sign-out on one server ends the session on the other', async () => {
  const { dsp } = await createAgency(deployment);
  await onSecondServer(dsp).ok.get('/clients');
  await dsp.ok.post('/auth/logout', { refreshToken: dsp.session.refreshToken });
  expect((await onSecondServer(dsp).get('/clients')).status).toBe(401);
});

test('wrong passwords on both servers count toward one limit', async () => {
  const credentials = { email: createEmail(), password: 'not the password' };
  const replies = await Promise.all(
    [deployment.url, secondUrl].flatMap(url =>
      times(limits.signInFailures, () =>
        createApiClient(url).post('/auth/login', credentials),
      ),
    ),
  );
  expect(replies.filter(({ status }) => status !== 429)).toHaveLength(
    limits.signInFailures,
  );
});

test('one write sent to both servers at once is stored once', async () => {
  const { dsp, client } = await createAgency(deployment);
  const note = { clientId: client.id, body: 'Ana went swimming.' };
  await Promise.all(
    [dsp, onSecondServer(dsp)].map(user =>
      user.ok.post('/case-notes', note, { 'idempotency-key': 'first' }),
    ),
  );
  expect((await dsp.ok.get('/case-notes')).items).toHaveLength(1);
});

test('each mail is sent by one server', async () => {
  const { admin } = await createAgency(deployment);
  const emails = times(20, createEmail);
  await Promise.all(
    emails.map((email, index) =>
      (index % 2 ? admin : onSecondServer(admin)).ok.post('/staff', {
        email,
        displayName: 'New Hire',
        role: 'dsp',
      }),
    ),
  );
  await deployment.waitForJobs();
  const recipients = deployment.smtp.messages.map(({ to }) => to.address);
  expect(recipients.sort()).toEqual(emails.sort());
});

test('a file uploaded to one server downloads from the other', async () => {
  const agency = await createAgency(deployment);
  const pdf = await buildPdf([PLAN_TEXT]);
  const { id } = await addDocument(agency, pdf);
  const bytes = await onSecondServer(agency.dsp).ok.get(
    `/documents/${id}/file`,
  );
  expect(bytes.equals(pdf)).toBe(true);
});

test('the assistant stops citing a document that the other server restricted', async () => {
  const agency = await createAgency(deployment);
  const { id } = await addDocument(agency, await buildPdf([PLAN_TEXT]));
  const askQuestion = () =>
    onSecondServer(agency.dsp).ok.post('/ai/ask', {
      clientId: agency.client.id,
      question: 'When does Ana take lamotrigine?',
    });
  expect((await askQuestion()).citations).toMatchObject([{ documentId: id }]);
  await agency.manager.ok.patch(`/documents/${id}`, { restricted: true });
  expect((await askQuestion()).citations).toEqual([]);
});

test('no server repeats a call that the aggregator has not answered yet', async () => {
  const repeatCount = 20;
  const agency = await createAgency(deployment);
  aggregator.findFault = () => ({ isProcessed: true });
  await setUpAggregator(agency.admin, { baseUrl: aggregator.url });
  await createApprovedLog(agency);
  await deployment.runtime.transact(agency.admin.orgId, async context => {
    const { id: batchId } = await context.store.transferBatches.find({});
    await Promise.all(
      times(repeatCount, () =>
        context.enqueueJob('transfer-visits', { batchId, stepIndex: 0 }),
      ),
    );
  });
  await deployment.skipJobDelaysUntil(async () => {
    const jobs = await deployment.query(
      "SELECT FROM pgboss.job WHERE name = 'transfer-visits' AND state = 'completed'",
    );
    return jobs.length > 3 * repeatCount;
  });
  expect(aggregator.requests).toHaveLength(1);
});
