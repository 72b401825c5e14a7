/** Writes a period, with the end's day only if that is another one. */
export function describeSpan(format, start, end) {
  const [startDay, endDay] = [start, end ?? start].map(format.toDay);
  return startDay === endDay
    ? `${startDay} · ${format.toTimeRange(start, end)}`
    : `${startDay}, ${format.toTime(start)} – ${endDay}, ${format.toTime(end)}`;
}

export const describeShiftSpan = (format, shift) =>
  describeSpan(format, shift.effectiveStart, shift.effectiveEnd);
