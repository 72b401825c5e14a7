import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { createHhaExchangeClient } from './hhaExchangeClient.js';
import { createRequester } from './http.js';
import { createSandataClient } from './sandataClient.js';

const MAX_CACHED_CLIENTS = 1000;

const clientFactories = {
  sandata: createSandataClient,
  hhaexchange: createHhaExchangeClient,
};

/**
 * A client's methods each make one call, and reject with an `AggregatorError` if
 * the aggregator gave no judgement. `type` is `staff`, `client` or `visit`, and
 * `records` are as `features/evv/loadVisits.js` builds them.
 *
 * @typedef {object} AggregatorClient
 * @property {string[]} personTypes The types to send before a visit, in order.
 * @property {() => Promise<void>} testConnection
 * @property {(type, records, sequenceId) => Promise<Outcome[]>} sendRecords
 *   Sends as many of `records` as one call can carry, and reports on those.
 * @property {(type, records, receipt) => Promise<Outcome[]>} readResults
 *
 * @typedef {object} Outcome
 * @property {string} id The record's id.
 * @property {'pending'|'accepted'|'rejected'|'error'} result
 * @property {string} [receipt] With `pending`, what to pass to `readResults`.
 * @property {string} [message] The aggregator's own words.
 * @property {string} [cause] With `error`, a code as in `AggregatorError`.
 * @property {boolean} [mayExist] With `error`, whether the record may be stored.
 * @property {object} [remoteState] With `accepted`, what an amendment will need.
 */

/** The `aggregator` part. `connect(account)` returns null if there is no account. */
export function createAggregatorGateway(settings) {
  // A client holds its account's access token and rate limit.
  const clients = new LRUCache({
    max: MAX_CACHED_CLIENTS,
    memoMethod: (key, staleClient, { context: account }) =>
      clientFactories[account.kind](
        account,
        createRequester(settings, account.baseUrl),
      ),
  });
  const toCacheKey = account =>
    createHash('sha256').update(JSON.stringify(account)).digest('hex');

  return {
    connect: account =>
      account && clients.memo(toCacheKey(account), { context: account }),
  };
}
