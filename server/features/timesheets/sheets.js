// Whatever changes a week's hours locks that week's sheet first, so that the
// change lands wholly before or wholly after a submission.
import { addDays, getWeekStart } from '../../../rules/time.js';

/** After `weekStartDay` changes, one short week keeps sheets from overlapping. */
async function findFreeWeek({ orgStore, organization }, staffId, date) {
  const weekStart = getWeekStart(date, organization.weekStartDay);
  const weekEnd = addDays(weekStart, 6);
  const neighbors = await orgStore.timesheets.findAll({
    where: {
      staffId,
      weekStart: { lte: weekEnd },
      weekEnd: { gte: weekStart },
    },
    fields: ['weekStart', 'weekEnd'],
    sort: 'weekStart',
  });
  const previous = neighbors.findLast(sheet => sheet.weekEnd < date);
  const next = neighbors.find(sheet => sheet.weekStart > date);
  return {
    weekStart: previous ? addDays(previous.weekEnd, 1) : weekStart,
    weekEnd: next ? addDays(next.weekStart, -1) : weekEnd,
  };
}

/** Locks and returns the sheet of `staffId` that covers `date`, creating it if need be. */
export async function lockSheet(context, staffId, date) {
  const { orgStore } = context;
  await orgStore.acquireLock(`timesheets:${staffId}`);
  const sheet = await orgStore.timesheets.find(
    { staffId, weekStart: { lte: date }, weekEnd: { gte: date } },
    { forUpdate: true },
  );
  if (sheet) {
    return sheet;
  }
  const member = await orgStore.staff.get(staffId, { fields: ['approverId'] });
  return orgStore.timesheets.insert({
    ...(await findFreeWeek(context, staffId, date)),
    staffId,
    authorId: staffId,
    reviewerId: member.approverId,
  });
}

export async function markStarted({ orgStore }, sheet) {
  if (!sheet.started) {
    await orgStore.timesheets.updateWhere({ id: sheet.id }, { started: true });
  }
}
