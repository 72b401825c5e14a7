import { createDaySplitter, toSpan } from '../../../rules/daySpans.js';
import { isClaimVoided, readVisitLogs } from './voidedVisits.js';

/**
 * Returns null unless the shift is billed. Otherwise it returns the `shift`, its
 * billed `lines`, `isVoided`, and its current `days`: none if voided or cancelled.
 */
export async function findBilledVisit(context, shiftId) {
  const { orgStore, organization } = context;
  const lines = await orgStore.billingLines.findAll({
    where: { shiftId },
    sort: 'dayIndex',
  });
  if (lines.length === 0) {
    return null;
  }
  const shift = await orgStore.shifts.get(shiftId, {
    fields: ['clientId', 'serviceDate', 'effectiveStart', 'effectiveEnd'],
  });
  const logs = await readVisitLogs(context, shift);
  const isVoided = isClaimVoided(logs, lines[0].createdAt);
  const splitByDay = createDaySplitter(organization.timezone);
  const days = isVoided
    ? []
    : splitByDay(toSpan(shift.effectiveStart, shift.effectiveEnd));
  return { shift, lines, isVoided, days };
}
