import { readdir } from 'node:fs/promises';
import { toLocalDate } from '../../rules/time.js';
import { demoLogins } from './logins.js';

const TIME_ZONE = 'America/New_York';
const STEPS_DIRECTORY = new URL('steps/', import.meta.url);

const isSeeded = ({ runtime }) =>
  runtime.transact(null, ({ store }) =>
    store.accounts.find({ email: demoLogins.admin.email }),
  );

/**
 * Runs the default export of each file in `steps/`, in name order. The steps
 * call the real routes, and share `demo`: each may add to it for later ones.
 */
export async function seedDemoAgency(server) {
  if (await isSeeded(server)) {
    return;
  }
  const { clock } = server.parts;
  const now = clock.now();
  const today = toLocalDate(now, TIME_ZONE);
  const demo = { server, clock, now, today, timeZone: TIME_ZONE };
  for (const fileName of (await readdir(STEPS_DIRECTORY)).sort()) {
    const { default: runStep } = await import(`./steps/${fileName}`);
    await runStep(demo);
    clock.reset();
  }
  server.demo = demo;
}
