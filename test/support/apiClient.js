import mapValues from 'lodash/mapValues.js';

function encodeBody(body) {
  if (body === undefined || body instanceof FormData) {
    return { body };
  }
  return {
    body: JSON.stringify(body),
    headers: { 'content-type': 'application/json' },
  };
}

async function decodeBody(response) {
  return response.headers.get('content-type')?.startsWith('application/json')
    ? JSON.parse(await response.text())
    : Buffer.from(await response.arrayBuffer());
}

/**
 * Returns an HTTP client that sends `session.accessToken`, and carries the
 * fields of `session.user`. `get(path, query)` and `post(path, body, headers)`
 * and its kin resolve to `{ status, body, headers }`. The same methods under
 * `ok` resolve to the body, and throw unless the status is 2xx.
 */
export function createApiClient(serverUrl, session = {}) {
  async function sendRequest(method, path, payload, extraHeaders) {
    const { body, headers } = encodeBody(payload);
    const response = await fetch(serverUrl + path, {
      method,
      body,
      headers: {
        ...(session.accessToken && {
          authorization: `Bearer ${session.accessToken}`,
        }),
        ...headers,
        ...extraHeaders,
      },
    });
    const { status } = response;
    return {
      status,
      headers: response.headers,
      body: await decodeBody(response),
    };
  }

  const methods = {
    get: (path, query, headers) =>
      sendRequest(
        'GET',
        query ? `${path}?${new URLSearchParams(query)}` : path,
        undefined,
        headers,
      ),
    post: (...args) => sendRequest('POST', ...args),
    put: (...args) => sendRequest('PUT', ...args),
    patch: (...args) => sendRequest('PATCH', ...args),
    delete: (...args) => sendRequest('DELETE', ...args),
  };
  const ok = mapValues(methods, (send, name) => async (path, ...args) => {
    const { status, body } = await send(path, ...args);
    if (status >= 300) {
      throw new Error(
        `${name} ${path} returned ${status}: ${JSON.stringify(body)}`,
      );
    }
    return body;
  });

  return {
    ...session.user,
    ...methods,
    ok,
    session,
    /** Renews the tokens, as is needed after moving the server's clock forward. */
    async refreshTokens() {
      const { refreshToken } = session;
      Object.assign(session, await ok.post('/auth/refresh', { refreshToken }));
    },
  };
}
