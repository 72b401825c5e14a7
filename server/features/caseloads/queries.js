/** Matches the caseloads that are active on `date`. */
export const createActiveCaseloadFilter = date => ({
  startDate: { lte: date },
  or: [{ endDate: null }, { endDate: { gte: date } }],
});

export async function findCaseloadClientIds(store, staffId, date) {
  const caseloads = await store.caseloads.findAll({
    where: { staffId, ...createActiveCaseloadFilter(date) },
    fields: ['clientId'],
  });
  return [...new Set(caseloads.map(caseload => caseload.clientId))];
}
