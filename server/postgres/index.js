import { createPostgresDatabase } from './database.js';
import { createJobQueue } from './jobQueue.js';
import { prepareDatabase } from './prepareDatabase.js';

/** Migrates `databaseUrl`, and returns the `database` and `queue` parts on it. */
export async function connectPostgres(databaseUrl, queueOptions) {
  const role = await prepareDatabase(databaseUrl);
  return {
    database: createPostgresDatabase(databaseUrl, role),
    queue: createJobQueue(databaseUrl, queueOptions),
  };
}
