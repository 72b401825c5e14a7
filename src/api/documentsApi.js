import { createPagedQueryHook, createQueryHook } from './createHooks';

export const useDocumentPages = createPagedQueryHook(
  'documents',
  ({ clientId, ...params }) => ({
    url: `/clients/${clientId}/documents`,
    params,
  }),
);

export const useDocumentQuery = createQueryHook(
  'document',
  ({ id, ...params }) => ({ url: `/documents/${id}`, params }),
);
