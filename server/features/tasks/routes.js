import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  newTaskSchema,
  taskPatchSchema,
  taskQuerySchema,
} from '../../../rules/schemas/tasks.js';
import { createTask, deleteTask, listTasks, updateTask } from './tasks.js';

export const taskRoutes = [
  {
    method: 'GET',
    url: '/tasks',
    summary: 'List tasks by due date, or done ones by completion',
    query: taskQuerySchema,
    handler: listTasks,
  },
  {
    method: 'POST',
    url: '/tasks',
    summary: 'Create a task, by default for the caller',
    status: 201,
    body: newTaskSchema,
    audit: 'task.create',
    handler: createTask,
  },
  { method: 'GET', url: '/tasks/:id', summary: 'Read a task' },
  {
    method: 'PATCH',
    url: '/tasks/:id',
    summary: 'Edit, complete or reopen a task',
    body: taskPatchSchema,
    audit: 'task.update',
    handler: updateTask,
  },
  {
    method: 'DELETE',
    url: '/tasks/:id',
    summary: 'Delete a task',
    audit: 'task.delete',
    handler: deleteTask,
  },
].map(route => ({ permission: ANY_STAFF, table: 'tasks', ...route }));
