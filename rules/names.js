// A `person` is a client or a staff member: `{ displayName, firstName, lastName }`.
import { limits } from './limits.js';
import { toSearchText } from './searchText.js';

// PostgreSQL stores the text once for each of its trigrams.
const MAX_SEARCH_TEXT_LENGTH = limits.nameLength;

export const getPersonSearchText = ({ displayName, firstName, lastName }) =>
  [...new Set(toSearchText(displayName, firstName, lastName).split(' '))]
    .join(' ')
    .slice(0, MAX_SEARCH_TEXT_LENGTH);

/** Ignores case, accents, punctuation and word order, as in "Núñez, José". */
export const toNameKey = (...names) =>
  toSearchText(...names)
    .replace(/['.]/g, '')
    .split(/[ ,\-\u2010-\u2015]/)
    .filter(Boolean)
    .sort()
    .join(' ');

/** Returns the keys of a person's display name and of their legal name. */
export function listNameKeys({ displayName, firstName, lastName }) {
  const legalNameKey = firstName && lastName && toNameKey(firstName, lastName);
  return [...new Set([toNameKey(displayName), legalNameKey])].filter(Boolean);
}
