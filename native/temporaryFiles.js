// The PDF viewer and the share sheet read only unencrypted files. All such
// files live in one directory, so that a start can delete what a crash left.
import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import { v4 as createId } from 'uuid';

const ROOT_DIRECTORY = `${CachesDirectoryPath}/temporary-files`;

async function removePath(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const removeTemporaryFiles = () => removePath(ROOT_DIRECTORY);

/** Resolves to the new file's `uri`, and a function that removes it. */
export async function writeTemporaryFile(fileName, bytes) {
  const directory = `${ROOT_DIRECTORY}/${createId()}`;
  const baseName = fileName.replace(/[/\\]/g, '_');
  await mkdir(directory);
  await writeFile(
    `${directory}/${baseName}`,
    Buffer.from(bytes).toString('base64'),
    'base64',
  );
  return {
    uri: `file://${directory}/${encodeURIComponent(baseName)}`,
    remove: () => removePath(directory),
  };
}
