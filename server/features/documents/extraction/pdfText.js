import sum from 'lodash/sum.js';
import { OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { openPdf } from './openPdf.js';

// A scan can have this much real text, such as a fax header or a stamp.
const MAX_SCAN_TEXT_LENGTH = 300;
// Smaller images are logos and signatures.
const MIN_SCAN_PIXELS = 300000;
const MAX_DOCUMENT_TEXT_LENGTH = 10000000;

const getArea = ([{ width, height }]) => width * height;

const pixelCountersByOperator = {
  [OPS.paintImageXObject]: ([, width, height]) => width * height,
  [OPS.paintImageMaskXObject]: getArea,
  [OPS.paintInlineImageXObject]: getArea,
};

function getFieldValue(field) {
  if (field.checkBox) {
    return field.fieldValue === field.exportValue ? '☑' : '';
  }
  if (field.radioButton) {
    return field.fieldValue === field.buttonValue ? field.fieldValue : '';
  }
  return [field.fieldValue ?? []].flat().join(', ').trim();
}

/** Returns the text of a filled field or of a note typed on the page, if any. */
function readAnnotation(annotation) {
  if (annotation.subtype === 'FreeText') {
    return annotation.contentsObj?.str;
  }
  const value = !annotation.hidden && getFieldValue(annotation);
  const label = annotation.alternativeText || annotation.fieldName;
  return value && `${label}: ${value}`;
}

async function readPageText(page) {
  const { items } = await page.getTextContent();
  const annotations = await page.getAnnotations();
  const body = items.map(item => item.str + (item.hasEOL ? '\n' : '')).join('');
  return [body, ...annotations.map(readAnnotation)]
    .filter(Boolean)
    .join('\n\n')
    .trim();
}

async function hasScannedImage(page) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const pixelCounts = fnArray.map(
    (operator, index) =>
      pixelCountersByOperator[operator]?.(argsArray[index]) ?? 0,
  );
  return sum(pixelCounts) >= MIN_SCAN_PIXELS;
}

async function readPages(pdf) {
  const pages = [];
  let textLength = 0;
  // Looking for an image decodes it, so one scanned page answers for the rest.
  let hasScans = false;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const text = await readPageText(page);
    textLength += text.length;
    if (textLength > MAX_DOCUMENT_TEXT_LENGTH) {
      return { problem: 'too_complex' };
    }
    const isSparse = text.length <= MAX_SCAN_TEXT_LENGTH;
    hasScans ||= text !== '' && isSparse && (await hasScannedImage(page));
    const needsOcr = text === '' || (isSparse && hasScans);
    pages.push({ text, status: needsOcr ? 'pending' : 'read' });
    page.cleanup();
  }
  return { pages };
}

export const countPages = ({ bytes }) =>
  openPdf(bytes, pdf => ({ pageCount: pdf.numPages }));

/** Returns `{ pages: [{ text, status }] }`. A `pending` page needs OCR. */
export const extractPages = ({ bytes }) => openPdf(bytes, readPages);
