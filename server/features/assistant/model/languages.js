import { francAll } from 'franc';
import findKey from 'lodash/findKey.js';

const francCodes = {
  en: 'eng',
  es: 'spa',
  vi: 'vie',
  zh: 'cmn',
  ru: 'rus',
  tl: 'tgl',
  ht: 'hat',
};
const MIN_LETTER_COUNT = 24;
const MIN_HAN_RATIO = 0.2;
// The best language scores 1. Names and drug names blur a short text.
const MIN_SCORE = 0.92;

const englishNames = new Intl.DisplayNames('en', { type: 'language' });

export const getEnglishName = language => englishNames.of(language);

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

function scoreLanguages(text) {
  // A few Latin names can have more letters than the Chinese around them.
  const hanRatio =
    countMatches(text, /\p{Script=Han}/gu) / countMatches(text, /\p{L}/gu);
  return hanRatio >= MIN_HAN_RATIO
    ? [[francCodes.zh, 1]]
    : francAll(text, { only: Object.values(francCodes) });
}

export function detectLanguage(text) {
  const [[bestCode]] = scoreLanguages(text);
  return findKey(francCodes, code => code === bestCode) ?? 'en';
}

/** Quotations may be in any language, and a few words pass as any. */
export function isInLanguage(text, language) {
  const unquoted = text.replace(/"[^"]*"|“[^“”]*”|«[^«»]*»/g, ' ');
  const [sample] = [unquoted, text].filter(each => /\p{L}/u.test(each));
  return (
    countMatches(sample ?? '', /\p{L}/gu) < MIN_LETTER_COUNT ||
    scoreLanguages(sample).some(
      ([code, score]) => code === francCodes[language] && score >= MIN_SCORE,
    )
  );
}
