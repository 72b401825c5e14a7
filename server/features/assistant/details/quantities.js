// Finds the times, doses and other numbers in a text, so that "3pm" equals
// "3:00 PM" and "two" equals "2".
import { toSearchText } from '../../../../rules/searchText.js';

const wordsByNumber = {
  0.5: 'half medio media',
  1: 'one once un una uno',
  2: 'two twice dos',
  3: 'three tres',
  4: 'four cuatro',
  5: 'five cinco',
  6: 'six seis',
  7: 'seven siete',
  8: 'eight ocho',
  9: 'nine nueve',
  10: 'ten diez',
  11: 'eleven',
  12: 'twelve doce',
  15: 'fifteen quince',
  20: 'twenty veinte',
  30: 'thirty treinta',
  40: 'forty cuarenta',
  50: 'fifty cincuenta',
  60: 'sixty sesenta',
  100: 'hundred cien',
};

const spellingsByUnit = {
  mg: 'mg milligram miligramo',
  mcg: 'mcg microgram microgramo',
  g: 'g gram gramo',
  ml: 'ml cc milliliter mililitro',
  unit: 'unit iu unidad unidade',
  pill: 'pill tablet tab capsule pastilla tableta comprimido',
  puff: 'puff',
  drop: 'drop gota',
  teaspoon: 'teaspoon tsp cucharadita',
  tablespoon: 'tablespoon tbsp cucharada',
};

const invertSpellings = table =>
  new Map(
    Object.entries(table).flatMap(([value, words]) =>
      words.split(' ').map(word => [word, value]),
    ),
  );

const numbersByWord = invertSpellings(wordsByNumber);
const unitsBySpelling = invertSpellings(spellingsByUnit);

const MERIDIEM = String.raw`\s?(?<meridiem>[ap])\.?\s?m\b`;
const TIME = String.raw`(?<![\d:.])(?=\d\d?(?::\d\d|\s?[ap]\.?\s?m\b)|(?<=\b(?:at|las) )\d\d?(?!\d|[.,]\d|\s?mc?[gl]))(?<hour>\d\d?)(?::(?<minute>\d\d))?(?:${MERIDIEM})?`;
const AMOUNT = String.raw`(?<digits>\d+(?:[.,]\d+)*|(?<!\S)\.\d+)|(?<!\p{L})(?<word>${[...numbersByWord.keys()].join('|')})(?!\p{L})`;
const UNIT = String.raw`[\s-]?(?<unit>${[...unitsBySpelling.keys()].join('|')})s?(?!\p{L})`;
const SLASHED_PAIR = String.raw`(?<first>\d+)/(?<second>\d+)(?:/\d+)?`;
const QUANTITY = new RegExp(
  `${SLASHED_PAIR}|${TIME}|(?:${AMOUNT})(?:${UNIT})?`,
  'giu',
);

/** A time with no AM or PM can mean either. */
function listTimeKeys({ hour, minute = '00', meridiem }) {
  const morningHour = hour % 12;
  const hoursByMeridiem = { a: [morningHour], p: [morningHour + 12] };
  const unmarkedHours =
    hour > 12 ? [Number(hour)] : [morningHour, morningHour + 12];
  return (hoursByMeridiem[meridiem?.toLowerCase()] ?? unmarkedHours).map(
    each => `${each}:${minute}`,
  );
}

function parseAmount({ digits, word }) {
  if (word) {
    return numbersByWord.get(toSearchText(word));
  }
  const amount = Number(digits.replace(/,(?=\d{3}\b)/g, '').replace(',', '.'));
  return Number.isNaN(amount) ? digits : String(amount);
}

function describeTime(groups) {
  const keys = listTimeKeys(groups);
  return { keys, isSupportedBy: known => keys.some(key => known.has(key)) };
}

/** A date or a blood pressure. A month may have been given by its name. */
function describeSlashedPair({ first, second }) {
  const keys = [first, second].map(digits => parseAmount({ digits }));
  const isSupportedBy = known =>
    known.has(keys[1]) && (first <= 12 || known.has(keys[0]));
  return { keys, isSupportedBy };
}

function describeAmount(groups) {
  const amount = parseAmount(groups);
  if (groups.unit) {
    const dose = `${amount} ${unitsBySpelling.get(toSearchText(groups.unit))}`;
    return { keys: [dose, amount], isSupportedBy: known => known.has(dose) };
  }
  // "One", "una" and "medio" are more often grammar than counts.
  const isGrammar = Boolean(groups.word) && amount <= 1;
  return {
    keys: [amount],
    isSupportedBy: known => isGrammar || known.has(amount),
  };
}

function describeQuantity(groups) {
  if (groups.hour) {
    return describeTime(groups);
  }
  return groups.first ? describeSlashedPair(groups) : describeAmount(groups);
}

/**
 * Returns each quantity's `text`, the `keys` that it supports, and
 * `isSupportedBy(knownKeys)`.
 */
export const findQuantities = text =>
  [...text.matchAll(QUANTITY)].map(match => ({
    text: match[0],
    ...describeQuantity(match.groups),
  }));
