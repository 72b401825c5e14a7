import { canReadClient } from '../../store/scopes.js';

/** Matches the caseloads that haven't ended before `date`. */
export const createUnendedCaseloadFilter = date => ({
  or: [{ endDate: null }, { endDate: { gte: date } }],
});

/** Matches the caseloads that are active on `date`. */
export const createActiveCaseloadFilter = date => ({
  startDate: { lte: date },
  ...createUnendedCaseloadFilter(date),
});

export const listClientIds = caseloads => [
  ...new Set(caseloads.map(caseload => caseload.clientId)),
];

export const findCaseloadClientIds = async (store, staffId, date) =>
  listClientIds(
    await store.caseloads.findAll({
      where: { staffId, ...createActiveCaseloadFilter(date) },
      fields: ['clientId'],
    }),
  );

/** `member` is `{ id, role }`. An admin counts as having every client. */
export async function hasClientOnCaseload(store, member, clientId, date) {
  const clientIds = await findCaseloadClientIds(store, member.id, date);
  return canReadClient({ ...member, clientIds }, clientId);
}
