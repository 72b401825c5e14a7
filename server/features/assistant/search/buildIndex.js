// An index is a source's words as numbers, in order. It is scanned rather than
// inverted, which keeps it small, quick to build, and able to match phrases.
import sumBy from 'lodash/sumBy.js';
import { splitIntoSentences } from './splitIntoSentences.js';
import { splitIntoWords } from './words.js';

const BYTES_PER_VOCABULARY_WORD = 40;
const BYTES_PER_PAGE = 800;

function indexPage(text, getWordId) {
  const wordIds = [];
  const starts = [];
  const ends = [];
  const wordEnds = [];
  for (const [start, end] of splitIntoSentences(text)) {
    for (const word of splitIntoWords(text.slice(start, end))) {
      wordIds.push(getWordId(word));
    }
    starts.push(start);
    ends.push(end);
    wordEnds.push(wordIds.length);
  }
  return {
    text,
    wordIds: new Uint32Array(wordIds),
    // By sentence: its offsets in `text`, and where it ends in `wordIds`.
    starts: new Uint32Array(starts),
    ends: new Uint32Array(ends),
    wordEnds: new Uint32Array(wordEnds),
  };
}

/** Returns `{ vocabulary, pages }`. A word's id is its index in `vocabulary`. */
export function buildIndex(pageTexts) {
  const idsByWord = new Map();
  const getWordId = word =>
    idsByWord.get(word) ?? idsByWord.set(word, idsByWord.size).size - 1;
  const pages = pageTexts.map(text => indexPage(text, getWordId));
  return { vocabulary: [...idsByWord.keys()], pages };
}

export const estimateIndexBytes = ({ vocabulary, pages }) =>
  (vocabulary.length + 1) * BYTES_PER_VOCABULARY_WORD +
  sumBy(
    pages,
    ({ text, wordIds, starts }) =>
      BYTES_PER_PAGE +
      2 * text.length +
      wordIds.byteLength +
      3 * starts.byteLength,
  );
