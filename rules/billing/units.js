// A `method` is `{ unit, rounding }`: a service's unit and its payer's rounding.
import sumBy from 'lodash/sumBy.js';
import { MINUTES_PER_DAY } from '../time.js';
import { countUnits } from '../units.js';

export const billingUnits = ['quarter_hour', 'hour', 'day'];
export const DEFAULT_UNIT = 'quarter_hour';
export const roundingRules = ['per_visit', 'daily_total', 'whole_units'];

const unitMinutes = { quarter_hour: 15, hour: 60 };

/** Tells whether minutes add up by client and date, rather than by visit. */
export const isCountedByDate = ({ unit, rounding }) =>
  unit === 'day' || rounding === 'daily_total';

/** Returns the units in the total `minutes` of one visit, or of one date. */
export function countBillingUnits(minutes, { unit, rounding }) {
  if (unit === 'day') {
    return minutes > 0 ? 1 : 0;
  }
  if (rounding === 'whole_units') {
    return Math.floor(minutes / unitMinutes[unit]);
  }
  return unit === 'hour'
    ? Math.round(minutes / unitMinutes.hour)
    : countUnits(minutes);
}

/** Returns the units of a visit, split into `days`, that shares no date with another. */
export const countVisitUnits = (days, method) =>
  isCountedByDate(method)
    ? sumBy(days, day => countBillingUnits(day.minutes, method))
    : countBillingUnits(sumBy(days, 'minutes'), method);

/** Returns an upper bound on the units of `count` visits of `minutes` in all. */
export function getMaxUnits({ count, minutes }, unit) {
  const maxDateCount = 2 * count + Math.floor(minutes / MINUTES_PER_DAY);
  // Rounding adds less than a unit for each date of each visit.
  return unit === 'day'
    ? maxDateCount
    : Math.ceil(minutes / unitMinutes[unit]) + maxDateCount;
}
