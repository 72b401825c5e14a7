import { createPostHook } from './createRestHooks';

export const useCreateExportLink = createPostHook(
  'createExportLink',
  '/exports',
  { isReadOnly: true },
);
