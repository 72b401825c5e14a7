import { HttpError } from '../http/errors.js';

/** Creates the 409 for a write that broke the unique key named `keyName`. */
export function createUniqueViolation(table, keyName) {
  const key = table.uniqueKeys.find(({ name }) => name === keyName);
  return new HttpError(409, key?.errorCode ?? 'duplicate', {
    field: key?.fields[0],
  });
}
