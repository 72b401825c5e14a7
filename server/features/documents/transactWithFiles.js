import pickBy from 'lodash/pickBy.js';
import zipObject from 'lodash/zipObject.js';
import { addMinutes } from '../../../rules/time.js';
import { getStoragePath } from '../../store/encryptedFiles.js';
import { saveWithFiles } from './files.js';

const PENDING_FILE_TIMEOUT_MINUTES = 60;

async function removeOrphanFiles({ orgStore, parts, now }) {
  const orphans = await orgStore.pendingFiles.findAll({
    where: {
      createdAt: { lt: addMinutes(now, -PENDING_FILE_TIMEOUT_MINUTES) },
    },
    sort: 'createdAt',
    forUpdate: true,
  });
  const fileIds = orphans.map(({ id }) => id);
  for (const fileId of fileIds) {
    await parts.files.remove(getStoragePath(orgStore.orgId, fileId));
  }
  await orgStore.pendingFiles.removeWhere({ id: { in: fileIds } });
}

/**
 * Like `saveWithFiles`, and runs `save(context, paths)` in a new transaction, which
 * finishes a request. Until that commits, the files are pending, so that a later call
 * removes them after a crash.
 */
export async function transactWithFiles(
  { runtime, transact, transactAndFinish = transact },
  orgId,
  contents,
  save,
) {
  const keys = Object.keys(pickBy(contents));
  const fileIds = await transact(async context => {
    await removeOrphanFiles(context);
    return context.orgStore.pendingFiles.insertMany(keys.map(() => ({})));
  });
  const savePaths = paths =>
    transactAndFinish(async context => {
      // `remove` throws if the file has timed out and is gone.
      for (const fileId of fileIds) {
        await context.orgStore.pendingFiles.remove(fileId);
      }
      return save(context, paths);
    });
  return saveWithFiles(
    runtime,
    orgId,
    contents,
    savePaths,
    zipObject(keys, fileIds),
  );
}
