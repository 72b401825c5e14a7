import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { HttpError } from './errors.js';

/**
 * Returns the changes in a PATCH `body`. Throws a 409 that carries the stored
 * values as `current` if another edit has changed a field since `body.base`.
 */
export function extractChanges(record, { base = {}, ...changes }) {
  const conflictingFields = Object.keys(changes).filter(
    field =>
      field in base &&
      !isEqual(record[field], base[field]) &&
      !isEqual(record[field], changes[field]),
  );
  if (conflictingFields.length > 0) {
    throw new HttpError(409, 'edit_conflict', {
      details: { current: pick(record, conflictingFields) },
    });
  }
  return changes;
}
