import { AggregatorError } from '../../server/adapters/aggregators/http.js';

export const AGGREGATOR_ERROR = 'The aggregator is down for maintenance (503).';
export const AGGREGATOR_REFUSAL = 'The Medicaid ID is not on file.';

/** The address that settings can name while the stand-in answers. */
export const STAND_IN_HOST = 'aggregator.example';

/**
 * An `aggregator` part that answers in process, whether or not an organization
 * has set one up. Its `mode` is `accept`, `error` or `refuse`.
 */
export function createAggregatorStandIn() {
  const standIn = { mode: 'accept', receivedVisits: [], connect: () => client };

  function requireAvailability() {
    if (standIn.mode === 'error') {
      throw new AggregatorError('outage', AGGREGATOR_ERROR, {
        isUndelivered: true,
      });
    }
  }

  const client = {
    personTypes: [],
    testConnection: async () => requireAvailability(),

    async sendRecords(type, visits) {
      requireAvailability();
      standIn.receivedVisits.push(...visits);
      const receipt = standIn.mode;
      return visits.map(({ id }) => ({ id, result: 'pending', receipt }));
    },

    async readResults(type, visits, receipt) {
      const outcome =
        receipt === 'accept'
          ? { result: 'accepted', message: 'Visit accepted.', remoteState: {} }
          : { result: 'rejected', message: AGGREGATOR_REFUSAL };
      return visits.map(({ id }) => ({ id, ...outcome }));
    },
  };
  return standIn;
}
