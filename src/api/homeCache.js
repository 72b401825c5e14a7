// Home's latest replies are saved on the device, so that a start soon afterwards
// draws Home at once, and refreshes it in the background.
import debounce from 'lodash/debounce.js';
import { createContext, useContext, useEffect } from 'react';

const SAVED_READ_KEY = 'home';
const SAVE_DELAY_MS = 300;
const MAX_AGE_MS = 30 * 60 * 1000;

/** Holds the workspace's `homeCache` inside Home, and null elsewhere. */
export const HomeCacheContext = createContext(null);

/** An entry is `{ endpointName, arg, value }`, as `upsertQueryEntries` takes it. */
export function createHomeCache(savedReads) {
  const entries = new Map();
  const saveEntries = debounce(() => {
    const saveReply = savedReads.startRequest(SAVED_READ_KEY);
    saveReply({ savedTime: Date.now(), entries: [...entries.values()] });
  }, SAVE_DELAY_MS);

  return {
    async readEntries() {
      const saved = await savedReads.read(SAVED_READ_KEY);
      const ageMs = Math.abs(Date.now() - saved?.savedTime);
      return ageMs < MAX_AGE_MS ? saved.entries : [];
    },

    /** An undefined `value` removes the entry. */
    setEntry(query, value) {
      const key = JSON.stringify(query);
      if (value === entries.get(key)?.value) {
        return;
      }
      if (value) {
        entries.set(key, { ...query, value });
      } else {
        entries.delete(key);
      }
      saveEntries();
    },
  };
}

/** Keeps the `value` of `query` (`{ endpointName, arg }`), if Home is what shows it. */
export function useHomeCacheEntry(query, value) {
  const homeCache = useContext(HomeCacheContext);
  useEffect(() => homeCache?.setEntry(query, value));
}
