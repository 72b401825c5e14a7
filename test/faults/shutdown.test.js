import { createAgency } from '../support/agency.js';
import { buildPdf, buildUpload } from '../support/documents.js';
import { waitUntil } from '../support/waitUntil.js';
import { setUpDeployment } from './support/deployment.js';
import { lockTable } from './support/tableLocks.js';

const deployment = setUpDeployment();
let agency;

beforeEach(async () => {
  if (!deployment.serverProcess.isRunning) {
    deployment.serverProcess = await deployment.startServer();
  }
  agency = await createAgency(deployment);
});

const isRefusingConnections = () =>
  fetch(`${deployment.url}/health`).then(
    () => false,
    () => true,
  );

/** Sends SIGTERM while a write waits for `lock`, and returns the server's output. */
async function terminateDuringWrite(lock) {
  await lock.waitForWriters(1);
  const closed = deployment.serverProcess.kill('SIGTERM');
  await waitUntil(isRefusingConnections);
  await lock.release();
  return (await closed).output;
}

const postNote = ({ dsp, client }) =>
  dsp.post('/case-notes', { clientId: client.id, body: 'Ana went swimming.' });

test('SIGTERM lets a running request end', async () => {
  const lock = await lockTable(deployment, 'case_notes');
  const [reply] = await Promise.all([
    postNote(agency),
    terminateDuringWrite(lock),
  ]);
  expect(reply.status).toBe(201);
});

test('SIGTERM lets a running job end', async () => {
  const lock = await lockTable(deployment, 'document_pages');
  await agency.manager.ok.post(
    `/clients/${agency.client.id}/documents`,
    buildUpload(await buildPdf(['Ana takes lamotrigine every morning.'])),
  );
  await terminateDuringWrite(lock);
  expect(await deployment.query('SELECT text_status FROM documents')).toEqual([
    { text_status: 'ready' },
  ]);
});

test('a clean shutdown logs nothing', async () => {
  const lock = await lockTable(deployment, 'case_notes');
  const [output] = await Promise.all([
    terminateDuringWrite(lock),
    postNote(agency),
  ]);
  expect(output).toBe(`Kithline is listening on ${deployment.url}\n`);
});

test('a port in use gives one line', async () => {
  expect(await deployment.runScript('server')).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^PORT: .*already in use.*\n$/),
  });
});

test('a malformed TRUST_PROXY gives one line', async () => {
  expect(
    await deployment.runScript('server', [], { TRUST_PROXY: 'true' }),
  ).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^TRUST_PROXY: .*\n$/),
  });
});
