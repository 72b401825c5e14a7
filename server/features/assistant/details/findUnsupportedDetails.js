import { splitIntoWords } from '../search/words.js';
import { findNames, findNamesInAnswer } from './names.js';
import { findQuantities } from './quantities.js';

/** Joins every string and number that a JSON `value` holds. */
export const collectText = value =>
  value !== null && typeof value === 'object'
    ? Object.values(value).map(collectText).join('\n')
    : String(value ?? '');

/**
 * Returns the numbers, times, doses and names that `sources` lack, from `prose`
 * and from the `answers` in a record's short fields.
 */
export function findUnsupportedDetails(prose, sources, answers = []) {
  const sourceText = collectText(sources);
  const knownWords = new Set(splitIntoWords(sourceText));
  const knownKeys = new Set(
    findQuantities(sourceText).flatMap(quantity => quantity.keys),
  );
  const quantities = [prose, ...answers]
    .flatMap(findQuantities)
    .filter(({ isSupportedBy }) => !isSupportedBy(knownKeys));
  const names = [
    ...findNames(prose),
    ...answers.flatMap(findNamesInAnswer),
  ].filter(({ words }) =>
    words.flatMap(splitIntoWords).some(word => !knownWords.has(word)),
  );
  return [...new Set([...quantities, ...names].map(detail => detail.text))];
}
