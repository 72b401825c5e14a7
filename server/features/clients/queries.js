import { listMissingDetails } from '../../../rules/clientDetails.js';
import { getPersonSearchText } from '../../../rules/names.js';
import { createSearchFilter } from '../../store/filters.js';

/** Returns the columns to write with any change to the fields of `client`. */
export const deriveClientFields = client => ({
  searchText: getPersonSearchText(client),
  incomplete: listMissingDetails(client).length > 0,
});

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

/** Returns the `records` whose `clientId` is not that of a discharged client. */
export async function excludeDischarged(orgStore, records) {
  const clients = await orgStore.clients.findAll({
    where: { dischargedOn: { ne: null } },
    fields: [],
  });
  const dischargedIds = new Set(clients.map(({ id }) => id));
  return records.filter(({ clientId }) => !dischargedIds.has(clientId));
}
