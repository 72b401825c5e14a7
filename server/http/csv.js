import { pipeline } from 'node:stream';
import { stringify as createStringifier } from 'csv-stringify';
import { stringify } from 'csv-stringify/sync';
import noop from 'lodash/noop.js';
import { FileResponse } from './FileResponse.js';

const CONTENT_TYPE = 'text/csv; charset=utf-8';
const CSV_OPTIONS = { bom: true, escape_formulas: true };

/** `rows` are arrays of cells, the header first. No cell can run as a formula. */
export const createCsvResponse = (fileName, rows) =>
  new FileResponse({
    fileName,
    contentType: CONTENT_TYPE,
    body: stringify(rows, CSV_OPTIONS),
  });

/** Like `createCsvResponse`, for an async iterable. Its error aborts the reply. */
export const createCsvStreamResponse = (fileName, rows) =>
  new FileResponse({
    fileName,
    contentType: CONTENT_TYPE,
    body: pipeline(rows, createStringifier(CSV_OPTIONS), noop),
  });
