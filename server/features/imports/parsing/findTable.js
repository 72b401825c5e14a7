import maxBy from 'lodash/maxBy.js';
import { limits } from '../../../../rules/limits.js';
import { HttpError } from '../../../http/errors.js';
import { toKeyword } from './cellParsers.js';
import { isEmptyCell, toCellText } from './cellText.js';

const MAX_COLUMN_COUNT = 500;
const MAX_ROWS_ABOVE_HEADER = 20;

/** Returns the field of each of `headers`, or null. A field fills one column. */
function matchHeaders(headers, { fields, subject }) {
  const keywords = headers.map(header => {
    const keyword = toKeyword(
      header.replace(/\([^(]*(yy|required|optional)\)$/i, ''),
    );
    return keyword ? [keyword, keyword.replace(subject, '') || 'name'] : [];
  });
  const columnFields = headers.map(() => null);
  for (const [name, field] of Object.entries(fields)) {
    const columnIndex = field.headers
      .map(header =>
        keywords.findIndex(
          (each, index) => !columnFields[index] && each.includes(header),
        ),
      )
      .find(index => index >= 0);
    if (columnIndex !== undefined) {
      columnFields[columnIndex] = name;
    }
  }
  // Beside a last name, Spanish "nombre" means the first name, not the full one.
  const nameIndex = keywords.findIndex(each => each.includes('nombre'));
  const lacksFirstName =
    columnFields.includes('lastName') && !columnFields.includes('firstName');
  if (nameIndex >= 0 && lacksFirstName) {
    columnFields[nameIndex] = 'firstName';
  }
  return columnFields;
}

function listCandidates(sheet, format) {
  const rows = sheet.rows.flatMap((cells, index) =>
    cells.every(isEmptyCell) ? [] : { number: index + 1, cells },
  );
  return rows
    .slice(0, MAX_ROWS_ABOVE_HEADER + 1)
    .map(({ number, cells }, index) => {
      const headers = cells
        .slice(0, MAX_COLUMN_COUNT + 1)
        .map(cell => toCellText(cell).slice(0, limits.nameLength));
      const columnFields = matchHeaders(headers, format);
      return {
        sheet,
        headerRowNumber: number,
        headers,
        columnFields,
        rows: rows.slice(index + 1),
      };
    });
}

const countFilled = values => values.filter(Boolean).length;

/**
 * Returns the table under the row of `sheets` that names the most fields of
 * `format`, or among equals under the fullest row.
 */
export function findTable(sheets, format) {
  const table = maxBy(
    sheets.flatMap(sheet => listCandidates(sheet, format)),
    ({ headers, columnFields }) =>
      countFilled(columnFields) * MAX_COLUMN_COUNT + countFilled(headers),
  );
  if (!table?.rows.length) {
    throw new HttpError(400, 'import_empty');
  }
  if (
    table.rows.length > limits.importRows ||
    table.headers.length > MAX_COLUMN_COUNT
  ) {
    throw new HttpError(413, 'import_too_long', {
      params: { rows: limits.importRows, columns: MAX_COLUMN_COUNT },
    });
  }
  return table;
}
