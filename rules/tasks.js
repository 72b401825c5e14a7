import { hasPermission } from './permissions.js';

/** Tells whether `user` oversees the tasks of everyone on their clients' teams. */
export const overseesTasks = user =>
  hasPermission(user, ['schedule-manage', 'record-review']);

export const canDeleteTask = (user, task) =>
  task.createdBy === user.id || overseesTasks(user);

export const isOverdue = ({ status, dueAt }, now) =>
  status === 'open' && dueAt !== null && dueAt < now;
