import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  newAssignmentSchema,
  scheduleQuerySchema,
} from '../../../rules/schemas/schedule.js';
import { getServiceByCode } from '../organization/services.js';
import { findOwnOccurrences } from './occurrences.js';

async function createAssignment({ store, body: { serviceCode, ...values } }) {
  await store.staff.get(values.staffId, { fields: [] });
  for (const clientId of values.clientIds) {
    await store.clients.get(clientId, { fields: [] });
  }
  const service = await getServiceByCode(store, serviceCode);
  return store.assignments.insert({ ...values, serviceId: service.id });
}

export const scheduleRoutes = [
  {
    method: 'POST',
    url: '/assignments',
    summary: 'Schedule an assignment',
    permission: 'schedule-manage',
    table: 'assignments',
    status: 201,
    body: newAssignmentSchema,
    audit: 'assignment.create',
    handler: createAssignment,
  },
  {
    method: 'GET',
    url: '/schedule',
    summary: 'List occurrences between two dates',
    permission: ANY_STAFF,
    query: scheduleQuerySchema,
    handler: async context => ({
      items: await findOwnOccurrences(context, context.query),
      nextCursor: null,
    }),
  },
];
