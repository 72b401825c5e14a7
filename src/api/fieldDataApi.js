import { api } from './api';
import { createQueryHook } from './createHooks';

const ENDPOINT_NAME = 'fieldData';
const SAVED_READ_KEY = '/field-data{}';

export const useFieldDataQuery = createQueryHook(
  ENDPOINT_NAME,
  () => ({ url: '/field-data' }),
  { isSaved: true },
);

/** Puts the saved field data in the cache, so that Home needs no request. */
export async function restoreFieldData(store, savedReads) {
  const value = await savedReads.read(SAVED_READ_KEY);
  if (value) {
    store.dispatch(
      api.util.upsertQueryEntries([{ endpointName: ENDPOINT_NAME, value }]),
    );
  }
}
