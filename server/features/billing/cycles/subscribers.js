import {
  findMissingClientFields,
  toSubscriber,
} from '../../../../rules/billing/claimData.js';

/** Reads the clients `ids` in name order, each with its `subscriber` and `missingFields`. */
export async function readClaimClients({ orgStore }, ids) {
  const clients = await orgStore.clients.findAll({
    where: { id: { in: ids } },
    fields: [
      'displayName',
      'firstName',
      'lastName',
      'sex',
      'dob',
      'medicaidId',
      'addresses',
      'diagnosisCodes',
      'dischargedOn',
    ],
    sort: 'searchText',
  });
  return clients.map(client => {
    const subscriber = toSubscriber(client);
    const missingFields = findMissingClientFields(subscriber);
    return { ...client, subscriber, missingFields };
  });
}
