import { isCancelled } from '../../../rules/shiftReview.js';
import { toLocalDate, toLocalTime } from '../../../rules/time.js';
import { findByIds } from '../../store/findByIds.js';

/** Returns the time columns of an observation made at the instant `at`. */
export const toObservationTimes = (at, timeZone) => ({
  at,
  date: toLocalDate(at, timeZone),
  hour: Number(toLocalTime(at, timeZone).slice(0, 2)),
});

/** Tells whether `shift` is cancelled, or its voided log has no submitted replacement. */
export async function areObservationsVoided({ orgStore }, shift) {
  const hasLog = async where =>
    (await orgStore.serviceLogs.count({ shiftId: shift.id, ...where })) > 0;
  const isLogWithdrawn =
    (await hasLog({ voidedAt: { ne: null } })) &&
    !(await hasLog({ voidedAt: null, submittedAt: { ne: null } }));
  return isLogWithdrawn || isCancelled(shift);
}

/**
 * Returns the observations that match `where` in time order, each with its
 * `goal` or `behavior`. The caller must have authorized their shifts or client.
 */
export async function findObservations({ orgStore }, where) {
  const observations = await orgStore.observations.findAll({
    where,
    sort: 'at',
  });
  const goalsById = await findByIds(
    orgStore.goals,
    observations.map(observation => observation.goalId),
    ['outcome', 'measure'],
  );
  const behaviorsById = await findByIds(
    orgStore.behaviors,
    observations.map(observation => observation.behaviorId),
    ['name'],
  );
  return observations.map(observation => ({
    ...observation,
    goal: goalsById[observation.goalId],
    behavior: behaviorsById[observation.behaviorId],
  }));
}
