// Hooks for the usual shapes of route. `options` are those of `createHooks.js`.
import {
  createMutationHook,
  createPagedQueryHook,
  createQueryHook,
} from './createHooks';

/** The hook's argument is the list's query parameters. */
export const createListHook = (name, url, options) =>
  createPagedQueryHook(name, params => ({ url, params }), options);

/** The hook's argument is the record's id. */
export const createRecordHook = (name, path, options) =>
  createQueryHook(name, id => ({ url: `${path}/${id}` }), options);

export const createPostHook = (name, url, options) =>
  createMutationHook(
    name,
    (data = {}) => ({ method: 'POST', url, data }),
    options,
  );

export const createPatchHook = (name, path) =>
  createMutationHook(name, ({ id, ...data }) => ({
    method: 'PATCH',
    url: `${path}/${id}`,
    data,
  }));

export const createActionHook = (name, path, action) =>
  createMutationHook(name, ({ id, ...data }) => ({
    method: 'POST',
    url: `${path}/${id}/${action}`,
    data,
  }));
