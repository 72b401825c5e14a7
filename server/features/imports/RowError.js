import { validateInput } from '../../../rules/validation.js';

/** A row that can't be imported. `code` names a text in `imports.problems`. */
export class RowError extends Error {
  constructor(field, code, params) {
    super(`Row refused: ${code} in ${field}`);
    this.problem = { field, code, params };
  }
}

/** Parses `record` with `schema`. `toField` maps an error's path to its field. */
export function validateRecord(
  schema,
  record,
  translate,
  toField = path => path,
) {
  const { data, fields } = validateInput(schema, record, translate);
  if (fields) {
    const [[path, message]] = Object.entries(fields);
    throw new RowError(toField(path), 'invalid', { message });
  }
  return data;
}
