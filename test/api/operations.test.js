import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pick from 'lodash/pick.js';
import { createDiskFiles } from '../../server/adapters/diskFiles.js';
import { createLoggerOptions } from '../../server/logging.js';
import { createUnavailableError } from '../../server/postgres/PostgresTransaction.js';
import { addMember } from '../support/accounts.js';
import { createAgency } from '../support/agency.js';
import { createApiClient } from '../support/apiClient.js';
import { createDatabase, runSql } from '../support/databases.js';
import { addDocument, buildPdf, buildUpload } from '../support/documents.js';
import { findPostgresProgram } from '../support/postgresCluster.js';
import { startTestServer } from '../support/startTestServer.js';

const cleanups = [];
let directory, server, agency, pdf;

/** `ownerUrl` connects as an ordinary role that owns the new database. */
async function createOwnedDatabase() {
  const clusterUrl = process.env.TEST_DATABASE_URL;
  const { name, url, drop } = await createDatabase();
  const password = randomBytes(12).toString('hex');
  await runSql(
    clusterUrl,
    `CREATE ROLE ${name} LOGIN PASSWORD '${password}'; ALTER DATABASE ${name} OWNER TO ${name}`,
  );
  cleanups.push(() => runSql(clusterUrl, `DROP ROLE ${name}`), drop);
  const ownerUrl = Object.assign(new URL(url), { username: name, password });
  return { superuserUrl: url, ownerUrl: ownerUrl.href };
}

async function startServerAsOwner(database, filesDirectory) {
  const started = await startTestServer({
    databaseUrl: database.ownerUrl,
    parts: { files: await createDiskFiles(filesDirectory) },
    settings: { logLevel: 'silent' },
  });
  cleanups.push(started.stop);
  return { ...started, ...database, filesDirectory };
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(os.tmpdir(), 'kithline-backup-'));
  cleanups.push(() => rm(directory, { recursive: true }));
  server = await startServerAsOwner(
    await createOwnedDatabase(),
    path.join(directory, 'files'),
  );
  agency = await createAgency(server);
  pdf = await buildPdf(['Ana takes lamotrigine every morning with food.']);
});
afterAll(async () => {
  for (const cleanUp of cleanups.reverse()) {
    await cleanUp();
  }
});

describe('as an ordinary role that owns the database', () => {
  test("row security withholds another organization's rows", async () => {
    await createAgency(server);
    const { rows } = await server.parts.database.transact(
      agency.admin.orgId,
      transaction => transaction.executeSql('SELECT id FROM clients'),
    );
    expect(rows).toEqual([{ id: agency.client.id }]);
  });

  test('a connection that names no organization sees no rows', async () => {
    expect(await runSql(server.ownerUrl, 'SELECT id FROM clients')).toEqual([]);
  });
});

// The commands are those of `docs/operations.md`.
describe('a restored backup', () => {
  let note, document, restoredServer;

  const runPostgresProgram = (name, ...args) =>
    execFileSync(findPostgresProgram(name), args);

  beforeAll(async () => {
    note = await agency.dsp.ok.post('/case-notes', {
      clientId: agency.client.id,
      body: 'Ana went swimming.',
    });
    document = await addDocument(agency, pdf);
    const dumpFile = path.join(directory, 'kithline.dump');
    const filesCopy = path.join(directory, 'files-copy');
    runPostgresProgram(
      'pg_dump',
      '--format=custom',
      `--file=${dumpFile}`,
      server.superuserUrl,
    );
    await cp(server.filesDirectory, filesCopy, { recursive: true });

    const database = await createOwnedDatabase();
    runPostgresProgram(
      'pg_restore',
      '--no-owner',
      '--no-privileges',
      '--single-transaction',
      `--dbname=${database.ownerUrl}`,
      dumpFile,
    );
    restoredServer = await startServerAsOwner(database, filesCopy);
  });

  async function signIn(user) {
    const { url } = restoredServer;
    const credentials = pick(user, 'email', 'password');
    const session = await createApiClient(url).ok.post(
      '/auth/login',
      credentials,
    );
    return createApiClient(url, session);
  }

  test('has the note', async () => {
    const dsp = await signIn(agency.dsp);
    expect((await dsp.ok.get(`/case-notes/${note.id}`)).body).toBe(note.body);
  });

  test('has the document', async () => {
    const dsp = await signIn(agency.dsp);
    const bytes = await dsp.ok.get(`/documents/${document.id}/file`);
    expect(bytes.equals(pdf)).toBe(true);
  });

  test('sends mail from its job queue', async () => {
    const member = await addMember(restoredServer, await signIn(agency.admin), {
      displayName: 'New Hire',
      role: 'dsp',
    });
    expect(member.displayName).toBe('New Hire');
  });
});

test('an upload keeps its file if the reply to COMMIT is lost', async () => {
  const { manager, client } = await createAgency(server);
  const { database } = server.parts;
  const { transact } = database;
  // Of an upload's transactions, only the one that stores it queues a job.
  database.transact = async (orgId, work) => {
    let transaction;
    const result = await transact(orgId, each => work((transaction = each)));
    if (transaction.commitCallbacks.length === 0) {
      return result;
    }
    database.transact = transact;
    throw createUnavailableError();
  };
  const listPath = `/clients/${client.id}/documents`;
  expect((await manager.post(listPath, buildUpload(pdf))).status).toBe(503);

  const [{ id }] = (await manager.ok.get(listPath)).items;
  expect((await manager.ok.get(`/documents/${id}/file`)).equals(pdf)).toBe(
    true,
  );
});

test.each([
  ['a broken escape', '/clients/%E0%A4%A', 400],
  ['an overlong segment', `/clients/${'a'.repeat(500)}`, 414],
])("a URL with %s gets the API's error", async (name, url, status) => {
  const reply = await agency.admin.get(url);
  expect(reply).toMatchObject({ status, body: { code: 'malformed_request' } });
  expect(reply.headers.get('x-kithline')).toBe('1');
});

test('a logged error omits a line of its message that looks like a stack frame', () => {
  const { serializers } = createLoggerOptions('info');
  const error = new Error(
    'Invalid value: Ana fell\n    at the clinic 10:30:15',
  );
  expect(JSON.stringify(serializers.err(error))).not.toContain('clinic');
});
