import { buffer as readIntoBuffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { limits } from '../../../../rules/limits.js';

const MAX_RENDITION_PIXELS = 8000000;
const MAX_JPEG_SIDE = 65500;
const JPEG_QUALITY = 88;
const PAGE_WIDTH = 612;

sharp.cache(false);

// An opener returns `{ pixelCount, pageCount, loadPage(index) }`, having read
// only the header. `loadPage` gives a sharp pipeline.

/** libheif applies the file's own rotation. Prebuilt sharp can't decode HEIC. */
async function openHeic(bytes) {
  const { default: decodeHeic } = await import('heic-decode');
  const images = await decodeHeic.all({ buffer: bytes });
  const [{ width, height, decode }] = images;
  return {
    pixelCount: width * height,
    pageCount: 1,
    async loadPage() {
      const { data } = await decode().finally(images.dispose);
      return sharp(data, { raw: { width, height, channels: 4 } });
    },
  };
}

/** A TIFF may be a fax of many pages. Other formats' further frames are animation. */
async function openWithSharp(bytes) {
  const header = await sharp(bytes, { limitInputPixels: false }).metadata();
  return {
    pixelCount: header.width * header.height,
    pageCount: header.format === 'tiff' ? (header.pages ?? 1) : 1,
    loadPage: page =>
      sharp(bytes, {
        page,
        autoOrient: true,
        failOn: 'error',
        limitInputPixels: limits.imagePixels,
      }),
  };
}

async function encodePage(pipeline, rotation) {
  const { width, height } = await pipeline.metadata();
  const scale = Math.min(1, Math.sqrt(MAX_RENDITION_PIXELS / (width * height)));
  const side = Math.min(
    Math.ceil(Math.max(width, height) * scale),
    MAX_JPEG_SIDE,
  );
  return pipeline
    .resize(side, side, { fit: 'inside' })
    .rotate(rotation)
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true });
}

async function createRendition({ pageCount, loadPage }, rotations) {
  const pdf = new PDFDocument({ autoFirstPage: false, font: null });
  for (let index = 0; index < pageCount; index += 1) {
    const pipeline = await loadPage(index);
    const { data, info } = await encodePage(pipeline, rotations[index] ?? 0);
    const size = [PAGE_WIDTH, (PAGE_WIDTH * info.height) / info.width];
    pdf.addPage({ size, margin: 0 }).image(data, 0, 0, { width: PAGE_WIDTH });
  }
  pdf.end();
  return readIntoBuffer(pdf);
}

/**
 * Returns `{ pixelCount, pageCount, rendition }`. `rendition` is the image as an
 * upright PDF, each page turned further by its entry in `rotations`. It is
 * absent if either count is over its limit.
 */
export async function convertImage({ bytes, mimeType, rotations = [] }) {
  const isHeic = ['image/heic', 'image/heif'].includes(mimeType);
  const image = await (isHeic ? openHeic(bytes) : openWithSharp(bytes));
  const { pixelCount, pageCount } = image;
  if (pixelCount > limits.imagePixels || pageCount > limits.documentPages) {
    return { pixelCount, pageCount };
  }
  const rendition = await createRendition(image, rotations);
  return { pixelCount, pageCount, rendition };
}
