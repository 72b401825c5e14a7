import { isWithdrawn } from '../api/api';
import { useClientQuery } from '../api/directoryApi';
import { useFieldData } from './useFieldData';
import { useIsOnline } from './useIsOnline';

/**
 * The query for a client. The device's face sheet answers until the server does,
 * and offline it wins over a saved read, which may be much older.
 */
export function useClient(id) {
  const query = useClientQuery(id, { skip: !id });
  const faceSheet = useFieldData().data?.clients.find(each => each.id === id);
  const isOnline = useIsOnline();
  return !faceSheet || isWithdrawn(query.error) || (isOnline && query.data)
    ? query
    : { ...query, data: { ...query.data, ...faceSheet } };
}
