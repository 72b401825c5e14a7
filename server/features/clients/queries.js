import { createSearchFilter } from '../../store/filters.js';

export { getPersonSearchText as getClientSearchText } from '../../../rules/names.js';

/** Returns a filter on `clientId` for the clients whose name matches `query`. */
export async function createClientNameFilter(store, query) {
  if (!query) {
    return {};
  }
  const clients = await store.clients.findAll({
    where: createSearchFilter(query),
    fields: [],
  });
  return { clientId: { in: clients.map(client => client.id) } };
}
