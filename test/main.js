// Runs the default suites, or one: `npm test -- <suite> [arguments]`.
import { spawnSync } from 'node:child_process';
import { getChromiumLaunchOptions } from './support/chromium.js';
import { startPostgresCluster } from './support/postgresCluster.js';

const JEST = 'node_modules/jest/bin/jest.js';

const JEST_FOR_SERVER = [JEST, '--config=jest.server.config.js'];

// A Friday morning in the test agency's zone, hours away from a change of date.
const DEFAULT_START_TIME = '2027-01-08T10:00-05:00';

// `faults` takes minutes, since it waits for real restarts and retries.
const defaultSuiteNames = ['server', 'native', 'browser'];

// The Node arguments of each suite's commands. The user's go to the last one.
const suites = {
  server: [JEST_FOR_SERVER],
  faults: [[...JEST_FOR_SERVER, '--roots=test/faults']],
  native: [[JEST, '--config=jest.config.js']],
  browser: [
    ['node_modules/vite/bin/vite.js', 'build', '--logLevel=warn'],
    ['node_modules/@playwright/test/cli.js', 'test'],
  ],
};

const runSuite = (commands, extraArguments) =>
  commands.every(command => {
    const args =
      command === commands.at(-1) ? [...command, ...extraArguments] : command;
    return spawnSync(process.execPath, args, { stdio: 'inherit' }).status === 0;
  });

function setClockOffset() {
  const startTime = process.env.TEST_START_TIME ?? DEFAULT_START_TIME;
  const offsetMs = Date.parse(startTime) - Date.now();
  if (Number.isNaN(offsetMs)) {
    throw new Error(`TEST_START_TIME must be like ${DEFAULT_START_TIME}.`);
  }
  process.env.TEST_CLOCK_OFFSET_MS = offsetMs;
}

async function runSuites([suiteName, ...extraArguments]) {
  if (suiteName && !suites[suiteName]) {
    throw new Error(
      `The suite must be one of: ${Object.keys(suites).join(', ')}.`,
    );
  }
  getChromiumLaunchOptions();
  // The fault tests start the real entry point, which reads the system's clock.
  if (suiteName !== 'faults') {
    setClockOffset();
  }
  if (!process.env.TEST_DATABASE_URL) {
    const cluster = await startPostgresCluster();
    process.env.TEST_DATABASE_URL = cluster.url;
    process.once('exit', cluster.stop);
    process.once('SIGINT', () => process.exit(1));
    process.once('SIGTERM', () => process.exit(1));
  }
  const failedNames = (suiteName ? [suiteName] : defaultSuiteNames).filter(
    name => !runSuite(suites[name], extraArguments),
  );
  if (failedNames.length > 0) {
    throw new Error(`Failed suites: ${failedNames.join(', ')}.`);
  }
}

await runSuites(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exit(1);
});
