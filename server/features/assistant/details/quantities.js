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
const QUANTITY = new RegExp(`${TIME}|(?:${AMOUNT})(?:${UNIT})?`, 'giu');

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

/**
 * Returns `{ text, keys, impliedKeys }` for each quantity. Two agree if they share
 * one of `keys`. A dose also implies its bare number.
 */
export const findQuantities = text =>
  [...text.matchAll(QUANTITY)].map(({ 0: matchedText, groups }) => {
    if (groups.hour) {
      return { text: matchedText, keys: listTimeKeys(groups), impliedKeys: [] };
    }
    const amount = parseAmount(groups);
    const unit = groups.unit && unitsBySpelling.get(toSearchText(groups.unit));
    return {
      text: matchedText,
      keys: [unit ? `${amount} ${unit}` : amount],
      impliedKeys: [amount],
      // "One", "una" and "medio" are more often grammar than counts.
      isAmbiguous: Boolean(groups.word) && !unit && amount <= 1,
    };
  });
