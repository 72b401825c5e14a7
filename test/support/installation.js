// The real entry points, run through npm as an operator runs them.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import pick from 'lodash/pick.js';
import { readLink } from './accounts.js';
import { createDatabase } from './databases.js';
import { startSmtpServer } from './smtpServer.js';
import { waitUntil } from './waitUntil.js';

const START_TIMEOUT_MS = 60000;

/** Starts `npm run <script>` in a process group, with `settings` as its variables. */
function spawnScript(script, args, settings) {
  const child = spawn(
    'npm',
    ['run', '--silent', '--no-update-notifier', script, '--', ...args],
    {
      env: { ...pick(process.env, 'PATH', 'HOME'), ...settings },
      stdio: ['ignore', 'pipe', 'pipe'],
      detached: true,
    },
  );
  const run = { output: '', isRunning: true };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => {
      run.output += text;
    });
  }
  run.closed = once(child, 'close').then(([exitCode]) => {
    run.isRunning = false;
    return { exitCode, output: run.output };
  });
  run.kill = signal => {
    if (run.isRunning) {
      process.kill(-child.pid, signal);
    }
    return run.closed;
  };
  return run;
}

/**
 * Prepares an empty database, a file directory and an SMTP server. `clusterUrl`
 * names another cluster than the suite's.
 */
export async function createInstallation(clusterUrl) {
  const database = await createDatabase(clusterUrl);
  const smtp = await startSmtpServer();
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const settings = {
    DATABASE_URL: database.url,
    DATA_KEY: randomBytes(32).toString('base64'),
    PUBLIC_URL: url,
    PORT: String(port),
    FILES_DIR: await mkdtemp(path.join(os.tmpdir(), 'kithline-files-')),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'kithline@agency.example',
  };
  const runs = [];

  function startScript(script, args = [], overrides = {}) {
    runs.push(spawnScript(script, args, { ...settings, ...overrides }));
    return runs.at(-1);
  }

  return {
    url,
    settings,
    smtp,
    /** Lets `takeMail` and `addMember` read from the SMTP server. */
    parts: { mailer: smtp },

    /** Resolves to `{ exitCode, output }`. `overrides` replace settings. */
    runScript: (script, args, overrides) =>
      startScript(script, args, overrides).closed,

    /** Resolves to the first admin's invitation link. */
    async createOrganization({ name, timezone, adminName, adminEmail }) {
      const args = [
        '--name',
        name,
        '--timezone',
        timezone,
        '--admin-name',
        adminName,
        '--admin-email',
        adminEmail,
      ];
      const { exitCode, output } = await startScript('org:create', args).closed;
      if (exitCode !== 0) {
        throw new Error(`org:create exited with ${exitCode}: ${output}`);
      }
      return readLink({ text: output });
    },

    /** Resolves once it listens at `url`, to `{ output, kill(signal) }`. */
    async startServer(overrides) {
      const run = startScript('server', [], overrides);
      await waitUntil(
        () => !run.isRunning || run.output.includes('is listening'),
        START_TIMEOUT_MS,
      );
      if (!run.isRunning) {
        throw new Error(`The server exited at start: ${run.output}`);
      }
      return run;
    },

    async remove() {
      await Promise.all(runs.map(run => run.kill('SIGKILL')));
      await smtp.stop();
      await database.drop();
      await rm(settings.FILES_DIR, { recursive: true });
    },
  };
}
