import compact from 'lodash/compact.js';
import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';

/** Returns the records of `ids`, keyed by id. `ids` may have nulls and repeats. */
export async function findByIds(repository, ids, fields) {
  const uniqueIds = uniq(compact(ids));
  const records =
    uniqueIds.length > 0
      ? await repository.findAll({ where: { id: { in: uniqueIds } }, fields })
      : [];
  return keyBy(records, 'id');
}
