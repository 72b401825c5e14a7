// `toRequest(argument)` returns an axios config. `options` are `isSaved`, to
// keep a read for offline use, and `isPublic`, for a route that needs no token.
import { useCallback, useMemo } from 'react';
import { api, isWithdrawn, SERVER_DATA } from './api.js';
import { useHomeCacheEntry } from './homeCache.js';

function injectEndpoint(name, define) {
  const endpoints = build => ({ [name]: define(build) });
  return api.injectEndpoints({ endpoints }).endpoints[name];
}

// Without the request's status, a refetch that changes nothing renders nothing.
const selectFromResult = ({ currentData, error, hasNextPage }) => ({
  currentData,
  error,
  hasNextPage,
});

/**
 * Creates `useQuery(argument, { skip, pollingInterval })`, which returns
 * `{ data, error, refetch }`. `data` outlives a failed refetch, unless the server
 * has said that the record is gone or not permitted.
 */
export function createQueryHook(name, toRequest, options) {
  const endpoint = injectEndpoint(name, build =>
    build.query({
      query: toRequest,
      extraOptions: options,
      providesTags: [SERVER_DATA],
    }),
  );
  return function useQuery(argument, queryOptions) {
    const { currentData, error, refetch } = endpoint.useQuery(argument, {
      ...queryOptions,
      selectFromResult,
    });
    const data = isWithdrawn(error) ? undefined : currentData;
    useHomeCacheEntry({ endpointName: name, arg: argument }, data);
    return { data, error, refetch };
  };
}

/** Like `createQueryHook`, for a list. `data.items` grows with `loadMore()`. */
export function createPagedQueryHook(name, toRequest, options) {
  const endpoint = injectEndpoint(name, build =>
    build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page.nextCursor,
      },
      query({ queryArg, pageParam }) {
        const { params, ...request } = toRequest(queryArg);
        return {
          ...request,
          params: { ...params, cursor: pageParam || undefined },
        };
      },
      extraOptions: options,
      providesTags: [SERVER_DATA],
    }),
  );
  return function usePagedQuery(argument, queryOptions) {
    const { currentData, error, refetch, hasNextPage, fetchNextPage } =
      endpoint.useInfiniteQuery(argument, {
        ...queryOptions,
        selectFromResult,
      });
    useHomeCacheEntry(
      { endpointName: name, arg: argument },
      isWithdrawn(error) ? undefined : currentData,
    );
    const data = useMemo(
      () =>
        currentData && {
          ...currentData.pages[0],
          items: currentData.pages.flatMap(page => page.items),
        },
      [currentData],
    );
    // RTK Query ignores `fetchNextPage` while a request for the list is running.
    const loadMore = () => hasNextPage && fetchNextPage();
    const refetchPages = useCallback(
      () => refetch({ refetchCachedPages: true }),
      [refetch],
    );
    return {
      data,
      error,
      refetch: refetchPages,
      hasMore: hasNextPage,
      loadMore,
    };
  };
}

/**
 * Creates a hook that returns `send(argument)`, which resolves to the reply or
 * rejects with `{ status, code, message, fields }`. `toRequest` must give a
 * `method`. `isReadOnly` skips refreshing the screen's data afterwards.
 */
export function createMutationHook(name, toRequest, options = {}) {
  const endpoint = injectEndpoint(name, build =>
    build.mutation({
      query: toRequest,
      extraOptions: options,
      invalidatesTags:
        options.isReadOnly || options.isPublic ? [] : [SERVER_DATA],
    }),
  );
  return function useMutation() {
    const [trigger] = endpoint.useMutation({ selectFromResult: () => ({}) });
    return useCallback(argument => trigger(argument).unwrap(), [trigger]);
  };
}
