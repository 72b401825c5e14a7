import keyBy from 'lodash/keyBy.js';
import { addDays, getStartOfDay } from '../../../rules/time.js';
import { NotFoundError } from '../../http/errors.js';

/** Returns the caller's occurrences that touch the dates `from` through `to`. */
export async function findOwnOccurrences(context, { from, to }) {
  const { store, actor, organization } = context;
  const assignments = await store.assignments.findAll({
    where: {
      staffId: actor.id,
      start: { lt: getStartOfDay(addDays(to, 1), organization.timezone) },
      end: { gt: getStartOfDay(from, organization.timezone) },
    },
    sort: 'start',
  });
  const clients = await store.clients.findAll({
    where: { id: { in: assignments.flatMap(each => each.clientIds) } },
    fields: ['displayName'],
  });
  const clientsById = keyBy(clients, 'id');
  return assignments
    .map(({ id, ...assignment }) => {
      const clientIds = assignment.clientIds.filter(each => clientsById[each]);
      return {
        ...assignment,
        id: `${id}:${assignment.start}`,
        assignmentId: id,
        occurrenceStart: assignment.start,
        clientIds,
        clients: clientIds.map(clientId => clientsById[clientId]),
      };
    })
    .filter(occurrence => occurrence.clients.length > 0);
}

/** Returns the shift columns that come from the assignment named in a clock-in. */
export async function resolveShiftOccurrence({ store }, clockIn) {
  const assignment = await store.assignments.get(clockIn.assignmentId);
  if (!assignment.clientIds.includes(clockIn.clientId)) {
    throw new NotFoundError();
  }
  return {
    assignmentId: assignment.id,
    occurrenceStart: clockIn.occurrenceStart ?? assignment.start,
    serviceId: assignment.serviceId,
    siteId: assignment.siteId,
  };
}
