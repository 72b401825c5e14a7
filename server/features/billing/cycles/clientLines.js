import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';

const CLIENTS_PER_BATCH = 50;

/** Yields `{ client, lines }` for each of `clients`, with the lines matching `filter`. */
export async function* readClientLines({ orgStore }, clients, filter) {
  for (const batch of chunk(clients, CLIENTS_PER_BATCH)) {
    const lines = await orgStore.billingLines.findAll({
      where: { ...filter, clientId: { in: batch.map(({ id }) => id) } },
      sort: 'serviceDate',
    });
    const linesByClient = groupBy(lines, 'clientId');
    for (const client of batch) {
      yield { client, lines: linesByClient[client.id] };
    }
  }
}
