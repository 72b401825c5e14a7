import { createQueryHook } from './createHooks.js';

const ENDPOINT_NAME = 'fieldData';
const SAVED_READ_KEY = '/field-data{}';

export const useFieldDataQuery = createQueryHook(
  ENDPOINT_NAME,
  () => ({ url: '/field-data' }),
  { isSaved: true, skipsHomeCache: true },
);

/** Returns the saved field data, of any age, for `upsertQueryEntries`. */
export async function readFieldDataEntries(savedReads) {
  const value = await savedReads.read(SAVED_READ_KEY);
  return value ? [{ endpointName: ENDPOINT_NAME, value }] : [];
}
