import { StartupError } from '../../settings.js';
import { createCipher } from '../../store/cipher.js';
import { readEncryptedFile } from '../../store/encryptedFiles.js';
import { lockKeyIds } from './checkDataKey.js';

const BATCH_SIZE = 200;

/** Returns a cipher that encrypts with `newKey`, and decrypts with either key. */
export function createRotationCipher(oldKey, newKey) {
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

async function beginRotation({ store, runtime: { cipher } }) {
  const keyIds = await lockKeyIds(store, cipher.oldKeyId);
  if (keyIds.some(id => id !== cipher.oldKeyId && id !== cipher.keyId)) {
    throw new StartupError(
      'DATA_KEY: the database has data under a key that is neither DATA_KEY nor NEW_DATA_KEY.',
    );
  }
  if (!keyIds.includes(cipher.keyId)) {
    await store.dataKeys.insert({ keyId: cipher.keyId });
  }
  return store.organizationIds.findAll();
}

async function reencryptBatch(repository, fields, cursor) {
  const page = await repository.list({
    fields,
    sort: 'id',
    cursor,
    limit: BATCH_SIZE,
  });
  await repository.updateMany(page.items, fields);
  return page.nextCursor;
}

async function reencryptTable(runtime, orgId, { name, encryptedFields }) {
  let cursor;
  do {
    cursor = await runtime.transact(orgId, ({ store }) =>
      reencryptBatch(store[name], encryptedFields, cursor),
    );
  } while (cursor);
}

async function reencryptFiles(runtime, orgId) {
  const { cipher, parts } = runtime;
  for (const storagePath of await parts.files.list(orgId)) {
    const bytes = await readEncryptedFile(runtime, storagePath);
    await parts.files.write(storagePath, cipher.encrypt(bytes, storagePath));
  }
}

/**
 * Re-encrypts every row and file with a `runtime` on `createRotationCipher`. If
 * it is interrupted, no server starts until it has been run to its end.
 */
export async function rotateDataKey(runtime) {
  const organizations = await runtime.transact(null, beginRotation);
  const tables = runtime.tables.filter(
    table => table.encryptedFields.length > 0,
  );
  for (const { id: orgId } of organizations) {
    for (const table of tables) {
      await reencryptTable(runtime, orgId, table);
    }
    await reencryptFiles(runtime, orgId);
  }
  await runtime.transact(null, ({ store }) =>
    store.dataKeys.removeWhere({ keyId: { ne: runtime.cipher.keyId } }),
  );
}
