import { stringify } from 'csv-stringify/sync';
import { FileResponse } from './FileResponse.js';

/** `rows` are arrays of cells, the header first. No cell can run as a formula. */
export const createCsvResponse = (fileName, rows) =>
  new FileResponse({
    fileName,
    contentType: 'text/csv; charset=utf-8',
    body: stringify(rows, { bom: true, escape_formulas: true }),
  });
