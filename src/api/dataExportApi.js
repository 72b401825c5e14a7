import { createMutationHook } from './createHooks';

export const useCreateExportLink = createMutationHook(
  'createExportLink',
  () => ({ method: 'POST', url: '/exports' }),
  { isReadOnly: true },
);
