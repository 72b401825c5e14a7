import sortBy from 'lodash/sortBy';
import { useFieldData } from '../../hooks/useFieldData';
import { useOverlaidRecords } from '../../hooks/useOutbox';
import { useProfile } from '../../hooks/useProfile';
import { taskType } from './taskType';

/**
 * The query for the tasks on the device, which works offline: all of them as
 * `items`, and those that the user has to do as `openItems`.
 */
export function useOwnTasks() {
  const { user } = useProfile();
  const query = useFieldData();
  const items = sortBy(
    useOverlaidRecords(
      taskType.name,
      query.data?.tasks,
      query.data?.deliveryMark,
    ),
    'dueAt',
  );
  const openItems = items.filter(
    task => task.status === 'open' && task.assigneeId === user.id,
  );
  return { ...query, data: query.data && { items, openItems } };
}
