import truncate from 'lodash/truncate.js';
import { CellError } from './CellError.js';
import { splitCell, toCellText } from './cellText.js';
import { isDayFirstDate } from './dates.js';
import { nameFieldNames } from './fields.js';

const MAX_CELL_LENGTH = 10000;
const PLACEHOLDER = /^(#?n\/a|null|none|-*)$/i;

function parseCell(cell, { name, parse, separator }, facts) {
  const text = toCellText(cell);
  if (text.length > MAX_CELL_LENGTH) {
    throw new CellError('cellTooLong', { limit: MAX_CELL_LENGTH });
  }
  if (separator) {
    const items = splitCell(cell, separator).filter(
      item => !PLACEHOLDER.test(item),
    );
    return items.length > 0 ? items : undefined;
  }
  // Null is a real surname.
  const isEmpty = nameFieldNames.includes(name)
    ? !text
    : PLACEHOLDER.test(text);
  return isEmpty
    ? undefined
    : parse(text, { ...facts, cell, isNumber: typeof cell === 'number' });
}

function parseRow({ number, cells }, columns, facts) {
  const values = {};
  const problems = [];
  // A stray separator has moved the later cells under the wrong headers.
  if (cells.length > facts.columnCount) {
    return { number, values, problems: [{ code: 'extraCells' }] };
  }
  for (const column of columns) {
    const cell = cells[column.index];
    try {
      const value = parseCell(cell, column, facts);
      if (value !== undefined) {
        values[column.name] = value;
      }
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      const value = truncate(toCellText(cell), { length: 60 });
      problems.push({
        field: column.name,
        code: error.code,
        params: { value, ...error.params },
      });
    }
  }
  return { number, values, problems };
}

/** Returns `{ number, values, problems }` for each row. Empty cells give no value. */
export function parseRows(table, { fields, requiredFields }, today) {
  const { sheet, headerRowNumber, headers, columnFields, rows } = table;
  const problems = requiredFields
    .filter(names => !names.some(name => columnFields.includes(name)))
    .map(([field]) => ({ field, code: 'missingColumn' }));
  if (problems.length > 0) {
    return [{ number: headerRowNumber, values: {}, problems }];
  }
  const columns = columnFields.flatMap((name, index) =>
    name ? { name, index, ...fields[name] } : [],
  );
  const facts = {
    today,
    columnCount: headers.length,
    zeroPaddedWidth: sheet.zeroPaddedWidth,
    hasLegacyEncoding: sheet.hasLegacyEncoding,
    hasDayFirstDates: rows.some(({ cells }) =>
      columns.some(({ index }) => isDayFirstDate(toCellText(cells[index]))),
    ),
  };
  const repeatsHeader = ({ cells }) =>
    headers.every((header, index) => toCellText(cells[index]) === header);
  return rows
    .filter(row => !repeatsHeader(row))
    .map(row => parseRow(row, columns, facts));
}
