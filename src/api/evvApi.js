import { MINUTE_MS } from '../../rules/time';
import { createMutationHook, createQueryHook } from './createHooks';
import { createListHook, createPostHook } from './createRestHooks';

export const useReasonCodesQuery = createQueryHook('evvReasonCodes', () => ({
  url: '/evv/reason-codes',
}));

export const useVisitExceptionPages = createListHook(
  'visitExceptions',
  '/evv/exceptions',
);

export const useResendRejected = createPostHook(
  'resendRejected',
  '/evv/resend-rejected',
);

export const useVerifiedShareQuery = createQueryHook(
  'verifiedShare',
  month => ({
    url: '/evv/verified-share',
    params: { month },
  }),
);

export const useAggregatorQuery = createQueryHook('aggregator', () => ({
  url: '/evv/settings',
}));

export const useSaveAggregator = createMutationHook('saveAggregator', data => ({
  method: 'PUT',
  url: '/evv/settings',
  data,
}));

export const useRemoveAggregator = createMutationHook(
  'removeAggregator',
  () => ({ method: 'DELETE', url: '/evv/settings' }),
);

export const useTestAggregator = createMutationHook(
  'testAggregator',
  data => ({
    method: 'POST',
    url: '/evv/settings/test',
    data,
    // Longer than the server waits for the aggregator.
    timeout: MINUTE_MS,
  }),
  { isReadOnly: true },
);
