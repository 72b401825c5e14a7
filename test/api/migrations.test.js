import noop from 'lodash/noop.js';
import { runner as runMigrations } from 'node-pg-migrate';
import {
  MIGRATIONS_DIRECTORY,
  prepareDatabase,
} from '../../server/postgres/prepareDatabase.js';
import { createDatabase, runSql } from '../support/databases.js';

let database;
beforeEach(async () => {
  database = await createDatabase();
});
afterEach(() => database.drop());

const applyFirstMigrations = count =>
  runMigrations({
    databaseUrl: database.url,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    count,
    log: noop,
  });

const insertWithoutForeignKeys = text =>
  runSql(database.url, `SET session_replication_role = replica; ${text}`);

test('an adjustment that has no units by date keeps its figures', async () => {
  await applyFirstMigrations(18);
  const [adjustment] = await insertWithoutForeignKeys(
    `INSERT INTO billing_adjustments (id, org_id, cycle_id, shift_id, client_id, created_at,
       service_date, cause, billed_minutes, billed_units, billed_cents, current_minutes, unit_change)
     SELECT id, id, id, id, id, now(), '2027-01-04', 'corrected', 120, 8, 5200, 60, -4
     FROM gen_random_uuid() id RETURNING *`,
  );
  await prepareDatabase(database.url);
  expect(await runSql(database.url, 'TABLE billing_adjustments')).toEqual([
    { ...adjustment, billed_units_by_date: null, current_units_by_date: null },
  ]);
});
