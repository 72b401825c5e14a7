import getPort from 'get-port';
import { startSandataServer } from '../standIns/sandataServer.js';
import { createEmail, readLinkToken } from '../support/accounts.js';
import { createAgency } from '../support/agency.js';
import { setUpAggregator } from '../support/aggregators.js';
import { createApprovedLog } from '../support/visits.js';
import { waitUntil } from '../support/waitUntil.js';
import { setUpDeployment } from './support/deployment.js';

const deployment = setUpDeployment({ startsServer: false });
let agency, aggregator, serverProcess;

beforeAll(async () => {
  aggregator = await startSandataServer();
  serverProcess = await deployment.startServer({
    LOG_LEVEL: 'info',
    AGGREGATOR_HOSTS: aggregator.url,
    // Nothing listens on this port.
    AI_URL: `http://127.0.0.1:${await getPort()}/v1`,
    AI_MODEL: 'unreachable',
  });
  await deployment.connect();
  agency = await createAgency(deployment);
});
afterAll(() => aggregator.stop());

const waitForLogLine = isMatch =>
  waitUntil(() =>
    serverProcess.output
      .match(/^\{.*\n/gm)
      .map(line => JSON.parse(line))
      .find(isMatch),
  );

const createNote = body =>
  agency.dsp.post('/case-notes', { clientId: agency.client.id, body });

describe('while SMTP refuses mail', () => {
  const email = createEmail();
  let failureLine;

  beforeAll(async () => {
    deployment.smtp.isRefusing = true;
    await agency.admin.ok.post('/staff', {
      email,
      displayName: 'Lu',
      role: 'dsp',
    });
    failureLine = await waitForLogLine(line => line.msg === 'job failed');
    deployment.smtp.isRefusing = false;
  });

  test("the log names the job and the mail server's status", () => {
    expect(failureLine).toMatchObject({
      job: 'send-mail',
      payload: { orgId: agency.admin.orgId },
      err: { code: 'EENVELOPE', responseCode: 550 },
    });
  });

  test('the mail arrives once afterwards', async () => {
    await deployment.waitForJobs();
    expect(deployment.smtp.messages).toMatchObject([
      { to: { address: email } },
    ]);
  });
});

test('with the model down, a draft keeps its text', async () => {
  const { dsp, client } = agency;
  const { body: note } = await createNote('Ana had a seizure.');
  const reply = await dsp.post('/ai/draft', {
    id: note.id,
    clientId: client.id,
    prompt: 'The seizure lasted two minutes.',
  });
  expect(reply.body.code).toBe('model_unreachable');
  expect((await dsp.ok.get(`/case-notes/${note.id}`)).body).toBe(note.body);
});

test('a visit approved while the aggregator is down is billable once afterwards', async () => {
  await setUpAggregator(agency.admin, { baseUrl: aggregator.url });
  aggregator.findFault = () => {
    aggregator.findFault = () => null;
    return { status: 503 };
  };
  const log = await createApprovedLog(agency);
  await deployment.skipJobDelaysUntil(async () => {
    const { evvStatus } = await agency.dsp.ok.get(`/service-logs/${log.id}`);
    return evvStatus === 'accepted';
  });
  expect(aggregator.listBillableVisits()).toHaveLength(1);
});

describe('the log at level info', () => {
  let failureLine, exportToken;

  beforeAll(async () => {
    const { admin, dsp } = agency;
    const { url } = await admin.ok.post('/exports');
    exportToken = readLinkToken(url);
    await (await fetch(url)).body.cancel();
    await dsp.post('/auth/login', { email: dsp.email, password: dsp.password });
    await dsp.get('/clients', { q: 'Rivera' });
    await dsp.get(`/app/invite/${exportToken}`);
    await dsp.get('/no-such-route/seizure');
    await dsp.get('/clients/%E0seizure');
    // PostgreSQL's error for a failed check quotes the whole row.
    await deployment.query(
      'ALTER TABLE clients ADD CONSTRAINT always_fails CHECK (false) NOT VALID',
    );
    await admin.post('/clients', { displayName: 'Carmen Rivera' });
    failureLine = await waitForLogLine(line => line.status === 500);
  });

  test('holds no token, password, search text or health data', () => {
    const { session, password, email } = agency.dsp;
    const secrets = [
      session.accessToken,
      session.refreshToken,
      exportToken,
      password,
      email.split('@')[1],
      agency.client.medicaidId,
      'Rivera',
      'seizure',
    ];
    expect(secrets.filter(text => serverProcess.output.includes(text))).toEqual(
      [],
    );
  });

  test('names the route, the cause and the source line of a failure', () => {
    expect(failureLine).toMatchObject({
      req: { method: 'POST', route: '/clients' },
      err: {
        code: '23514',
        table: 'clients',
        constraint: 'always_fails',
        frames: expect.arrayContaining([
          expect.stringContaining('server/features/clients/'),
        ]),
      },
    });
  });
});
