// Whatever changes a week's hours locks that week's sheet first, so that the
// change lands wholly before or wholly after a submission.
import {
  addDays,
  getStartOfDay,
  getWeekStart,
  toLocalDate,
} from '../../../rules/time.js';

/**
 * Returns the bounds of a new sheet for `date`. They meet those of its neighbors,
 * which may have been made under another `weekStartDay` or `timezone`.
 */
async function findFreeWeek({ orgStore, organization }, staffId, date) {
  const { weekStartDay, timezone } = organization;
  const firstDate = getWeekStart(date, weekStartDay);
  const nextFirstDate = addDays(firstDate, 7);
  const neighbors = await orgStore.timesheets.findAll({
    where: {
      staffId,
      weekStart: { lte: nextFirstDate },
      weekEnd: { gte: addDays(firstDate, -1) },
    },
    fields: ['weekStart', 'weekEnd', 'startsAt', 'endsAt'],
    sort: 'weekStart',
  });
  const previous = neighbors.findLast(sheet => sheet.weekEnd < date);
  const next = neighbors.find(sheet => sheet.weekStart > date);
  return {
    weekStart: previous ? addDays(previous.weekEnd, 1) : firstDate,
    weekEnd: addDays(next?.weekStart ?? nextFirstDate, -1),
    startsAt: previous?.endsAt ?? getStartOfDay(firstDate, timezone),
    endsAt: next?.startsAt ?? getStartOfDay(nextFirstDate, timezone),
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

/** Locks and starts every sheet of `staffId` with time from `start` to `end`. */
export async function startSheets(context, staffId, start, end) {
  const startDate = toLocalDate(start, context.organization.timezone);
  let sheet = await lockSheet(context, staffId, startDate);
  // After a change of time zone, `start` can lie outside the sheet of its date.
  while (start < sheet.startsAt) {
    sheet = await lockSheet(context, staffId, addDays(sheet.weekStart, -1));
  }
  while (sheet.endsAt < end) {
    if (start < sheet.endsAt) {
      await markStarted(context, sheet);
    }
    sheet = await lockSheet(context, staffId, addDays(sheet.weekEnd, 1));
  }
  await markStarted(context, sheet);
}
