import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';

const KEY_BYTES = 32;

export class StorageError extends Error {
  code = 'storage_full';
}

async function loadEncryptionKey(secureStore, userId) {
  const name = `storage-key.${userId}`;
  const storedKey = await secureStore.getItem(name);
  if (storedKey) {
    return fromBase64(storedKey);
  }
  await secureStore.setItem(name, toBase64(randomBytes(KEY_BYTES)));
  return fromBase64(await secureStore.getItem(name));
}

/**
 * Opens one user's part of the device's storage. Values are JSON, encrypted
 * with that user's key from the secure store. A user id is per organization.
 */
export async function openUserStorage(device, userId) {
  const { storage, secureStore, asyncGcm = gcm } = device;
  const encryptionKey = await loadEncryptionKey(secureStore, userId);
  const createCipher = algorithm => managedNonce(algorithm)(encryptionKey);
  const userPrefix = `user:${userId}:`;

  /** Returns null for a damaged value, so that it can't block all the others. */
  async function decodeValue(text) {
    try {
      const bytes = await createCipher(asyncGcm).decrypt(fromBase64(text));
      return JSON.parse(utf8toString(bytes));
    } catch {
      return null;
    }
  }

  async function listKeys(fullPrefix) {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(fullPrefix));
  }

  return {
    async read(key) {
      const text = await storage.getItem(userPrefix + key);
      return text === null ? null : decodeValue(text);
    },

    /** Returns `[key, value]` for each key that starts with `prefix`, less it. */
    async readAll(prefix) {
      const fullPrefix = userPrefix + prefix;
      const keys = await listKeys(fullPrefix);
      return Promise.all(
        Object.entries(await storage.getMany(keys))
          .filter(([, text]) => text !== null)
          .map(async ([key, text]) => [
            key.slice(fullPrefix.length),
            await decodeValue(text),
          ]),
      );
    },

    async write(key, value) {
      // Synchronous, so that writes and removals reach storage in their order.
      const bytes = createCipher(gcm).encrypt(
        utf8fromStringLoose(JSON.stringify(value)),
      );
      try {
        await storage.setItem(userPrefix + key, toBase64(bytes));
      } catch (cause) {
        throw new StorageError('Writing to device storage failed', { cause });
      }
    },

    remove: key => storage.removeItem(userPrefix + key),
    removeAll: async prefix =>
      storage.removeMany(await listKeys(userPrefix + prefix)),
  };
}
