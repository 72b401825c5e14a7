// The administrator's view of the clients: what each record still lacks.
import pick from 'lodash/pick.js';
import { listMissingDetails } from '../../../rules/clientDetails.js';
import { createSearchFilter } from '../../store/filters.js';
import { createActiveCaseloadFilter } from '../caseloads/queries.js';

const isCurrent = { dischargedOn: null };
const isIncomplete = { ...isCurrent, incomplete: true };
const listedFields = ['id', 'displayName', 'programCodes', 'dischargedOn'];
const checkedFields = [
  'firstName',
  'lastName',
  'dob',
  'medicaidId',
  'addresses',
  'diagnosisCodes',
];

/** Returns the ids of the clients who are on an active member's caseload today. */
async function findAssignedIds({ store, today }, where) {
  const links = await store.caseloads.findAll({
    where: { ...where, ...createActiveCaseloadFilter(today) },
    fields: ['clientId', 'staffActive'],
  });
  return new Set(
    links.filter(link => link.staffActive).map(link => link.clientId),
  );
}

async function findUnassignedClients(context) {
  const assignedIds = await findAssignedIds(context);
  const clients = await context.store.clients.findAll({
    where: isCurrent,
    fields: [],
  });
  return clients.filter(client => !assignedIds.has(client.id));
}

const toIdFilter = clients => ({ id: { in: clients.map(({ id }) => id) } });

const viewFilters = {
  current: () => isCurrent,
  incomplete: () => isIncomplete,
  unassigned: context => findUnassignedClients(context).then(toIdFilter),
  discharged: () => ({ dischargedOn: { ne: null } }),
};

export async function listRoster(context) {
  const { store, query } = context;
  const page = await store.clients.list({
    ...query,
    where: {
      ...(await viewFilters[query.view](context)),
      ...createSearchFilter(query.q),
    },
    fields: [...listedFields, ...checkedFields],
    sort: 'searchText',
  });
  const assignedIds = await findAssignedIds(context, {
    clientId: toIdFilter(page.items).id,
  });
  const items = page.items.map(client => ({
    ...pick(client, listedFields, 'dob'),
    missingDetails: listMissingDetails(client),
    isAssigned: assignedIds.has(client.id),
  }));
  return { ...page, items };
}

export const rosterCounters = {
  incompleteClients: {
    permission: 'client-manage',
    count: ({ store }) => store.clients.count(isIncomplete),
  },
  unassignedClients: {
    permission: 'client-manage',
    count: async context => (await findUnassignedClients(context)).length,
  },
};
