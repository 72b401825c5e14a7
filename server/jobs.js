import { toLocalDate } from '../rules/time.js';

function createJobContext(runtime, log, { orgId, ...data }) {
  const transact = work =>
    runtime.transact(orgId, async context => {
      const organization = await context.store.organizations.get(orgId);
      const today = toLocalDate(context.now, organization.timezone);
      return work(Object.assign(context, { organization, today }));
    });
  return { runtime, parts: runtime.parts, log, orgId, data, transact };
}

/**
 * Starts the workers of each feature's jobs: `{ name, concurrency?, run }`.
 * `run` gets `{ parts, data, transact }`, is retried if it throws, and must be
 * safe to run twice.
 */
export function startJobWorkers(runtime, log) {
  const workers = runtime.jobs.map(({ name, concurrency = 1, run }) => ({
    name,
    concurrency,
    async handleJob(payload) {
      try {
        await run(createJobContext(runtime, log, payload));
      } catch (error) {
        log.error({ err: error, job: name, payload }, 'job failed');
        // The queue stores this error, so it must not carry the original text.
        throw new Error(`Job ${name} failed`);
      }
    },
  }));
  return runtime.parts.queue.start(workers, error =>
    log.error({ err: error }, 'job queue failed'),
  );
}
