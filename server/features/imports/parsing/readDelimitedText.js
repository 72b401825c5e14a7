import { isUtf8 } from 'node:buffer';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { HttpError } from '../../../http/errors.js';

// eslint-disable-next-line no-control-regex
const BINARY_CHARACTER = /[\x01-\x08]/;

/** Reads CSV or TSV `bytes` as one sheet. Empty rows stay, to keep row numbers. */
export function readDelimitedText(bytes) {
  const text = ensureString(bytes).replace(/\r\n?/g, '\n');
  if (BINARY_CHARACTER.test(text)) {
    throw new HttpError(415, 'import_unreadable');
  }
  const { meta } = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' });
  const { data, errors } = Papa.parse(text, { delimiter: meta.delimiter });
  if (errors.length > 0) {
    throw new HttpError(400, 'import_quotes', {
      params: { row: errors[0].row + 1 },
    });
  }
  return [
    {
      name: '',
      rows: data,
      zeroPaddedWidth: 0,
      hasLegacyEncoding: !isUtf8(bytes),
    },
  ];
}
