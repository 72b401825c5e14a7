import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import which from 'which';

const readOutput = (command, args) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();

export function findPostgresProgram(name) {
  const program =
    which.sync('pg_config', { nothrow: true }) &&
    path.join(readOutput('pg_config', ['--bindir']), name);
  if (!program || !fs.existsSync(program)) {
    throw new Error(
      `PostgreSQL is missing: \`pg_config --bindir\` must hold ${name}.`,
    );
  }
  return program;
}

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
function getClusterOwner() {
  if (process.getuid?.() !== 0) {
    return {};
  }
  return {
    uid: Number(readOutput('id', ['-u', 'nobody'])),
    gid: Number(readOutput('id', ['-g', 'nobody'])),
  };
}

const TEST_SETTINGS = { fsync: 'off', autovacuum: 'off' };

/** Starts a throwaway cluster on loopback. `settings` are server parameters. */
export async function startPostgresCluster(settings = TEST_SETTINGS) {
  const owner = getClusterOwner();
  const [initdb, pgCtl] = ['initdb', 'pg_ctl'].map(findPostgresProgram);
  const directory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'kithline-postgres-'),
  );
  if (owner.uid) {
    fs.chownSync(directory, owner.uid, owner.gid);
  }
  const runProgram = (program, ...args) =>
    execFileSync(program, ['--pgdata=data', ...args], {
      ...owner,
      cwd: directory,
    });
  const port = await getPort();
  const parameters = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    ...settings,
  };

  runProgram(
    initdb,
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  fs.appendFileSync(
    path.join(directory, 'data', 'postgresql.conf'),
    Object.entries(parameters)
      .map(([name, value]) => `${name} = '${value}'\n`)
      .join(''),
  );
  runProgram(pgCtl, 'start', '--log=postgres.log');

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: () =>
      runProgram(pgCtl, 'restart', '--mode=immediate', '--log=postgres.log'),
    stop() {
      runProgram(pgCtl, 'stop', '--mode=immediate');
      fs.rmSync(directory, { recursive: true });
    },
  };
}
