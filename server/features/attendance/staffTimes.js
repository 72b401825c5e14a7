import { getStaffTimeSpan, isWithinPlan } from '../../../rules/staffTimes.js';
import { NotFoundError } from '../../http/errors.js';
import { findNamedOccurrence } from '../schedule/shiftOccurrence.js';
import { getLatestPlausibleTime } from '../shifts/clockEvents.js';
import { requirePossibleTimes } from '../shifts/corrections.js';

/** An offline device can't know that its group was handed over or cancelled. */
const mayRecordUnassigned = ({ actor, body }, plan) =>
  body.offline &&
  plan.serviceId !== null &&
  plan.clientIds.some(id => actor.clientIds.includes(id));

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
  const previous = await orgStore.staffTimes.find(key);
  const isAssigned =
    Boolean(plan.groupId) && plan.staffId === actor.id && !plan.cancelled;
  if (!isAssigned && !previous && !mayRecordUnassigned(context, plan)) {
    throw new NotFoundError();
  }
  const latestAt = getLatestPlausibleTime(context);
  const span = getStaffTimeSpan(body, occurrence);
  requirePossibleTimes({}, body, body.offline ? null : latestAt);
  requirePossibleTimes({}, { ...body, clockOutAt: span.effectiveEnd });

  const manual = body.manual || Boolean(previous?.manual);
  const isAsPlanned =
    isAssigned &&
    span.effectiveEnd <= latestAt &&
    isWithinPlan(span, occurrence);
  const values = {
    ...span,
    manual,
    unconfirmed: manual || span.running || !isAsPlanned,
  };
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
