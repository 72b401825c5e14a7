import { Readable } from 'node:stream';
import max from 'lodash/max.js';
import readExcelFile from 'read-excel-file/node';
import { Parse as createUnzipStream } from 'unzipper-esm';
import { HttpError } from '../../../http/errors.js';

const MAX_UNPACKED_BYTES = 100 * 2 ** 20;
const STYLES_PATH = 'xl/styles.xml';

/**
 * Returns the workbook's styles. It streams through every entry first, because
 * the reader unpacks into buffers, which the heap limit doesn't count.
 */
async function scanArchive(bytes) {
  const entries = Readable.from(bytes).pipe(
    createUnzipStream({ forceStream: true }),
  );
  const styleChunks = [];
  let declaredSize = 0;
  let actualSize = 0;
  const checkSize = () => {
    if (Math.max(declaredSize, actualSize) > MAX_UNPACKED_BYTES) {
      throw new HttpError(413, 'import_too_complex');
    }
  };
  for await (const entry of entries) {
    declaredSize += entry.vars.uncompressedSize;
    checkSize();
    for await (const chunk of entry) {
      actualSize += chunk.length;
      checkSize();
      if (entry.path === STYLES_PATH) {
        styleChunks.push(chunk);
      }
    }
  }
  return Buffer.concat(styleChunks).toString();
}

/** Returns the width of the widest number format such as 00000, or 0. */
const findZeroPaddedWidth = stylesXml =>
  max(
    stylesXml.match(/(?<=formatCode=")0{2,}(?=")/g)?.map(code => code.length),
  ) ?? 0;

export async function readWorkbook(bytes) {
  try {
    const zeroPaddedWidth = findZeroPaddedWidth(await scanArchive(bytes));
    const sheets = await readExcelFile(bytes);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data,
      zeroPaddedWidth,
    }));
  } catch (error) {
    throw error instanceof HttpError
      ? error
      : new HttpError(415, 'import_unreadable');
  }
}
