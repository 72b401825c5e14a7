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
import { createCaseloadFilter } from '../../store/scopes.js';

/** A task about a client is readable only while that client is on the caseload. */
function getTaskScope(actor) {
  if (actor.role === 'admin') {
    return [{}];
  }
  const isOnCaseload = createCaseloadFilter(actor);
  const isReadable = { or: [{ clientId: null }, isOnCaseload] };
  return [
    { assigneeId: actor.id, ...isReadable },
    { createdBy: actor.id, ...isReadable },
    ...(overseesTasks(actor) ? [isOnCaseload] : []),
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
