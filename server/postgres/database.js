import noop from 'lodash/noop.js';
import pg from 'pg';
import {
  createUnavailableError,
  PostgresTransaction,
} from './PostgresTransaction.js';

export const POOL_SIZE = 10;
// The default `random_page_cost` suits spinning disks: it scans a table for a few ids.
export const CONNECTION_SETTINGS =
  "SET jit = off; SET random_page_cost = 1.1; SET timezone = 'UTC'; SET datestyle = 'ISO';";
// `PostgresTransaction` relies on these, whatever the database's own defaults are.
const TRANSACTION_DEFAULTS =
  'SET SESSION CHARACTERISTICS AS TRANSACTION ISOLATION LEVEL READ COMMITTED, READ ONLY;';
const CONNECTION_TIMEOUT_MS = 15000;
const DEADLOCK_DETECTED = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;

/** Rewrites `2027-01-08 13:35:07.12+00`, several times faster than `Date` does. */
const toIsoInstant = text =>
  `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0')}Z`;

/** Dates stay text, instants become ISO 8601, and counts become numbers. */
export const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(DATE, text => text);
typeParsers.setTypeParser(TIMESTAMPTZ, toIsoInstant);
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
    pipeline: true,
    onConnect: client =>
      client.query(`${CONNECTION_SETTINGS} ${TRANSACTION_DEFAULTS} ${setRole}`),
  });
  // The pool drops a broken connection, and a query on one rejects. Without
  // listeners these events would end the process.
  pool.on('error', noop);
  pool.on('connect', client => client.on('error', noop));
  return pool;
}

async function runTransaction(pool, options, work) {
  const client = await pool.connect().catch(error => {
    throw createUnavailableError(error);
  });
  const transaction = new PostgresTransaction(client, options);
  const rowSecurity = transaction.applyRowSecurity();
  try {
    const [, result] = await Promise.all([rowSecurity, work(transaction)]);
    await transaction.commit();
    client.release();
    return result;
  } catch (error) {
    const outcomes = await Promise.allSettled([
      rowSecurity,
      transaction.rollBack(),
    ]);
    const mayBeBroken =
      error.status === 503 || outcomes.some(each => each.status === 'rejected');
    client.release(mayBeBroken);
    throw error;
  }
}

/**
 * Listeners lock the same rows from either end: an approval goes from a log to
 * its shift, and a correction from the shift to its log. PostgreSQL rolls back
 * one side of a deadlock, whose `work` then runs again.
 */
async function runWithDeadlockRetry(pool, options, work) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await runTransaction(pool, options, work);
    } catch (error) {
      const isDeadlock = error.cause?.code === DEADLOCK_DETECTED;
      if (!isDeadlock || attempt === MAX_TRANSACTION_ATTEMPTS) {
        throw error;
      }
    }
  }
}

/** `role` is the result of `prepareDatabase`. */
export function createPostgresDatabase(databaseUrl, role) {
  const pool = createPool(databaseUrl, role);
  return {
    transact: (orgId, work, { isReadOnly } = {}) =>
      runWithDeadlockRetry(pool, { orgId, isReadOnly }, work),
    close: () => pool.end(),
  };
}
