// An `instant` is an ISO 8601 string in UTC. A `date` is `YYYY-MM-DD`.
import moment from 'moment-timezone';

export const MINUTE_MS = 60 * 1000;
export const MINUTES_PER_DAY = 24 * 60;
/** Stands for the end of a period that has none. */
export const LAST_DATE = '9999-12-31';
const DATE_FORMAT = 'YYYY-MM-DD';

export const isTimeZone = name => moment.tz.zone(name) !== null;

export function toLocalDate(instant, timeZone) {
  const epochMs = new Date(instant).getTime();
  const offsetMs = moment.tz.zone(timeZone).utcOffset(epochMs) * MINUTE_MS;
  return new Date(epochMs - offsetMs)
    .toISOString()
    .slice(0, DATE_FORMAT.length);
}

/** Returns the wall-clock time of `instant` as `HH:mm`. */
export const toLocalTime = (instant, timeZone) =>
  moment(new Date(instant)).tz(timeZone).format('HH:mm');

/** Returns the instant of the wall-clock `time` (`HH:mm`) on `date`. */
export const toInstant = (date, time, timeZone) =>
  moment.tz(`${date}T${time}`, timeZone).toISOString();

export const getStartOfDay = (date, timeZone) =>
  toInstant(date, '00:00', timeZone);

export const addMinutes = (instant, minutes) =>
  new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();

export const addDays = (date, days) =>
  addMinutes(date, days * MINUTES_PER_DAY).slice(0, DATE_FORMAT.length);

/** Returns the elapsed minutes between two instants, with seconds dropped. */
export const countMinutes = (start, end) =>
  Math.floor((Date.parse(end) - Date.parse(start)) / MINUTE_MS);

export const countDays = (fromDate, toDate) =>
  countMinutes(fromDate, toDate) / MINUTES_PER_DAY;

export const getMonthEnd = date =>
  moment.utc(date).endOf('month').format(DATE_FORMAT);

/** `weekStartDay` runs from 0 (Sunday) to 6 (Saturday). */
export function getWeekStart(date, weekStartDay) {
  const daysIntoWeek = (new Date(date).getUTCDay() - weekStartDay + 7) % 7;
  return addDays(date, -daysIntoWeek);
}

/** The overlap of two `{ start, end }` periods. It is negative if they are apart. */
export const countSharedMinutes = (first, second) =>
  countMinutes(
    first.start > second.start ? first.start : second.start,
    first.end < second.end ? first.end : second.end,
  );
