// Turns daily totals into the figures of a period. A total is `{ date, value,
// count }`: the sum and the count of one day's observations. A day or week with
// no data is absent or null, never zero.
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import meanBy from 'lodash/meanBy.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { goalMeasures } from './goals.js';
import { addDays, countDays, getWeekStart } from './time.js';

export const HOURS_PER_DAY_PART = 2;
const MOVING_AVERAGE_DAYS = 7;

function summarizeDays(totals, getDayValue) {
  const days = sortBy(totals, 'date').map(total => ({
    date: total.date,
    value: getDayValue(total),
    entryCount: total.count,
  }));
  return { days, average: days.length > 0 ? meanBy(days, 'value') : null };
}

export function summarizeGoal(goal, totals) {
  const summary = summarizeDays(totals, goalMeasures[goal.measure].getDayValue);
  const daysOnTarget = summary.days.filter(day => day.value >= goal.target);
  return { ...summary, onTargetDayCount: daysOnTarget.length };
}

export const summarizeMood = totals =>
  summarizeDays(totals, ({ value, count }) => value / count);

/** Adds to each of the sorted `days` the mean of its last seven dates that have data. */
export const addMovingAverages = days =>
  days.map((day, index) => {
    const recentDays = days
      .slice(Math.max(index + 1 - MOVING_AVERAGE_DAYS, 0), index + 1)
      .filter(({ date }) => countDays(date, day.date) < MOVING_AVERAGE_DAYS);
    return { ...day, movingAverage: meanBy(recentDays, 'value') };
  });

/**
 * Returns `{ weekStart, count }` for each week that touches `from` through `to`.
 * A week without `totals` counts zero if it holds one of `observedDates`, and is
 * null otherwise.
 */
export function countByWeek(totals, { from, to, weekStartDay, observedDates }) {
  const firstWeekStart = getWeekStart(from, weekStartDay);
  const getWeekIndex = date => Math.floor(countDays(firstWeekStart, date) / 7);
  const weeks = range(getWeekIndex(to) + 1).map(index => ({
    weekStart: addDays(firstWeekStart, index * 7),
    count: null,
  }));
  for (const date of observedDates) {
    weeks[getWeekIndex(date)].count = 0;
  }
  for (const { date, count } of totals) {
    const week = weeks[getWeekIndex(date)];
    week.count = (week.count ?? 0) + count;
  }
  return weeks;
}

/** A behavior's `totals` are split by `hour`, and also sum `durationMinutes`. */
export function summarizeBehavior(totals, period) {
  const count = sumBy(totals, 'count');
  const totalsByStartHour = groupBy(
    totals,
    ({ hour }) => hour - (hour % HOURS_PER_DAY_PART),
  );
  return {
    count,
    totalMinutes: sumBy(totals, 'durationMinutes'),
    averageIntensity: count > 0 ? sumBy(totals, 'value') / count : null,
    weeks: countByWeek(totals, period),
    dayParts: range(0, 24, HOURS_PER_DAY_PART).map(startHour => ({
      startHour,
      count: sumBy(totalsByStartHour[startHour], 'count'),
    })),
  };
}

export const summarizeIncidents = (incidents, period) => ({
  count: incidents.length,
  countsBySeverity: countBy(incidents, 'severity'),
  weeks: countByWeek(
    incidents.map(({ serviceDate }) => ({ date: serviceDate, count: 1 })),
    period,
  ),
});
