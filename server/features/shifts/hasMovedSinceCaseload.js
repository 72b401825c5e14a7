import { isCaseloadCancelled } from '../../../rules/caseloads.js';
import { createDayRangeFilter } from '../../store/filters.js';
import { canReadClient } from '../../store/scopes.js';

/** Tells whether a former client of the caller has had a change of address since. */
export async function hasMovedSinceCaseload(context, clientId) {
  const { orgStore, actor, organization, today } = context;
  if (canReadClient(actor, clientId)) {
    return false;
  }
  const links = await orgStore.caseloads.findAll({
    where: { staffId: actor.id, clientId, endDate: { lt: today } },
    fields: ['startDate', 'endDate'],
    sort: 'endDate',
  });
  const caseload = links.findLast(link => !isCaseloadCancelled(link));
  if (!caseload) {
    return false;
  }
  const period = { from: caseload.endDate };
  const changeCount = await orgStore.auditEntries.count({
    clientId,
    action: 'client.update',
    fields: { includesAny: ['addresses'] },
    ...createDayRangeFilter('createdAt', period, organization.timezone),
  });
  return changeCount > 0;
}
