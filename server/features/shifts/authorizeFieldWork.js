import { isCaseloadActive } from '../../../rules/caseloads.js';
import { addDays } from '../../../rules/time.js';
import { NotFoundError } from '../../http/errors.js';

/** How long a device can work from its saved schedule and caseload. */
export const OFFLINE_WINDOW_DAYS = 7;

/**
 * Authorizes work for `clientId` by the caseload on the `date` it was done, or
 * throws a 404. An `offline` device can't know that a caseload has just ended,
 * so its work is accepted for the offline window after that.
 *
 * Returns true if the client is off the caseload, today or on `date`.
 */
export async function authorizeFieldWork(context, { clientId, date, offline }) {
  const { orgStore, actor } = context;
  if (actor.role === 'admin') {
    await orgStore.clients.get(clientId, { fields: [] });
    return false;
  }
  const caseloads = await orgStore.caseloads.findAll({
    where: {
      staffId: actor.id,
      clientId,
      startDate: { lte: date },
      or: [
        { endDate: null },
        { endDate: { gte: addDays(date, offline ? -OFFLINE_WINDOW_DAYS : 0) } },
      ],
    },
    fields: ['startDate', 'endDate'],
  });
  const isOnCaseloadToday = actor.clientIds.includes(clientId);
  if (caseloads.length === 0 && !(offline && isOnCaseloadToday)) {
    throw new NotFoundError();
  }
  const wasOnCaseload = caseloads.some(each => isCaseloadActive(each, date));
  return !(wasOnCaseload && isOnCaseloadToday);
}
