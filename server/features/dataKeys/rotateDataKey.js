import { hasRunningWorkers } from '../../postgres/jobQueue.js';
import { StartupError } from '../../settings.js';
import { createCipher } from '../../store/cipher.js';
import { readBatches } from '../../store/readPages.js';
import { lockKeyIds } from './checkDataKey.js';

const BATCH_SIZE = 200;

/** Returns a cipher that encrypts with `newKey`, and decrypts with either key. */
export function createRotationCipher(oldKey, newKey) {
  if (oldKey.equals(newKey)) {
    throw new StartupError('NEW_DATA_KEY: must differ from DATA_KEY.');
  }
  const [oldCipher, newCipher] = [oldKey, newKey].map(createCipher);
  return {
    ...newCipher,
    oldKeyId: oldCipher.keyId,
    decrypt: (ciphertext, associatedData) =>
      (oldCipher.hasKeyFor(ciphertext) ? oldCipher : newCipher).decrypt(
        ciphertext,
        associatedData,
      ),
  };
}

/** A running server would go on writing with the old key. */
async function requireStoppedServers({ parts }) {
  if (await hasRunningWorkers(parts.database)) {
    throw new StartupError(
      'Stop every Kithline server before rotating the key.',
    );
  }
}

/** With a wrong FILES_DIR, the real files would stay under the old key. */
async function requireFileStore(runtime, orgId) {
  const document = await runtime.transact(orgId, ({ store }) =>
    store.documents.find({}, { fields: [] }),
  );
  if (document && (await runtime.parts.files.list(orgId)).length === 0) {
    throw new StartupError(
      `FILES_DIR: holds none of the files of organization ${orgId}.`,
    );
  }
}

async function beginRotation({ store, runtime: { cipher } }) {
  const keyIds = await lockKeyIds(store, cipher.oldKeyId);
  if (keyIds.some(id => id !== cipher.oldKeyId && id !== cipher.keyId)) {
    throw new StartupError(
      'DATA_KEY: the database has data under a key that is neither DATA_KEY nor NEW_DATA_KEY.',
    );
  }
  // With both ids stored, a server starts with neither key.
  await store.dataKeys.removeWhere({});
  await store.dataKeys.insertMany([
    { keyId: cipher.oldKeyId },
    { keyId: cipher.keyId },
  ]);
}

async function reencryptTable(
  runtime,
  orgId,
  { name, encryptedFields: fields },
) {
  const transactOnTable = work =>
    runtime.transact(orgId, ({ store }) => work(store[name]));
  const listPage = page =>
    transactOnTable(table => table.list({ ...page, fields, sort: 'id' }));
  for await (const rows of readBatches(listPage, BATCH_SIZE)) {
    await transactOnTable(table => table.updateMany(rows, fields));
  }
}

/** Returns false, and leaves the file as it is, if neither key decrypts it. */
async function reencryptFile({ cipher, parts: { files } }, storagePath) {
  const ciphertext = await files.read(storagePath);
  let bytes;
  try {
    bytes = cipher.decrypt(ciphertext, storagePath);
  } catch {
    return false;
  }
  if (!cipher.hasKeyFor(ciphertext)) {
    await files.write(storagePath, cipher.encrypt(bytes, storagePath));
  }
  return true;
}

/**
 * Re-encrypts every row and file with a `runtime` on `createRotationCipher`. If
 * it is interrupted, no server starts until it has been run to its end. Returns
 * the `damagedPaths` of the files that it couldn't decrypt.
 */
export async function rotateDataKey(runtime) {
  await requireStoppedServers(runtime);
  const organizations = await runtime.transact(null, ({ store }) =>
    store.organizationIds.findAll(),
  );
  for (const { id: orgId } of organizations) {
    await requireFileStore(runtime, orgId);
  }
  await runtime.transact(null, beginRotation);

  const tables = runtime.tables.filter(
    table => table.encryptedFields.length > 0,
  );
  const damagedPaths = [];
  for (const { id: orgId } of organizations) {
    for (const table of tables) {
      await reencryptTable(runtime, orgId, table);
    }
    for (const storagePath of await runtime.parts.files.list(orgId)) {
      if (!(await reencryptFile(runtime, storagePath))) {
        damagedPaths.push(storagePath);
      }
    }
  }

  // A server that was starting at the first check has connected by now.
  await requireStoppedServers(runtime);
  await runtime.transact(null, ({ store }) =>
    store.dataKeys.removeWhere({ keyId: runtime.cipher.oldKeyId }),
  );
  return { damagedPaths };
}
