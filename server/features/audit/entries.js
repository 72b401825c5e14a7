import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { matchesSearch, toSearchText } from '../../../rules/searchText.js';
import { createDayRangeFilter } from '../../store/filters.js';

const flattenActions = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? { id: prefix + key, description: value }
      : flattenActions(value, `${prefix}${key}.`),
  );

/** Returns `{ id, description }` for the actions whose text matches `q`. */
export function findActions(translate, q) {
  const actions = flattenActions(translate('audit', { returnObjects: true }));
  return sortBy(
    actions.filter(action => matchesSearch(action.description, q)),
    action => toSearchText(action.description),
  );
}

/** A caseload's entries name its staff member in `details`. */
async function findDetailNames(store, entries) {
  const members = await store.staff.findAll({
    where: {
      id: { in: entries.flatMap(({ details }) => details.staffId ?? []) },
    },
    fields: ['displayName'],
  });
  return new Map(members.map(member => [member.id, member.displayName]));
}

/** Callers choose ids, so only an entry's action tells the table of its `recordId`. */
async function createTableExclusionFilter(
  { runtime, orgStore, actor },
  table,
  extraActions = [],
) {
  const records = await orgStore[table].findAll({
    where: { excludedStaffIds: { includesAny: [actor.id] } },
    fields: [],
  });
  const routeActions = runtime.routes
    .filter(route => route.table === table && route.audit)
    .map(route => route.audit);
  return {
    or: [
      { recordId: { notIn: records.map(({ id }) => id) } },
      { action: { notIn: [...routeActions, ...extraActions] } },
    ],
  };
}

/**
 * The entries of an incident and of its follow-up tasks name its reporter, so
 * those whom it involves see none.
 */
export const createAuditExclusionFilter = async context => ({
  and: [
    await createTableExclusionFilter(context, 'incidents', [
      'assistant.draft',
      'assistant.translate',
    ]),
    await createTableExclusionFilter(context, 'tasks'),
  ],
});

export async function listEntries(context, query) {
  const { store, organization, translate } = context;
  const searchFilter = query.q
    ? { action: { in: findActions(translate, query.q).map(({ id }) => id) } }
    : {};
  const page = await store.auditEntries.list({
    ...query,
    where: {
      ...pick(query, 'staffId', 'clientId', 'action'),
      ...createDayRangeFilter('createdAt', query, organization.timezone),
      and: [searchFilter, await createAuditExclusionFilter(context)],
    },
    direction: 'desc',
  });
  const namesById = await findDetailNames(store, page.items);
  const items = page.items.map(entry => ({
    ...entry,
    subjectName: namesById.get(entry.details.staffId) ?? entry.subjectName,
    description: translate(`audit.${entry.action}`),
  }));
  return { ...page, items };
}
