import sum from 'lodash/sum.js';

const ISSUER_PREFIX = '80840';

/** An NPI has ten digits, which pass the Luhn check behind `ISSUER_PREFIX`. */
export function isValidNpi(npi) {
  if (!/^\d{10}$/.test(npi)) {
    return false;
  }
  const terms = [...`${ISSUER_PREFIX}${npi}`].reverse().map((digit, index) => {
    const term = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return term > 9 ? term - 9 : term;
  });
  return sum(terms) % 10 === 0;
}
