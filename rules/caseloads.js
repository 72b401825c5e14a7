import { LAST_DATE } from './time.js';

/** Both `startDate` and `endDate` are inclusive. */
export const isCaseloadActive = ({ startDate, endDate }, date) =>
  startDate <= date && (endDate === null || date <= endDate);

/** Tells whether the link `outer` is active on every day that `inner` is. */
export const coversPeriod = (outer, inner) =>
  outer.startDate <= inner.startDate &&
  (inner.endDate ?? LAST_DATE) <= (outer.endDate ?? LAST_DATE);

/** A link that ends on the day before its start was never active. */
export const isCaseloadCancelled = ({ startDate, endDate }) =>
  endDate !== null && endDate < startDate;
