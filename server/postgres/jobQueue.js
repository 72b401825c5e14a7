import PgBoss from 'pg-boss';

// About eight hours of retries in all. A job whose worker died is retried
// once it has expired.
const JOB_OPTIONS = {
  retryLimit: 12,
  retryDelay: 5,
  retryBackoff: true,
  expireInSeconds: 300,
};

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

/** The durable job queue, on pg-boss. */
export function createJobQueue(
  databaseUrl,
  { pollingIntervalSeconds = 2 } = {},
) {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    application_name: APPLICATION_NAME,
    max: 3,
    migrate: false,
    schedule: false,
    maintenanceIntervalSeconds: 30,
  });
  const workerIdsByQueue = new Map();
  const wakeWorkers = name =>
    workerIdsByQueue.get(name)?.forEach(id => boss.notifyWorker(id));

  async function startWorkers({ name, concurrency, handleJob }) {
    await boss.createQueue(name);
    const workerIds = Array.from({ length: concurrency }, () =>
      boss.work(name, { pollingIntervalSeconds }, async ([job]) => {
        // Fetch the next job at once, instead of after the polling interval.
        wakeWorkers(name);
        await handleJob(job.data);
      }),
    );
    workerIdsByQueue.set(name, await Promise.all(workerIds));
  }

  return {
    async start(workers, onError) {
      boss.on('error', onError);
      await boss.start();
      for (const worker of workers) {
        await startWorkers(worker);
      }
    },

    async send(transaction, { name, payload, delaySeconds }) {
      const jobId = await boss.send(name, payload, {
        ...JOB_OPTIONS,
        startAfter: delaySeconds,
        db: transaction,
      });
      if (!jobId) {
        throw new Error(`Queue ${name} does not exist`);
      }
      transaction.commitCallbacks.push(() => wakeWorkers(name));
    },

    stop: () => boss.stop({ graceful: true, wait: true }),
  };
}
