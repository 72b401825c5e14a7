import {
  createMutationHook,
  createPagedQueryHook,
  createQueryHook,
} from './createHooks';

const TIMELINE_PAGE_SIZE = 8;

export const useCareTeamQuery = createQueryHook('careTeam', clientId => ({
  url: `/clients/${clientId}/care-team`,
}));

export const useTimelinePages = createPagedQueryHook(
  'clientTimeline',
  clientId => ({
    url: `/clients/${clientId}/timeline`,
    params: { limit: TIMELINE_PAGE_SIZE },
  }),
  { isSaved: true },
);

export const useTrendsQuery = createQueryHook(
  'clientTrends',
  ({ clientId, ...params }) => ({ url: `/clients/${clientId}/trends`, params }),
  { isSaved: true },
);

// An item is a goal, a behavior or a deadline rule, under its `path`.

export const useCreateItem = createMutationHook(
  'createItem',
  ({ path, ...data }) => ({ method: 'POST', url: path, data }),
);

export const useUpdateItem = createMutationHook(
  'updateItem',
  ({ path, id, ...data }) => ({ method: 'PATCH', url: `${path}/${id}`, data }),
);
