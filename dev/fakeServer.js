import { fileURLToPath } from 'node:url';
import { createDiskFiles } from '../server/adapters/diskFiles.js';
import { buildServer } from '../server/app.js';
import { createStandInParts } from './createStandInParts.js';
import { seedDemoAgency } from './demo/seedDemoAgency.js';
import { registerSwitches } from './switches.js';

const FILES_DIRECTORY = fileURLToPath(
  new URL('../.cache/dev-files', import.meta.url),
);

/** Starts the real routes on stand-ins, with the demo agency in them. */
export async function startFakeServer({ port, publicUrl, databaseUrl }) {
  const parts = await createStandInParts({
    databaseUrl,
    settings: {
      publicUrl,
      transferDelaysSeconds: [0, 0, 0],
      transferPollSeconds: 0,
    },
  });
  if (databaseUrl) {
    parts.files = await createDiskFiles(FILES_DIRECTORY);
  }
  const app = await buildServer(parts);
  registerSwitches(app, parts);
  const url = await app.listen({ host: '127.0.0.1', port });
  const server = { url, app, parts, runtime: app.runtime };
  await seedDemoAgency(server);
  // Long enough to watch a transfer move through its statuses.
  Object.assign(parts.settings, {
    transferDelaysSeconds: [2, 3, 4],
    transferPollSeconds: 2,
  });
  return server;
}
