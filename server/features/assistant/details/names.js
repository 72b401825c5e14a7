// A capital marks a name, except at the start of a sentence. There a word is
// taken for a name only if a verb of speech or care follows it.
import { stopwords as englishStopwords } from '@orama/stopwords/english';
import { stopwords as spanishStopwords } from '@orama/stopwords/spanish';

const CAPITALIZED_WORD = String.raw`\p{Lu}(?:['’]\p{Lu})?\p{Ll}[\p{Ll}\p{Lu}]*`;
const CAPITALIZED_RUN = new RegExp(
  String.raw`(?<![\p{Ll}\p{Lu}\p{N}])(?<title>(?:Dra?|Mrs?|Ms|Sra?)\.? )?(?<run>${CAPITALIZED_WORD}(?: ${CAPITALIZED_WORD})*)`,
  'gu',
);
const SENTENCE_START = /(?<=(?:^|[.!?:\n])[\s"“«¿¡(•*-]{0,8})/y;
const PERSONAL_VERB =
  / (?:said|told|asked|called|reported|helped|assisted|gave|administered|came|arrived|visited|drove|joined|witnessed|saw|dijo|llamó|informó|ayudó|dio|administró|llegó|vino|visitó|acompañó)(?!\p{L})/uy;

const ordinaryWords = new Set([
  ...englishStopwords,
  ...spanishStopwords,
  ...'staff client nurse mother father guardian family police paramedics'.split(
    ' ',
  ),
]);

function matchesAt(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.test(text);
}

/** Returns `{ text, words }` for each name. `words` leaves out a title. */
export const findNames = text =>
  [...text.matchAll(CAPITALIZED_RUN)].flatMap(match => {
    const { title = '', run } = match.groups;
    const end = match.index + match[0].length;
    const words = run.split(' ');
    const isFirstWordName =
      title ||
      !matchesAt(SENTENCE_START, text, match.index) ||
      (matchesAt(PERSONAL_VERB, text, end) &&
        !ordinaryWords.has(words[0].toLowerCase()));
    const nameWords = isFirstWordName ? words : words.slice(1);
    return nameWords.length > 0
      ? [{ text: title + nameWords.join(' '), words: nameWords }]
      : [];
  });

/** An answer that is nothing but capitalized words is a name as a whole. */
export const findNamesInAnswer = answer =>
  answer.match(CAPITALIZED_RUN)?.[0] === answer && !answer.includes('.')
    ? [{ text: answer, words: answer.split(' ') }]
    : findNames(answer);
