import minBy from 'lodash/minBy.js';
import {
  EARLY_CLOCK_IN_MINUTES,
  MAX_OCCURRENCE_DAYS,
} from '../../../rules/occurrences.js';
import { addDays, addMinutes, countMinutes } from '../../../rules/time.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { Calendar } from './Calendar.js';
import { loadGroups } from './loadOccurrences.js';
import { loadSeries } from './series.js';

/** Finds an occurrence by the date of `occurrenceStart`, which survives a change of time. */
export async function findNamedOccurrence(
  context,
  assignment,
  occurrenceStart,
) {
  const calendar = new Calendar(context.organization.timezone);
  const ruleDate = calendar.getDate(occurrenceStart);
  const series = await loadSeries(context, assignment, ruleDate);
  const occurrence = calendar.findOccurrence(series, ruleDate);
  return occurrence && (await loadGroups(context, [occurrence]))[0];
}

/** Returns the `occurrenceStart` that a clock-in at `instant` means, or else `instant`. */
async function findNearestStart(context, assignment, instant) {
  if (!assignment.recurrence) {
    return assignment.start;
  }
  const calendar = new Calendar(context.organization.timezone);
  const date = calendar.getDate(instant);
  const earliestDate = addDays(date, -MAX_OCCURRENCE_DAYS);
  const series = await loadSeries(context, assignment, earliestDate);
  const nearest = minBy(
    calendar.listOccurrences(series, {
      from: date,
      to: calendar.getDate(addMinutes(instant, EARLY_CLOCK_IN_MINUTES)),
    }),
    ({ start, end }) =>
      Math.max(countMinutes(instant, start), countMinutes(end, instant)),
  );
  return nearest?.occurrenceStart ?? instant;
}

async function refuseSecondArrival({ orgStore, actor }, groupId, clientId) {
  await orgStore.acquireLock(`group:${groupId}`);
  const shift = await orgStore.shifts.find(
    { groupId, clientId, effectiveEnd: null, staffId: { ne: actor.id } },
    { fields: ['clientName', 'staffName'] },
  );
  if (shift) {
    const { clientName, staffName } = shift;
    throw new ConflictError('already_clocked_in', { clientName, staffName });
  }
}

/** Refuses a clock-in that the worker can still be told about. */
async function checkLiveClockIn(context, plan, clientId) {
  const { actor } = context;
  const isAssigned = plan.staffId === actor.id || actor.role === 'admin';
  if (!isAssigned || !plan.clientIds.includes(clientId)) {
    throw new NotFoundError();
  }
  if (plan.cancelled) {
    throw new ConflictError('occurrence_cancelled');
  }
  if (plan.groupId) {
    await refuseSecondArrival(context, plan.groupId, clientId);
  }
}

/** Returns the columns by which a shift names its `occurrence`, which may be null. */
export const getOccurrenceColumns = (assignmentId, occurrence) => ({
  assignmentId,
  occurrenceStart: occurrence?.occurrenceStart,
  plannedStart: occurrence?.start,
  plannedEnd: occurrence?.end,
});

/**
 * Returns the shift columns that come from the assignment named in a clock-in.
 * An offline one is accepted whatever has happened to the assignment since; if
 * its client was taken off, it counts as unscheduled.
 */
export async function resolveShiftOccurrence(context, clockIn) {
  const { assignmentId, clientId, clockInAt, offline } = clockIn;
  const assignment =
    await context.orgStore.assignments.getForUpdate(assignmentId);
  const namedStart =
    clockIn.occurrenceStart ??
    (await findNearestStart(context, assignment, clockInAt));
  const occurrence = await findNamedOccurrence(context, assignment, namedStart);
  const plan = occurrence ?? assignment;
  if (!offline) {
    await checkLiveClockIn(context, plan, clientId);
  }
  return {
    ...(plan.clientIds.includes(clientId) &&
      getOccurrenceColumns(assignmentId, occurrence)),
    groupId: plan.groupId ?? clockIn.groupId,
    serviceId: plan.serviceId,
    siteId: plan.siteId,
  };
}
