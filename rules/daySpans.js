// A `span` is `{ startMinute, endMinute }`, in whole minutes since the epoch.
import memoize from 'lodash/memoize.js';
import {
  addDays,
  countMinutes,
  getStartOfDay,
  MINUTE_MS,
  MINUTES_PER_DAY,
} from './time.js';

const EPOCH_DATE = '1970-01-01';

const toEpochMinute = instant => Math.floor(Date.parse(instant) / MINUTE_MS);

export const fromEpochMinute = minute =>
  new Date(minute * MINUTE_MS).toISOString();

/** Seconds are dropped once, so the parts of a span add up to `countMinutes`. */
export function toSpan(start, end) {
  const startMinute = toEpochMinute(start);
  return { startMinute, endMinute: startMinute + countMinutes(start, end) };
}

/**
 * Returns `splitByDay(span)`, which cuts a span at each midnight of `timeZone`
 * into `{ date, startMinute, endMinute, minutes }`. An empty span has no parts.
 */
export function createDaySplitter(timeZone) {
  const getDay = memoize(dayIndex => {
    const date = addDays(EPOCH_DATE, dayIndex);
    return { date, startMinute: toEpochMinute(getStartOfDay(date, timeZone)) };
  });

  return function splitByDay(span) {
    const parts = [];
    // The local date is at most one day behind the UTC date.
    let dayIndex = Math.floor(span.startMinute / MINUTES_PER_DAY) - 1;
    while (getDay(dayIndex).startMinute < span.endMinute) {
      const day = getDay(dayIndex);
      const nextDay = getDay(dayIndex + 1);
      const startMinute = Math.max(span.startMinute, day.startMinute);
      const endMinute = Math.min(span.endMinute, nextDay.startMinute);
      const minutes = endMinute - startMinute;
      if (minutes > 0) {
        parts.push({ date: day.date, startMinute, endMinute, minutes });
      }
      dayIndex += 1;
    }
    return parts;
  };
}
