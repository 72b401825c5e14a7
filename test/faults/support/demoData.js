import pick from 'lodash/pick.js';
import { seedDemoAgency } from '../../../dev/demo/seedDemoAgency.js';
import { createDiskFiles } from '../../../server/adapters/diskFiles.js';
import { readServerSettings } from '../../../server/settings.js';
import { readEncryptedFile } from '../../../server/store/encryptedFiles.js';
import { startTestServer } from '../../support/startTestServer.js';
import { connectRuntime } from './deployment.js';

/** Puts the demo agency in a deployment's database and file store. */
export async function seedDeployment(deployment) {
  const settings = readServerSettings(deployment.settings);
  const server = await startTestServer({
    databaseUrl: settings.databaseUrl,
    settings: pick(settings, 'dataKey'),
    parts: { files: await createDiskFiles(settings.filesDirectory) },
  });
  await seedDemoAgency(server);
  await deployment.waitForJobs();
  await server.stop();
  return server.demo;
}

/** Decrypts every column of every row, and every file, of the organization. */
export async function readAllData(environment, orgId) {
  const runtime = await connectRuntime(environment);
  const data = {};
  try {
    for (const { name, columns, global } of runtime.tables) {
      if (!global) {
        // Any write to the staff renews `accessVersion`, even one that changes no value.
        const fields = Object.keys(columns).filter(
          field => field !== 'accessVersion',
        );
        data[name] = await runtime.transact(orgId, ({ store }) =>
          store[name].findAll({ fields, sort: 'id' }),
        );
      }
    }
    for (const storagePath of await runtime.parts.files.list(orgId)) {
      const bytes = await readEncryptedFile(runtime, storagePath);
      data[storagePath] = bytes.toString('base64');
    }
    return data;
  } finally {
    await runtime.parts.database.close();
  }
}
