import sharp from 'sharp';
import { toSearchText } from '../../../../rules/searchText.js';
import { openPdf } from './openPdf.js';
import { probePage } from './probePage.js';
import { recognizeParagraphs } from './tesseract.js';

// About 230 dots per inch on a letter page, whatever size the page claims.
const RENDERED_PIXELS = 5000000;
const MIN_LINE_CONFIDENCE = 45;

async function renderPage(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const size = page.getViewport({ scale: 1 });
  const scale = Math.sqrt(RENDERED_PIXELS / (size.width * size.height));
  const viewport = page.getViewport({ scale });
  const width = Math.ceil(viewport.width);
  const height = Math.ceil(viewport.height);
  const { canvas } = pdf.canvasFactory.create(width, height);
  await page.render({ canvas, viewport }).promise;
  const pixels = await sharp(canvas.data(), {
    raw: { width, height, channels: 4 },
  })
    .flatten({ background: 'white' })
    .toColorspace('b-w')
    .raw()
    .toBuffer();
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

/**
 * Reads a page of a PDF by OCR, as `{ text, rotation }`. `layerText` is the
 * page's real text, which is kept as it is.
 */
export async function recognizePage({ bytes, pageNumber, layerText }) {
  const image = await openPdf(bytes, pdf => renderPage(pdf, pageNumber));
  const { rotation, language } = await probePage(image);
  const paragraphs = await recognizeParagraphs(
    image.rotate(rotation),
    language,
  );
  const knownText = toSearchText(layerText);
  const isNewText = ({ text, confidence }) =>
    confidence >= MIN_LINE_CONFIDENCE &&
    /[\p{L}\p{N}]/u.test(text) &&
    !knownText.includes(toSearchText(text));
  const texts = paragraphs.map(({ lines }) =>
    lines
      .filter(isNewText)
      .map(line => line.text.trim())
      .join('\n'),
  );
  return { text: [layerText, ...texts].filter(Boolean).join('\n\n'), rotation };
}
