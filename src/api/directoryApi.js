// The lists that pickers and many screens share.
import { createQueryHook } from './createHooks';
import { createListHook, createRecordHook } from './createRestHooks';

export const useClientPages = createListHook('clients', '/clients', {
  isSaved: true,
});

export const useClientQuery = createRecordHook('client', '/clients', {
  isSaved: true,
});

export const useStaffPages = createListHook('staff', '/staff', {
  isSaved: true,
});

export const useServicePages = createListHook('services', '/services', {
  isSaved: true,
});

export const useSitePages = createListHook('sites', '/sites', {
  isSaved: true,
});

export const useCaseloadPages = createListHook('caseloads', '/caseloads', {
  isSaved: true,
});

export const useCountersQuery = createQueryHook('counters', names => ({
  url: '/counters',
  params: { names: names.join() },
}));

export const useCounter = (name, options) =>
  useCountersQuery([name], options).data?.[name];
