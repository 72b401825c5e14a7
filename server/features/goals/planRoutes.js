// A client's plan items: goals, and behaviors to track. They are retired with
// `active: false`, never deleted, since observations refer to them.
import pick from 'lodash/pick.js';
import { ANY_STAFF } from '../../../rules/permissions.js';
import {
  behaviorPatchSchema,
  createTargetSchema,
  goalPatchSchema,
  newBehaviorSchema,
  newGoalSchema,
  planItemQuerySchema,
} from '../../../rules/schemas/goals.js';
import { ConflictError } from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { parseInput } from '../../http/requestInput.js';
import { createClientNameFilter } from '../clients/queries.js';

const MAX_ACTIVE_ITEMS = 30;

/** Also throws a 404 for a client who is out of the caller's scope. */
async function requireCapacity(store, table, clientId) {
  await store.clients.getForUpdate(clientId);
  const activeCount = await store[table].count({ clientId, active: true });
  if (activeCount >= MAX_ACTIVE_ITEMS) {
    throw new ConflictError('too_many_plan_items', { limit: MAX_ACTIVE_ITEMS });
  }
}

const createPlanItemRoutes = ({
  name,
  table,
  newSchema,
  patchSchema,
  validateUpdate,
}) => [
  {
    method: 'GET',
    url: `/${table}`,
    summary: `List ${table}, the oldest first`,
    permission: ANY_STAFF,
    query: planItemQuerySchema,
    async handler({ store, query }) {
      const filters = [
        pick(query, 'clientId', 'active'),
        await createClientNameFilter(store, query.q),
      ];
      return store[table].list({ ...query, where: { and: filters } });
    },
  },
  {
    method: 'POST',
    url: `/${table}`,
    summary: `Add a ${name} for a client`,
    permission: 'goal-manage',
    table,
    status: 201,
    body: newSchema,
    audit: `${name}.create`,
    async handler({ store, body }) {
      await requireCapacity(store, table, body.clientId);
      return store[table].insert(body);
    },
  },
  {
    method: 'PATCH',
    url: `/${table}/:id`,
    summary: `Change, retire or restore a ${name}`,
    permission: 'goal-manage',
    table,
    body: patchSchema,
    audit: `${name}.update`,
    async handler({ store, record, body, translate }) {
      const changes = extractChanges(record, body);
      validateUpdate?.({ ...record, ...changes }, translate);
      if (changes.active && !record.active) {
        await requireCapacity(store, table, record.clientId);
      }
      return store[table].update(record.id, changes);
    },
  },
];

export const planRoutes = [
  ...createPlanItemRoutes({
    name: 'goal',
    table: 'goals',
    newSchema: newGoalSchema,
    patchSchema: goalPatchSchema,
    validateUpdate: (goal, translate) =>
      parseInput(createTargetSchema(goal.measure), goal, translate),
  }),
  ...createPlanItemRoutes({
    name: 'behavior',
    table: 'behaviors',
    newSchema: newBehaviorSchema,
    patchSchema: behaviorPatchSchema,
  }),
];
