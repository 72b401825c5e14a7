// The two ways in which a CSV export keeps a cell as text: '=1 and ="007".
const TEXT_GUARD = /^'(?=[=+\-@])|^="(.*)"$/;

const toRawText = cell =>
  cell instanceof Date ? (cell.toJSON() ?? '?') : String(cell ?? '');

/** Returns a cell's text on one line, in the form that a keyboard gives. */
export const toCellText = cell =>
  toRawText(cell)
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[‘’]/g, "'")
    .trim()
    .replace(TEXT_GUARD, '$1');

export const splitCell = (cell, separator) =>
  toRawText(cell).split(separator).map(toCellText);

export const isEmptyCell = cell => toRawText(cell).trim() === '';
