import { randomBytes } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import pick from 'lodash/pick.js';
import { createApiClient } from '../support/apiClient.js';
import { readAllData, seedDeployment } from './support/demoData.js';
import { setUpDeployment } from './support/deployment.js';
import { lockTable } from './support/tableLocks.js';

const deployment = setUpDeployment({ startsServer: false });
let admin, originalData, newKey;

const createKey = () => randomBytes(32).toString('base64');

beforeAll(async () => {
  ({ admin } = (await seedDeployment(deployment)).users);
});
beforeEach(async () => {
  originalData = await readAllData(deployment.settings, admin.orgId);
  newKey = createKey();
});

async function rotateKey(overrides) {
  const result = await deployment.runScript('key:rotate', [], {
    NEW_DATA_KEY: newKey,
    ...overrides,
  });
  if (result.exitCode === 0) {
    deployment.settings.DATA_KEY = newKey;
  }
  return result;
}

const startServerWithKey = DATA_KEY =>
  deployment.runScript('server', [], { DATA_KEY });

const describeRefusal = pattern => ({
  exitCode: 1,
  output: expect.stringMatching(pattern),
});

async function expectUnchangedData() {
  const data = await readAllData(deployment.settings, admin.orgId);
  expect(data).toEqual(originalData);
}

test('after a rotation, the new key reads every row and file', async () => {
  expect(await rotateKey()).toMatchObject({ exitCode: 0 });
  await expectUnchangedData();
});

test('after a rotation, the server refuses the old key in one line', async () => {
  const oldKey = deployment.settings.DATA_KEY;
  await rotateKey();
  expect(await startServerWithKey(oldKey)).toEqual(
    describeRefusal(/^DATA_KEY: this isn't the key.*\n$/),
  );
});

test('a rotation ends every session, and keeps the passwords', async () => {
  await rotateKey();
  const serverProcess = await deployment.startServer();
  const client = createApiClient(deployment.url, admin.session);
  const replies = [
    await client.post('/auth/refresh', pick(admin.session, 'refreshToken')),
    await client.post('/auth/login', pick(admin, 'email', 'password')),
  ];
  await serverProcess.kill('SIGTERM');
  expect(replies.map(reply => reply.status)).toEqual([401, 200]);
});

test('an interrupted rotation stops servers until a rerun completes it', async () => {
  const lock = await lockTable(deployment, 'service_logs');
  const rotation = rotateKey();
  await lock.waitForWriters(1);
  await deployment.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  expect(await rotation).toMatchObject({ exitCode: 1 });
  await lock.release();

  for (const key of [deployment.settings.DATA_KEY, newKey]) {
    expect(await startServerWithKey(key)).toEqual(
      describeRefusal(/^DATA_KEY: a rotation is unfinished/),
    );
  }
  expect(await rotateKey()).toMatchObject({ exitCode: 0 });
  await expectUnchangedData();
});

test('a rotation names a damaged file, and completes', async () => {
  const storagePath = `${admin.orgId}/damaged`;
  const file = path.join(deployment.settings.FILES_DIR, storagePath);
  await writeFile(file, 'not a ciphertext');
  const result = await rotateKey();
  await rm(file);
  expect(result).toEqual({
    exitCode: 0,
    output: expect.stringContaining(`Skipped ${storagePath}`),
  });
});

test('a rotation refuses a wrong DATA_KEY', async () => {
  expect(await rotateKey({ DATA_KEY: createKey() })).toEqual(
    describeRefusal(/^DATA_KEY: /),
  );
});

test('a rotation refuses a FILES_DIR that lacks the files', async () => {
  const FILES_DIR = path.join(deployment.settings.FILES_DIR, 'mistyped');
  expect(await rotateKey({ FILES_DIR })).toEqual(
    describeRefusal(/^FILES_DIR: /),
  );
});

test('a rotation refuses to run beside a server', async () => {
  const serverProcess = await deployment.startServer();
  const result = await rotateKey();
  await serverProcess.kill('SIGTERM');
  expect(result).toEqual(describeRefusal(/^Stop every Kithline server/));
});
