import mapKeys from 'lodash/mapKeys.js';
import mapValues from 'lodash/mapValues.js';
import { extractChanges } from '../../http/patch.js';

/**
 * Returns the map `record[field]` with the entries of `body[field]` laid over it.
 * Conflicts are detected for each entry, and reported as `<field>.<key>`.
 */
export function mergeEntries(record, body, field) {
  const toPaths = entries =>
    mapKeys(entries, (value, key) => `${field}.${key}`);
  const storedEntries = mapValues(
    body[field],
    (value, key) => record[field][key] ?? null,
  );
  extractChanges(toPaths(storedEntries), {
    ...toPaths(body[field]),
    base: { ...toPaths(body.base?.[field]), ...body.base },
  });
  return { ...record[field], ...body[field] };
}
