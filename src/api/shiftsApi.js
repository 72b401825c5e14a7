import { createMutationHook, createPagedQueryHook } from './createHooks';
import { createPostHook } from './createRestHooks';

export const usePingPages = createPagedQueryHook('shiftPings', shiftId => ({
  url: `/shifts/${shiftId}/pings`,
}));

/** Sends a reviewer's action on a shift, which needs a connection. */
export const useShiftReview = createMutationHook(
  'shiftReview',
  ({ shiftId, action, ...data }) => ({
    method: 'POST',
    url: `/shifts/${shiftId}/${action}`,
    data,
  }),
);

export const useEnterVisit = createPostHook('enterVisit', '/shifts/entries');
