import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';

const KEY_BYTES = 32;

export class StorageError extends Error {
  code = 'storage_full';
}

async function loadEncryptionKey(secureStore, userId) {
  const name = `storage-key.${userId}`;
  if (!(await secureStore.getItem(name))) {
    await secureStore.setItem(
      name,
      Buffer.from(randomBytes(KEY_BYTES)).toString('base64'),
    );
  }
  return Buffer.from(await secureStore.getItem(name), 'base64');
}

/**
 * Opens one user's part of the device's storage. Values are JSON, encrypted
 * with that user's key from the secure store. A user id is per organization.
 */
export async function openUserStorage({ storage, secureStore }, userId) {
  const encryptionKey = await loadEncryptionKey(secureStore, userId);
  const createCipher = () => managedNonce(gcm)(encryptionKey);
  const userPrefix = `user:${userId}:`;

  /** Returns null for a damaged value, so that it can't block all the others. */
  function decodeValue(text) {
    try {
      const bytes = createCipher().decrypt(Buffer.from(text, 'base64'));
      return JSON.parse(Buffer.from(bytes).toString());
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
      return Object.entries(await storage.getMany(keys))
        .filter(([, text]) => text !== null)
        .map(([key, text]) => [
          key.slice(fullPrefix.length),
          decodeValue(text),
        ]);
    },

    async write(key, value) {
      const bytes = createCipher().encrypt(Buffer.from(JSON.stringify(value)));
      try {
        await storage.setItem(
          userPrefix + key,
          Buffer.from(bytes).toString('base64'),
        );
      } catch (cause) {
        throw new StorageError('Writing to device storage failed', { cause });
      }
    },

    remove: key => storage.removeItem(userPrefix + key),
    removeAll: async prefix =>
      storage.removeMany(await listKeys(userPrefix + prefix)),
  };
}
