import { once } from 'node:events';
import http from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';

/** Each gets `forwardRequest()`, and returns the reply, or null to hang up. */
export const faults = {
  none: forwardRequest => forwardRequest(),
  dropRequest: () => null,
  loseReply: forwardRequest => forwardRequest().then(() => null),
  async repeatRequest(forwardRequest) {
    const [, reply] = await Promise.all([forwardRequest(), forwardRequest()]);
    return reply;
  },
  captivePortal: () => ({
    status: 200,
    headers: {},
    body: '<h1>Guest Wi-Fi</h1>',
  }),
  serverError: () => ({
    status: 503,
    headers: { 'x-kithline': '1' },
    body: '{"code":"unavailable"}',
  }),
};

/**
 * The network between a device and `serverUrl`. Set `chooseFault(request)` to
 * return one of `faults`. `requestUrls` lists every request that arrived.
 */
export async function startFaultyProxy(serverUrl) {
  const proxy = { requestUrls: [], chooseFault: () => faults.none };

  async function forwardRequest({ method, url, headers }, body) {
    const upstream = http
      .request(serverUrl + url, { method, headers })
      .end(body);
    const [reply] = await once(upstream, 'response');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: await readBuffer(reply),
    };
  }

  async function getReply(request) {
    const body = await readBuffer(request);
    proxy.requestUrls.push(request.url);
    return proxy.chooseFault(request)(() => forwardRequest(request, body));
  }

  const server = http.createServer(async (request, response) => {
    const reply = await getReply(request).catch(() => null);
    if (reply) {
      response.writeHead(reply.status, reply.headers).end(reply.body);
    } else {
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    setFault(fault) {
      proxy.chooseFault = () => fault;
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  });
}
