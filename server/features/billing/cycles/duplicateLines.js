// A payer denies a second original claim for a client, date and codes. Such a line
// stays out of the 837P, and becomes an adjustment to the claim that has its date.
import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';
import { getClaimLineKey } from '../../../../rules/billing/claims.js';
import { getLineRate } from '../../../../rules/billing/lineRates.js';
import { pickLineKeys } from '../adjustments.js';

const hasUnits = { units: { gt: 0 } };

/** Matches the rows whose `field` has one of its values in `rows`. */
const createValueFilter = (rows, field) => ({
  [field]: { in: uniq(rows.map(row => row[field])) },
});

async function readDateFilter({ billingLines }, where) {
  const groupBy = ['serviceDate'];
  const rows = await billingLines.aggregate({ where, groupBy });
  return createValueFilter(rows, 'serviceDate');
}

/** A reversed line stays claimed until its adjustment is made with the payer. */
async function readClaimedLines(orgStore, where) {
  const lines = await orgStore.billingLines.findAll({ where });
  const openAdjustments = await orgStore.billingAdjustments.findAll({
    where: { ...createValueFilter(lines, 'shiftId'), resolvedAt: null },
    fields: ['shiftId'],
  });
  const openShiftIds = new Set(openAdjustments.map(each => each.shiftId));
  return lines.filter(line => !line.reversed || openShiftIds.has(line.shiftId));
}

/**
 * Returns the lines of the locked `cycle` that repeat a line of an exported one,
 * each with the `claimCycleId` of the cycle that has the claim.
 */
async function findDuplicateLines({ orgStore }, cycle) {
  const exportedCycles = await orgStore.billingCycles.findAll({
    where: { status: 'exported' },
    fields: [],
  });
  const cycleIds = exportedCycles.map(({ id }) => id);
  // Includes CSV-only lines, which the office claims by hand.
  const isExported = { cycleId: { in: cycleIds }, ...hasUnits };
  const isInCycle = { cycleId: cycle.id, claimable: true, ...hasUnits };
  const isOnSharedDate = await readDateFilter(orgStore, {
    ...isExported,
    ...(await readDateFilter(orgStore, isInCycle)),
  });
  const lines = await orgStore.billingLines.findAll({
    where: { ...isInCycle, ...isOnSharedDate },
  });
  const claimedLines = await readClaimedLines(orgStore, {
    ...isExported,
    ...isOnSharedDate,
    ...createValueFilter(lines, 'clientId'),
  });
  const claimedLinesByKey = keyBy(claimedLines, getClaimLineKey);
  return lines.flatMap(line => {
    const claimed = claimedLinesByKey[getClaimLineKey(line)];
    return claimed
      ? { ...line, claimCycleId: claimed.claimCycleId ?? claimed.cycleId }
      : [];
  });
}

/** Hold the billing lock, so that two exports can't both claim a date. */
export async function adjustDuplicateLines(context, cycle) {
  const { billingLines, billingAdjustments } = context.orgStore;
  const lines = await findDuplicateLines(context, cycle);
  await billingLines.updateMany(lines, ['claimCycleId']);
  await billingAdjustments.insertMany(
    lines.map(line => ({
      ...pickLineKeys(line),
      cycleId: line.claimCycleId,
      cause: 'date_claimed',
      billedMinutes: 0,
      billedUnits: 0,
      billedCents: 0,
      currentMinutes: line.minutes,
      currentUnits: line.units,
      currentRate: getLineRate(line),
    })),
  );
}

/** Counts the duplicates of a locked or an exported `cycle`. */
export const countDuplicateLines = async (context, cycle) =>
  cycle.status === 'locked'
    ? (await findDuplicateLines(context, cycle)).length
    : context.orgStore.billingLines.count({
        cycleId: cycle.id,
        claimCycleId: { ne: null },
      });
