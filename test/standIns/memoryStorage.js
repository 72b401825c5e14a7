/** Stands in for AsyncStorage or the secure store. `isFull` makes writes fail. */
export function createMemoryStorage(entries) {
  const values = new Map(entries);
  const storage = {
    values,
    isFull: false,
    getItem: async key => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setItem(key, value) {
      if (storage.isFull) {
        throw new Error('The storage is full');
      }
      values.set(key, value);
    },
    removeItem: key => storage.removeMany([key]),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
  return storage;
}
