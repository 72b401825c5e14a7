import { setTimeout as sleep } from 'node:timers/promises';
import { connectPostgres } from '../../server/postgres/index.js';
import { createAgency } from '../support/agency.js';
import { createDatabase, runSql } from '../support/databases.js';
import { startPostgresCluster } from '../support/postgresCluster.js';
import { waitUntil } from '../support/waitUntil.js';
import { createDeployment } from './support/deployment.js';
import {
  expectNotesStoredOnce,
  writeNotesDuringFaults,
} from './support/noteWriters.js';

let cluster;
beforeAll(async () => {
  cluster = await startPostgresCluster();
});
afterAll(() => cluster.stop());

/** Runs `work` while the database at `databaseUrl` accepts no connection. */
async function runDuringOutage(databaseUrl, work) {
  const name = new URL(databaseUrl).pathname.slice(1);
  await runSql(cluster.url, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await runSql(
    cluster.url,
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
    [name],
  );
  try {
    return await work();
  } finally {
    await runSql(cluster.url, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  }
}

describe('the server', () => {
  let deployment, serverProcess;

  beforeAll(async () => {
    deployment = await createDeployment(cluster.url);
    serverProcess = await deployment.startServer();
    await deployment.connect();
  });
  afterAll(() => deployment.remove());

  const checkHealth = async () =>
    (await fetch(`${deployment.url}/health`)).status;

  test('loses and doubles no write while PostgreSQL crashes and restarts', async () => {
    const agency = await createAgency(deployment);
    const noteIds = await writeNotesDuringFaults(agency, 3, cluster.restart);
    await expectNotesStoredOnce(agency, noteIds);
  });

  test('reports an outage at /health, and recovers by itself', async () => {
    const { DATABASE_URL } = deployment.settings;
    expect(await runDuringOutage(DATABASE_URL, checkHealth)).toBe(503);
    expect(await checkHealth()).toBe(200);
  });

  test("logs PostgreSQL's code for an outage", async () => {
    serverProcess.output = '';
    await runDuringOutage(deployment.settings.DATABASE_URL, checkHealth);
    const [line] = await waitUntil(() =>
      serverProcess.output.match(/^.*"request failed".*$/m),
    );
    expect(JSON.parse(line)).toMatchObject({
      req: { route: '/health' },
      err: { code: 'unavailable', cause: { code: '55000' } },
    });
  });
});

describe('the job queue', () => {
  const LEASE_SECONDS = 3;
  let database, parts, errors;

  beforeEach(async () => {
    database = await createDatabase(cluster.url);
    parts = await connectPostgres(database.url, {
      leaseSeconds: LEASE_SECONDS,
    });
    errors = [];
  });
  afterEach(async () => {
    await parts.queue.stop();
    await parts.database.close();
  });

  async function queueJob(handleJob) {
    const name = 'test-job';
    await parts.queue.start([{ name, concurrency: 2, handleJob }], error =>
      errors.push(error),
    );
    await parts.database.transact(null, transaction =>
      parts.queue.send(transaction, { name, payload: {}, delaySeconds: 0 }),
    );
  }

  const waitForCompletion = () =>
    waitUntil(async () => {
      const [job] = await runSql(
        database.url,
        "SELECT retry_count FROM pgboss.job WHERE state = 'completed'",
      );
      return job;
    });

  test('runs a job once, though it takes three times its lease', async () => {
    await queueJob(() => sleep(3 * LEASE_SECONDS * 1000));
    expect(await waitForCompletion()).toEqual({ retry_count: 0 });
  });

  test('retries a job that ended during an outage', async () => {
    let hasStarted = false;
    let mayEnd = false;
    await queueJob(async () => {
      hasStarted = true;
      await waitUntil(() => mayEnd);
    });
    await waitUntil(() => hasStarted);
    await runDuringOutage(database.url, async () => {
      mayEnd = true;
      await waitUntil(() => errors.some(({ stack }) => /complete/.test(stack)));
    });
    expect(await waitForCompletion()).toEqual({ retry_count: 1 });
  });
});
