import { createMutationHook } from './createHooks';
import { createListHook, createPostHook } from './createRestHooks';

export const useTaskPages = createListHook('tasks', '/tasks', {
  isSaved: true,
});

export const useCreateTask = createPostHook('createTask', '/tasks');

export const useUpdateTask = createMutationHook(
  'updateTask',
  ({ id, ...data }) => ({
    method: 'PATCH',
    url: `/tasks/${id}`,
    data,
  }),
);

export const useDeleteTask = createMutationHook('deleteTask', id => ({
  method: 'DELETE',
  url: `/tasks/${id}`,
}));
