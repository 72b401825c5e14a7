import pg from 'pg';

/** Runs `work(client)` on one server at a time, since concurrent DDL deadlocks. */
export async function runWithSchemaLock(databaseUrl, work) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('kithline:schema'))");
    return await work(client);
  } finally {
    // Disconnecting releases the lock.
    await client.end();
  }
}
