/** Both `startDate` and `endDate` are inclusive. */
export const isCaseloadActive = ({ startDate, endDate }, date) =>
  startDate <= date && (endDate === null || date <= endDate);
