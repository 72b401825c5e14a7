import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Runs one query on a connection of its own, and returns the rows. */
export async function runSql(databaseUrl, text, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return [await client.query(text, values)].flat().at(-1).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty UTF-8 database in the cluster at `clusterUrl`. */
export async function createDatabase(
  clusterUrl = process.env.TEST_DATABASE_URL,
) {
  if (!clusterUrl) {
    throw new Error('TEST_DATABASE_URL is not set: run `npm test`, or set it.');
  }
  const name = `kithline_test_${randomBytes(6).toString('hex')}`;
  await runSql(
    clusterUrl,
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
  );
  const url = new URL(clusterUrl);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => runSql(clusterUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
