// `toRequest(argument)` returns an axios config. `options` are `isSaved`, to
// keep a read for offline use, and `isPublic`, for a route that needs no token.
import { useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';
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

// Set on the whole API, `refetchOnFocus` would evict the reads of closed screens.
const subscriptionOptions = { selectFromResult, refetchOnFocus: true };

/**
 * Creates `useQuery(argument, { skip })`, which returns `{ data, error, refetch }`.
 * `data` outlives a failed refetch, unless the server has said that the record is
 * gone or not permitted.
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
      ...subscriptionOptions,
    });
    const data = isWithdrawn(error) ? undefined : currentData;
    useHomeCacheEntry({ endpointName: name, arg: argument }, data);
    return { data, error, refetch };
  };
}

/**
 * A thunk that fetches the page after the first `pageCount`, unless another call
 * has. RTK Query ignores a page request while the list has a running one.
 */
const fetchPageAfter =
  (endpoint, argument, pageCount) => async (dispatch, getState) => {
    const getRunningQuery = () =>
      dispatch(api.util.getRunningQueryThunk(endpoint.name, argument));
    while (getRunningQuery()) {
      await getRunningQuery();
    }
    const { data, hasNextPage } = endpoint.select(argument)(getState());
    if (hasNextPage && data.pages.length === pageCount) {
      await dispatch(
        endpoint.initiate(argument, { direction: 'forward', subscribe: false }),
      );
    }
  };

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
    const dispatch = useDispatch();
    const { currentData, error, refetch, hasNextPage } =
      endpoint.useInfiniteQuery(argument, {
        ...queryOptions,
        ...subscriptionOptions,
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
    const loadMore = () =>
      hasNextPage &&
      dispatch(fetchPageAfter(endpoint, argument, currentData.pages.length));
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
