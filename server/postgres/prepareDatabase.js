import { fileURLToPath } from 'node:url';
import noop from 'lodash/noop.js';
import { runner as runMigrations } from 'node-pg-migrate';
import PgBoss from 'pg-boss';
import { runWithSchemaLock } from './schemaLock.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('migrations', import.meta.url),
);
const RESTRICTED_ROLE = 'kithline_app';

async function installJobSchema(databaseUrl) {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    supervise: false,
    schedule: false,
  });
  await boss.start();
  await boss.stop({ graceful: false });
}

/** In another encoding, a name outside its character set would fail to save. */
async function requireUtf8(client) {
  const { rows } = await client.query('SHOW server_encoding');
  if (rows[0].server_encoding !== 'UTF8') {
    throw new Error("the database's encoding must be UTF8");
  }
}

async function bypassesRowSecurity(client) {
  const { rows } = await client.query(
    'SELECT rolsuper OR rolbypassrls AS bypasses FROM pg_roles WHERE rolname = current_user',
  );
  return rows[0].bypasses;
}

const createRestrictedRole = client =>
  client.query(`
    DO $$ BEGIN
      CREATE ROLE ${RESTRICTED_ROLE} NOLOGIN ROLE current_user;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END $$;
    GRANT USAGE ON SCHEMA public, pgboss TO ${RESTRICTED_ROLE};
    GRANT SELECT, INSERT, UPDATE, DELETE
      ON ALL TABLES IN SCHEMA public, pgboss TO ${RESTRICTED_ROLE};
  `);

/**
 * Migrates the database. Returns the role that connections must switch to for
 * row security to apply, or null if it applies to the role in `databaseUrl`.
 */
export const prepareDatabase = databaseUrl =>
  runWithSchemaLock(databaseUrl, async client => {
    await requireUtf8(client);
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: noop,
    });
    await installJobSchema(databaseUrl);
    if (!(await bypassesRowSecurity(client))) {
      return null;
    }
    await createRestrictedRole(client);
    return RESTRICTED_ROLE;
  });
