const groupFields = {
  byPayer: 'payerId',
  byClient: 'clientId',
  byService: 'serviceId',
};

/** Each group is a Map from an id to `{ id, units, amountCents }`. */
export const createTotals = () => ({
  totalUnits: 0,
  totalCents: 0,
  byPayer: new Map(),
  byClient: new Map(),
  byService: new Map(),
});

/** Adds `lines` to `totals` in place, and returns `totals`. */
export function addToTotals(totals, lines) {
  for (const line of lines) {
    totals.totalUnits += line.units;
    totals.totalCents += line.amountCents;
    for (const [group, field] of Object.entries(groupFields)) {
      const id = line[field];
      const row = totals[group].get(id) ?? { id, units: 0, amountCents: 0 };
      row.units += line.units;
      row.amountCents += line.amountCents;
      totals[group].set(id, row);
    }
  }
  return totals;
}
