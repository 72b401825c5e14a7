import { createDiskFiles } from '../adapters/diskFiles.js';
import {
  createRotationCipher,
  rotateDataKey,
} from '../features/dataKeys/rotateDataKey.js';
import { assembleRuntime } from '../runtime.js';
import { readRotationSettings } from '../settings.js';
import { createCoreParts, runEntryPoint } from '../startup.js';

await runEntryPoint(async () => {
  const settings = readRotationSettings(process.env);
  const cipher = createRotationCipher(settings.dataKey, settings.newDataKey);
  const parts = {
    ...(await createCoreParts(settings)),
    files: await createDiskFiles(settings.filesDirectory),
  };
  const runtime = await assembleRuntime(parts, cipher);
  const { damagedPaths } = await rotateDataKey(runtime);
  await parts.database.close();
  for (const storagePath of damagedPaths) {
    console.error(`Skipped ${storagePath}: neither key decrypts it.`);
  }
  console.log('Rotated. Set DATA_KEY to the new key, and start the servers.');
});
