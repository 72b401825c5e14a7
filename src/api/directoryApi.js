// The lists that pickers and many screens share.
import { createPagedQueryHook, createQueryHook } from './createHooks';

export const useClientPages = createPagedQueryHook(
  'clients',
  params => ({ url: '/clients', params }),
  { isSaved: true },
);

export const useClientQuery = createQueryHook(
  'client',
  id => ({ url: `/clients/${id}` }),
  { isSaved: true },
);

export const useStaffPages = createPagedQueryHook(
  'staff',
  params => ({ url: '/staff', params }),
  { isSaved: true },
);

export const useServicePages = createPagedQueryHook(
  'services',
  params => ({ url: '/services', params }),
  { isSaved: true },
);

export const useSitePages = createPagedQueryHook(
  'sites',
  params => ({ url: '/sites', params }),
  { isSaved: true },
);

export const useCaseloadPages = createPagedQueryHook(
  'caseloads',
  params => ({ url: '/caseloads', params }),
  { isSaved: true },
);

export const useCountersQuery = createQueryHook('counters', names => ({
  url: '/counters',
  params: { names: names.join() },
}));
