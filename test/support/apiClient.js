// It uses `node:http`, since `fetch` costs a third of a test request's CPU time.
import http from 'node:http';
import mapValues from 'lodash/mapValues.js';

async function encodeBody(payload) {
  if (payload instanceof FormData) {
    const encoded = new Response(payload);
    const bytes = Buffer.from(await encoded.arrayBuffer());
    return { bytes, contentType: encoded.headers.get('content-type') };
  }
  const bytes = Buffer.from(JSON.stringify(payload));
  return { bytes, contentType: 'application/json' };
}

async function decodeBody(response) {
  const bytes = Buffer.concat(await response.toArray());
  return response.headers['content-type']?.startsWith('application/json')
    ? JSON.parse(bytes)
    : bytes;
}

/**
 * Returns an HTTP client that sends `session.accessToken`, and carries the
 * fields of `session.user`. `get(path, query)` and `post(path, body, headers)`
 * and its kin resolve to `{ status, body, headers }`. The same methods under
 * `ok` resolve to the body, and throw unless the status is 2xx.
 */
export function createApiClient(serverUrl, session = {}) {
  async function sendRequest(method, path, payload, extraHeaders) {
    const body = payload === undefined ? null : await encodeBody(payload);
    const headers = {
      ...(session.accessToken && {
        authorization: `Bearer ${session.accessToken}`,
      }),
      ...(body && {
        'content-type': body.contentType,
        'content-length': body.bytes.length,
      }),
      ...extraHeaders,
    };
    const response = await new Promise((resolve, reject) =>
      http
        .request(serverUrl + path, { method, headers }, resolve)
        .on('error', reject)
        .end(body?.bytes),
    );
    return {
      status: response.statusCode,
      headers: new Headers(response.headers),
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

export const listItems = async (user, path) => (await user.ok.get(path)).items;
