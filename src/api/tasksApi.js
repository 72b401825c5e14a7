import { createMutationHook, createPagedQueryHook } from './createHooks';

export const useTaskPages = createPagedQueryHook(
  'tasks',
  params => ({ url: '/tasks', params }),
  { isSaved: true },
);

export const useCreateTask = createMutationHook('createTask', data => ({
  method: 'POST',
  url: '/tasks',
  data,
}));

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
