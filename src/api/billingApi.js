import {
  createMutationHook,
  createPagedQueryHook,
  createQueryHook,
} from './createHooks';
import { createListHook, createRecordHook } from './createRestHooks';

// Reading, locking or exporting a cycle goes through every one of its visits.
const CYCLE_TIMEOUT_MS = 5 * 60 * 1000;

export const useCyclePages = createListHook('billingCycles', '/billing-cycles');

export const useCycleQuery = createQueryHook('billingCycle', id => ({
  url: `/billing-cycles/${id}`,
  timeout: CYCLE_TIMEOUT_MS,
}));

export const useCycleVisitPages = createPagedQueryHook(
  'billingCycleVisits',
  ({ id, ...params }) => ({
    url: `/billing-cycles/${id}/visits`,
    params,
    timeout: CYCLE_TIMEOUT_MS,
  }),
);

export const useCycleAction = createMutationHook(
  'billingCycleAction',
  ({ id, action, ...data }) => ({
    method: 'POST',
    url: `/billing-cycles/${id}/${action}`,
    data,
    timeout: CYCLE_TIMEOUT_MS,
  }),
);

export const useReplaceClaimFile = createMutationHook(
  'replaceClaimFile',
  ({ id, ...data }) => ({
    method: 'POST',
    url: `/billing-files/${id}/replace`,
    data,
    timeout: CYCLE_TIMEOUT_MS,
  }),
);

export const useAdjustmentPages = createListHook(
  'billingAdjustments',
  '/billing-adjustments',
);

export const usePayerPages = createListHook('payers', '/payers');

export const usePayerQuery = createRecordHook('payer', '/payers');

export const useServiceTermsQuery = createRecordHook(
  'serviceTerms',
  '/service-terms',
);

export const useAuthorizationPages = createListHook(
  'authorizations',
  '/authorizations',
);

export const useAuthorizationQuery = createRecordHook(
  'authorization',
  '/authorizations',
);

export const useBillingClientPages = createListHook(
  'billingClients',
  '/billing-clients',
);

export const useBillingProfileQuery = createQueryHook('billingProfile', () => ({
  url: '/billing-profile',
}));
