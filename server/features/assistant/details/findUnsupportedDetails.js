import { splitIntoWords } from '../search/words.js';
import { findNames } from './names.js';
import { findQuantities } from './quantities.js';

/** Joins every string and number that a JSON `value` holds. */
export const collectText = value =>
  value !== null && typeof value === 'object'
    ? Object.values(value).map(collectText).join('\n')
    : String(value ?? '');

/** Returns the numbers, times, doses and names of `text` that `sources` lack. */
export function findUnsupportedDetails(text, sources) {
  const sourceText = collectText(sources);
  const knownWords = new Set(splitIntoWords(sourceText));
  const knownKeys = new Set(
    findQuantities(sourceText).flatMap(({ keys, impliedKeys }) => [
      ...keys,
      ...impliedKeys,
    ]),
  );
  const quantities = findQuantities(text).filter(
    ({ keys, isAmbiguous }) =>
      !isAmbiguous && !keys.some(key => knownKeys.has(key)),
  );
  const names = findNames(text).filter(({ words }) =>
    words.flatMap(splitIntoWords).some(word => !knownWords.has(word)),
  );
  return [...new Set([...quantities, ...names].map(detail => detail.text))];
}
