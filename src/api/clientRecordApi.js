import { createPagedQueryHook, createQueryHook } from './createHooks';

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
