// Workers call `fetch`, `complete` and `fail` themselves. pg-boss's `work` has no
// heartbeat, and leaves a rejection unhandled if the database is down as a job ends.
import { setTimeout as sleep } from 'node:timers/promises';
import noop from 'lodash/noop.js';
import PgBoss from 'pg-boss';
import { runWithSchemaLock } from './schemaLock.js';

// The delay doubles each time, so the last retry is after four days or more.
const RETRY_OPTIONS = { retryLimit: 16, retryDelay: 5, retryBackoff: true };
const RENEWALS_PER_LEASE = 6;
const EXPIRY_CHECKS_PER_LEASE = 3;
const CONNECTION_TIMEOUT_MS = 15000;
const APPLICATION_NAME = 'kithline-jobs';

/** Tells whether a server is running on `database`, by its queue's connections. */
export const hasRunningWorkers = database =>
  database.transact(null, async transaction => {
    const { rowCount } = await transaction.executeSql(
      'SELECT FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1',
      [APPLICATION_NAME],
    );
    return rowCount > 0;
  });

/** pg-boss retries an active job once `expireInSeconds` have passed since `started_on`. */
const renewLease = (boss, { name, id }) =>
  boss
    .getDb()
    .executeSql(
      "UPDATE pgboss.job SET started_on = now() WHERE name = $1 AND id = $2 AND state = 'active'",
      [name, id],
    );

/**
 * The durable job queue, on pg-boss. A job may run for any time, and is retried
 * once its worker has sent no heartbeat for `leaseSeconds`.
 */
export function createJobQueue(
  databaseUrl,
  { pollingIntervalSeconds = 2, leaseSeconds = 30 } = {},
) {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    application_name: APPLICATION_NAME,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: 3,
    migrate: false,
    schedule: false,
    maintenanceIntervalSeconds: Math.ceil(
      leaseSeconds / EXPIRY_CHECKS_PER_LEASE,
    ),
  });
  const sleepControllersByQueue = new Map();
  let workerLoops = [];
  let isStopping = false;

  function notifyWorkers(name) {
    sleepControllersByQueue.get(name)?.abort();
    sleepControllersByQueue.set(name, new AbortController());
  }

  async function runJob(job, handleJob, onError) {
    const heartbeat = setInterval(
      () => renewLease(boss, job).catch(onError),
      (leaseSeconds * 1000) / RENEWALS_PER_LEASE,
    );
    await handleJob(job.data)
      .finally(() => clearInterval(heartbeat))
      .then(
        () => boss.complete(job.name, job.id),
        error => boss.fail(job.name, job.id, error),
      );
  }

  async function runWorkerLoop({ name, handleJob }, onError) {
    while (!isStopping) {
      // Read before the fetch, so that a job queued during it cancels the sleep.
      const { signal } = sleepControllersByQueue.get(name);
      // Resolves to no jobs while the database is down.
      const [job] = await boss.fetch(name);
      await (job
        ? runJob(job, handleJob, onError).catch(onError)
        : sleep(pollingIntervalSeconds * 1000, null, { signal }).catch(noop));
    }
  }

  return {
    async start(workers, onError) {
      boss.on('error', onError);
      await boss.start();
      await runWithSchemaLock(databaseUrl, async () => {
        for (const { name } of workers) {
          await boss.createQueue(name);
          sleepControllersByQueue.set(name, new AbortController());
        }
      });
      workerLoops = workers.flatMap(worker =>
        Array.from({ length: worker.concurrency }, () =>
          runWorkerLoop(worker, onError),
        ),
      );
    },

    async send(transaction, { name, payload, delaySeconds }) {
      const jobId = await boss.send(name, payload, {
        ...RETRY_OPTIONS,
        expireInSeconds: leaseSeconds,
        startAfter: delaySeconds,
        db: transaction,
      });
      if (!jobId) {
        throw new Error(`Queue ${name} does not exist`);
      }
      transaction.commitCallbacks.push(() => notifyWorkers(name));
    },

    /** Resolves once the running jobs have ended. */
    async stop() {
      isStopping = true;
      sleepControllersByQueue.forEach(controller => controller.abort());
      await Promise.all(workerLoops);
      await boss.stop({ graceful: false });
    },
  };
}
