import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import { compareWords, MIN_PREFIX_LENGTH } from './words.js';

// A synonym's cognate is too far from what was asked.
const MIN_HIT_WEIGHT = 0.55;

const getPrefix = word => word.slice(0, MIN_PREFIX_LENGTH);

/** Stemming is slow, so each word of the text is compared with `word` once. */
const createWordTest = word =>
  memoize((candidate = '') => compareWords(word, candidate) > 0);

const continuesPhrase = ({ laterWordTests }, vocabulary, wordIds, position) =>
  laterWordTests.every((isMatch, offset) =>
    isMatch(vocabulary[wordIds[position + offset + 1]]),
  );

/** Returns, by sentence index, a map from concept index to its best weight there. */
function findPageHits({ wordIds, wordEnds }, vocabulary, phrasesByWordId) {
  const hits = new Map();
  let sentenceIndex = 0;
  for (let position = 0; position < wordIds.length; position += 1) {
    const phrases = phrasesByWordId[wordIds[position]];
    if (!phrases) {
      continue;
    }
    while (wordEnds[sentenceIndex] <= position) {
      sentenceIndex += 1;
    }
    for (const phrase of phrases) {
      if (continuesPhrase(phrase, vocabulary, wordIds, position)) {
        const weights = hits.get(sentenceIndex) ?? new Map();
        const best = Math.max(
          weights.get(phrase.conceptIndex) ?? 0,
          phrase.weight,
        );
        hits.set(sentenceIndex, weights.set(phrase.conceptIndex, best));
      }
    }
  }
  return hits;
}

/** Returns `findHits(index)`, which gives the hits of `concepts` on each page. */
export function createMatcher(concepts) {
  const phrases = concepts.flatMap((concept, conceptIndex) =>
    concept.phrases.map(phrase => ({
      ...phrase,
      conceptIndex,
      laterWordTests: phrase.words.slice(1).map(createWordTest),
    })),
  );
  const phrasesByPrefix = new Map(
    Object.entries(groupBy(phrases, ({ words }) => getPrefix(words[0]))),
  );
  const findPhrasesStartingWith = memoize(word =>
    phrasesByPrefix
      .get(getPrefix(word))
      .map(phrase => ({
        ...phrase,
        weight: phrase.weight * compareWords(phrase.words[0], word),
      }))
      .filter(phrase => phrase.weight >= MIN_HIT_WEIGHT),
  );

  const findHits = memoize(({ vocabulary, pages }) => {
    const phrasesByWordId = vocabulary.map(word =>
      phrasesByPrefix.has(getPrefix(word))
        ? findPhrasesStartingWith(word)
        : null,
    );
    return pages.map(page => findPageHits(page, vocabulary, phrasesByWordId));
  });
  // The hits are kept only as long as their index is.
  findHits.cache = new WeakMap();
  return findHits;
}
