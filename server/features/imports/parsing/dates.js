import moment from 'moment';
import { dateSchema } from '../../../../rules/schemas/common.js';
import { CellError } from './CellError.js';

const US_FORMATS = ['M/D/YYYY', 'M-D-YYYY'];
const UNAMBIGUOUS_FORMATS = [
  'YYYY-M-D',
  'YYYY/M/D',
  'YYYYMMDD',
  'D MMM YYYY',
  'D MMMM YYYY',
  'D-MMM-YYYY',
  'MMM D, YYYY',
  'MMMM D, YYYY',
];

// Exports write a date as its midnight. Another time may be another day in UTC.
const MIDNIGHT = /[T ](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? AM)$/i;
const LEADING_ZERO = /\b0(?=\d\b)/g;

function parseFormats(text, formats) {
  const dateText = text.replace(MIDNIGHT, '').replace(LEADING_ZERO, '');
  for (const format of formats) {
    const date = moment.utc(dateText, format, true);
    if (date.isValid()) {
      return dateSchema.safeParse(date.format('YYYY-MM-DD')).data;
    }
  }
  return undefined;
}

export const isDayFirstDate = text =>
  /^(1[3-9]|2\d|3[01])[/-](0?[1-9]|1[0-2])[/-]\d{4}/.test(text);

/** In a file that `hasDayFirstDates`, 03/04/1990 can't be trusted to be March. */
export function parsePastDate(text, { hasDayFirstDates, today }) {
  const unambiguousDate = parseFormats(text, UNAMBIGUOUS_FORMATS);
  if (!unambiguousDate && hasDayFirstDates) {
    throw new CellError('dayFirstDate');
  }
  const date = unambiguousDate ?? parseFormats(text, US_FORMATS);
  if (!date) {
    throw new CellError('date');
  }
  if (date > today) {
    throw new CellError('futureDate');
  }
  return date;
}
