import { addDays, countDays, getMonthEnd } from '../time.js';

/** Suggests the period after `latestCycle`: as long as it, or else a calendar month. */
export function suggestNextPeriod(latestCycle, today) {
  if (!latestCycle) {
    const periodStart = `${today.slice(0, -2)}01`;
    return { periodStart, periodEnd: getMonthEnd(today) };
  }
  const periodStart = addDays(latestCycle.periodEnd, 1);
  const isMonthly = [latestCycle.periodStart, periodStart].every(date =>
    date.endsWith('-01'),
  );
  const dayCount = countDays(latestCycle.periodStart, latestCycle.periodEnd);
  return {
    periodStart,
    periodEnd: isMonthly
      ? getMonthEnd(periodStart)
      : addDays(periodStart, dayCount),
  };
}

/** Adds to each of `cycles`, newest first, the uncovered `gap` before it, or null. */
export const addPrecedingGaps = cycles =>
  cycles.map((cycle, index) => {
    const previous = cycles[index + 1];
    const from = previous ? addDays(previous.periodEnd, 1) : cycle.periodStart;
    const to = addDays(cycle.periodStart, -1);
    return { ...cycle, gap: from <= to ? { from, to } : null };
  });
