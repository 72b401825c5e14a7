import groupBy from 'lodash/groupBy.js';
import { ConflictError } from '../../http/errors.js';
import { requireOwnShift } from './clockEvents.js';

/** Returns `shifts`, each with its `activities` in time order. */
export async function attachActivities({ orgStore }, shifts) {
  const activities = await orgStore.shiftActivities.findAll({
    where: { shiftId: { in: shifts.map(shift => shift.id) } },
    fields: ['shiftId', 'at', 'type', 'note'],
    sort: 'at',
  });
  const activitiesByShiftId = groupBy(activities, 'shiftId');
  return shifts.map(shift => ({
    ...shift,
    activities: activitiesByShiftId[shift.id] ?? [],
  }));
}

export async function presentShift(context, shift) {
  const [presented] = await attachActivities(context, [shift]);
  return presented;
}

export async function addActivity(context) {
  const { orgStore, record: shift, body, now } = context;
  requireOwnShift(context, shift);
  const shiftId = shift.id;
  const repeated =
    body.id && (await orgStore.shiftActivities.find({ id: body.id, shiftId }));
  if (repeated) {
    return repeated;
  }
  if (shift.logStatus === 'approved') {
    throw new ConflictError('shift_documented');
  }
  return orgStore.shiftActivities.insert({ at: now, ...body, shiftId });
}
