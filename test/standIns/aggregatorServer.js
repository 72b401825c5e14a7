import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

export const TEST_USERNAME = 'kithline-test';
export const TEST_SECRET = 'test-secret-ñ';

function sendFault(response, { status, headers, text = '' }) {
  if (status) {
    response.writeHead(status, headers).end(text);
  }
}

/**
 * Serves `handleRequest({ method, path, query, headers, body })`, which returns
 * `[status, json]`, on loopback. `requests` lists what arrived.
 *
 * `findFault(request)` may return `{ status, text, headers, isProcessed }` to
 * replace a reply. With no `status`, no reply is ever sent. With `isProcessed`,
 * the request takes effect first.
 */
export async function startAggregatorServer(handleRequest) {
  const standIn = { requests: [], findFault: () => null };
  const server = createServer(async (message, response) => {
    const { method, headers } = message;
    const { pathname, searchParams } = new URL(message.url, standIn.url);
    const text = await readText(message);
    const isJson = headers['content-type'] === 'application/json';
    const request = {
      method,
      headers,
      path: pathname,
      query: Object.fromEntries(searchParams),
      body:
        isJson && text
          ? JSON.parse(text)
          : Object.fromEntries(new URLSearchParams(text)),
    };
    standIn.requests.push(request);
    const fault = standIn.findFault(request);
    if (fault) {
      if (fault.isProcessed) {
        handleRequest(request);
      }
      sendFault(response, fault);
      return;
    }
    const [status, json] = handleRequest(request);
    request.status = status;
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(standIn, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  });
}

export const describeIssues = ({ error }) =>
  error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`)[0];
