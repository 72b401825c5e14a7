import { useFieldData } from '../../hooks/useFieldData';
import { useOverlaidRecords } from '../../hooks/useOutbox';

/** The query for the user's open tasks, as `{ items }`. It works offline. */
export function useOwnTasks() {
  const query = useFieldData();
  const items = useOverlaidRecords(
    'task',
    query.data?.tasks,
    query.data?.deliveryMark,
  );
  return { ...query, data: query.data && { items } };
}
