import min from 'lodash/min.js';
import pick from 'lodash/pick.js';
import { matchesSearch } from '../../../rules/searchText.js';
import { isActiveStaff } from '../../../rules/staff.js';
import { canDeleteTask } from '../../../rules/tasks.js';
import { FieldError, ForbiddenError } from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { loadCaseloadPredicate } from '../caseloads/queries.js';

export const createOverdueFilter = now => ({
  status: 'open',
  dueAt: { lt: now },
});

/** Titles are encrypted, so they are matched here and not in the database. */
async function createTitleFilter({ store, query }, where) {
  if (!query.q) {
    return {};
  }
  const tasks = await store.tasks.findAll({
    where,
    fields: ['title', 'clientName'],
  });
  const matches = tasks.filter(({ title, clientName }) =>
    matchesSearch(`${title} ${clientName ?? ''}`, query.q),
  );
  return { id: { in: matches.map(task => task.id) } };
}

export async function listTasks(context) {
  const { store, query, now } = context;
  if (query.incidentId) {
    await store.incidents.get(query.incidentId, { fields: [] });
  }
  const where = {
    and: [
      pick(query, 'status', 'assigneeId', 'clientId', 'incidentId'),
      query.overdue ? createOverdueFilter(now) : {},
    ],
  };
  return store.tasks.list({
    ...query,
    where: { ...where, ...(await createTitleFilter(context, where)) },
    ...(query.status === 'done'
      ? { sort: 'completedAt', direction: 'desc' }
      : { sort: 'dueAt' }),
  });
}

/** Refuses an assignee who couldn't read the task. */
async function checkPeople(
  { store, orgStore, today },
  { assigneeId, clientId },
) {
  const assignee = await store.staff.get(assigneeId, {
    fields: ['displayName', 'role', 'active'],
  });
  if (!isActiveStaff(assignee)) {
    throw new FieldError('assigneeId', 'assignee_inactive');
  }
  if (!clientId) {
    return;
  }
  await store.clients.get(clientId, { fields: [] });
  const hasClient = await loadCaseloadPredicate(orgStore, assignee, today);
  if (!hasClient(clientId)) {
    throw new FieldError('assigneeId', 'assignee_off_caseload', {
      name: assignee.displayName,
    });
  }
}

const getCompletedAt = ({ status, completedAt }, now) =>
  status === 'done' ? min([completedAt, now]) : null;

export async function createTask(context) {
  const { store, actor, body, now } = context;
  const task = { assigneeId: actor.id, ...body, createdBy: actor.id };
  if (task.incidentId) {
    const incident = await store.incidents.get(task.incidentId, {
      fields: ['excludedStaffIds'],
    });
    task.excludedStaffIds = incident.excludedStaffIds;
  }
  await checkPeople(context, task);
  return store.tasks.insert({
    ...task,
    completedAt: getCompletedAt(task, now),
  });
}

export async function updateTask(context) {
  const { store, record, body, now } = context;
  const changes = extractChanges(record, body);
  const task = { ...record, ...changes };
  if ('assigneeId' in changes || 'clientId' in changes) {
    await checkPeople(context, task);
  }
  const completedAt = getCompletedAt(task, now);
  return store.tasks.update(record.id, { ...changes, completedAt });
}

export async function deleteTask({ store, actor, record }) {
  if (!canDeleteTask(actor, record)) {
    throw new ForbiddenError();
  }
  await store.tasks.remove(record.id);
  return { id: record.id };
}
