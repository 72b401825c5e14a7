// The PDF viewer and the share sheet can read only unencrypted files.
import {
  exists,
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import trimEnd from 'lodash/trimEnd';
import { v4 as createId } from 'uuid';

const ROOT_DIRECTORY = trimEnd(TemporaryDirectoryPath, '/');

async function removePath(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Removes what earlier runs left, including the copies that the pickers make. */
export async function removeTemporaryFiles() {
  const entries = await readDir(ROOT_DIRECTORY);
  await Promise.all(entries.map(({ path }) => removePath(path)));
}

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
