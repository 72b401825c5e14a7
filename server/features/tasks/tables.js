import { overseesTasks } from '../../../rules/tasks.js';
import {
  defineTable,
  encrypted,
  hidden,
  joinedClientName,
  joinStaffName,
  optional,
  required,
} from '../../store/defineTable.js';
import {
  createCaseloadFilter,
  createNotExcludedFilter,
} from '../../store/scopes.js';

/** A task about a client is readable only while that client is on the caseload. */
function getTaskScope(actor) {
  const isNotExcluded = createNotExcludedFilter(actor);
  if (actor.role === 'admin') {
    return [{ or: [{ assigneeId: actor.id }, isNotExcluded] }];
  }
  const isOnCaseload = createCaseloadFilter(actor);
  const isReadable = { or: [{ clientId: null }, isOnCaseload] };
  return [
    { assigneeId: actor.id, ...isReadable },
    { createdBy: actor.id, ...isReadable },
    ...(overseesTasks(actor) ? [{ ...isOnCaseload, ...isNotExcluded }] : []),
  ];
}

export const tasksTable = defineTable({
  name: 'tasks',
  columns: {
    createdBy: required('uuid'),
    assigneeId: required('uuid'),
    clientId: optional('uuid'),
    /** Hidden, since the assignee may not be allowed to know of the incident. */
    incidentId: hidden(optional('uuid')),
    /** Mirrors the incident's. Those staff see the task only if it is their own. */
    excludedStaffIds: hidden(optional('json', [])),
    dueAt: optional('timestamp'),
    status: optional('text', 'open'),
    completedAt: optional('timestamp'),
    title: encrypted(required('text')),
    note: encrypted(optional('text', '')),
  },
  joins: {
    assigneeName: joinStaffName('assigneeId'),
    creatorName: joinStaffName('createdBy'),
    clientName: joinedClientName,
  },
  scope: getTaskScope,
});
