import noop from 'lodash/noop.js';

const INDEX_KEY = 'read-index';
const PREFIX = 'read:';
const MAX_SAVED_READS = 300;

export async function removeSavedReads(storage) {
  await storage.removeAll(PREFIX);
  await storage.remove(INDEX_KEY);
}

/** The latest reply to each recent read, for use with no connection. */
export async function openSavedReads(storage) {
  // In order of use, the least recent first.
  const keys = new Set(await storage.read(INDEX_KEY));
  const appliedRequestNumbers = new Map();
  let requestCount = 0;
  let isClosed = false;

  async function removeRead(key) {
    keys.delete(key);
    await storage.remove(PREFIX + key);
  }

  function writeRead(key, data) {
    keys.delete(key);
    keys.add(key);
    const [oldestKey] = keys;
    return Promise.all([
      keys.size > MAX_SAVED_READS && removeRead(oldestKey),
      storage.write(INDEX_KEY, [...keys]),
      storage.write(PREFIX + key, data),
    ]);
  }

  return {
    read: key => storage.read(PREFIX + key),

    /**
     * Call it as the request for `key` is sent. Returns `saveReply(data)`, where
     * null removes the read. It does nothing once a later request's reply is
     * saved, and never fails, since the server has the data.
     */
    startRequest(key) {
      requestCount += 1;
      const requestNumber = requestCount;
      return async function saveReply(data) {
        if (isClosed || appliedRequestNumbers.get(key) > requestNumber) {
          return;
        }
        appliedRequestNumbers.set(key, requestNumber);
        await (data ? writeRead(key, data) : removeRead(key)).catch(noop);
      };
    },

    /** Ignores the replies that are still on their way. */
    close() {
      isClosed = true;
    },
  };
}
