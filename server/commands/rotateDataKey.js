import { createDiskFiles } from '../adapters/diskFiles.js';
import {
  createRotationCipher,
  rotateDataKey,
} from '../features/dataKeys/rotateDataKey.js';
import { hasRunningWorkers } from '../postgres/jobQueue.js';
import { assembleRuntime } from '../runtime.js';
import { readRotationSettings, StartupError } from '../settings.js';
import { createCoreParts, runEntryPoint } from '../startup.js';

await runEntryPoint(async () => {
  const settings = readRotationSettings(process.env);
  const parts = {
    ...(await createCoreParts(settings)),
    files: await createDiskFiles(settings.filesDirectory),
  };
  // A running server would go on writing with the old key.
  if (await hasRunningWorkers(parts.database)) {
    throw new StartupError(
      'Stop every Kithline server before rotating the key.',
    );
  }
  const cipher = createRotationCipher(settings.dataKey, settings.newDataKey);
  await rotateDataKey(await assembleRuntime(parts, cipher));
  await parts.database.close();
  console.log('Rotated. Set DATA_KEY to the new key, and start the servers.');
});
