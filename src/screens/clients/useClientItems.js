import { useIsOnline } from '../../hooks/useIsOnline';
import { useClientFieldData } from './useClientFieldData';

/**
 * Returns the items of `query`, a list of one client's records. The field data's
 * list `listName` answers until the server does, and offline it wins over a saved
 * read, which may be much older.
 */
export function useClientItems(query, { clientId, listName }) {
  const isOnline = useIsOnline();
  const fieldData = useClientFieldData(clientId);
  return !fieldData || (isOnline && query.data)
    ? query.data?.items
    : fieldData[listName].filter(item => item.clientId === clientId);
}
