import { connectPostgres } from '../server/postgres/index.js';
import { fixedSettings } from '../server/settings.js';
import {
  createAggregatorStandIn,
  STAND_IN_HOST,
} from '../test/standIns/aggregator.js';
import { createAdjustableClock } from './adjustableClock.js';
import { createMemoryDatabase } from './memory/database.js';
import { createMemoryFiles } from './memory/files.js';
import { createMemoryMailer } from './memory/mailer.js';
import { createMemoryQueue } from './memory/queue.js';
import { createModelStandIn } from './modelStandIn.js';

const DEVELOPMENT_DATA_KEY = Buffer.alloc(32, 'kithline-development');

/**
 * Returns the parts for `buildServer`, with a stand-in for everything outside
 * the process. With `databaseUrl`, the database and the job queue are real.
 */
export async function createStandInParts({ databaseUrl, settings }) {
  const persistence = databaseUrl
    ? await connectPostgres(databaseUrl)
    : { database: createMemoryDatabase(), queue: createMemoryQueue() };
  return {
    ...persistence,
    files: createMemoryFiles(),
    mailer: createMemoryMailer(),
    aggregator: createAggregatorStandIn(),
    model: createModelStandIn(),
    clock: createAdjustableClock(),
    settings: {
      ...fixedSettings,
      dataKey: DEVELOPMENT_DATA_KEY,
      aggregatorHosts: [STAND_IN_HOST],
      logLevel: 'error',
      ...settings,
    },
  };
}
