import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';
import { matchesSearch, toSearchText } from '../../rules/searchText';
import { useClientPages } from '../api/directoryApi';
import { useFieldData } from './useFieldData';
import { useIsOnline } from './useIsOnline';

/**
 * Offline, answers a paged `query` from the field data's list `listName`. A saved
 * read may be much older, so it only adds the records that the field data omits,
 * such as an admin's other clients.
 */
export function useOfflineFallback(query, { listName, nameField, q }) {
  const isOnline = useIsOnline();
  const records = useFieldData().data?.[listName];
  if (isOnline || !records) {
    return query;
  }
  const matches = records.filter(record => matchesSearch(record[nameField], q));
  const items = sortBy(
    [...matches, ...differenceBy(query.data?.items, matches, 'id')],
    record => toSearchText(record[nameField]),
  );
  return { ...query, data: { items }, hasMore: false };
}

export function useClientSearch(params) {
  const query = useClientPages(params);
  const queryWithFallback = useOfflineFallback(query, {
    listName: 'clients',
    nameField: 'displayName',
    q: params.q,
  });
  return params.discharged === true ? query : queryWithFallback;
}
