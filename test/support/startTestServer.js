import { createStandInParts } from '../../dev/createStandInParts.js';
import { buildServer } from '../../server/app.js';
import { createDatabase } from './databases.js';

/**
 * Starts the real routes on loopback. `store` is `memory` or `postgres`; with
 * `databaseUrl` it joins that database. `parts` and `settings` override the
 * stand-ins and their settings.
 */
export async function startTestServer({ store, databaseUrl, ...overrides }) {
  const ownDatabase = store === 'postgres' ? await createDatabase() : null;
  const connectedUrl = databaseUrl ?? ownDatabase?.url;
  const standIns = await createStandInParts({
    databaseUrl: connectedUrl,
    settings: {
      // Most tests create three accounts, and a real hash takes 25 ms.
      passwordHashCost: { memoryCost: 8, timeCost: 1 },
      transferDelaysSeconds: [0, 0, 0],
      transferPollSeconds: 0,
      ...overrides.settings,
    },
  });
  const parts = { ...standIns, ...overrides.parts };
  const app = await buildServer(parts);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  parts.settings.publicUrl = url;
  return {
    url,
    app,
    parts,
    runtime: app.runtime,
    databaseUrl: connectedUrl,
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await ownDatabase?.drop();
    },
  };
}
