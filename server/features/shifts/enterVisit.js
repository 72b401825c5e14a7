// The office enters a finished visit for a worker who can't send it.
import { randomUUID } from 'node:crypto';
import { isDischargedBefore } from '../../../rules/clientDetails.js';
import { isVisit } from '../../../rules/occurrences.js';
import { getClockOutChanges } from '../../../rules/shiftClockOut.js';
import { createFlag } from '../../../rules/shiftFlags.js';
import { toLocalDate } from '../../../rules/time.js';
import { ConflictError, FieldError, NotFoundError } from '../../http/errors.js';
import { canReadClient } from '../../store/scopes.js';
import { recordAudits } from '../audit/recordAudit.js';
import { loadCaseloadPredicate } from '../caseloads/queries.js';
import { getServiceByCode } from '../organization/services.js';
import {
  findNamedOccurrence,
  getOccurrenceColumns,
} from '../schedule/shiftOccurrence.js';
import { getLatestPlausibleTime } from './clockEvents.js';
import { requirePossibleTimes } from './corrections.js';
import { insertShift, updateShift } from './saveShift.js';

/** Throws a 404 unless every client is on the caller's caseload. */
async function loadClients({ orgStore, actor, body }) {
  const clients = await orgStore.clients.findAll({
    where: {
      id: { in: body.clientIds.filter(id => canReadClient(actor, id)) },
    },
    fields: ['displayName', 'dischargedOn'],
    sort: 'id',
  });
  if (clients.length < body.clientIds.length) {
    throw new NotFoundError();
  }
  return clients;
}

async function requireWorkerCaseload({ orgStore, body }, clients, date) {
  const worker = await orgStore.staff.get(body.staffId, {
    fields: ['displayName', 'role'],
  });
  const hasClient = await loadCaseloadPredicate(orgStore, worker, date);
  const uncoveredClient = clients.find(({ id }) => !hasClient(id));
  if (uncoveredClient) {
    throw new FieldError('staffId', 'worker_off_caseload', {
      staffName: worker.displayName,
      clientName: uncoveredClient.displayName,
    });
  }
}

async function refuseRecordedVisit({ orgStore, body }) {
  const shift = await orgStore.shifts.find(
    {
      staffId: body.staffId,
      clientId: { in: body.clientIds },
      effectiveStart: { lt: body.clockOutAt },
      or: [
        { effectiveEnd: null },
        { effectiveEnd: { gt: body.clockInAt }, minutes: { gt: 0 } },
      ],
    },
    { fields: ['staffName', 'clientName'] },
  );
  if (shift) {
    const { staffName, clientName } = shift;
    throw new ConflictError('visit_recorded', { staffName, clientName });
  }
}

async function resolveUnscheduledPlan({ store, body }) {
  const service = await getServiceByCode(store, body.serviceCode);
  return {
    serviceId: service.id,
    groupId: body.clientIds.length > 1 ? randomUUID() : null,
  };
}

async function resolveScheduledPlan(context) {
  const { assignmentId, occurrenceStart, clientIds } = context.body;
  const assignment =
    await context.orgStore.assignments.getForUpdate(assignmentId);
  const occurrence = await findNamedOccurrence(
    context,
    assignment,
    occurrenceStart ?? context.body.clockInAt,
  );
  const hasClients = clientIds.every(id => occurrence?.clientIds.includes(id));
  if (!hasClients || !isVisit(occurrence)) {
    throw new NotFoundError();
  }
  if (occurrence.cancelled) {
    throw new ConflictError('occurrence_cancelled');
  }
  return {
    ...getOccurrenceColumns(assignmentId, occurrence),
    groupId: occurrence.groupId,
    serviceId: occurrence.serviceId,
    siteId: occurrence.siteId,
  };
}

/** Returns one manual shift for each client, which waits for confirmation. */
export async function enterVisit(context) {
  const { orgStore, actor, organization, body } = context;
  const { staffId, clockInAt, clockOutAt, reason } = body;
  const date = toLocalDate(clockInAt, organization.timezone);
  requirePossibleTimes({}, body, getLatestPlausibleTime(context));
  const clients = await loadClients(context);
  await requireWorkerCaseload(context, clients, date);
  await orgStore.acquireLock(`shifts:${staffId}`);
  await refuseRecordedVisit(context);
  const plan = await (body.assignmentId
    ? resolveScheduledPlan(context)
    : resolveUnscheduledPlan(context));

  const shifts = [];
  for (const client of clients) {
    const isDischarged = isDischargedBefore(client, date);
    const shift = await insertShift(context, {
      ...plan,
      staffId,
      clientId: client.id,
      clockInAt,
      manual: true,
      enteredBy: actor.id,
      flags: [
        createFlag('manual', reason),
        ...(isDischarged ? [createFlag('client_discharged')] : []),
      ],
    });
    // A listener of `shift.changed` may have added a flag.
    const started = await orgStore.shifts.get(shift.id);
    const changes = getClockOutChanges(started, { at: clockOutAt });
    shifts.push(await updateShift(context, started, changes));
  }
  await recordAudits(
    context,
    shifts.map(({ id, clientId }) => ({
      action: 'shift.enter',
      recordId: id,
      clientId,
    })),
  );
  return { items: shifts };
}
