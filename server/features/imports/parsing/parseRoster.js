import truncate from 'lodash/truncate.js';
import { FieldError } from '../../../http/errors.js';
import { isEmptyCell, toCellText } from './cellText.js';
import { rosterFormats } from './fields.js';
import { findTable } from './findTable.js';
import { parseRows } from './parseRows.js';
import { readDelimitedText } from './readDelimitedText.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const EXAMPLE_ROW_COUNT = 50;

async function readSheets(bytes) {
  if (!ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length))) {
    return readDelimitedText(bytes);
  }
  const { readWorkbook } = await import('./readWorkbook.js');
  return readWorkbook(bytes);
}

function toColumnFields(chosenFields, headers, fields) {
  const names = chosenFields.filter(Boolean);
  const isValid =
    chosenFields.length <= headers.length &&
    new Set(names).size === names.length &&
    names.every(name => Object.hasOwn(fields, name));
  if (!isValid) {
    throw new FieldError('columns', 'import_columns');
  }
  return headers.map((header, index) => chosenFields[index] || null);
}

function findExample(rows, index) {
  const cell = rows
    .slice(0, EXAMPLE_ROW_COUNT)
    .map(({ cells }) => cells[index])
    .find(each => !isEmptyCell(each));
  return truncate(toCellText(cell).replace(/T00:00:00\.000Z$/, ''), {
    length: 40,
  });
}

/**
 * Reads a roster of `kind`, clients or staff, from a CSV or XLSX file. `sheet`
 * and `columns` replace the automatic choices.
 */
export async function parseRoster({ bytes, kind, sheet, columns, today }) {
  const format = rosterFormats[kind];
  const sheets = await readSheets(bytes);
  const table = findTable(
    sheets.filter(({ name }) => !sheet || name.trim() === sheet),
    format,
  );
  if (columns) {
    table.columnFields = toColumnFields(columns, table.headers, format.fields);
  }
  return {
    sheet: table.sheet.name,
    sheets: sheets.map(({ name }) => name),
    fieldNames: Object.keys(format.fields),
    columns: table.headers.map((header, index) => ({
      header,
      field: table.columnFields[index],
      example: findExample(table.rows, index),
    })),
    rows: parseRows(table, format, today),
  };
}
