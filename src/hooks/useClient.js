import { isWithdrawn } from '../api/api';
import { useClientQuery } from '../api/directoryApi';
import { useFieldData } from './useFieldData';

/** The query for a client. The device's face sheet answers until the server does. */
export function useClient(id) {
  const query = useClientQuery(id, { skip: !id });
  const faceSheet = useFieldData().data?.clients.find(each => each.id === id);
  return isWithdrawn(query.error)
    ? query
    : { ...query, data: query.data ?? faceSheet };
}
