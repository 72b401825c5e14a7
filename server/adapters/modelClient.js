// A client for the chat API that llama.cpp, Ollama and vLLM share.
import { setTimeout as sleep } from 'node:timers/promises';
import axios from 'axios';

const MAX_REPLY_BYTES = 2 ** 20;
const BUSY_STATUSES = [429, 503];
const MAX_RETRY_DELAY_MS = 10000;
const CONTEXT_OVERFLOW = /context[ _](size|length|window)/i;

/** `code` is `unreachable`, `timeout`, `busy`, `refused`, `overflow`, `cut_off` or `invalid_reply`. */
export class ModelError extends Error {
  constructor(code) {
    super(`Model request failed: ${code}`);
    this.code = code;
  }
}

/** `aiUrl` is the API's root. All three servers have it at `/v1`. */
function getCompletionsUrl(aiUrl) {
  const url = new URL(aiUrl);
  url.pathname = `${url.pathname.replace(/\/+$/, '') || '/v1'}/chat/completions`;
  return url.href;
}

function readContent({ status, data }) {
  if (BUSY_STATUSES.includes(status)) {
    throw new ModelError('busy');
  }
  if (status !== 200) {
    const isOverflow = CONTEXT_OVERFLOW.test(JSON.stringify(data));
    throw new ModelError(isOverflow ? 'overflow' : 'refused');
  }
  const choice = data?.choices?.[0];
  if (choice?.finish_reason === 'length') {
    throw new ModelError('cut_off');
  }
  if (typeof choice?.message?.content !== 'string') {
    throw new ModelError('invalid_reply');
  }
  return choice.message.content;
}

/** Returns the `model` part, or null if `aiUrl` isn't set. */
export function createModelClient(
  { aiUrl, aiModel, aiKey },
  { defaultTimeoutMs = 180000, retryDelaysMs = [1000, 3000] } = {},
) {
  if (!aiUrl) {
    return null;
  }
  const url = getCompletionsUrl(aiUrl);
  // Health data goes to `aiUrl` alone: never through a proxy or a redirect.
  const http = axios.create({
    proxy: false,
    maxRedirects: 0,
    maxContentLength: MAX_REPLY_BYTES,
    validateStatus: null,
    headers: aiKey ? { Authorization: `Bearer ${aiKey}` } : {},
  });

  async function postOnce(body, { signal, timeoutMs = defaultTimeoutMs }) {
    const timeout = AbortSignal.timeout(timeoutMs);
    try {
      return await http.post(url, body, {
        signal: AbortSignal.any([signal, timeout]),
      });
    } catch {
      signal.throwIfAborted();
      throw new ModelError(timeout.aborted ? 'timeout' : 'unreachable');
    }
  }

  async function postWithRetries(body, options) {
    for (const defaultDelayMs of retryDelaysMs) {
      const response = await postOnce(body, options);
      if (!BUSY_STATUSES.includes(response.status)) {
        return response;
      }
      const delayMs = response.headers['retry-after'] * 1000 || defaultDelayMs;
      if (delayMs > MAX_RETRY_DELAY_MS) {
        return response;
      }
      await sleep(delayMs);
    }
    return postOnce(body, options);
  }

  return {
    name: aiModel,

    /**
     * Resolves to the text of the reply, which should be JSON that fits `schema`.
     * `options` are `{ signal, timeoutMs? }`. Rejects with a `ModelError`, or with
     * the signal's reason.
     */
    async complete({ messages, schemaName, schema, maxTokens, ...options }) {
      const body = {
        model: aiModel,
        messages,
        temperature: 0.2,
        max_tokens: maxTokens,
        response_format: {
          type: 'json_schema',
          json_schema: { name: schemaName, schema, strict: true },
        },
      };
      return readContent(await postWithRetries(body, options));
    },
  };
}
