import { createListHook } from './createRestHooks';

export const useTaskPages = createListHook('tasks', '/tasks', {
  isSaved: true,
});
