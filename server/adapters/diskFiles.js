import fs from 'node:fs/promises';
import path from 'node:path';
import { StartupError } from '../settings.js';

const TEMPORARY_SUFFIX = '.tmp';

/** Stores bytes under `directory`. The server generates every `storagePath`. */
export async function createDiskFiles(directory) {
  try {
    await fs.mkdir(directory, { recursive: true, mode: 0o700 });
    await fs.access(directory, fs.constants.W_OK);
  } catch (error) {
    throw new StartupError(`FILES_DIR: ${error.message}`);
  }
  const resolvePath = storagePath => path.join(directory, storagePath);

  return {
    /** Writes atomically, so that a failure leaves no partial file. */
    async write(storagePath, bytes) {
      const file = resolvePath(storagePath);
      const temporaryFile = file + TEMPORARY_SUFFIX;
      await fs.mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
      try {
        await fs.writeFile(temporaryFile, bytes, { mode: 0o600, flush: true });
        await fs.rename(temporaryFile, file);
      } finally {
        await fs.rm(temporaryFile, { force: true });
      }
    },
    /** Returns the storage paths of one organization's files. */
    async list(orgId) {
      await fs.mkdir(resolvePath(orgId), { recursive: true, mode: 0o700 });
      const names = await fs.readdir(resolvePath(orgId));
      return names
        .filter(name => !name.endsWith(TEMPORARY_SUFFIX))
        .map(name => `${orgId}/${name}`);
    },
    read: storagePath => fs.readFile(resolvePath(storagePath)),

    /** Also removes the partial file that a crash in `write` leaves. */
    async remove(storagePath) {
      const file = resolvePath(storagePath);
      await fs.rm(file, { force: true });
      await fs.rm(file + TEMPORARY_SUFFIX, { force: true });
    },
  };
}
