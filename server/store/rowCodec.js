import cloneDeepWith from 'lodash/cloneDeepWith.js';

/** Removes NUL and replaces lone surrogates, which PostgreSQL can't store. */
export const cleanText = text => text.toWellFormed().replaceAll('\0', '');

const cleanValue = value =>
  cloneDeepWith(value, each =>
    typeof each === 'string' ? cleanText(each) : undefined,
  );

const getAssociatedData = (table, field, id) => `${table.name}.${field}.${id}`;

/** Cleans and encrypts `values` for the row `id`. Skips undefined values. */
export function encodeRow(table, cipher, id, values) {
  const row = {};
  for (const [field, value] of Object.entries(values)) {
    const column = table.columns[field];
    if (!column) {
      throw new Error(`Table ${table.name} has no column ${field}`);
    }
    if (value === undefined) {
      continue;
    }
    row[field] =
      column.encrypted && value !== null
        ? cipher.encrypt(
            JSON.stringify(cleanValue(value)),
            getAssociatedData(table, field, id),
          )
        : cleanValue(value);
  }
  return row;
}

/** Decrypts the encrypted fields of `row` in place, and returns it. */
export function decodeRow(table, cipher, row) {
  for (const field of table.encryptedFields) {
    if (row[field]) {
      const associatedData = getAssociatedData(table, field, row.id);
      row[field] = JSON.parse(cipher.decrypt(row[field], associatedData));
    }
  }
  return row;
}
