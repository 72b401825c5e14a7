import {
  getUntilDate,
  getWeekdayCode,
  parseRule,
  weekdayCodes,
} from '../../../rules/recurrence';
import { addDays } from '../../../rules/time';
import { joinText } from '../../utils/joinText';

const WORKWEEK = 'MO,TU,WE,TH,FR';
const REFERENCE_SUNDAY = '2023-01-01';

/** Returns some date that falls on the weekday `code`, for a formatter to name. */
export const getWeekdayDate = code =>
  addDays(REFERENCE_SUNDAY, weekdayCodes.indexOf(code));

const getMonthDay = date => Number(date.slice(8));

/** Returns the rules that the editor offers for a series that starts on `date`. */
export function listPresetRules(date, weekStartDay) {
  const weekOfMonth = Math.ceil(getMonthDay(date) / 7);
  return [
    'FREQ=DAILY',
    `FREQ=WEEKLY;BYDAY=${WORKWEEK}`,
    'FREQ=WEEKLY',
    `FREQ=WEEKLY;INTERVAL=2;WKST=${weekdayCodes[weekStartDay]}`,
    'FREQ=MONTHLY',
    `FREQ=MONTHLY;BYDAY=${weekOfMonth === 5 ? -1 : weekOfMonth}${getWeekdayCode(date)}`,
  ];
}

function describeDays({ t, format }, { FREQ, BYDAY }, date) {
  if (!BYDAY) {
    return {
      WEEKLY: format.toLongWeekday(date),
      MONTHLY: t('repeats.monthDay', { day: getMonthDay(date) }),
      YEARLY: format.toMonthDay(date),
    }[FREQ];
  }
  if (BYDAY === WORKWEEK) {
    return t('repeats.workweek');
  }
  const describeDay = day => {
    const weekday = format.toLongWeekday(getWeekdayDate(day.slice(-2)));
    const ordinal = Number(day.slice(0, -2));
    return ordinal
      ? t([`repeats.ordinals.${ordinal}`, 'repeats.someDays'], { weekday })
      : weekday;
  };
  return BYDAY.split(',').map(describeDay).join(', ');
}

/** Writes `recurrence` in plain words. `date` is one of its dates. */
export function describeRule({ t, format }, recurrence, date) {
  const parts = parseRule(recurrence);
  const hasOtherParts = parts.BYMONTH || parts.BYMONTHDAY || parts.BYSETPOS;
  return joinText(
    t(`repeats.${parts.FREQ}`, { count: Number(parts.INTERVAL ?? 1) }),
    hasOtherParts
      ? t('repeats.someDays')
      : describeDays({ t, format }, parts, date),
    parts.UNTIL &&
      t('repeats.until', { date: format.toDate(getUntilDate(parts.UNTIL)) }),
    parts.COUNT && t('repeats.times', { count: Number(parts.COUNT) }),
  );
}
