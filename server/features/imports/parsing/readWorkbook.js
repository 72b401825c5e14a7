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
const scanArchive = bytes =>
  new Promise((resolve, reject) => {
    const unzipStream = createUnzipStream();
    const styleChunks = [];
    const sizes = { declared: 0, actual: 0 };
    const addSize = (name, byteCount) => {
      sizes[name] += byteCount;
      if (sizes[name] > MAX_UNPACKED_BYTES) {
        reject(new HttpError(413, 'import_too_complex'));
      }
    };
    unzipStream.on('entry', entry => {
      addSize('declared', entry.vars.uncompressedSize);
      entry.on('error', reject).on('data', chunk => {
        addSize('actual', chunk.length);
        if (entry.path === STYLES_PATH) {
          styleChunks.push(chunk);
        }
      });
    });
    unzipStream.on('error', reject);
    unzipStream.on('finish', () =>
      resolve(Buffer.concat(styleChunks).toString()),
    );
    unzipStream.end(bytes);
  });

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
