import { matchesSearch } from '../../rules/searchText';
import { useClientPages } from '../api/directoryApi';
import { useFieldData } from './useFieldData';
import { useIsOnline } from './useIsOnline';

/** Offline, answers a paged `query` from the field data's list `listName`. */
export function useOfflineFallback(query, { listName, nameField, q }) {
  const isOnline = useIsOnline();
  const records = useFieldData().data?.[listName];
  if (isOnline || query.data || !records) {
    return query;
  }
  const items = records.filter(record => matchesSearch(record[nameField], q));
  return { ...query, data: { items }, hasMore: false };
}

export const useClientSearch = params =>
  useOfflineFallback(useClientPages(params), {
    listName: 'clients',
    nameField: 'displayName',
    q: params.q,
  });
