import { createRequire } from 'node:module';
import path from 'node:path';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const PACKAGE_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

/** Opens `bytes` with pdf.js, and returns the result of `read(pdf)`. */
export async function openPdf(bytes, read) {
  const loadingTask = getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    cMapUrl: `${PACKAGE_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PACKAGE_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PACKAGE_DIRECTORY}/wasm/`,
  });
  try {
    return await read(await loadingTask.promise);
  } finally {
    await loadingTask.destroy();
  }
}
