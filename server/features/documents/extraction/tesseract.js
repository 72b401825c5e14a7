import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
import { createWorker, OEM, PSM } from 'tesseract.js';

export const OCR_LANGUAGES = ['eng', 'spa'];

const { resolve } = createRequire(import.meta.url);

// Each language is in its own package, but `langPath` takes one directory.
// Without `langPath`, tesseract.js would download them.
const getWorker = once(async () => {
  const langPath = await mkdtemp(path.join(os.tmpdir(), 'kithline-ocr-'));
  try {
    for (const language of OCR_LANGUAGES) {
      const fileName = `${language}.traineddata.gz`;
      await copyFile(
        resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${fileName}`),
        path.join(langPath, fileName),
      );
    }
    return await createWorker(OCR_LANGUAGES, OEM.LSTM_ONLY, {
      langPath,
      cacheMethod: 'none',
    });
  } finally {
    await rm(langPath, { recursive: true });
  }
});

let activeLanguages = OCR_LANGUAGES.join('+');

// The first language wins close calls: with English first, "niño" reads "nifio".
async function selectLanguage(worker, language) {
  const languages = sortBy(OCR_LANGUAGES, each => each !== language).join('+');
  if (languages !== activeLanguages) {
    await worker.reinitialize(languages);
    activeLanguages = languages;
  }
}

/** Returns Tesseract's paragraphs for a sharp `image`. */
export async function recognizeParagraphs(image, language = 'eng') {
  const worker = await getWorker();
  await selectLanguage(worker, language);
  const { data } = await worker.recognize(
    await image.toColorspace('b-w').png({ compressionLevel: 1 }).toBuffer(),
    { tessedit_pageseg_mode: PSM.AUTO },
    { text: false, blocks: true },
  );
  return (data.blocks ?? []).flatMap(block => block.paragraphs);
}
