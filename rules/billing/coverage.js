import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import maxBy from 'lodash/maxBy.js';
import orderBy from 'lodash/orderBy.js';

/**
 * Returns the rate in force on `date` for the largest listed group size that
 * `groupSize` reaches. Each group size has its own series of start dates.
 */
export function findRate(rates, date, groupSize) {
  const candidates = rates.filter(
    rate => rate.startDate <= date && rate.groupSize <= groupSize,
  );
  return orderBy(candidates, ['groupSize', 'startDate']).at(-1) ?? null;
}

export const joinModifiers = (terms, rate) =>
  [...(terms?.modifiers ?? []), rate?.modifier].filter(Boolean).join(' ');

/**
 * Returns `findCoverage({ clientId, serviceId }, date)`, which gives that day's
 * `{ authorization, payer, terms }`, any of them undefined. The payer is that of
 * the authorization for the date; else of the client's latest one for the
 * service; else of their latest one with a payer that pays for the service;
 * else the only payer that does. `isPayerUnknown` is set if several could be.
 */
export function createCoverageFinder({ payers, serviceTerms, authorizations }) {
  const payersById = keyBy(payers, 'id');
  const termsByService = groupBy(serviceTerms, 'serviceId');
  const authorizationsByClient = groupBy(authorizations, 'clientId');

  return function findCoverage({ clientId, serviceId }, date) {
    const offeredTerms = termsByService[serviceId] ?? [];
    const findTerms = payerId =>
      offeredTerms.find(terms => terms.payerId === payerId);
    const ofClient = authorizationsByClient[clientId] ?? [];
    const ofService = ofClient.filter(each => each.serviceId === serviceId);
    const authorization = ofService.find(
      ({ startDate, endDate }) => startDate <= date && date <= endDate,
    );
    const payerSource =
      authorization ??
      maxBy(ofService, 'endDate') ??
      maxBy(
        ofClient.filter(each => findTerms(each.payerId)),
        'endDate',
      ) ??
      (offeredTerms.length === 1 ? offeredTerms[0] : null);
    return {
      authorization,
      payer: payersById[payerSource?.payerId],
      terms: findTerms(payerSource?.payerId),
      isPayerUnknown: !payerSource && offeredTerms.length > 1,
    };
  };
}
