import { connectPostgres } from './postgres/index.js';
import { StartupError } from './settings.js';

const systemClock = { now: () => new Date().toISOString() };

/** Returns the parts that the server and the commands have in common. */
export async function createCoreParts(settings) {
  try {
    const postgres = await connectPostgres(settings.databaseUrl);
    return { ...postgres, settings, clock: systemClock };
  } catch (error) {
    throw new StartupError(`DATABASE_URL: ${error.message || error.code}`);
  }
}

/** Runs an entry point. A `StartupError` prints its message and exits with 1. */
export async function runEntryPoint(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}
