import { FieldError } from '../../http/errors.js';

const DATA_URL_PREFIX = 'data:image/png;base64,';
const MAX_INPUT_PIXELS = 8000000;
const MAX_SIZE = {
  width: 900,
  height: 300,
  fit: 'inside',
  withoutEnlargement: true,
};
const PAPER_COLOR = '#FFFFFF';
const MAX_INK_LUMINANCE = 200;
// A stray tap leaves a dot smaller than this.
const MIN_INK_EXTENT_PIXELS = 20;

export const decodePngUrl = dataUrl =>
  Buffer.from(dataUrl.slice(DATA_URL_PREFIX.length), 'base64');

export const encodePngUrl = bytes => DATA_URL_PREFIX + bytes.toString('base64');

const isInk = luminance => luminance <= MAX_INK_LUMINANCE;

/**
 * Re-encodes the drawing in `dataUrl` as a greyscale PNG, cropped to its ink.
 * Throws a 400 on `field` if it is unreadable, blank or only a dot.
 */
export async function normalizeSignature(dataUrl, field) {
  const { default: sharp } = await import('sharp');
  const { data: pixels, info } = await sharp(decodePngUrl(dataUrl), {
    limitInputPixels: MAX_INPUT_PIXELS,
  })
    .flatten({ background: PAPER_COLOR })
    .resize(MAX_SIZE)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw new FieldError(field, 'signature_unreadable');
    });
  if (!pixels.some(isInk) || pixels.every(isInk)) {
    throw new FieldError(field, 'signature_empty');
  }

  const bounds = findInkBounds(pixels, info.width);
  if (Math.max(bounds.width, bounds.height) < MIN_INK_EXTENT_PIXELS) {
    throw new FieldError(field, 'signature_empty');
  }
  return sharp(pixels, {
    raw: { width: info.width, height: info.height, channels: 1 },
  })
    .extract(bounds)
    .toColourspace('b-w')
    .png()
    .toBuffer();
}

function findInkBounds(pixels, rowLength) {
  const top = Math.floor(pixels.findIndex(isInk) / rowLength);
  const bottom = Math.floor(pixels.findLastIndex(isInk) / rowLength);
  let left = rowLength;
  let right = 0;
  pixels.forEach((luminance, index) => {
    if (isInk(luminance)) {
      left = Math.min(left, index % rowLength);
      right = Math.max(right, index % rowLength);
    }
  });
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}
