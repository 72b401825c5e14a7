// A `visit` is a result of `findBilledVisit`.
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  changesClaim,
  compareUnits,
  recountLines,
} from '../../../rules/billing/unitChanges.js';
import { isCountedByDate } from '../../../rules/billing/units.js';
import { pickLineKeys } from './adjustments.js';
import { findBilledVisit } from './billedVisits.js';

const createAdjustmentFilter = shift => ({
  shiftId: shift.id,
  cause: { in: ['corrected', 'voided'] },
});

/** Returns the other unreversed visits whose minutes add up with this one's. */
async function readSameDateVisits(context, { shift, lines, days }) {
  if (!isCountedByDate(lines[0])) {
    return [];
  }
  const dates = [
    ...lines.map(line => line.serviceDate),
    ...days.map(day => day.date),
  ];
  const otherLines = await context.orgStore.billingLines.findAll({
    where: {
      ...pick(lines[0], 'clientId', 'serviceId'),
      serviceDate: { in: dates },
      shiftId: { ne: shift.id },
      reversed: false,
    },
    fields: ['shiftId'],
  });
  const visits = [];
  for (const shiftId of uniq(otherLines.map(line => line.shiftId))) {
    visits.push(await findBilledVisit(context, shiftId));
  }
  return visits;
}

/** Builds an adjustment for each authorization, since each has its own claim. */
async function buildAdjustments({ orgStore }, visit, needsRecount) {
  const { shift, lines, days, isVoided } = visit;
  const authorizations = await orgStore.authorizations.findAll({
    where: pick(lines[0], 'clientId', 'serviceId', 'payerId'),
    fields: ['startDate', 'endDate'],
  });
  const resolvedAdjustments = await orgStore.billingAdjustments.findAll({
    where: { ...createAdjustmentFilter(shift), resolvedAt: { ne: null } },
    sort: 'resolvedAt',
  });
  const currentLines = recountLines(lines, days, authorizations);
  const claims = uniqBy(
    [...lines, ...currentLines, ...resolvedAdjustments].map(pickLineKeys),
    'authorizationId',
  );
  return claims.map(claim => {
    const isInClaim = row => row.authorizationId === claim.authorizationId;
    return {
      ...claim,
      cause: isVoided ? 'voided' : 'corrected',
      ...compareUnits({
        billedLines: lines.filter(isInClaim),
        currentLines: currentLines.filter(isInClaim),
        resolvedAdjustments: resolvedAdjustments.filter(isInClaim),
        needsRecount,
      }),
    };
  });
}

async function replaceOpenAdjustments(context, visit, needsRecount) {
  const { billingAdjustments, billingCycles } = context.orgStore;
  const adjustments = await buildAdjustments(context, visit, needsRecount);
  const { status } = await billingCycles.get(visit.lines[0].cycleId, {
    fields: ['status'],
  });
  await billingAdjustments.removeWhere({
    ...createAdjustmentFilter(visit.shift),
    resolvedAt: null,
  });
  // Until export every change is recorded, for `requireUnchanged`.
  await billingAdjustments.insertMany(
    status === 'exported' ? adjustments.filter(changesClaim) : adjustments,
  );
}

/** Replaces the open adjustments to the units of `visit`. Hold the billing lock. */
export async function recordUnitAdjustments(context, visit) {
  const { shift, lines } = visit;
  const otherVisits = await readSameDateVisits(context, visit);
  const hasNoDays = ({ days }) => days.length === 0;
  const wasReversed = lines[0].reversed;
  const reversed =
    hasNoDays(visit) && (wasReversed || otherVisits.every(hasNoDays));
  await context.orgStore.billingLines.updateWhere(
    { shiftId: shift.id },
    { visitDate: shift.serviceDate, reversed },
  );
  const needsRecount = !reversed && otherVisits.length > 0;
  await replaceOpenAdjustments(context, visit, needsRecount);

  // Whether the other visits need a recount depends on `reversed`.
  if (reversed !== wasReversed) {
    for (const other of otherVisits) {
      const reloadedVisit = await findBilledVisit(context, other.shift.id);
      await recordUnitAdjustments(context, reloadedVisit);
    }
  }
}
