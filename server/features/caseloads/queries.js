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

/** Returns `hasClient(clientId)` for `member`, an `{ id, role }`. An admin has every client. */
export async function loadCaseloadPredicate(store, member, date) {
  const clientIds = await findCaseloadClientIds(store, member.id, date);
  return clientId => canReadClient({ ...member, clientIds }, clientId);
}
