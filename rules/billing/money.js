/** Writes `cents` as dollars with two decimals and no symbol. */
export const toDollarText = cents => (cents / 100).toFixed(2);

/** Returns the whole cents in `text`, null if it is blank, or else NaN. */
export function parseCents(text) {
  const amount = text.trim().replace(/^\$|,(?=\d{3}\b)/g, '');
  if (amount === '') {
    return null;
  }
  return /^\d*(\.\d{0,2})?$/.test(amount)
    ? Math.round(Number(amount) * 100)
    : NaN;
}
