import compact from 'lodash/compact.js';
import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';
import { toLocalDate, toLocalTime } from '../../../rules/time.js';

/** Returns the time columns of an observation made at the instant `at`. */
export const toObservationTimes = (at, timeZone) => ({
  at,
  date: toLocalDate(at, timeZone),
  hour: Number(toLocalTime(at, timeZone).slice(0, 2)),
});

async function findByIds(repository, ids, fields) {
  const uniqueIds = uniq(compact(ids));
  const records =
    uniqueIds.length > 0
      ? await repository.findAll({ where: { id: { in: uniqueIds } }, fields })
      : [];
  return keyBy(records, 'id');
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
