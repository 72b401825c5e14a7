import { createApi } from '@reduxjs/toolkit/query/react';
import noop from 'lodash/noop.js';
import { toastAdded } from '../store/toastSlice.js';
import { describeError } from '../utils/describeError.js';

// Every read has this one tag, so any write refreshes what is on screen.
export const SERVER_DATA = 'ServerData';

/** Tells whether `error` says that a record is gone or not permitted. */
export const isWithdrawn = error => [403, 404].includes(error?.status);

/** Later pages and searches aren't saved for offline use. */
function getSavedReadKey({ url, params = {} }, { isSaved }) {
  const isSavable = isSaved && !params.cursor && !params.q;
  return isSavable ? `${url}${JSON.stringify(params)}` : null;
}

async function readWithFallback(services, config, savedReadKey) {
  const { http, outbox, savedReads } = services.workspace;
  // Tells `overlayRecords` which outbox items this reply already reflects.
  const deliveryMark = outbox.getDeliveryCount();
  const saveReply = savedReadKey ? savedReads.startRequest(savedReadKey) : noop;
  try {
    const { data } = await http.request(config);
    const result = { ...data, deliveryMark };
    saveReply(result);
    return result;
  } catch (error) {
    if (error.status >= 500 || error.status === 403) {
      const message = describeError(error, services.i18n.t);
      services.store.dispatch(toastAdded({ tone: 'bad', message }));
    }
    if (isWithdrawn(error)) {
      await saveReply(null);
    }
    const savedResult = savedReadKey && (await savedReads.read(savedReadKey));
    if (!savedResult) {
      throw error;
    }
    return savedResult;
  }
}

async function sendRequest(services, config, options) {
  const { workspace, publicHttp, store } = services;
  if (options.isPublic || config.method) {
    const http = options.isPublic ? publicHttp : workspace.http;
    return (await http.request({ data: config.method && {}, ...config })).data;
  }
  const savedReadKey = getSavedReadKey(config, options);
  const isOffline = !store.getState().connection.isOnline;
  const savedResult =
    isOffline &&
    savedReadKey &&
    (await workspace.savedReads.read(savedReadKey));
  return savedResult || readWithFallback(services, config, savedReadKey);
}

async function baseQuery(config, { extra: services }, options = {}) {
  try {
    return { data: await sendRequest(services, config, options) };
  } catch (error) {
    return { error: { ...error, message: error.message } };
  }
}

export const api = createApi({
  baseQuery,
  tagTypes: [SERVER_DATA],
  refetchOnMountOrArgChange: true,
  keepUnusedDataFor: 600,
  endpoints: () => ({}),
});

export const invalidateServerData = () =>
  api.util.invalidateTags([SERVER_DATA]);

async function waitUntilNoReadRuns(dispatch) {
  const getRunningReads = () => dispatch(api.util.getRunningQueriesThunk());
  while (getRunningReads().length > 0) {
    await Promise.all(getRunningReads());
  }
}

/** A thunk that resolves once no read is running, or after `timeoutMs`. */
export const waitForReads = timeoutMs => dispatch =>
  Promise.race([
    waitUntilNoReadRuns(dispatch),
    new Promise(resolve => setTimeout(resolve, timeoutMs)),
  ]);

/** Unlike `invalidateServerData`, it keeps the cached reads of closed screens. */
export const refetchMountedReads = () => api.internalActions.onFocus();
