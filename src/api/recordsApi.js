// Logs, notes and incidents share their routes' shape, under each one's `path`.
import {
  createMutationHook,
  createPagedQueryHook,
  createQueryHook,
} from './createHooks';

export const useRecordPages = createPagedQueryHook(
  'records',
  ({ path, ...params }) => ({ url: path, params }),
  { isSaved: true },
);

export const useRecordQuery = createQueryHook(
  'record',
  ({ path, id }) => ({ url: `${path}/${id}` }),
  { isSaved: true },
);

/** Sends a reviewer's action, which needs a connection. */
export const useRecordAction = createMutationHook(
  'recordAction',
  ({ path, id, action, ...data }) => ({
    method: 'POST',
    url: `${path}/${id}/${action}`,
    data,
  }),
);

export const useApproveMany = createMutationHook(
  'approveMany',
  ({ path, ids }) => ({
    method: 'POST',
    url: `${path}/approve-many`,
    data: { ids },
  }),
);
