import { api } from './api.js';
import { createQueryHook } from './createHooks.js';

const ENDPOINT_NAME = 'fieldData';
const SAVED_READ_KEY = '/field-data{}';

export const useFieldDataQuery = createQueryHook(
  ENDPOINT_NAME,
  () => ({ url: '/field-data' }),
  { isSaved: true },
);

export const readSavedFieldData = savedReads => savedReads.read(SAVED_READ_KEY);

/** Returns the action that caches saved field data, so that Home needs no request. */
export const cacheFieldData = value =>
  api.util.upsertQueryEntries([{ endpointName: ENDPOINT_NAME, value }]);
