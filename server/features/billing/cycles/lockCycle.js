import pick from 'lodash/pick.js';
import { ConflictError } from '../../../http/errors.js';
import { appendHistory } from '../../review/transitions.js';
import { acquireBillingLock, loadLockedDates } from '../lockedPeriods.js';
import { summarizeOpenCycle } from './assessCycle.js';

const emptyTotals = {
  totalUnits: 0,
  totalCents: 0,
  visitCount: 0,
  heldCount: 0,
};

export function requireCycleStatus(cycle, status) {
  if (cycle.status !== status) {
    throw new ConflictError('wrong_status');
  }
}

/** Writes `changes` to the request's cycle, and adds `entry` to its history. */
export const updateCycle = (context, changes, entry) =>
  context.store.billingCycles.update(context.record.id, {
    ...changes,
    history: appendHistory(context, context.record, entry),
  });

const toLineRows = (cycle, { visit, lines }) =>
  lines.map((line, dayIndex) => ({
    cycleId: cycle.id,
    dayIndex,
    visitDate: visit.serviceDate,
    ...line,
  }));

/** Bills the ready visits, and carries the held ones. */
export async function lockCycle(context) {
  const { store, record: cycle } = context;
  requireCycleStatus(cycle, 'open');
  await acquireBillingLock(context);
  const heldVisits = [];
  const summary = await summarizeOpenCycle(context, cycle, assessments => {
    const lineRows = [];
    for (const assessment of assessments) {
      if (assessment.isHeld) {
        heldVisits.push(pick(assessment.visit, 'id', 'serviceDate'));
      } else {
        lineRows.push(...toLineRows(cycle, assessment));
      }
    }
    return store.billingLines.insertMany(lineRows);
  });
  await store.carriedVisits.removeWhere({
    serviceDate: { lte: cycle.periodEnd },
  });
  await store.carriedVisits.insertMany(heldVisits);
  return updateCycle(
    context,
    { ...pick(summary, Object.keys(emptyTotals)), status: 'locked' },
    { action: 'lock' },
  );
}

/** Undoes `lockCycle`. The visits that were carried in are carried again. */
export async function unlockCycle(context) {
  const { store, record: cycle, body } = context;
  requireCycleStatus(cycle, 'locked');
  await acquireBillingLock(context);
  const openCycle = await updateCycle(
    context,
    { ...emptyTotals, status: 'open' },
    { action: 'unlock', reason: body.reason },
  );
  const isLocked = await loadLockedDates(context);
  const outsideLines = await store.billingLines.findAll({
    where: {
      cycleId: cycle.id,
      dayIndex: 0,
      or: [
        { visitDate: { lt: cycle.periodStart } },
        { visitDate: { gt: cycle.periodEnd } },
      ],
    },
    fields: ['shiftId', 'visitDate'],
  });
  await store.carriedVisits.removeWhere({
    serviceDate: { gte: cycle.periodStart, lte: cycle.periodEnd },
  });
  await store.carriedVisits.insertMany(
    outsideLines
      .filter(line => isLocked(line.visitDate))
      .map(line => ({ id: line.shiftId, serviceDate: line.visitDate })),
  );
  await store.billingAdjustments.removeWhere({ cycleId: cycle.id });
  await store.billingLines.removeWhere({ cycleId: cycle.id });
  return openCycle;
}
