// Reading a whole page the wrong way up takes many seconds, so the rotations
// are compared on small tiles.
import { franc } from 'franc';
import orderBy from 'lodash/orderBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import { OCR_LANGUAGES, recognizeParagraphs } from './tesseract.js';

const ROTATIONS = [0, 270, 90, 180];
const TILE_SIDE = 480;
const MAX_TILE_COUNT = 2;
const MIN_EDGE_CONTRAST = 48;
const EDGE_WIDTH = 3;
const MIN_WORD_CONFIDENCE = 85;
const MIN_LEGIBLE_LETTERS = 10;
const MIN_LEGIBLE_RATIO = 0.4;

function countEdges({ data, info }, { left, top, width, height }) {
  let edgeCount = 0;
  for (let y = top; y < top + height; y += 1) {
    for (let x = left; x < left + width - EDGE_WIDTH; x += 1) {
      const offset = y * info.width + x;
      const contrast = Math.abs(data[offset] - data[offset + EDGE_WIDTH]);
      edgeCount += contrast > MIN_EDGE_CONTRAST ? 1 : 0;
    }
  }
  return edgeCount;
}

/** Returns the regions of `image` that most likely hold print. */
async function findBusiestTiles(image) {
  const pixels = await image
    .clone()
    .toColorspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = pixels.info;
  const tiles = range(0, height, TILE_SIDE).flatMap(top =>
    range(0, width, TILE_SIDE).map(left => {
      const region = {
        left,
        top,
        width: Math.min(TILE_SIDE, width - left),
        height: Math.min(TILE_SIDE, height - top),
      };
      return { region, edgeCount: countEdges(pixels, region) };
    }),
  );
  return orderBy(tiles, 'edgeCount', 'desc')
    .slice(0, MAX_TILE_COUNT)
    .filter(tile => tile.edgeCount > 0)
    .map(tile => tile.region);
}

// Tesseract also reads vertical lines, which don't show that a page is upright.
const isLegibleWord = ({ text, confidence, bbox }) =>
  confidence >= MIN_WORD_CONFIDENCE &&
  /\p{L}{3}/u.test(text) &&
  bbox.x1 - bbox.x0 > bbox.y1 - bbox.y0;

const countLetters = words => sumBy(words, word => word.text.length);

function isUprightText(words) {
  const legibleCount = countLetters(words.filter(isLegibleWord));
  return (
    legibleCount >= MIN_LEGIBLE_LETTERS &&
    legibleCount >= countLetters(words) * MIN_LEGIBLE_RATIO
  );
}

const recognizeWords = async tile =>
  (await recognizeParagraphs(tile))
    .flatMap(paragraph => paragraph.lines)
    .flatMap(line => line.words);

/**
 * Returns the clockwise `rotation` that makes the print of a sharp `image`
 * upright and, if any was legible, its `language`.
 */
export async function probePage(image) {
  for (const region of await findBusiestTiles(image)) {
    for (const rotation of ROTATIONS) {
      const words = await recognizeWords(
        image.clone().extract(region).rotate(rotation),
      );
      if (isUprightText(words)) {
        const text = words.map(word => word.text).join(' ');
        return { rotation, language: franc(text, { only: OCR_LANGUAGES }) };
      }
    }
  }
  return { rotation: 0 };
}
