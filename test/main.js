// Runs the default suites, or one: `npm test -- <suite> [arguments]`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { getChromiumLaunchOptions } from './support/chromium.js';
import { startPostgresCluster } from './support/postgresCluster.js';

// A Friday morning in the test agency's zone, hours away from a change of date.
const DEFAULT_START_TIME = '2027-01-08T10:00-05:00';

const JEST = 'node_modules/jest/bin/jest.js';
const SERVER_JEST = [JEST, '--config=jest.server.config.js'];
const NATIVE_JEST = [JEST, '--config=jest.config.js'];
const BUILD = ['node_modules/vite/bin/vite.js', 'build', '--logLevel=warn'];
const PLAYWRIGHT = ['node_modules/@playwright/test/cli.js', 'test'];

const hasPassed = async child => (await once(child, 'close'))[0] === 0;

const runNode = args =>
  hasPassed(spawn(process.execPath, args, { stdio: 'inherit' }));

async function runNodeBuffered(args) {
  const child = spawn(process.execPath, args);
  const [isPassed, ...outputs] = await Promise.all([
    hasPassed(child),
    readText(child.stdout),
    readText(child.stderr),
  ]);
  return { isPassed, output: outputs.join('') };
}

// Each takes the user's arguments, and resolves to whether it passed.
const suites = {
  server: args => runNode([...SERVER_JEST, ...args]),
  native: args => runNode([...NATIVE_JEST, ...args]),
  browser: async args =>
    (await runNode(BUILD)) && runNode([...PLAYWRIGHT, ...args]),
  // Not a default suite: it waits minutes for real restarts and retries.
  faults: args => runNode([...SERVER_JEST, ...args, '--roots=test/faults']),
};

/** The native suite uses one core, so it runs beside the others and prints last. */
async function runDefaultSuites() {
  const nativeRun = runNodeBuffered(NATIVE_JEST);
  const server = await suites.server([]);
  const browser = await suites.browser([]);
  const { isPassed: native, output } = await nativeRun;
  console.log(output);
  return { server, native, browser };
}

function setClockOffset() {
  const startTime = process.env.TEST_START_TIME ?? DEFAULT_START_TIME;
  const offsetMs = Date.parse(startTime) - Date.now();
  if (Number.isNaN(offsetMs)) {
    throw new Error(`TEST_START_TIME must be like ${DEFAULT_START_TIME}.`);
  }
  process.env.TEST_CLOCK_OFFSET_MS = offsetMs;
}

async function startClusterUntilExit() {
  const cluster = await startPostgresCluster();
  process.env.TEST_DATABASE_URL = cluster.url;
  process.once('exit', cluster.stop);
  process.once('SIGINT', () => process.exit(1));
  process.once('SIGTERM', () => process.exit(1));
}

async function runSuites([suiteName, ...args]) {
  if (suiteName && !suites[suiteName]) {
    throw new Error(
      `The suite must be one of: ${Object.keys(suites).join(', ')}.`,
    );
  }
  // Throws now, rather than minutes later, if Chromium is missing.
  getChromiumLaunchOptions();
  // The fault tests start the real entry point, which reads the system's clock.
  if (suiteName !== 'faults') {
    setClockOffset();
  }
  if (!process.env.TEST_DATABASE_URL) {
    await startClusterUntilExit();
  }
  const results = suiteName
    ? { [suiteName]: await suites[suiteName](args) }
    : await runDefaultSuites();
  const failedNames = Object.keys(results).filter(name => !results[name]);
  if (failedNames.length > 0) {
    throw new Error(`Failed suites: ${failedNames.join(', ')}.`);
  }
}

await runSuites(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
