// Also runs in Node, for the sync simulation, so imports carry their extension.
import { utf8toString } from '@exodus/bytes/utf8.js';
import axios, { AxiosError } from 'axios';

const TIMEOUT_MS = 20000;

/** `status` is 0 if Kithline didn't answer. `body` is its error reply. */
export class ApiError extends Error {
  constructor(status, body) {
    super(body.message ?? body.code);
    Object.assign(this, body, { status });
  }
}

const readErrorBody = ({ data, config }) =>
  config.responseType === 'arraybuffer'
    ? JSON.parse(utf8toString(new Uint8Array(data)))
    : data;

/**
 * Creates the app's HTTP client. `credentials` is
 * `{ getTokens, saveTokens, onExpired }` for one user's session.
 */
export function createHttpClient({
  credentials,
  getServerUrl,
  getLanguage,
  onReachability,
  onForbidden,
  getNow = () => new Date().toISOString(),
}) {
  let pendingRefresh = null;

  async function sendOnce(config, accessToken) {
    const response = await axios({
      baseURL: getServerUrl(),
      timeout: TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      validateStatus: null,
      ...config,
      headers: {
        'Accept-Language': getLanguage(),
        'X-Device-Time': getNow(),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...config.headers,
      },
    }).catch(error => {
      if (axios.isCancel(error)) {
        throw new ApiError(0, { code: 'cancelled' });
      }
      return { headers: {}, isTimeout: error.code === AxiosError.ETIMEDOUT };
    });
    // A captive portal or a proxy also answers, but without this header.
    const isReachable = Boolean(response.headers['x-kithline']);
    onReachability(isReachable);
    if (!isReachable) {
      throw new ApiError(0, {
        code: 'unreachable',
        isTimeout: response.isTimeout,
      });
    }
    if (response.status === 403) {
      onForbidden();
    }
    if (response.status >= 400) {
      throw new ApiError(response.status, readErrorBody(response));
    }
    return response;
  }

  async function refreshTokens(rejectedAccessToken) {
    const { accessToken, refreshToken } = await credentials.getTokens();
    if (accessToken !== rejectedAccessToken) {
      return;
    }
    try {
      const { data: tokens } = await sendOnce({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
      });
      // A sign-in may have replaced the session while the reply was on its way.
      if ((await credentials.getTokens()).refreshToken === refreshToken) {
        await credentials.saveTokens(tokens);
      }
    } catch (error) {
      if (error.status === 401) {
        await credentials.onExpired(refreshToken);
      }
      throw error;
    }
  }

  async function sendAuthorized(config) {
    const { accessToken } = await credentials.getTokens();
    try {
      return await sendOnce(config, accessToken);
    } catch (error) {
      if (error.code !== 'unauthorized') {
        throw error;
      }
    }
    pendingRefresh ??= refreshTokens(accessToken).finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
    return sendOnce(config, (await credentials.getTokens()).accessToken);
  }

  /** `request` takes an axios config, and rejects with an `ApiError`. */
  return { request: credentials ? sendAuthorized : sendOnce };
}
