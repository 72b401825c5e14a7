/** Writes planned and worked minutes as hours, to one decimal. */
export function describeHours(
  { t, format },
  { plannedMinutes, workedMinutes },
) {
  const toHours = minutes => format.toNumber(Math.round(minutes / 6) / 10);
  return t('schedule.summaryTotals', {
    planned: toHours(plannedMinutes),
    worked: toHours(workedMinutes),
  });
}
