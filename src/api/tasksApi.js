import { createMutationHook } from './createHooks';
import { createListHook } from './createRestHooks';

export const useTaskPages = createListHook('tasks', '/tasks', {
  isSaved: true,
});

/** Sends the `request` of a task's outbox write at once. */
export const useTaskRequest = createMutationHook(
  'taskRequest',
  request => request,
);
