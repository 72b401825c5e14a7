// Online writes to any REST resource.
import { createMutationHook } from './createHooks';

export const useCreateResource = createMutationHook(
  'createResource',
  ({ url, data }) => ({ method: 'POST', url, data }),
);

export const useUpdateResource = createMutationHook(
  'updateResource',
  ({ url, data }) => ({ method: 'PATCH', url, data }),
);

export const useDeleteResource = createMutationHook('deleteResource', url => ({
  method: 'DELETE',
  url,
}));
