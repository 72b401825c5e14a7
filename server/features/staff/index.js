import { roleRoutes } from './roleRoutes.js';
import { staffRoutes } from './routes.js';
import { staffStatusFilters } from './statuses.js';
import { staffTable } from './tables.js';

export default {
  tables: [staffTable],
  routes: [...staffRoutes, ...roleRoutes],
  counters: {
    uninvitedStaff: {
      permission: 'staff-manage',
      count: ({ store }) => store.staff.count(staffStatusFilters.uninvited),
    },
  },
};
