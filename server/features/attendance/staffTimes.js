import { randomUUID } from 'node:crypto';
import { isAccurateFix } from '../../../rules/location.js';
import { MAX_CORRECTIONS } from '../../../rules/shiftCorrections.js';
import {
  getStaffTimeSpan,
  isClockedOnSite,
  isWithinPlan,
} from '../../../rules/staffTimes.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { checkSelfApproval } from '../review/transitions.js';
import { findNamedOccurrence } from '../schedule/shiftOccurrence.js';
import { getLatestPlausibleTime, locateFix } from '../shifts/clockEvents.js';
import { requirePossibleTimes } from '../shifts/corrections.js';
import { timesheetType } from '../timesheets/submission.js';

/** An offline device can't know that its group was handed over or cancelled. */
const mayRecordUnassigned = ({ actor, body }, plan) =>
  body.offline &&
  plan.serviceId !== null &&
  plan.clientIds.some(id => actor.clientIds.includes(id));

/** Returns the columns of `event`, which is `clockIn` or `clockOut`. */
async function readClockEvent(context, event, { plan, previous }) {
  const at = context.body[`${event}At`] ?? null;
  const fix = context.body[`${event}Fix`];
  const isUsableFix = at && fix && isAccurateFix(fix) && !fix.mocked;
  const nearest = isUsableFix ? await locateFix(context, plan, fix) : null;
  const storedDistanceM =
    previous?.[`${event}At`] === at ? previous[`${event}DistanceM`] : null;
  return {
    [`${event}At`]: at,
    [`${event}DistanceM`]: nearest?.distanceM ?? storedDistanceM,
  };
}

/** Creates or replaces the caller's own time on a group's roster. */
export async function recordStaffTime(context) {
  const { orgStore, actor, body } = context;
  const assignment = await orgStore.assignments.getForUpdate(body.assignmentId);
  const occurrence = await findNamedOccurrence(
    context,
    assignment,
    body.occurrenceStart,
  );
  const plan = occurrence ?? assignment;
  const key = {
    staffId: actor.id,
    assignmentId: assignment.id,
    occurrenceStart: occurrence?.occurrenceStart ?? body.occurrenceStart,
  };
  const previous = await orgStore.staffTimes.find(key, { forUpdate: true });
  const isAssigned =
    Boolean(plan.groupId) && plan.staffId === actor.id && !plan.cancelled;
  if (!isAssigned && !previous && !mayRecordUnassigned(context, plan)) {
    throw new NotFoundError();
  }
  const latestAt = getLatestPlausibleTime(context);
  const span = getStaffTimeSpan(body, occurrence);
  requirePossibleTimes({}, body, body.offline ? null : latestAt);
  requirePossibleTimes({}, { ...body, clockOutAt: span.effectiveEnd });

  const recorded = {
    ...(await readClockEvent(context, 'clockIn', { plan, previous })),
    ...(await readClockEvent(context, 'clockOut', { plan, previous })),
    manual: body.manual || Boolean(previous?.manual),
  };
  // An approver's times still count when the worker's arrive late.
  if (previous?.corrections.length > 0) {
    if (!body.offline) {
      throw new ConflictError('staff_time_corrected');
    }
    return orgStore.staffTimes.update(previous.id, recorded);
  }

  const isVerified =
    isAssigned &&
    !recorded.manual &&
    isClockedOnSite(recorded) &&
    span.effectiveEnd <= latestAt &&
    isWithinPlan(span, occurrence);
  const values = { ...recorded, ...span, unconfirmed: !isVerified };
  const staffTime = previous
    ? await orgStore.staffTimes.update(previous.id, values)
    : await orgStore.staffTimes.insert({
        ...key,
        ...values,
        serviceId: plan.serviceId,
      });
  await context.emitEvent('staffTime.changed', { staffTime, previous });
  return staffTime;
}

/** Sets the times that count for a staff time on the `:id` timesheet. */
export async function correctStaffTime(context) {
  const { orgStore, actor, record: sheet, body, now } = context;
  const { staffTimeId, clockInAt, clockOutAt, reason } = body;
  await checkSelfApproval(context, timesheetType, sheet);
  const previous = await orgStore.staffTimes.find(
    {
      id: staffTimeId,
      staffId: sheet.staffId,
      effectiveStart: { lt: sheet.endsAt },
      effectiveEnd: { gte: sheet.startsAt },
    },
    { forUpdate: true },
  );
  if (!previous) {
    throw new NotFoundError();
  }
  if (previous.corrections.length >= MAX_CORRECTIONS) {
    throw new ConflictError('too_many_corrections', { limit: MAX_CORRECTIONS });
  }
  requirePossibleTimes({}, body, getLatestPlausibleTime(context));

  const correction = {
    id: randomUUID(),
    status: 'confirmed',
    clockInAt,
    clockOutAt,
    reason,
    requestedBy: actor.id,
    requesterName: actor.displayName,
    requestedAt: now,
  };
  const staffTime = await orgStore.staffTimes.update(previous.id, {
    ...getStaffTimeSpan(correction),
    unconfirmed: false,
    corrections: [...previous.corrections, correction],
  });
  await context.emitEvent('staffTime.changed', { staffTime, previous });
  return staffTime;
}
