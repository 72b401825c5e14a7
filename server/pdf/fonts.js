import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import memoize from 'lodash/memoize.js';
import { LRUCache } from 'lru-cache';

const { resolve } = createRequire(import.meta.url);

const fontModules = {
  regular: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  bold: '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
  regularCjk:
    '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  boldCjk: '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf',
};

/** Parses each font once per process, when a document first needs it. */
export const getFont = memoize(name => openSync(resolve(fontModules[name])));

function chooseFontName(character, weight) {
  const codePoint = character.codePointAt(0);
  const needsCjkFont =
    !getFont(weight).hasGlyphForCodePoint(codePoint) &&
    getFont(`${weight}Cjk`).hasGlyphForCodePoint(codePoint);
  return needsCjkFont ? `${weight}Cjk` : weight;
}

// Looking up a glyph is slow, and a text has few distinct characters.
const fontNameCache = new LRUCache({ max: 20000 });

function getFontName(character, weight) {
  const key = weight + character;
  if (!fontNameCache.has(key)) {
    fontNameCache.set(key, chooseFontName(character, weight));
  }
  return fontNameCache.get(key);
}

/** PDFKit has no font fallback, so this splits `text` into `{ fontName, text }`. */
export function splitIntoFontRuns(text, weight) {
  const runs = [];
  for (const character of text) {
    const fontName =
      character < '\u0080' ? weight : getFontName(character, weight);
    if (runs.at(-1)?.fontName === fontName) {
      runs.at(-1).text += character;
    } else {
      runs.push({ fontName, text: character });
    }
  }
  return runs;
}
