import {
  behaviorDetailsSchema,
  createGoalValueSchema,
  newObservationSchema,
} from '../../../rules/schemas/goals.js';
import { addDays } from '../../../rules/time.js';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
} from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { parseInput } from '../../http/requestInput.js';
import { clampToNow } from '../review/transitions.js';
import {
  authorizeFieldWork,
  OFFLINE_WINDOW_DAYS,
} from '../shifts/authorizeFieldWork.js';
import { requireOwnShift } from '../shifts/clockEvents.js';
import { areObservationsVoided, toObservationTimes } from './observations.js';

async function getClientRecord(repository, id, clientId) {
  const record = await repository.find({ id, clientId });
  if (!record) {
    throw new NotFoundError();
  }
  return record;
}

/** Entries are part of the shift's log, which is read-only once approved. */
function requireOwnOpenShift(context, shift) {
  requireOwnShift(context, shift);
  if (shift.logStatus === 'approved') {
    throw new ConflictError('observation_read_only');
  }
}

async function createObservation(context) {
  const { store, orgStore, actor, organization, translate } = context;
  const { offline, at, ...values } = context.body;
  const { clientId, shiftId, goalId, behaviorId } = values;
  const times = toObservationTimes(
    clampToNow(context, at),
    organization.timezone,
  );
  if (shiftId) {
    const shift = await getClientRecord(store.shifts, shiftId, clientId);
    requireOwnOpenShift(context, shift);
    values.voided = await areObservationsVoided(context, shift);
  } else {
    await authorizeFieldWork(context, { clientId, date: times.date, offline });
  }
  if (goalId) {
    const goal = await getClientRecord(orgStore.goals, goalId, clientId);
    parseInput(createGoalValueSchema(goal.measure), values, translate);
  }
  if (behaviorId) {
    await getClientRecord(orgStore.behaviors, behaviorId, clientId);
  }
  return store.observations.insert({ ...values, ...times, staffId: actor.id });
}

/** An entry with no shift can be changed for the length of the offline window. */
async function requireEditable(context) {
  const { orgStore, actor, record, today } = context;
  if (record.staffId !== actor.id) {
    throw new ForbiddenError();
  }
  if (record.shiftId) {
    requireOwnOpenShift(context, await orgStore.shifts.get(record.shiftId));
  } else if (record.createdAt < addDays(today, -OFFLINE_WINDOW_DAYS)) {
    throw new ConflictError('observation_read_only');
  }
}

async function updateBehaviorDetails(context) {
  const { store, record, body } = context;
  await requireEditable(context);
  if (record.kind !== 'behavior') {
    throw new ConflictError('not_behavior_entry');
  }
  return store.observations.update(record.id, extractChanges(record, body));
}

async function deleteObservation(context) {
  const { id } = context.record;
  await requireEditable(context);
  await context.store.observations.remove(id);
  return { id };
}

const observationRoute = { permission: 'work-record', table: 'observations' };

export const observationRoutes = [
  {
    ...observationRoute,
    method: 'POST',
    url: '/observations',
    summary: 'Record a goal, behavior or mood entry',
    status: 201,
    body: newObservationSchema,
    audit: 'observation.create',
    handler: createObservation,
  },
  {
    ...observationRoute,
    method: 'PATCH',
    url: '/observations/:id',
    summary: "Change the details of one's own behavior entry",
    body: behaviorDetailsSchema,
    audit: 'observation.update',
    handler: updateBehaviorDetails,
  },
  {
    ...observationRoute,
    method: 'DELETE',
    url: '/observations/:id',
    summary: "Remove one's own entry",
    audit: 'observation.delete',
    handler: deleteObservation,
  },
];
