import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { createActiveCaseloadFilter } from '../caseloads/queries.js';

/** Returns today's caseload links of active staff to `clientIds`, primary first. */
export async function findCareTeams({ store, today }, clientIds) {
  const caseloads = await store.caseloads.findAll({
    where: {
      clientId: { in: clientIds },
      ...createActiveCaseloadFilter(today),
    },
    fields: [
      'clientId',
      'staffId',
      'role',
      'staffName',
      'staffRole',
      'staffActive',
    ],
  });
  const links = caseloads.filter(caseload => caseload.staffActive);
  return uniqBy(
    sortBy(links, 'role', 'staffName'),
    ({ clientId, staffId }) => `${clientId}:${staffId}`,
  );
}
