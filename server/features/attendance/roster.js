import { hasPermission } from '../../../rules/permissions.js';
import { toLocalDate } from '../../../rules/time.js';
import { NotFoundError } from '../../http/errors.js';
import { findNamedOccurrence } from '../schedule/shiftOccurrence.js';
import { authorizeFieldWork } from '../shifts/authorizeFieldWork.js';
import { endShift } from '../shifts/clockOut.js';

/** Returns the group occurrence that the request names, if it includes `clientId`. */
async function findRoster(context, clientId) {
  const { orgStore, organization, body } = context;
  const { assignmentId, occurrenceStart, offline } = body;
  const date = toLocalDate(occurrenceStart, organization.timezone);
  const assignment = await orgStore.assignments.get(assignmentId);
  const occurrence = await findNamedOccurrence(
    context,
    assignment,
    occurrenceStart,
  );
  await authorizeFieldWork(context, {
    clientId,
    date: occurrence?.date ?? date,
    offline,
  });
  context.annotateAudit({ clientId });
  const hasClient =
    occurrence?.groupId && occurrence.clientIds.includes(clientId);
  return hasClient ? occurrence : null;
}

/** An offline mark is accepted after a handover, and ignored if its roster is gone. */
export async function markAbsence(context) {
  const { orgStore, actor, body } = context;
  const { clientId, absent, offline } = body;
  const roster = await findRoster(context, clientId);
  const mayMark =
    roster &&
    (roster.staffId === actor.id || hasPermission(actor, 'schedule-manage'));
  if (!mayMark && !offline) {
    throw new NotFoundError();
  }
  if (roster) {
    const absence = { groupId: roster.groupId, clientId };
    await orgStore.acquireLock(`group:${roster.groupId}`);
    await orgStore.absences.removeWhere(absence);
    if (absent) {
      await orgStore.absences.insert({ ...absence, markedBy: actor.id });
    }
  }
  return { clientId, absent };
}

/** Lets any staff member on a roster end the shift that a coworker started. */
export async function recordDeparture(context) {
  const { orgStore, actor, body } = context;
  const shift = await orgStore.shifts.getForUpdate(body.shiftId);
  const roster = await findRoster(context, shift.clientId);
  if (roster?.staffId !== actor.id || roster.groupId !== shift.groupId) {
    throw new NotFoundError();
  }
  const { id, effectiveEnd } = shift.effectiveEnd
    ? shift
    : await endShift(context, shift, body);
  return { id, effectiveEnd };
}

/** A client who arrives after all is no longer absent. */
export async function clearAbsence({ orgStore }, { shift, previous }) {
  if (!previous && shift.groupId) {
    const { groupId, clientId } = shift;
    await orgStore.absences.removeWhere({ groupId, clientId });
  }
}
