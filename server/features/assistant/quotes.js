import escapeRegExp from 'lodash/escapeRegExp.js';

const MIN_QUOTE_LENGTH = 6;
const MAX_QUOTE_LENGTH = 2000;

// A quote may not start or end inside a word or a number: "5 mg" isn't in "2.5 mg".
const INSIDE_TOKEN = String.raw`(?<=[\p{Script=Latin}\d])[\p{Script=Latin}\d]|(?<=\d[.,])\d|(?<=\d)[.,]\d`;

export const collapseWhitespace = text => text.replace(/\s+/g, ' ').trim();

/**
 * Returns `quote` as it stands in `text`, or null if it doesn't. They may differ
 * only in white space, case, and the shape of quotation marks and dashes.
 */
export function findQuote(text, quote) {
  const collapsedQuote = collapseWhitespace(quote);
  if (
    collapsedQuote.length < MIN_QUOTE_LENGTH ||
    collapsedQuote.length > MAX_QUOTE_LENGTH
  ) {
    return null;
  }
  const pattern = escapeRegExp(collapsedQuote)
    .replaceAll(' ', '\\s+')
    .replace(/['‘’"“”]/g, `['‘’"“”]`)
    .replace(/[-–—]/g, '[-–—]');
  const matcher = new RegExp(
    `(?!${INSIDE_TOKEN})${pattern}(?!${INSIDE_TOKEN})`,
    'iu',
  );
  return text.match(matcher)?.[0] ?? null;
}
