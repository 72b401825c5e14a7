// Sends every route variants of a request that it accepts on the demo agency.
import { loadFeatures } from '../../server/loadFeatures.js';
import { setUpServer } from '../support/describeOnEachStore.js';
import { getRouteName, prepareDemoRequests } from './support/demoRequests.js';
import {
  chooseBaseRequests,
  describeFailures,
  listVariants,
  runWithRollback,
  sendRequests,
} from './support/variantRequests.js';

const routeNames = (await loadFeatures())
  .flatMap(feature => feature.routes ?? [])
  .map(getRouteName);

const server = setUpServer({
  store: 'postgres',
  settings: { logLevel: 'silent' },
});
let demoRequests;

beforeAll(async () => {
  demoRequests = await prepareDemoRequests(server);
});

// Without a live session, a route would pass by answering 401.
beforeEach(() =>
  Promise.all(
    Object.values(server.demo.users).map(user => user.refreshTokens()),
  ),
);

async function sendVariants(route) {
  const results = await sendRequests(
    server,
    route,
    demoRequests.listCandidates(route),
  );
  const variants = chooseBaseRequests(route, results).flatMap(base =>
    listVariants(demoRequests, route, base),
  );
  return [...results, ...(await sendRequests(server, route, variants))];
}

test.each(routeNames)('%s never answers 5xx', async name => {
  const route = server.runtime.routes.find(each => getRouteName(each) === name);
  const results = await runWithRollback(server, () => sendVariants(route));
  expect(describeFailures(results)).toEqual([]);
});
