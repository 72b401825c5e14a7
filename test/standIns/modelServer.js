// An HTTP server with the replies and failures of llama.cpp, Ollama and vLLM.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

export const buildRawReply = (content, finishReason = 'stop') => ({
  status: 200,
  body: {
    choices: [
      { message: { role: 'assistant', content }, finish_reason: finishReason },
    ],
  },
});

export const buildReply = value => buildRawReply(JSON.stringify(value));

export const buildError = (status, type, message = type) => ({
  status,
  body: { error: { code: status, type, message } },
});

export const CONTEXT_OVERFLOW = buildError(
  400,
  'exceed_context_size_error',
  'the request exceeds the available context size, try increasing it',
);

/** Leaves the request open until the client gives up. */
export const NO_REPLY = {};

/**
 * `script(...replies)` sets the next replies, and the last one repeats. A reply
 * may be a function of the task's data. `requests` lists those received since.
 */
export async function startModelServer() {
  const requests = [];
  let replies = [];

  const server = createServer(async (request, response) => {
    const body = await readJson(request);
    const data = JSON.parse(body.messages.at(-1).content);
    const entry = { url: request.url, headers: request.headers, body, data };
    requests.push(entry);
    response.on('close', () => {
      entry.isClosed = true;
    });
    const next = replies.length > 1 ? replies.shift() : replies[0];
    const reply = typeof next === 'function' ? next(data) : next;
    if (reply !== NO_REPLY) {
      response.writeHead(reply.status, { 'content-type': 'application/json' });
      response.end(JSON.stringify(reply.body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    requests,
    script(...nextReplies) {
      replies = nextReplies;
      requests.length = 0;
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
