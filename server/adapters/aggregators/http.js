const TIMEOUT_MS = 30000;
const MAX_QUOTED_LENGTH = 300;
const CONNECT_ERROR_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN'];

/**
 * A call that the aggregator didn't judge. `code` says why. `isUndelivered` is
 * true only if the aggregator certainly stored nothing.
 */
export class AggregatorError extends Error {
  constructor(code, message, { isUndelivered = false } = {}) {
    super(message);
    this.code = code;
    this.isUndelivered = isUndelivered;
  }
}

/** An entry of `aggregatorHosts` is a host, which implies HTTPS, or an origin. */
export function isAllowedAddress({ aggregatorHosts }, baseUrl) {
  const { origin } = new URL(baseUrl);
  return aggregatorHosts.some(entry =>
    [entry, `https://${entry}`].some(each => each.toLowerCase() === origin),
  );
}

function getFailureCode(status) {
  if (status >= 500) {
    return 'outage';
  }
  if (status === 429) {
    return 'rate_limit';
  }
  return [401, 403].includes(status) ? 'credentials' : 'bad_reply';
}

function toNetworkError(error) {
  if (error.name === 'TimeoutError') {
    return new AggregatorError('timeout', 'The request timed out.');
  }
  const code = error.cause?.code ?? error.name;
  return new AggregatorError('unreachable', `Connection failed: ${code}`, {
    isUndelivered: CONNECT_ERROR_CODES.includes(code),
  });
}

function parseObject(text) {
  try {
    const value = JSON.parse(text);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

/**
 * Returns `requestJson(path, init)`, which resolves to `{ isRefusal, body }` for
 * a JSON reply whose status is 2xx or one of `init.refusalStatuses`. It calls
 * only an address that the operator allows, and follows no redirect.
 */
export const createRequester = (settings, baseUrl) =>
  async function requestJson(path, { refusalStatuses = [], ...init }) {
    if (!isAllowedAddress(settings, baseUrl)) {
      throw new AggregatorError(
        'host_not_allowed',
        `${baseUrl} is not listed in AGGREGATOR_HOSTS.`,
        { isUndelivered: true },
      );
    }
    let response, text;
    try {
      response = await fetch(new URL(path, baseUrl), {
        ...init,
        redirect: 'manual',
        signal: AbortSignal.timeout(settings.aggregatorTimeoutMs ?? TIMEOUT_MS),
      });
      text = await response.text();
    } catch (error) {
      throw toNetworkError(error);
    }
    const { ok, status } = response;
    const isRefusal = refusalStatuses.includes(status);
    const body = (ok || isRefusal) && parseObject(text);
    if (!body) {
      throw new AggregatorError(
        getFailureCode(status),
        `HTTP ${status} ${text.slice(0, MAX_QUOTED_LENGTH)}`.trim(),
        { isUndelivered: !ok && (status < 500 || status === 503) },
      );
    }
    return { isRefusal, body };
  };
