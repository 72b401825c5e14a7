import pg from 'pg';
import { waitUntil } from '../../support/waitUntil.js';

/** Blocks writes to `sqlTable`, so that a fault can be placed inside one. */
export async function lockTable({ settings }, sqlTable) {
  const client = new pg.Client(settings.DATABASE_URL);
  await client.connect();
  await client.query(`BEGIN; LOCK TABLE ${sqlTable} IN SHARE MODE`);
  return {
    waitForWriters: writerCount =>
      waitUntil(async () => {
        const { rowCount } = await client.query(
          'SELECT FROM pg_locks WHERE relation = $1::regclass AND NOT granted',
          [sqlTable],
        );
        return rowCount >= writerCount;
      }),
    release: () => client.end(),
  };
}
