import noop from 'lodash/noop.js';

const INDEX_KEY = 'read-index';
const MAX_SAVED_READS = 300;

/** The latest reply to each recent read, for use with no connection. */
export async function openSavedReads(storage) {
  // In order of use, the least recent first.
  const keys = new Set(await storage.read(INDEX_KEY));
  const toStorageKey = key => `read:${key}`;
  let isCleared = false;

  async function remove(key) {
    keys.delete(key);
    await storage.remove(toStorageKey(key));
  }

  async function writeRead(key, data) {
    keys.delete(key);
    keys.add(key);
    if (keys.size > MAX_SAVED_READS) {
      await remove(keys.values().next().value);
    }
    await storage.write(INDEX_KEY, [...keys]);
    await storage.write(toStorageKey(key), data);
  }

  return {
    read: key => storage.read(toStorageKey(key)),
    remove,

    /** Doesn't fail: the read itself succeeded, and the server has the data. */
    save: (key, data) => !isCleared && writeRead(key, data).catch(noop),

    /** Also ignores the replies that are still on their way. */
    async clear() {
      isCleared = true;
      await Promise.all([...keys].map(remove));
    },
  };
}
