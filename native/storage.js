import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';

// Before Android 12, SQLite accepts at most 999 parameters in a query.
const MAX_KEYS_PER_QUERY = 999;

const database = createAsyncStorage('kithline');

const mapBatches = (keys, runQuery) =>
  Promise.all(chunk(keys, MAX_KEYS_PER_QUERY).map(runQuery));

export const storage = {
  getItem: key => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
  removeItem: key => database.removeItem(key),
  getAllKeys: () => database.getAllKeys(),
  removeMany: keys => mapBatches(keys, batch => database.removeMany(batch)),

  async getMany(keys) {
    const batches = await mapBatches(keys, batch => database.getMany(batch));
    return Object.assign({}, ...batches);
  },
};
