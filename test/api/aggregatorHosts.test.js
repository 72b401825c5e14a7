import { createAggregatorGateway } from '../../server/adapters/aggregators/gateway.js';
import { startSandataServer } from '../standIns/sandataServer.js';
import { createAgency } from '../support/agency.js';
import {
  buildAggregatorSettings,
  setUpAggregator,
  waitForEvvStatus,
} from '../support/aggregators.js';
import { setUpServer } from '../support/describeOnEachStore.js';
import { createApprovedLog } from '../support/visits.js';

const aggregatorHosts = [];
const server = setUpServer({
  store: 'memory',
  settings: { aggregatorHosts },
  parts: { aggregator: createAggregatorGateway({ aggregatorHosts }) },
});

let agency, aggregator, otherServer;
beforeEach(async () => {
  aggregator = await startSandataServer();
  otherServer = await startSandataServer();
  aggregatorHosts.splice(0, Infinity, aggregator.url);
  agency = await createAgency(server);
  await setUpAggregator(agency.admin, { baseUrl: aggregator.url });
});
afterEach(() => {
  aggregator.stop();
  otherServer.stop();
});

const testConnection = async values =>
  agency.admin.post(
    '/evv/settings/test',
    await buildAggregatorSettings(agency.admin, {
      baseUrl: aggregator.url,
      ...values,
    }),
  );

test('an unlisted address is refused, and is not contacted', async () => {
  const { body } = await testConnection({ baseUrl: otherServer.url });
  expect(body.code).toBe('aggregator_host_not_allowed');
  expect(otherServer.requests).toEqual([]);
});

test('a listed host in the user part of an address does not count', async () => {
  const baseUrl = `${aggregator.url}@${new URL(otherServer.url).host}`;
  expect((await testConnection({ baseUrl })).status).toBe(400);
});

test('a host that is listed without a scheme must use HTTPS', async () => {
  aggregatorHosts.push(new URL(otherServer.url).host);
  const { status } = await testConnection({ baseUrl: otherServer.url });
  expect(status).toBe(400);
});

test('a redirect is not followed', async () => {
  const headers = { location: otherServer.url };
  aggregator.findFault = () => ({ status: 307, headers });
  expect((await testConnection()).body.isConnected).toBe(false);
  expect(otherServer.requests).toEqual([]);
});

test('a host that is no longer listed gets no visits', async () => {
  aggregatorHosts.length = 0;
  const { evvAttempts } = await waitForEvvStatus(
    agency.manager,
    await createApprovedLog(agency),
    'rejected',
  );
  expect(evvAttempts.at(-1).cause).toBe('host_not_allowed');
  expect(aggregator.requests).toEqual([]);
});

test('stored credentials are not sent to another address', async () => {
  aggregatorHosts.push(otherServer.url);
  const { body } = await testConnection({
    baseUrl: otherServer.url,
    secret: '',
  });
  expect(body.fields).toEqual({ secret: 'This is required.' });
});
