/** Matches the caseloads that haven't ended before `date`. */
export const createUnendedCaseloadFilter = date => ({
  or: [{ endDate: null }, { endDate: { gte: date } }],
});

/** Matches the caseloads that are active on `date`. */
export const createActiveCaseloadFilter = date => ({
  startDate: { lte: date },
  ...createUnendedCaseloadFilter(date),
});

export async function findCaseloadClientIds(store, staffId, date) {
  const caseloads = await store.caseloads.findAll({
    where: { staffId, ...createActiveCaseloadFilter(date) },
    fields: ['clientId'],
  });
  return [...new Set(caseloads.map(caseload => caseload.clientId))];
}
