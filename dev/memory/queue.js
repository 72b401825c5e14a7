import PQueue from 'p-queue';

const RETRY_LIMIT = 12;
const RETRY_DELAY_SECONDS = 5;

/** The fake server's job queue, on timers. */
export function createMemoryQueue() {
  const workersByName = new Map();
  const timers = new Set();
  let isStopped = false;

  async function runJob(job, retryCount) {
    try {
      await workersByName.get(job.name).handleJob(job.payload);
    } catch {
      if (retryCount < RETRY_LIMIT) {
        scheduleJob(
          { ...job, delaySeconds: RETRY_DELAY_SECONDS },
          retryCount + 1,
        );
      }
    }
  }

  function scheduleJob(job, retryCount = 0) {
    if (isStopped) {
      return;
    }
    const timer = setTimeout(() => {
      timers.delete(timer);
      workersByName.get(job.name).queue.add(() => runJob(job, retryCount));
    }, job.delaySeconds * 1000);
    timers.add(timer);
  }

  return {
    async start(workers) {
      for (const { name, concurrency, handleJob } of workers) {
        workersByName.set(name, {
          handleJob,
          queue: new PQueue({ concurrency }),
        });
      }
    },

    async send(transaction, job) {
      if (!workersByName.has(job.name)) {
        throw new Error(`Queue ${job.name} does not exist`);
      }
      transaction.commitCallbacks.push(() => scheduleJob(job));
    },

    async stop() {
      isStopped = true;
      timers.forEach(clearTimeout);
      for (const { queue } of workersByName.values()) {
        queue.clear();
        await queue.onIdle();
      }
    },
  };
}
