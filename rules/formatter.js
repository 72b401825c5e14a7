import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';

const DATE_ONLY_LENGTH = 'YYYY-MM-DD'.length;

const toLocale = language => `${language}-US`;

/**
 * Returns functions that write values for people, in `language` and the
 * organization's `timeZone`. Date functions take a date or an instant.
 */
function createFormatter(language, timeZone) {
  const locale = toLocale(language);

  const createDateWriter = options => {
    const getFormat = memoize(
      zone => new Intl.DateTimeFormat(locale, { ...options, timeZone: zone }),
    );
    // A date parses as midnight UTC, and must not move into another zone.
    return value =>
      getFormat(value.length === DATE_ONLY_LENGTH ? 'UTC' : timeZone).format(
        new Date(value),
      );
  };
  const createNumberWriter = options => {
    const getFormat = once(() => new Intl.NumberFormat(locale, options));
    return value => getFormat().format(value);
  };

  const day = { month: 'short', day: 'numeric' };
  const time = { hour: 'numeric', minute: '2-digit' };
  const toDate = createDateWriter({ ...day, year: 'numeric' });
  const toMonthDay = createDateWriter(day);
  const toTime = createDateWriter(time);
  const toNumber = createNumberWriter({ maximumFractionDigits: 2 });
  const toDollars = createNumberWriter({ style: 'currency', currency: 'USD' });

  return {
    /** Jan 8, 2027 */
    toDate,
    /** Jan 8 */
    toMonthDay,
    /** Fri, Jan 8 */
    toDay: createDateWriter({ ...day, weekday: 'short' }),
    /** Friday, January 8 */
    toLongDay: createDateWriter({ ...day, month: 'long', weekday: 'long' }),
    /** Fri */
    toWeekday: createDateWriter({ weekday: 'short' }),
    /** Friday */
    toLongWeekday: createDateWriter({ weekday: 'long' }),
    /** January 2027 */
    toMonth: createDateWriter({ month: 'long', year: 'numeric' }),
    /** 9:05 AM */
    toTime,
    /** Jan 8, 2027, 9:05 AM */
    toDateTime: createDateWriter({ ...day, year: 'numeric', ...time }),
    toDateRange(from, to) {
      if (from === to) {
        return toDate(to);
      }
      const isOneYear = from.slice(0, 4) === to.slice(0, 4);
      return `${isOneYear ? toMonthDay(from) : toDate(from)} – ${toDate(to)}`;
    },
    toTimeRange: (start, end) =>
      `${toTime(start)} – ${end ? toTime(end) : '…'}`,
    toNumber,
    toMoney: cents => toDollars(cents / 100),
    toPercent: createNumberWriter({ style: 'percent' }),
    toDuration(minutes) {
      const hours = Math.floor(Math.abs(minutes) / 60);
      const remainder = Math.abs(minutes) % 60;
      const parts = [
        hours > 0 && `${toNumber(hours)} h`,
        (remainder > 0 || hours === 0) && `${remainder} min`,
      ];
      return (minutes < 0 ? '−' : '') + parts.filter(Boolean).join(' ');
    },
    toDistance: meters =>
      meters < 1000
        ? `${Math.round(meters)} m`
        : `${toNumber(Math.round(meters / 100) / 10)} km`,
  };
}

export const getFormatter = memoize(createFormatter, (...key) => key.join());

/** Makes `{{value, number}}` in the messages of `i18n` use the locale of `getFormatter`. */
export function registerNumberFormat(i18n) {
  i18n.services.formatter.addCached('number', language => {
    const numberFormat = new Intl.NumberFormat(toLocale(language));
    return value => numberFormat.format(value);
  });
}
