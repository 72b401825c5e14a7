// A `recurrence` is the value of an iCalendar RRULE, such as `FREQ=WEEKLY;BYDAY=MO`.
import { dateSchema } from './schemas/common.js';

/** Indexed like `Date.prototype.getDay`. */
export const weekdayCodes = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const WEEKDAY = `(${weekdayCodes.join('|')})`;
const createListPattern = item => new RegExp(`^${item}(,${item})*$`);

// With these parts alone, a rule occurs at most once on any date.
const partPatterns = new Map([
  ['FREQ', /^(DAILY|WEEKLY|MONTHLY|YEARLY)$/],
  ['INTERVAL', /^[1-9]\d?$/],
  ['COUNT', /^[1-9]\d{0,3}$/],
  ['UNTIL', /^\d{8}(T([01]\d|2[0-3])[0-5]\d[0-5]\dZ?)?$/],
  ['BYDAY', createListPattern(`([+-]?[1-5])?${WEEKDAY}`)],
  ['BYMONTHDAY', createListPattern('-?([1-9]|[12]\\d|3[01])')],
  ['BYMONTH', createListPattern('([1-9]|1[0-2])')],
  ['BYSETPOS', createListPattern('-?[1-9]\\d?')],
  ['WKST', new RegExp(`^${WEEKDAY}$`)],
]);

export const getWeekdayCode = date => weekdayCodes[new Date(date).getUTCDay()];

/** Returns the rule's parts by name. */
export const parseRule = recurrence =>
  Object.fromEntries(recurrence.split(';').map(part => part.split('=')));

/** Joins `parts`, and skips those with no value. */
export const formatRule = parts =>
  Object.entries(parts)
    .filter(([, value]) => value)
    .map(part => part.join('='))
    .join(';');

/** Returns the calendar date that an UNTIL value starts with. */
export const getUntilDate = until =>
  `${until.slice(0, 4)}-${until.slice(4, 6)}-${until.slice(6, 8)}`;

export const repeatsMoreThanDaily = recurrence =>
  /FREQ=(HOUR|MINUTE|SECOND)LY|BY(HOUR|MINUTE|SECOND)=\d+,/.test(recurrence);

export function isSupportedRule(recurrence) {
  const parts = parseRule(recurrence);
  const allowsOrdinalWeekday = ['MONTHLY', 'YEARLY'].includes(parts.FREQ);
  return (
    'FREQ' in parts &&
    formatRule(parts) === recurrence &&
    Object.entries(parts).every(([name, value]) =>
      partPatterns.get(name)?.test(value),
    ) &&
    (allowsOrdinalWeekday || !/\d/.test(parts.BYDAY ?? '')) &&
    (!parts.UNTIL ||
      (!parts.COUNT && dateSchema.safeParse(getUntilDate(parts.UNTIL)).success))
  );
}

/** Returns `recurrence` ending on `lastDate`, or with no end if that is null. */
export const setRuleEnd = (recurrence, lastDate) =>
  formatRule({
    ...parseRule(recurrence),
    COUNT: null,
    UNTIL: lastDate?.replaceAll('-', ''),
  });
