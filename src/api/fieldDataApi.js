import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { api, isWithdrawn } from './api.js';
import { createQueryHook } from './createHooks.js';

const ENDPOINT_NAME = 'fieldData';
const SAVED_READ_KEY = '/field-data{}';

export const useFieldDataSubscription = createQueryHook(
  ENDPOINT_NAME,
  () => ({ url: '/field-data' }),
  { isSaved: true },
);

const endpoint = api.endpoints[ENDPOINT_NAME];
const selectResult = endpoint.select();

/** Every refresh requests the field data, so this is the time of the latest one. */
export const selectRefreshTime = state =>
  selectResult(state).startedTimeStamp ?? 0;

/**
 * Returns `{ data, error, refetch }` from the cache. Many rows read the field data,
 * and a subscription is costly to mount, so `FieldDataLoader` holds the only one.
 */
export function useFieldDataQuery() {
  const dispatch = useDispatch();
  const data = useSelector(state => selectResult(state).data);
  const error = useSelector(state => selectResult(state).error);
  const refetch = useCallback(
    () =>
      dispatch(
        endpoint.initiate(undefined, { subscribe: false, forceRefetch: true }),
      ),
    [dispatch],
  );
  return { data: isWithdrawn(error) ? undefined : data, error, refetch };
}

/** Returns the saved field data, of any age, for `upsertQueryEntries`. */
export async function readFieldDataEntries(savedReads) {
  const value = await savedReads.read(SAVED_READ_KEY);
  return value ? [{ endpointName: ENDPOINT_NAME, value }] : [];
}
