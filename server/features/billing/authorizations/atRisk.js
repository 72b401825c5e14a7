// Pricing every unbilled visit is slow. More used units never take an
// authorization out of risk, so most are decided by a lower and an upper bound.
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import { needsAttention } from '../../../../rules/billing/authorizations.js';
import { DEFAULT_UNIT, getMaxUnits } from '../../../../rules/billing/units.js';
import { excludeDischarged } from '../../clients/queries.js';
import { sumSelectedVisits } from '../unbilledVisits.js';
import {
  createClientFilter,
  createUsageReader,
  loadBilledUnits,
  recordUnbilledVisits,
} from './usage.js';

const usageFields = [
  'clientId',
  'serviceId',
  'payerId',
  'startDate',
  'endDate',
  'units',
];

const getVisitKey = ({ clientId, serviceId }) => clientId + serviceId;
const getTermsKey = ({ payerId, serviceId }) => payerId + serviceId;

/** Returns `getMaxUnbilledUnits(authorization)`, an upper bound from the database's sums. */
async function loadUnbilledBounds(context, { selection, setup }, filter) {
  const sums = groupBy(
    await sumSelectedVisits(context, selection, filter),
    getVisitKey,
  );
  const terms = keyBy(setup.serviceTerms, getTermsKey);
  return function getMaxUnbilledUnits(authorization) {
    const unit = terms[getTermsKey(authorization)]?.unit ?? DEFAULT_UNIT;
    return sumBy(sums[getVisitKey(authorization)], row =>
      getMaxUnits(row, unit),
    );
  };
}

/** Returns the ids of the caller's current authorizations that are about to run out or expire. */
export async function findAtRiskIds(context, filter) {
  const { store, orgStore, today } = context;
  const current = await store.authorizations.findAll({
    where: { ...filter, startDate: { lte: today }, endDate: { gte: today } },
    fields: usageFields,
  });
  const authorizations = await excludeDischarged(orgStore, current);
  if (authorizations.length === 0) {
    return [];
  }
  const billed = await loadBilledUnits(context, authorizations);
  const getUsage = createUsageReader(context, billed.setup);
  const isAtRisk = (authorization, addedUnits = 0) =>
    needsAttention(
      getUsage(
        authorization,
        billed.ledger.getUsedUnits(authorization.id) + addedUnits,
      ),
    );
  const getMaxUnbilledUnits = await loadUnbilledBounds(
    context,
    billed,
    createClientFilter(authorizations),
  );
  const candidates = authorizations.filter(each =>
    isAtRisk(each, getMaxUnbilledUnits(each)),
  );
  const undecided = candidates.filter(each => !isAtRisk(each));
  if (undecided.length > 0) {
    await recordUnbilledVisits(context, billed, undecided);
  }
  return candidates.filter(each => isAtRisk(each)).map(({ id }) => id);
}
