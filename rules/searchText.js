import deburr from 'lodash/deburr.js';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Joins `texts` and folds case, accents and apostrophes for matching. */
export const toSearchText = (...texts) =>
  deburr(texts.filter(Boolean).join(' ').normalize('NFKD'))
    .replace(COMBINING_MARKS, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

export const toSearchTerms = query =>
  toSearchText(query).split(' ').filter(Boolean);

export const matchesSearch = (text, query) =>
  toSearchTerms(query).every(term => toSearchText(text).includes(term));
