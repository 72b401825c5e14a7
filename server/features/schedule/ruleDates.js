// Rules are expanded as plain dates. Times of day are added afterwards, so that a
// start inside a daylight-saving gap moves forward instead of being dropped.
import { RRuleTemporal } from 'rrule-temporal';
import {
  getUntilDate,
  parseRule,
  setRuleEnd,
} from '../../../rules/recurrence.js';
import {
  addDays,
  countDays,
  toLocalDate,
  toLocalTime,
} from '../../../rules/time.js';
import { FieldError } from '../../http/errors.js';

const SEARCH_YEARS = 10;
export const SEARCH_DAYS = SEARCH_YEARS * 366;

/** Lists the dates `from` through `to` of a rule that counts from `anchorDate`. */
export function listRuleDates(recurrence, anchorDate, from, to) {
  const start = `${anchorDate.replaceAll('-', '')}T000000Z`;
  return new RRuleTemporal({
    rruleString: `DTSTART:${start}\nRRULE:${setRuleEnd(recurrence, null)}`,
  })
    .between(new Date(from), new Date(to), true)
    .map(day => new Date(day.epochMilliseconds).toISOString().slice(0, 10));
}

/**
 * Moves the anchor of a daily or weekly rule forward by whole cycles, to just
 * before `date`. Series with the same pattern can then share one expansion.
 */
export function advanceAnchor(recurrence, anchorDate, date) {
  const { FREQ, INTERVAL = 1 } = parseRule(recurrence);
  return ['DAILY', 'WEEKLY'].includes(FREQ)
    ? addDays(date, -(countDays(anchorDate, date) % (7 * INTERVAL)))
    : anchorDate;
}

/** Returns the last date on which a start at the time of `start` is within `until`. */
function resolveUntil(until, start, timeZone) {
  const date = getUntilDate(until);
  if (!until.includes('T')) {
    return date;
  }
  const instant = `${date}T${until.slice(9, 11)}:${until.slice(11, 13)}Z`;
  // Without a Z, the value is already a wall-clock time.
  const untilZone = until.endsWith('Z') ? timeZone : 'UTC';
  const isBeforeStartTime =
    toLocalTime(instant, untilZone) < toLocalTime(start, timeZone);
  return addDays(toLocalDate(instant, untilZone), isBeforeStartTime ? -1 : 0);
}

/** Returns the plan's last date, or null if endless. Throws a 400 if it never occurs. */
export function resolveLastDate({ recurrence, start }, timeZone) {
  const anchorDate = toLocalDate(start, timeZone);
  if (!recurrence) {
    return anchorDate;
  }
  const { COUNT, UNTIL } = parseRule(recurrence);
  const untilDate = UNTIL ? resolveUntil(UNTIL, start, timeZone) : null;
  const searchEnd = addDays(anchorDate, SEARCH_DAYS);
  const dates = listRuleDates(recurrence, anchorDate, anchorDate, searchEnd);
  if (dates.length === 0 || (untilDate && untilDate < dates[0])) {
    throw new FieldError('recurrence', 'rule_never_occurs');
  }
  if (COUNT > dates.length) {
    throw new FieldError('recurrence', 'rule_count_too_large', {
      limit: SEARCH_YEARS,
    });
  }
  return COUNT ? dates[COUNT - 1] : untilDate;
}
