import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemSpanish } from '@orama/stemmers/spanish';
import { toSearchText } from '../../../../rules/searchText.js';

// Chinese has no spaces, so each of its characters is a word.
const WORD = /\p{Script=Han}|[[\p{L}\p{N}]--\p{Script=Han}]+/gv;
const ASCII_WORD = /[a-z0-9]+/g;
const NON_ASCII = /[\u0080-\uffff]/;
const MIN_RELATED_PREFIX_LENGTH = 5;
const MIN_RELATED_PREFIX_RATIO = 0.6;

/** Words that match at all share their first this many characters. */
export const MIN_PREFIX_LENGTH = 3;

/** Most sentences are ASCII, which needs no folding and a far cheaper pattern. */
export const splitIntoWords = text =>
  (NON_ASCII.test(text)
    ? toSearchText(text).match(WORD)
    : text.toLowerCase().match(ASCII_WORD)) ?? [];

function countSharedPrefix(first, second) {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length += 1;
  }
  return length;
}

/** Returns 1 for equal words, less for inflections and cognates, and else 0. */
export function compareWords(first, second) {
  if (first === second) {
    return 1;
  }
  const prefixLength = countSharedPrefix(first, second);
  if (prefixLength < MIN_PREFIX_LENGTH || /\d/.test(first)) {
    return 0;
  }
  if ([stemEnglish, stemSpanish].some(stem => stem(first) === stem(second))) {
    return 0.9;
  }
  const isRelated =
    prefixLength >= MIN_RELATED_PREFIX_LENGTH &&
    prefixLength >=
      Math.max(first.length, second.length) * MIN_RELATED_PREFIX_RATIO;
  return isRelated ? 0.6 : 0;
}
