/** The subscription half of a store for `useSyncExternalStore`. */
export function createListeners() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notify: () => listeners.forEach(listener => listener()),
  };
}
