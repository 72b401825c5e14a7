export const AGGREGATOR_ERROR = 'The aggregator is down for maintenance (503).';
export const AGGREGATOR_REFUSAL = 'The Medicaid ID is not on file.';

/** An aggregator whose `mode` is `accept`, `error` or `refuse`. */
export function createAggregatorStandIn() {
  return {
    mode: 'accept',
    receivedVisits: [],

    async sendVisit(visit) {
      this.receivedVisits.push(visit);
      if (this.mode === 'error') {
        throw new Error(AGGREGATOR_ERROR);
      }
      return this.mode === 'accept'
        ? { accepted: true, message: 'Visit accepted.' }
        : { accepted: false, message: AGGREGATOR_REFUSAL };
    },
  };
}
