import { readFileSync } from 'node:fs';
import { stopwords as englishStopwords } from '@orama/stopwords/english';
import { stopwords as spanishStopwords } from '@orama/stopwords/spanish';
import { compareWords, splitIntoWords } from './words.js';

const MAX_CONCEPT_COUNT = 48;
const COMMON_WORD_IMPORTANCE = 0.2;
const CARE_TERM_IMPORTANCE = 1.5;
const SYNONYM_WEIGHT = 0.8;
const MIN_INFLECTION_SIMILARITY = 0.9;

const readLines = fileName =>
  readFileSync(new URL(fileName, import.meta.url), 'utf8')
    .split(/\r?\n/)
    .filter(line => line && !line.startsWith('#'));

const toWordSet = texts => new Set(texts.flatMap(splitIntoWords));

const synonymGroups = readLines('thesaurus.txt').map(line =>
  line.split(',').map(splitIntoWords),
);
const singleWordTerms = new Set(
  synonymGroups
    .flat()
    .filter(phrase => phrase.length === 1)
    .flat(),
);
const commonWords = toWordSet(readLines('commonWords.txt'));
const stopwordSets = [['a', ...englishStopwords], spanishStopwords].map(
  toWordSet,
);

/** One language's stopword can be another's subject, as "son" is. */
function chooseStopwords(words) {
  const [englishCount, spanishCount] = stopwordSets.map(
    stopwords => words.filter(word => stopwords.has(word)).length,
  );
  return stopwordSets[spanishCount > englishCount ? 1 : 0];
}

const isInflection = (word, entry) =>
  compareWords(word ?? '', entry) >= MIN_INFLECTION_SIMILARITY;

/** Tells whether `phrase` stands in `words` over the position `index`. */
const coversPosition = (phrase, words, index) =>
  phrase.some((_, offset) =>
    phrase.every((entry, step) =>
      isInflection(words[index - offset + step], entry),
    ),
  );

const findSynonyms = (words, index) =>
  synonymGroups
    .filter(group => group.some(phrase => coversPosition(phrase, words, index)))
    .flat();

/** A word that the thesaurus knows is most likely the question's subject. */
function createConcept(words, index, isCommon) {
  const synonyms = findSynonyms(words, index);
  const subjectImportance = synonyms.length > 0 ? CARE_TERM_IMPORTANCE : 1;
  return {
    importance: isCommon ? COMMON_WORD_IMPORTANCE : subjectImportance,
    phrases: [
      { words: [words[index]], weight: 1 },
      ...synonyms.map(phrase => ({ words: phrase, weight: SYNONYM_WEIGHT })),
    ],
  };
}

/**
 * Returns a concept for each meaningful word of `texts`: its `importance`, and
 * the `phrases` (`{ words, weight }`) that express it. The words of `clientName`
 * count little, since every document is about that person.
 */
export function parseQuestion(texts, clientName = '') {
  const nameWords = splitIntoWords(clientName);
  const conceptsByWord = new Map();
  for (const words of texts.map(splitIntoWords)) {
    const stopwords = chooseStopwords(words);
    for (const [index, word] of words.entries()) {
      if (
        conceptsByWord.has(word) ||
        conceptsByWord.size >= MAX_CONCEPT_COUNT
      ) {
        continue;
      }
      if (singleWordTerms.has(word) || !stopwords.has(word)) {
        const isCommon = commonWords.has(word) || nameWords.includes(word);
        conceptsByWord.set(word, createConcept(words, index, isCommon));
      }
    }
  }
  return [...conceptsByWord.values()];
}
