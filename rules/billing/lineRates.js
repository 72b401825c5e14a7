// A line's rate, as an adjustment shows it, is `{ codes, cents }`.
import { findRate, joinModifiers } from './coverage.js';

export const getLineRate = ({ procedureCode, modifiers, rateCents }) => ({
  codes: `${procedureCode} ${modifiers}`.trim(),
  cents: rateCents,
});

/**
 * Returns the rate of a billed `line` in a group of `groupSize`. It stays as billed
 * if `terms` has one rate for both sizes, even one that was edited since.
 */
export function findGroupRate(line, terms, groupSize) {
  const findRateForSize = size =>
    terms && findRate(terms.rates, line.serviceDate, size);
  const rate = findRateForSize(groupSize);
  if (rate === findRateForSize(line.groupSize)) {
    return getLineRate(line);
  }
  return getLineRate({
    procedureCode: terms.procedureCode,
    modifiers: joinModifiers(terms, rate),
    rateCents: rate?.cents ?? null,
  });
}
