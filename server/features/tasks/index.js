import { limits } from '../../../rules/limits.js';
import { ANY_STAFF } from '../../../rules/permissions.js';
import { createDayRangeFilter } from '../../store/filters.js';
import { taskRoutes } from './routes.js';
import { tasksTable } from './tables.js';
import { createOverdueFilter } from './tasks.js';

async function addOpenTasks({ store, actor }, { fieldData }) {
  fieldData.tasks = await store.tasks.findAll({
    where: { assigneeId: actor.id, status: 'open' },
    sort: 'dueAt',
    limit: limits.maxPageSize,
  });
}

export default {
  tables: [tasksTable],
  routes: taskRoutes,
  listeners: { 'fieldData.reading': addOpenTasks },
  counters: {
    ownTasksDue: {
      permission: ANY_STAFF,
      count: ({ store, actor, organization, today }) =>
        store.tasks.count({
          assigneeId: actor.id,
          status: 'open',
          ...createDayRangeFilter(
            'dueAt',
            { to: today },
            organization.timezone,
          ),
        }),
    },
    overdueTasks: {
      permission: ANY_STAFF,
      count: ({ store, now }) => store.tasks.count(createOverdueFilter(now)),
    },
  },
};
