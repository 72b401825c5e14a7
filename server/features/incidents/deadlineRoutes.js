import { limits } from '../../../rules/limits.js';
import { ANY_STAFF } from '../../../rules/permissions.js';
import { pageQuerySchema } from '../../../rules/schemas/common.js';
import {
  deadlineRulePatchSchema,
  deadlineRuleSchema,
} from '../../../rules/schemas/incidents.js';
import { ConflictError } from '../../http/errors.js';
import { extractChanges } from '../../http/patch.js';
import { parseInput } from '../../http/requestInput.js';
import { findUnreportedIncidents } from './deadlines.js';

const MAX_RULE_COUNT = 50;

async function createRule({ store, body }) {
  await store.acquireLock('deadlineRules');
  if ((await store.deadlineRules.count()) >= MAX_RULE_COUNT) {
    throw new ConflictError('too_many_deadline_rules', {
      limit: MAX_RULE_COUNT,
    });
  }
  return store.deadlineRules.insert(body);
}

function updateRule({ store, record, body, translate }) {
  const changes = extractChanges(record, body);
  parseInput(deadlineRuleSchema, { ...record, ...changes }, translate);
  return store.deadlineRules.update(record.id, changes);
}

async function deleteRule({ store, record: { id } }) {
  await store.deadlineRules.remove(id);
  return { id };
}

async function listUnreportedIncidents(context) {
  const incidents = await findUnreportedIncidents(context);
  return { items: incidents.slice(0, limits.maxPageSize), nextCursor: null };
}

const ruleRoute = { permission: 'organization-manage', table: 'deadlineRules' };

export const deadlineRoutes = [
  {
    method: 'GET',
    url: '/incidents/unreported',
    summary: 'List the 200 open incidents whose reporting deadlines come first',
    permission: ANY_STAFF,
    handler: listUnreportedIncidents,
  },
  {
    method: 'GET',
    url: '/deadline-rules',
    summary: "List the organization's incident reporting deadlines",
    permission: ANY_STAFF,
    query: pageQuerySchema.omit({ q: true }),
    handler: ({ store, query }) => store.deadlineRules.list(query),
  },
  {
    ...ruleRoute,
    method: 'POST',
    url: '/deadline-rules',
    summary: 'Add a reporting deadline',
    status: 201,
    body: deadlineRuleSchema,
    audit: 'deadlineRule.create',
    handler: createRule,
  },
  {
    ...ruleRoute,
    method: 'PATCH',
    url: '/deadline-rules/:id',
    summary: 'Change a reporting deadline',
    body: deadlineRulePatchSchema,
    audit: 'deadlineRule.update',
    handler: updateRule,
  },
  {
    ...ruleRoute,
    method: 'DELETE',
    url: '/deadline-rules/:id',
    summary: 'Delete a reporting deadline',
    audit: 'deadlineRule.delete',
    handler: deleteRule,
  },
];
