import noop from 'lodash/noop.js';
import pg from 'pg';
import {
  createUnavailableError,
  PostgresTransaction,
} from './PostgresTransaction.js';

export const POOL_SIZE = 10;
export const CONNECTION_SETTINGS =
  "SET jit = off; SET timezone = 'UTC'; SET datestyle = 'ISO';";
const CONNECTION_TIMEOUT_MS = 15000;

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;

/** Dates stay text, instants become ISO 8601, and counts become numbers. */
export const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(DATE, text => text);
typeParsers.setTypeParser(TIMESTAMPTZ, text => new Date(text).toISOString());
typeParsers.setTypeParser(INT8, Number);
typeParsers.setTypeParser(NUMERIC, Number);

function createPool(databaseUrl, role) {
  const setRole = role ? `SET ROLE ${pg.escapeIdentifier(role)}` : '';
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 0,
    types: typeParsers,
    onConnect: client => client.query(`${CONNECTION_SETTINGS} ${setRole}`),
  });
  // The pool drops a broken connection, and a query on one rejects. Without
  // listeners these events would end the process.
  pool.on('error', noop);
  pool.on('connect', client => client.on('error', noop));
  return pool;
}

/** `role` is the result of `prepareDatabase`. */
export function createPostgresDatabase(databaseUrl, role) {
  const pool = createPool(databaseUrl, role);
  return {
    async transact(orgId, work) {
      const client = await pool.connect().catch(() => {
        throw createUnavailableError();
      });
      const transaction = new PostgresTransaction(client, orgId);
      let rollbackError;
      try {
        await transaction.begin();
        const result = await work(transaction);
        await transaction.commit();
        return result;
      } catch (error) {
        await client.query('ROLLBACK').catch(cause => {
          rollbackError = cause;
        });
        throw error;
      } finally {
        // A query issued after this point must not reach the next borrower.
        transaction.client = null;
        client.release(rollbackError);
      }
    },
    close: () => pool.end(),
  };
}
