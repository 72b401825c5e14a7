import { phone } from './phone';

const MAX_SQL_PARAMETERS = 999;

/** An AsyncStorage instance, with the parameter limit of Android 11's SQLite. */
export const database = {
  getItem: async key => phone.databaseRows.get(key) ?? null,
  setItem: async (key, value) => phone.databaseRows.set(key, value),
  removeItem: async key => phone.databaseRows.delete(key),
  removeMany: async keys => keys.forEach(key => phone.databaseRows.delete(key)),
  getAllKeys: async () => [...phone.databaseRows.keys()],

  async getMany(keys) {
    if (keys.length > MAX_SQL_PARAMETERS) {
      throw new Error(`Too many SQL variables: ${keys.length}`);
    }
    return Object.fromEntries(
      keys.map(key => [key, phone.databaseRows.get(key) ?? null]),
    );
  },
};
