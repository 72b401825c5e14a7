// Pure functions from a series to the changed series.
import isEqual from 'lodash/isEqual.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import { setRuleEnd } from '../../../rules/recurrence.js';
import { addDays } from '../../../rules/time.js';
import { ConflictError, FieldError } from '../../http/errors.js';
import { resolveLastDate, SEARCH_DAYS } from './ruleDates.js';

export const reachesDate = ({ lastDate }, date) =>
  !lastDate || lastDate >= date;

/** Returns a series that has only `plan`. */
export const replacePlan = (calendar, { id, createdAt }, plan) => ({
  id,
  createdAt,
  periods: [
    {
      ...plan,
      assignmentId: id,
      createdAt,
      cancelled: false,
      firstDate: calendar.getDate(plan.start),
      lastDate: resolveLastDate(plan, calendar.timeZone),
    },
  ],
  exceptions: [],
});

export const changeOccurrence = (series, occurrence, changes) => ({
  ...series,
  exceptions: [
    ...series.exceptions.filter(each => each.ruleDate !== occurrence.ruleDate),
    { ...occurrence, ...changes },
  ],
});

/** Returns the part of `series` through `lastDate`. */
const truncateSeries = (series, lastDate) => ({
  ...series,
  periods: series.periods
    .filter(period => period.firstDate <= lastDate)
    .map(period =>
      reachesDate(period, addDays(lastDate, 1))
        ? { ...period, lastDate }
        : period,
    ),
  exceptions: series.exceptions.filter(each => each.ruleDate <= lastDate),
});

/** Ends `series`. Its first occurrence from `fromDate` on stays, shown as cancelled. */
export function cancelFrom(calendar, series, fromDate) {
  const from = max([fromDate, series.periods[0].firstDate]);
  const [lastDate] = series.periods.flatMap(period =>
    calendar.listStartDates(period, from, addDays(from, SEARCH_DAYS)),
  );
  if (!lastDate) {
    throw new ConflictError('series_ended');
  }
  const ended = truncateSeries(series, lastDate);
  const periods = ended.periods.map(period => ({
    ...period,
    recurrence: period.recurrence && setRuleEnd(period.recurrence, lastDate),
  }));
  const occurrence = calendar.findOccurrence(series, lastDate);
  return changeOccurrence({ ...ended, periods }, occurrence, {
    cancelled: true,
  });
}

/** Gives `toStaffId` the plans of `fromStaffId` for `clientIds`, from `fromDate` on. */
export function reassignFrom(
  series,
  fromDate,
  { fromStaffId, toStaffId, clientIds },
) {
  const isMatch = plan =>
    plan.staffId === fromStaffId &&
    plan.clientIds.some(id => clientIds.includes(id));
  const periods = series.periods.flatMap(period => {
    if (!isMatch(period) || !reachesDate(period, fromDate)) {
      return period;
    }
    const reassigned = { ...period, staffId: toStaffId };
    return period.firstDate >= fromDate
      ? reassigned
      : [
          { ...period, lastDate: addDays(fromDate, -1) },
          { ...reassigned, firstDate: fromDate },
        ];
  });
  const exceptions = series.exceptions.map(exception =>
    isMatch(exception) && exception.ruleDate >= fromDate
      ? { ...exception, staffId: toStaffId }
      : exception,
  );
  return { ...series, periods, exceptions };
}

/** Gives `periods` one `recurrence` that counts from `anchorDate`. */
function applyPattern(calendar, periods, fromDate, { recurrence, anchorDate }) {
  const anchored = periods.map(period => ({
    ...period,
    ...calendar.moveTimes(period, anchorDate),
    recurrence,
  }));
  const ruleEnd = resolveLastDate(anchored[0], calendar.timeZone);
  const patterned = anchored
    .map((period, index) => ({
      ...period,
      firstDate: max([anchorDate, index === 0 ? fromDate : period.firstDate]),
      lastDate:
        index === periods.length - 1
          ? ruleEnd
          : min([period.lastDate, ruleEnd]),
    }))
    .filter(period => reachesDate(period, period.firstDate));
  if (patterned.length === 0) {
    throw new FieldError('recurrence', 'rule_never_occurs');
  }
  return patterned;
}

/** Returns what `exception` changes of the occurrence that `periods` give. */
function getOverrides(calendar, periods, exception) {
  const { ruleDate } = exception;
  const usual = calendar.findOccurrence({ periods }, ruleDate);
  const actual = calendar.findOccurrence({ exceptions: [exception] }, ruleDate);
  const overrides = pickBy(
    actual,
    (value, key) => !isEqual(value, usual?.[key]),
  );
  return overrides.start || overrides.end
    ? { ...overrides, ...pick(actual, 'start', 'end') }
    : overrides;
}

/**
 * Changes `series` from `fromDate` on. `fields` are set as they are, `times`
 * (`{ start, end }`) gives new times of day, and `pattern` is as `applyPattern`
 * takes it. Exceptions keep their own changes, except that the one on
 * `editedDate` takes these.
 */
export function changeFrom(calendar, series, fromDate, change) {
  const { fields, times, pattern, editedDate } = change;
  const edited = series.periods
    .filter(period => reachesDate(period, fromDate))
    .map(period => ({
      ...period,
      ...fields,
      ...(times && calendar.moveTimes(times, calendar.getDate(period.start))),
      firstDate: max([period.firstDate, fromDate]),
    }));
  if (edited.length === 0) {
    throw new ConflictError('series_ended');
  }
  const periods = pattern
    ? applyPattern(calendar, edited, fromDate, pattern)
    : edited;
  const exceptions = series.exceptions
    .filter(exception => exception.ruleDate >= fromDate)
    .flatMap(exception => {
      const usual = calendar.findOccurrence({ periods }, exception.ruleDate);
      const overrides = getOverrides(calendar, series.periods, exception);
      const replacedKeys =
        exception.ruleDate === editedDate
          ? Object.keys({ ...fields, ...times })
          : [];
      return usual ? { ...usual, ...omit(overrides, replacedKeys) } : [];
    });
  const earlier = truncateSeries(series, addDays(fromDate, -1));
  return {
    ...series,
    periods: [...earlier.periods, ...periods],
    exceptions: [...earlier.exceptions, ...exceptions],
  };
}
