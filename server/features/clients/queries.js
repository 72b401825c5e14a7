import { toSearchText } from '../../../rules/searchText.js';
import { createSearchFilter } from '../../store/filters.js';

export const getClientSearchText = ({ displayName, firstName, lastName }) =>
  toSearchText(displayName, firstName, lastName);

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
