import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import { isOverdue } from '../../../rules/tasks';
import { useTaskPages } from '../../api/tasksApi';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useOverlaidRecords } from '../../hooks/useOutbox';
import { taskType } from './taskType';
import { useOwnTasks } from './useOwnTasks';

/**
 * Returns `{ query, items }` for the list `params`, with unsent writes. Offline,
 * the user's own list and any that isn't saved come from the device's tasks.
 */
export function useTaskList(params, queryOptions) {
  const isOnline = useIsOnline();
  const now = useNow();
  const query = useTaskPages(params, queryOptions);
  const ownQuery = useOwnTasks();
  const { items: readItems, deliveryMark } = query.data ?? {};
  const items = useOverlaidRecords(taskType.name, readItems, deliveryMark);

  const matchesParams = task =>
    isMatch(task, pick(params, 'status', 'assigneeId', 'incidentId')) &&
    (!params.overdue || isOverdue(task, now));

  if (!isOnline && (!readItems || params.assigneeId)) {
    return {
      query: ownQuery,
      items: ownQuery.data?.items.filter(matchesParams) ?? [],
    };
  }
  const readIds = new Set(readItems?.map(task => task.id));
  return {
    query,
    items: items.filter(task => readIds.has(task.id) || matchesParams(task)),
  };
}
