import { once } from 'node:events';
import { createServer as createTcpServer } from 'node:net';
import { startSandataServer } from '../standIns/sandataServer.js';
import { createEmail } from '../support/accounts.js';
import { createAgency } from '../support/agency.js';
import { setUpAggregator } from '../support/aggregators.js';
import {
  buildPdf,
  buildUpload,
  createImagePage,
  drawScan,
} from '../support/documents.js';
import { followMailedLink, sendWorkflow } from '../support/forms.js';
import { createApprovedLog } from '../support/visits.js';
import { waitUntil } from '../support/waitUntil.js';
import { setUpDeployment } from './support/deployment.js';
import {
  expectNotesStoredOnce,
  writeNotesDuringFaults,
} from './support/noteWriters.js';
import { lockTable } from './support/tableLocks.js';

const PAGE_TEXT = 'Ana takes lamotrigine every morning with her breakfast.';

describe('SIGKILL during writes', () => {
  const deployment = setUpDeployment();

  async function killAndRestart() {
    await deployment.serverProcess.kill('SIGKILL');
    deployment.serverProcess = await deployment.startServer();
  }

  test('loses and doubles none of them', async () => {
    const agency = await createAgency(deployment);
    const noteIds = await writeNotesDuringFaults(agency, 3, killAndRestart);
    await expectNotesStoredOnce(agency, noteIds);
  });

  test('leaves no upload without its audit entry', async () => {
    const { manager, client } = await createAgency(deployment);
    const listPath = `/clients/${client.id}/documents`;
    const upload = buildUpload(await buildPdf([PAGE_TEXT]));
    const lock = await lockTable(deployment, 'audit_entries');
    await Promise.all([
      expect(manager.post(listPath, upload)).rejects.toMatchObject({
        code: 'ECONNRESET',
      }),
      lock.waitForWriters(1).then(killAndRestart),
    ]);
    const { items } = await manager.ok.get(listPath);
    await lock.release();
    expect(items).toEqual([]);
  });

  test('leaves one signed PDF once the signer has tried again', async () => {
    const agency = await createAgency(deployment);
    const { manager, client } = agency;
    const { id, signers } = await sendWorkflow(agency);
    const signer = await followMailedLink(deployment, signers[0]);
    const lock = await lockTable(deployment, 'documents');
    await Promise.all([
      expect(signer.sign()).rejects.toMatchObject({ code: 'ECONNRESET' }),
      lock.waitForWriters(1).then(killAndRestart),
    ]);
    await lock.release();

    await signer.sign();
    const { documentId } = await manager.ok.get(`/workflows/${id}`);
    const { items } = await manager.ok.get(`/clients/${client.id}/documents`);
    expect(items.map(document => document.id)).toEqual([documentId]);
  });
});

// One kill interrupts a job of each kind, since a lease takes a minute to return.
describe('SIGKILL during jobs', () => {
  const deployment = setUpDeployment();
  const email = createEmail();
  let agency, aggregator, silentSmtp, interruptedJobs, log, scan, textPdf;

  const uploadPdf = async pages =>
    agency.manager.ok.post(
      `/clients/${agency.client.id}/documents`,
      buildUpload(await buildPdf(pages)),
    );

  /** Holds OCR and text extraction inside the transactions that save their pages. */
  async function stallDocumentJobs() {
    const page = createImagePage(await drawScan([PAGE_TEXT]).png().toBuffer());
    scan = await uploadPdf([page, page]);
    await waitUntil(async () => {
      const document = await agency.manager.ok.get(`/documents/${scan.id}`);
      return document.pendingPageCount > 0;
    });
    const lock = await lockTable(deployment, 'document_pages');
    textPdf = await uploadPdf([PAGE_TEXT, PAGE_TEXT]);
    await lock.waitForWriters(2);
    return lock;
  }

  /** The aggregator stores the visit, and never replies. */
  async function stallTransferJob() {
    aggregator.findFault = ({ method, path }) =>
      method === 'POST' && path.includes('/visits/') && { isProcessed: true };
    await setUpAggregator(agency.admin, { baseUrl: aggregator.url });
    log = await createApprovedLog(agency);
    await deployment.skipJobDelaysUntil(
      () => aggregator.stored.visits.size > 0,
    );
    aggregator.findFault = () => null;
  }

  const stallMailJob = () =>
    Promise.all([
      once(silentSmtp, 'connection'),
      agency.admin.ok.post('/staff', { email, displayName: 'Lu', role: 'dsp' }),
    ]);

  beforeAll(async () => {
    agency = await createAgency(deployment);
    aggregator = await startSandataServer();
    silentSmtp = createTcpServer(socket => socket.resume());
    await once(silentSmtp.listen(0, '127.0.0.1'), 'listening');
    await deployment.serverProcess.kill('SIGTERM');
    deployment.settings.AGGREGATOR_HOSTS = aggregator.url;
    const serverProcess = await deployment.startServer({
      SMTP_URL: `smtp://127.0.0.1:${silentSmtp.address().port}`,
    });

    const lock = await stallDocumentJobs();
    await stallTransferJob();
    await stallMailJob();
    await serverProcess.kill('SIGKILL');
    await lock.release();
    // Skips most of the wait for the interrupted call to time out.
    await deployment.query(
      "UPDATE transfer_batches SET call_started_at = call_started_at - interval '90 seconds'",
    );
    interruptedJobs = await deployment.query(
      "SELECT DISTINCT name FROM pgboss.job WHERE state = 'active'",
    );

    await deployment.startServer();
    await deployment.waitForJobs();
  });
  afterAll(() => {
    aggregator.stop();
    silentSmtp.close();
  });

  const readPageTexts = async ({ id: documentId }) => {
    const pages = await deployment.runtime.transact(
      agency.admin.orgId,
      ({ store }) => store.documentPages.findAll({ where: { documentId } }),
    );
    return pages.map(page => page.text);
  };

  test('a job of every kind was interrupted', () => {
    const listNames = jobs => jobs.map(job => job.name).sort();
    expect(listNames(interruptedJobs)).toEqual(
      listNames(deployment.runtime.jobs),
    );
  });

  test('the mail arrives once', () => {
    expect(
      deployment.smtp.messages.filter(({ to }) => to.address === email),
    ).toHaveLength(1);
  });

  test('the visit is accepted, and billable once', async () => {
    await deployment.skipJobDelaysUntil(async () => {
      const { evvStatus } = await agency.dsp.ok.get(`/service-logs/${log.id}`);
      return evvStatus === 'accepted';
    });
    expect(aggregator.listBillableVisits()).toHaveLength(1);
  });

  test('each page of the text PDF is stored once', async () => {
    expect(await readPageTexts(textPdf)).toEqual([PAGE_TEXT, PAGE_TEXT]);
  });

  test('each page of the scan is stored once', async () => {
    expect(await readPageTexts(scan)).toEqual([PAGE_TEXT, PAGE_TEXT]);
  });
});
