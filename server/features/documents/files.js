import pickBy from 'lodash/pickBy.js';
import {
  readEncryptedFile,
  writeEncryptedFile,
} from '../../store/encryptedFiles.js';

/** Returns a PDF's own bytes, or an image's rendition. */
export const readAsPdf = (runtime, document) =>
  readEncryptedFile(runtime, document.renditionPath ?? document.storagePath);

/**
 * Stores each present value of `contents`, and calls `save` with their paths
 * under the same keys. If a write or `save` fails, the files are removed.
 */
export async function saveWithFiles(
  runtime,
  orgId,
  contents,
  save,
  fileIds = {},
) {
  const paths = {};
  try {
    for (const [key, bytes] of Object.entries(pickBy(contents))) {
      paths[key] = await writeEncryptedFile(
        runtime,
        orgId,
        bytes,
        fileIds[key],
      );
    }
    return await save(paths);
  } catch (error) {
    // If the database went away during COMMIT, a row may refer to the files.
    if (error.code !== 'unavailable') {
      await Promise.all(
        Object.values(paths).map(path => runtime.parts.files.remove(path)),
      );
    }
    throw error;
  }
}
