import keyBy from 'lodash/keyBy.js';
import { createLedger } from '../../../rules/billing/ledger.js';
import { MAX_SHIFT_MINUTES } from '../../../rules/shiftTimes.js';
import { addDays, MINUTES_PER_DAY } from '../../../rules/time.js';

const MAX_VISIT_DAYS = MAX_SHIFT_MINUTES / MINUTES_PER_DAY;

/** Adjustments give back the units of a visit that was shortened or voided. */
async function addBilledUnits({ orgStore }, authorizations, usageFrom) {
  const ids = authorizations
    .filter(({ endDate }) => endDate >= usageFrom)
    .map(({ id }) => id);
  const sumByAuthorization = async (repository, field) =>
    keyBy(
      await repository.aggregate({
        where: { authorizationId: { in: ids } },
        groupBy: ['authorizationId'],
        sum: [field],
      }),
      'authorizationId',
    );
  const lines = await sumByAuthorization(orgStore.billingLines, 'units');
  const adjustments = await sumByAuthorization(
    orgStore.billingAdjustments,
    'unitChange',
  );
  return authorizations.map(({ id, ...authorization }) => ({
    id,
    ...authorization,
    billedUnits: (lines[id]?.units ?? 0) + (adjustments[id]?.unitChange ?? 0),
  }));
}

/** Reads the lines whose minutes add up with those of the selection's visits. */
const readLinesCountedByDate = ({ orgStore }, { from, to }, clientFilter) =>
  orgStore.billingLines.aggregate({
    where: {
      ...clientFilter,
      serviceDate: { gte: from, lte: addDays(to, MAX_VISIT_DAYS) },
      reversed: false,
      or: [{ unit: 'day' }, { rounding: 'daily_total' }],
    },
    groupBy: [
      'clientId',
      'serviceId',
      'serviceDate',
      'unit',
      'rounding',
      'modifiers',
      'rateCents',
    ],
    sum: ['minutes', 'units'],
  });

/**
 * Returns the `ledger` and its `setup`, for the clients of `clientFilter`. An
 * authorization that ended before `usageFrom` only names a payer: its units aren't summed.
 */
export async function loadLedger(
  context,
  selection,
  { clientFilter = {}, usageFrom = addDays(selection.from, -1) } = {},
) {
  const { orgStore, organization } = context;
  const authorizations = await orgStore.authorizations.findAll({
    where: clientFilter,
    fields: [
      'clientId',
      'payerId',
      'serviceId',
      'startDate',
      'endDate',
      'units',
    ],
    sort: 'endDate',
  });
  const setup = {
    timeZone: organization.timezone,
    payers: await orgStore.payers.findAll(),
    serviceTerms: await orgStore.serviceTerms.findAll(),
    authorizations: await addBilledUnits(context, authorizations, usageFrom),
    billedLines: await readLinesCountedByDate(context, selection, clientFilter),
  };
  return { ledger: createLedger(setup), setup };
}
