import { setTimeout as sleep } from 'node:timers/promises';
import { createDiskFiles } from '../../../server/adapters/diskFiles.js';
import { createRuntime } from '../../../server/runtime.js';
import { readServerSettings } from '../../../server/settings.js';
import { createCoreParts } from '../../../server/startup.js';
import { runSql } from '../../support/databases.js';
import { createInstallation } from '../../support/installation.js';
import { waitUntil } from '../../support/waitUntil.js';

const JOB_POLL_INTERVAL_MS = 250;
const JOB_TIMEOUT_MS = 150000;

/** Returns a runtime on the environment variables `environment`. It runs no jobs. */
export async function connectRuntime(environment) {
  const settings = readServerSettings(environment);
  return createRuntime({
    ...(await createCoreParts(settings)),
    files: await createDiskFiles(settings.filesDirectory),
  });
}

/** Waits until every job that is due has completed. */
export const waitForJobs = databaseUrl =>
  waitUntil(async () => {
    await sleep(JOB_POLL_INTERVAL_MS);
    const jobs = await runSql(
      databaseUrl,
      `SELECT FROM pgboss.job WHERE state IN ('retry', 'active')
       OR state = 'created' AND start_after <= now()`,
    );
    return jobs.length === 0;
  }, JOB_TIMEOUT_MS);

/** An installation of the real entry points that `createAgency` accepts. */
export async function createDeployment(clusterUrl) {
  const installation = await createInstallation(clusterUrl);
  const query = (text, values) =>
    runSql(installation.settings.DATABASE_URL, text, values);
  return {
    ...installation,
    query,

    /** Migrates the database, and adds the `runtime` that creates organizations. */
    async connect() {
      this.runtime = await connectRuntime(this.settings);
      this.parts.clock = this.runtime.parts.clock;
    },

    waitForJobs: () => waitForJobs(installation.settings.DATABASE_URL),

    /** Ends the waits between the steps of a transfer, which take minutes. */
    skipJobDelaysUntil: isDone =>
      waitUntil(async () => {
        await sleep(JOB_POLL_INTERVAL_MS);
        await query(
          "UPDATE pgboss.job SET start_after = now() WHERE state = 'created' AND start_after > now()",
        );
        return isDone();
      }, JOB_TIMEOUT_MS),

    async remove() {
      await this.runtime?.parts.database.close();
      await installation.remove();
    },
  };
}

/** Returns an object that becomes a deployment before the file's tests. */
export function setUpDeployment({ startsServer = true } = {}) {
  const deployment = {};
  beforeAll(async () => {
    Object.assign(deployment, await createDeployment());
    if (startsServer) {
      deployment.serverProcess = await deployment.startServer();
      await deployment.connect();
    }
  });
  afterAll(() => deployment.remove());
  return deployment;
}
