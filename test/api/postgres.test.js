import sortBy from 'lodash/sortBy.js';
import { createAgency } from '../support/agency.js';
import { runSql } from '../support/databases.js';
import { setUpServer } from '../support/describeOnEachStore.js';
import { createDraftLog, workShift } from '../support/visits.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpServer({ store: 'postgres' });

/** Runs raw SQL on one of the server's own connections, inside `orgId`. */
const queryAsServer = (orgId, text, values) =>
  server.parts.database.transact(
    orgId,
    async transaction => (await transaction.executeSql(text, values)).rows,
  );

let agency, otherAgency, orgId;
beforeAll(async () => {
  agency = await createAgency(server);
  otherAgency = await createAgency(server);
  ({ orgId } = agency.admin);
});

test("PostgreSQL withholds another organization's rows from an unfiltered query", async () => {
  const rows = await queryAsServer(orgId, 'SELECT id FROM clients');
  expect(rows).toEqual([{ id: agency.client.id }]);
});

test('a transaction with no organization sees no rows', async () => {
  expect(await queryAsServer(null, 'SELECT id FROM clients')).toEqual([]);
});

test('a connection keeps no organization that a transaction entered', async () => {
  await server.parts.database.transact(orgId, transaction =>
    transaction.enterOrganization(otherAgency.admin.orgId),
  );
  const rows = await queryAsServer(orgId, 'SELECT id FROM clients');
  expect(rows).toEqual([{ id: agency.client.id }]);
});

test("a rollback doesn't return a connection to its previous organization", async () => {
  await queryAsServer(otherAgency.admin.orgId, 'SELECT 1');
  await expect(queryAsServer(orgId, 'SELECT 1 / 0')).rejects.toThrow('zero');
  const rows = await queryAsServer(orgId, 'SELECT id FROM clients');
  expect(rows).toEqual([{ id: agency.client.id }]);
});

test('PostgreSQL refuses to move a row into another organization', async () => {
  const update = queryAsServer(orgId, 'UPDATE services SET org_id = $1', [
    otherAgency.admin.orgId,
  ]);
  await expect(update).rejects.toThrow('row-level security');
});

test('every table with an org_id forces row security', async () => {
  const unprotectedTables = await runSql(
    server.databaseUrl,
    `SELECT relname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
     WHERE relkind = 'r' AND attname = 'org_id' AND NOT (relrowsecurity AND relforcerowsecurity)`,
  );
  expect(unprotectedTables).toEqual([]);
});

test('the migrations create the columns that the table definitions declare', async () => {
  const actual = await runSql(
    server.databaseUrl,
    `SELECT table_name || '.' || column_name AS name, is_nullable = 'YES' AS nullable,
       data_type = 'bytea' AS encrypted
     FROM information_schema.columns WHERE table_schema = 'public' AND table_name NOT IN ('migrations', 'client_trigrams')`,
  );
  const expected = server.runtime.tables.flatMap(table =>
    Object.values(table.columns).map(column => ({
      name: `${table.sqlName}.${column.sqlName}`,
      nullable: column.nullable,
      encrypted: Boolean(column.encrypted),
    })),
  );
  expect(sortBy(actual, 'name')).toEqual(sortBy(expected, 'name'));
});

test.each([
  "UPDATE audit_entries SET action = 'x'",
  'DELETE FROM audit_entries',
])('the audit trail refuses %s', async text => {
  await expect(queryAsServer(orgId, text)).rejects.toThrow('append-only');
});

test('a final write that fails before it is sent stops the commit', async () => {
  const commit = server.runtime.transact(orgId, async context => {
    await context.store.clients.update(agency.client.id, { alerts: [] });
    context.awaitAtCommit(context.store.auditEntries.insertMany([{}]));
  });
  await expect(commit).rejects.toThrow('action is required');
  const client = await agency.admin.ok.get(`/clients/${agency.client.id}`);
  expect(client.alerts).toEqual(agency.client.alerts);
});

test.each([
  ['UPDATE staff SET active = false', 401],
  ['DELETE FROM sessions', 401],
  ['DELETE FROM caseloads', 404],
])('%s in SQL applies to the next read', async (statement, status) => {
  const { dsp, client } = await createAgency(server);
  const path = `/clients/${client.id}`;
  await dsp.ok.get(path);
  await runSql(server.databaseUrl, `${statement} WHERE org_id = $1`, [
    dsp.orgId,
  ]);
  expect((await dsp.get(path)).status).toBe(status);
});

test('a change applies to the next read though its transaction left the organization', async () => {
  const { dsp } = await createAgency(server);
  await dsp.ok.get('/me');
  await server.runtime.transact(dsp.orgId, async ({ store }) => {
    await store.staff.update(dsp.id, { active: false });
    await store.enterOrganization(orgId);
  });
  expect((await dsp.get('/clients')).status).toBe(401);
});

test('a read-only transaction refuses a write', async () => {
  const removal = server.parts.database.transact(
    orgId,
    transaction => transaction.executeSql('DELETE FROM sessions'),
    { isReadOnly: true },
  );
  await expect(removal).rejects.toThrow('read-only transaction');
});

test('both sides of a deadlock commit', async () => {
  const heldKeys = new Set();
  const lockInOrder = (firstKey, secondKey) =>
    server.parts.database.transact(orgId, async transaction => {
      await transaction.acquireLock(firstKey);
      heldKeys.add(firstKey);
      await waitUntil(() => heldKeys.has(secondKey));
      await transaction.acquireLock(secondKey);
      return firstKey;
    });
  expect(
    await Promise.all([
      lockInOrder('log', 'shift'),
      lockInOrder('shift', 'log'),
    ]),
  ).toEqual(['log', 'shift']);
});

test('a narrative is stored encrypted, under a key id', async () => {
  await createDraftLog(agency, { narrative: 'Ana had a seizure.' });
  const [{ narrative }] = await queryAsServer(
    orgId,
    'SELECT narrative FROM service_logs',
  );
  expect(narrative.includes('seizure')).toBe(false);
  expect(narrative.toString('hex', 0, 4)).toBe(server.runtime.cipher.keyId);
});

test("a visit's coordinates are stored encrypted", async () => {
  const shift = await workShift(otherAgency);
  const [row] = await queryAsServer(
    otherAgency.admin.orgId,
    'SELECT clock_in_lat FROM shifts',
  );
  expect(row.clock_in_lat.includes(String(shift.clockInLat))).toBe(false);
  expect(server.runtime.cipher.hasKeyFor(row.clock_in_lat)).toBe(true);
});

test('a Medicaid id is stored encrypted', async () => {
  const [row] = await queryAsServer(orgId, 'SELECT medicaid_id FROM clients');
  expect(row.medicaid_id.includes(agency.client.medicaidId)).toBe(false);
});
