import { extractChanges } from '../../../http/patch.js';
import { parseInput } from '../../../http/requestInput.js';

/** Returns a PATCH's changes, or throws a 400 if they make `record` fail `schema`. */
export function extractValidChanges({ record, body, translate }, schema) {
  const changes = extractChanges(record, body);
  parseInput(schema, { ...record, ...changes }, translate);
  return changes;
}
