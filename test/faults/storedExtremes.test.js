// Stores every extreme record that a route accepts, and then reads everything.
import { setUpServer } from '../support/describeOnEachStore.js';
import { prepareDemoRequests } from './support/demoRequests.js';
import {
  chooseBaseRequests,
  describeFailures,
  listVariants,
  runWithRollback,
  sendRequests,
} from './support/variantRequests.js';

const server = setUpServer({ store: 'postgres' });
let demoRequests;

beforeAll(async () => {
  demoRequests = await prepareDemoRequests(server);
});

const listReadRoutes = () =>
  server.runtime.routes.filter(route => route.method === 'GET');

async function storeVariants(route) {
  const candidateResults = await runWithRollback(server, () =>
    sendRequests(server, route, demoRequests.listCandidates(route)),
  );
  const [base] = chooseBaseRequests(route, candidateResults);
  // With its `id`, each variant would count as a repeat of the first.
  const input = { ...base.input, id: undefined };
  return sendRequests(
    server,
    route,
    listVariants(demoRequests, route, { ...base, input }),
  );
}

async function readCreatedRecords({ table }, writeResults) {
  const requests = writeResults
    .filter(result => result.createdId)
    .map(({ user, createdId }) => ({ user, record: { id: createdId } }));
  const results = [];
  for (const route of listReadRoutes().filter(each => each.idTable === table)) {
    results.push(...(await sendRequests(server, route, requests)));
  }
  return results;
}

test('no read answers 5xx once extreme records are stored', async () => {
  const results = [];
  for (const route of server.runtime.routes.filter(
    each => each.status === 201,
  )) {
    const writeResults = await storeVariants(route);
    results.push(
      ...writeResults,
      ...(await readCreatedRecords(route, writeResults)),
    );
  }
  for (const route of listReadRoutes()) {
    results.push(
      ...(await sendRequests(
        server,
        route,
        demoRequests.listCandidates(route),
      )),
    );
  }
  expect(describeFailures(results)).toEqual([]);
});
