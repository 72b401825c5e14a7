import { createListeners } from './createListeners.js';

const PREFIX = 'value:';

/** A user's preferences and unsaved form text, readable synchronously. */
export async function openLocalValues(storage) {
  const values = new Map(await storage.readAll(PREFIX));
  const { subscribe, notify } = createListeners();

  return {
    subscribe,
    get: key => values.get(key),

    set(key, value) {
      values.set(key, value);
      notify();
      return storage.write(PREFIX + key, value);
    },

    async remove(key) {
      if (values.delete(key)) {
        notify();
        await storage.remove(PREFIX + key);
      }
    },
  };
}
