import isEqual from 'lodash/isEqual.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  findGroupRate,
  getLineRate,
} from '../../../rules/billing/lineRates.js';
import { pickLineKeys } from './adjustments.js';
import { hasWorkedTime } from './unbilledVisits.js';

const cause = 'group_changed';

const createShiftFilter = shifts => ({
  shiftId: { in: shifts.map(shift => shift.id) },
});

/** The payer has the rate of the line's last resolved adjustment, if there is one. */
const findBilledRate = (line, resolvedAdjustments) =>
  resolvedAdjustments.findLast(
    ({ shiftId, serviceDate }) =>
      shiftId === line.shiftId && serviceDate === line.serviceDate,
  )?.currentRate ?? getLineRate(line);

const findTerms = (line, serviceTerms) =>
  serviceTerms.find(
    ({ payerId, serviceId }) =>
      payerId === line.payerId && serviceId === line.serviceId,
  );

/**
 * Replaces the open rate adjustments of a group, with one for each billed line
 * whose rate differs at the group's present size. Hold the billing lock.
 */
export async function recordGroupAdjustments({ orgStore }, groupId) {
  const { shifts, billingLines, billingAdjustments } = orgStore;
  const members = await shifts.findAll({ where: { groupId }, fields: [] });
  const memberFilter = createShiftFilter(members);
  if ((await billingLines.count(memberFilter)) === 0) {
    return;
  }
  const attendees = await shifts.findAll({
    where: { groupId, ...hasWorkedTime },
    fields: ['clientId'],
  });
  const groupSize = uniqBy(attendees, 'clientId').length;
  const lines = await billingLines.findAll({
    where: {
      ...createShiftFilter(attendees),
      reversed: false,
      amountCents: { gt: 0 },
    },
  });
  const serviceTerms = await orgStore.serviceTerms.findAll();

  const where = { ...memberFilter, cause };
  await billingAdjustments.removeWhere({ ...where, resolvedAt: null });
  const resolvedAdjustments = await billingAdjustments.findAll({
    where,
    fields: ['shiftId', 'serviceDate', 'currentRate'],
    sort: 'resolvedAt',
  });
  const adjustments = lines.map(line => ({
    ...pickLineKeys(line),
    cause,
    billedMinutes: line.minutes,
    billedUnits: line.units,
    billedCents: line.amountCents,
    billedRate: findBilledRate(line, resolvedAdjustments),
    currentMinutes: line.minutes,
    currentUnits: line.units,
    currentRate: findGroupRate(line, findTerms(line, serviceTerms), groupSize),
  }));
  await billingAdjustments.insertMany(
    adjustments.filter(each => !isEqual(each.billedRate, each.currentRate)),
  );
}
