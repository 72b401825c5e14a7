import { francAll } from 'franc';
import mapValues from 'lodash/mapValues.js';

// French and Portuguese are listed so that they can't pass for Creole and Spanish.
const languagesByFrancCode = {
  eng: 'en',
  spa: 'es',
  vie: 'vi',
  tgl: 'tl',
  hat: 'ht',
  fra: 'fr',
  por: 'pt',
};
const scriptsByLanguage = {
  zh: /\p{Script=Han}/gu,
  ru: /\p{Script=Cyrillic}/gu,
};

// Below this length, names and drug names outweigh franc's letter statistics.
const MIN_FRANC_LETTER_COUNT = 160;
const MIN_FRANC_SCORE = 0.97;
// A few Latin names can have more letters than the Chinese around them.
const MIN_SCRIPT_RATIO = 0.2;

const functionWordsByLanguage = mapValues(
  {
    en: 'the and of to in on at with for is was were has had have she her his they it this that not',
    es: 'el la los las y de del en con por para un una su sus que se es fue está al',
    vi: 'và của đã là có không với trong được cho các một này',
    tl: 'ang ng mga sa si ay na at kanyang siya ni hindi',
    ht: 'te li yo nan ak epi avèk pou yon pa ki mwen nou',
  },
  words => new Set(words.split(' ')),
);

const englishNames = new Intl.DisplayNames('en', { type: 'language' });

export const getEnglishName = language => englishNames.of(language);

function detectByFunctionWords(text) {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  const counts = mapValues(
    functionWordsByLanguage,
    known => words.filter(word => known.has(word)).length,
  );
  const topCount = Math.max(...Object.values(counts));
  return Object.keys(counts).filter(language => counts[language] === topCount);
}

/** Returns the languages that `text` may be in, the likeliest first. */
function listLikelyLanguages(text) {
  const countMatches = pattern => text.match(pattern)?.length ?? 0;
  const letterCount = countMatches(/\p{L}/gu);
  const scriptLanguages = Object.keys(scriptsByLanguage).filter(
    language =>
      countMatches(scriptsByLanguage[language]) >
      letterCount * MIN_SCRIPT_RATIO,
  );
  if (scriptLanguages.length > 0) {
    return scriptLanguages;
  }
  if (letterCount < MIN_FRANC_LETTER_COUNT) {
    return detectByFunctionWords(text);
  }
  return francAll(text, { only: Object.keys(languagesByFrancCode) })
    .filter(([, score]) => score >= MIN_FRANC_SCORE)
    .map(([code]) => languagesByFrancCode[code]);
}

export const detectLanguage = text => listLikelyLanguages(text)[0] ?? 'en';

/** Quotations inside `text` may be in any language. */
export function isInLanguage(text, language) {
  const unquoted = text.replace(/"[^"]*"|“[^“”]*”|«[^«»]*»/g, ' ');
  const sample = [unquoted, text].find(each => /\p{L}{3}/u.test(each));
  return !sample || listLikelyLanguages(sample).includes(language);
}
