import mapValues from 'lodash/mapValues.js';
import snakeCase from 'lodash/snakeCase.js';

// Column types: uuid, text, integer, number, boolean, date, timestamp, json.

export const required = type => ({ type, nullable: false });

/** A column that an insert may omit. It is nullable if its default is null. */
export const optional = (type, defaultValue = null) => ({
  type,
  nullable: defaultValue === null,
  defaultValue,
});

/** Stored as `bytea` under AES-256-GCM. It can't be sorted, joined, or filtered except by null. */
export const encrypted = column => ({ ...column, encrypted: true });

/** Returned only if a query names it in `fields`. */
export const hidden = column => ({ ...column, hidden: true });

/** Reads `field` from the row of `table` whose id is in the column `foreignKey`. */
export const joined = (foreignKey, table, field) => ({
  foreignKey,
  table,
  field,
  sqlTable: snakeCase(table),
  sqlName: snakeCase(field),
});

export const joinedClientName = joined('clientId', 'clients', 'displayName');

export const joinStaffName = foreignKey =>
  joined(foreignKey, 'staff', 'displayName');

/**
 * Describes a table once for both databases. It gains `id`, `createdAt` and,
 * unless `global`, `orgId`. SQL names are the snake_case of these names.
 *
 * - `joins`: read-only fields from other tables, made with `joined`.
 * - `uniqueKeys`: `{ name, fields, where?, errorCode? }`, unique within an
 *   organization. `name` is the SQL constraint or index.
 * - `lockParent`: `{ table, field }`, the row that `getForUpdate` locks first, so
 *   that writes which change both rows can't deadlock.
 * - `trigramTable`: the SQL table that indexes `searchText` for `contains`.
 * - `scope(actor)`: the filters of which a row must match one to be visible.
 */
export function defineTable({
  name,
  columns,
  joins = {},
  uniqueKeys = [],
  lockParent,
  trigramTable,
  scope,
  global = false,
}) {
  if (!scope) {
    throw new Error(`Table ${name} declares no scope`);
  }
  const allColumns = mapValues(
    {
      id: required('uuid'),
      ...(!global && { orgId: required('uuid') }),
      createdAt: required('timestamp'),
      ...columns,
    },
    (column, field) => ({ ...column, sqlName: snakeCase(field) }),
  );
  const fields = Object.keys(allColumns);
  return {
    name,
    sqlName: snakeCase(name),
    columns: allColumns,
    joins,
    uniqueKeys,
    lockParent,
    trigramTable,
    scope,
    global,
    encryptedFields: fields.filter(field => allColumns[field].encrypted),
    defaultFields: [
      ...fields.filter(field => !allColumns[field].hidden),
      ...Object.keys(joins),
    ],
  };
}
