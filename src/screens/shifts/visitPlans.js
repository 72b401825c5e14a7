import pick from 'lodash/pick';
import { isVisit } from '../../../rules/occurrences';

const planFields = [
  'assignmentId',
  'occurrenceStart',
  'groupId',
  'serviceCode',
  'serviceName',
  'siteId',
];

/** Returns what `clockIn` needs to start `occurrence` with `client`. */
export const toVisit = (occurrence, client) => ({
  ...pick(occurrence, planFields),
  clientId: client.id,
  clientName: client.displayName,
});

export const isShiftOfOccurrence = (shift, occurrence) =>
  shift.assignmentId === occurrence.assignmentId &&
  shift.occurrenceStart === occurrence.occurrenceStart;

/** Returns `{ visit, occurrence }` for an occurrence, or for an unscheduled visit. */
export function findVisitPlan(
  { occurrences, clients, services },
  { occurrenceId, clientId, serviceId } = {},
) {
  const occurrence = occurrences.find(({ id }) => id === occurrenceId);
  if (occurrence && isVisit(occurrence)) {
    return { occurrence, visit: toVisit(occurrence, occurrence.clients[0]) };
  }
  const client = clients.find(({ id }) => id === clientId);
  const service = services.find(({ id }) => id === serviceId);
  if (!client || !service) {
    return {};
  }
  const plan = { serviceCode: service.code, serviceName: service.name };
  return { visit: toVisit(plan, client) };
}
