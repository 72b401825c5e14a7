// The real clients, over HTTP, against the local servers in `test/standIns/`.
import { addMinutes, countMinutes, MINUTES_PER_DAY } from '../../rules/time.js';
import { createAggregatorGateway } from '../../server/adapters/aggregators/gateway.js';
import { startHhaExchangeServer } from '../standIns/hhaExchangeServer.js';
import { startSandataServer } from '../standIns/sandataServer.js';
import { addClient, createAgency } from '../support/agency.js';
import {
  buildAggregatorSettings,
  FORGOT_CODE,
  PAYER_ID,
  setUpAggregator,
  waitForEvvStatus,
} from '../support/aggregators.js';
import { setUpServer } from '../support/describeOnEachStore.js';
import {
  createApprovedLog,
  getMinutesAgo,
  startShift,
} from '../support/visits.js';
import { waitUntil } from '../support/waitUntil.js';

const LONG_TIMEOUT_MS = 30000;
const SHORT_TIMEOUT_MS = 1000;

const gatewaySettings = { aggregatorHosts: [] };
const server = setUpServer({
  store: 'postgres',
  settings: {
    aggregatorHosts: gatewaySettings.aggregatorHosts,
    logLevel: 'silent',
  },
  parts: { aggregator: createAggregatorGateway(gatewaySettings) },
});

const serverFactories = {
  sandata: startSandataServer,
  hhaexchange: startHhaExchangeServer,
};

let agency, admin, manager, aggregator, connection;

function setUpEachTest(kind) {
  beforeEach(async () => {
    aggregator = await serverFactories[kind]();
    gatewaySettings.aggregatorHosts.splice(0, Infinity, aggregator.url);
    gatewaySettings.aggregatorTimeoutMs = LONG_TIMEOUT_MS;
    agency = await createAgency(server);
    ({ admin, manager } = agency);
    connection = { kind, baseUrl: aggregator.url };
    await setUpAggregator(admin, connection);
  });
  afterEach(() => aggregator.stop());
}

const isVisitUpload = ({ method, path }) =>
  method === 'POST' && path.includes('visits');

function failOnce(isTarget, fault) {
  const faults = [fault];
  aggregator.findFault = request => isTarget(request) && faults.pop();
}

const transferVisit = async (expectedStatus, values) =>
  waitForEvvStatus(
    manager,
    await createApprovedLog(agency, values),
    expectedStatus,
  );

const correctTimes = ({ shift }, startOffset, endOffset) =>
  manager.ok.post(`/shifts/${shift.id}/corrections`, {
    clockInAt: startOffset ? addMinutes(shift.clockInAt, startOffset) : null,
    clockOutAt: addMinutes(shift.clockInAt, endOffset),
    reason: 'Forgot to clock out',
    reasonCode: FORGOT_CODE,
    confirm: true,
  });

const testConnection = async values =>
  admin.post(
    '/evv/settings/test',
    await buildAggregatorSettings(admin, { ...connection, ...values }),
  );

const listBillableMinutes = () =>
  aggregator
    .listBillableVisits()
    .map(({ start, end }) => countMinutes(start, end));

const listStoredVisits = () => [...aggregator.stored.visits.values()];

describe.each(Object.keys(serverFactories))('the %s client', kind => {
  setUpEachTest(kind);

  test('an approved visit is accepted on the first attempt', async () => {
    const { evvAttempts } = await transferVisit('accepted');
    expect(evvAttempts).toMatchObject([{ result: 'accepted' }]);
    expect(listBillableMinutes()).toEqual([38]);
  });

  test('a visit that is received stays sent, with no attempt counted', async () => {
    aggregator.findFault = request => {
      aggregator.isReady &&= !isVisitUpload(request);
    };
    const log = await transferVisit('sent');
    expect(log.evvAttempts).toEqual([]);
    aggregator.isReady = true;
    await waitForEvvStatus(manager, log, 'accepted');
  });

  test('people who have not changed are sent once', async () => {
    await transferVisit('accepted');
    aggregator.requests.length = 0;
    await transferVisit('accepted', { clockInAt: getMinutesAgo(agency, 300) });
    const uploads = aggregator.requests.filter(each => each.method === 'POST');
    expect(uploads.map(isVisitUpload)).toEqual([true]);
  });

  test('a refusal inside a 200 rejects the log at once, with its words', async () => {
    aggregator.refusedValues.add(PAYER_ID);
    expect((await transferVisit('rejected')).evvAttempts).toMatchObject([
      { cause: 'payer', message: expect.stringContaining('Invalid Payer') },
    ]);
  });

  test("one refused client doesn't hold up the rest of a batch", async () => {
    await admin.ok.delete('/evv/settings');
    const medicaidId = '100000000002';
    const client = await addClient(admin, [manager, agency.dsp], {
      medicaidId,
    });
    const clockInAt = getMinutesAgo(agency, 300);
    const bad = await createApprovedLog({ ...agency, client }, { clockInAt });
    const good = await createApprovedLog(agency);
    aggregator.refusedValues.add(medicaidId);
    await setUpAggregator(admin, connection);
    await waitForEvvStatus(manager, good, 'accepted');
    const { evvAttempts } = await waitForEvvStatus(manager, bad, 'rejected');
    expect(evvAttempts).toMatchObject([{ cause: 'client' }]);
  });

  test('a correction amends the accepted visit', async () => {
    const log = await transferVisit('accepted');
    await correctTimes(log, 0, 15);
    const { evvAttempts } = await waitForEvvStatus(manager, log, 'accepted');
    expect(evvAttempts.at(-1).kind).toBe('amendment');
    expect(listBillableMinutes()).toEqual([15]);
    expect(JSON.stringify(listStoredVisits())).toContain(`"${FORGOT_CODE}"`);
  });

  test('a correction to wholly other times leaves one billable visit', async () => {
    const log = await transferVisit('accepted');
    await correctTimes(log, -120, -60);
    await waitForEvvStatus(manager, log, 'accepted');
    expect(listBillableMinutes()).toEqual([60]);
  });

  test('a correction during a transfer is sent after it', async () => {
    aggregator.isReady = false;
    const log = await createApprovedLog(agency);
    await waitUntil(() => aggregator.requests.length > 0);
    await correctTimes(log, 0, 15);
    aggregator.isReady = true;
    await waitForEvvStatus(manager, log, 'accepted');
    expect(listBillableMinutes()).toEqual([15]);
  });

  test('voiding an accepted log withdraws its visit', async () => {
    const log = await transferVisit('accepted');
    await manager.ok.post(`/service-logs/${log.id}/void`, { reason: 'Wrong' });
    await waitForEvvStatus(manager, log, 'accepted');
    expect(listBillableMinutes()).toEqual([]);
  });

  test('a manual visit is accepted once it is confirmed', async () => {
    const log = await createApprovedLog(agency, {
      manual: true,
      reason: 'No GPS',
    });
    await manager.ok.post(`/shifts/${log.shiftId}/confirm`, {
      reasonCode: FORGOT_CODE,
    });
    await waitForEvvStatus(manager, log, 'accepted');
    expect(listBillableMinutes()).toEqual([38]);
  });

  test('a visit whose end was only stated is accepted', async () => {
    const shift = await startShift(agency);
    await correctTimes({ shift }, 0, 30);
    const log = await agency.dsp.ok.post('/service-logs', {
      shiftId: shift.id,
      narrative: 'Made lunch.',
      submittedAt: getMinutesAgo(agency, 0),
    });
    await manager.ok.post(`/service-logs/${log.id}/approve`);
    await waitForEvvStatus(manager, log, 'accepted');
    expect(listBillableMinutes()).toEqual([30]);
  });

  test.each([
    ['a 503', { status: 503 }, 'outage'],
    ["a reply that isn't JSON", { status: 200, text: '<html>' }, 'bad_reply'],
  ])(
    '%s fails the attempt, and the next succeeds',
    async (name, fault, cause) => {
      failOnce(isVisitUpload, fault);
      expect((await transferVisit('accepted')).evvAttempts).toMatchObject([
        { result: 'error', cause },
        { result: 'accepted' },
      ]);
    },
  );

  test('a timeout after the visit was stored makes no second visit', async () => {
    gatewaySettings.aggregatorTimeoutMs = SHORT_TIMEOUT_MS;
    failOnce(isVisitUpload, { isProcessed: true });
    const { evvAttempts } = await transferVisit('accepted');
    expect(evvAttempts[0].cause).toBe('timeout');
    expect(listBillableMinutes()).toEqual([38]);
  });

  test('a 429 is waited out, and is not an attempt', async () => {
    failOnce(isVisitUpload, { status: 429 });
    expect((await transferVisit('accepted')).evvAttempts).toHaveLength(1);
  });

  test('a failed request for the result is not an attempt', async () => {
    failOnce(({ method }) => method === 'GET', { status: 500 });
    expect((await transferVisit('accepted')).evvAttempts).toHaveLength(1);
  });

  test('a visit that fails the checks is rejected without being sent', async () => {
    await admin.ok.patch(`/clients/${agency.client.id}`, { medicaidId: '' });
    const { evvAttempts } = await transferVisit('rejected');
    expect(evvAttempts).toMatchObject([{ cause: 'checks' }]);
    expect(aggregator.requests).toEqual([]);
  });

  test('Test connection passes with the stored credentials', async () => {
    const { body } = await testConnection({ username: '', secret: '' });
    expect(body).toEqual({ isConnected: true });
  });

  test('Test connection reports a wrong secret', async () => {
    const { body } = await testConnection({ secret: 'wrong' });
    expect(body).toMatchObject({ isConnected: false, cause: 'credentials' });
  });
});

describe('Sandata', () => {
  setUpEachTest('sandata');

  test('a visit carries the six Cures Act elements', async () => {
    const { shift } = await transferVisit('accepted');
    const toCall = (at, CallLatitude) => ({
      CallDateTime: at.replace(/\.\d+/, ''),
      CallLatitude,
    });
    expect(listStoredVisits()).toMatchObject([
      {
        ProcedureCode: 'T1019',
        ClientID: agency.client.medicaidId,
        EmployeeIdentifier: '700410218',
        Calls: [
          toCall(shift.clockInAt, shift.clockInLat),
          toCall(shift.clockOutAt, shift.clockOutLat),
        ],
      },
    ]);
  });

  test('a client is sent again after a change, with their name in ASCII', async () => {
    await transferVisit('accepted');
    await admin.ok.patch(`/clients/${agency.client.id}`, {
      lastName: 'Nguyễn-O’Núñez',
    });
    await transferVisit('accepted', { clockInAt: getMinutesAgo(agency, 300) });
    expect([...aggregator.stored.clients.values()]).toMatchObject([
      { ClientLastName: "Nguyen-O'Nunez" },
    ]);
  });

  test('a refused visit is sent again with a higher sequence number and no edit', async () => {
    aggregator.refusedValues.add(PAYER_ID);
    const log = await transferVisit('rejected');
    aggregator.refusedValues.clear();
    await manager.ok.post(`/service-logs/${log.id}/resend`);
    await waitForEvvStatus(manager, log, 'accepted');
    const [first, second] = aggregator.requests
      .filter(isVisitUpload)
      .map(({ body }) => body[0]);
    expect(second.SequenceID).toBeGreaterThan(first.SequenceID);
    expect(second.VisitChanges).toBeUndefined();
  });

  test('a nested error that names no record rejects the visit', async () => {
    const data = [{ Calls: [{ ErrorMessage: 'Invalid CallDateTime' }] }];
    const text = JSON.stringify({ id: 'u1', status: 'FAILED', data });
    failOnce(isVisitUpload, { status: 200, text });
    expect((await transferVisit('rejected')).evvAttempts).toMatchObject([
      { result: 'rejected', message: 'Invalid CallDateTime' },
    ]);
  });

  test('a transaction that fails on the server fails the attempt', async () => {
    const text = JSON.stringify({ status: 'FAILED', messageDetail: 'Fault' });
    const isVisitStatus = ({ path }) => /visits.+status/.test(path);
    failOnce(isVisitStatus, { status: 200, text });
    expect((await transferVisit('accepted')).evvAttempts).toMatchObject([
      { result: 'error', message: 'Fault' },
      { result: 'accepted' },
    ]);
  });

  test('with no aggregator, an approved log waits and says so', async () => {
    await admin.ok.delete('/evv/settings');
    expect(await createApprovedLog(agency)).toMatchObject({
      evvStatus: 'queued',
      evvNotice: 'no_aggregator',
    });
    expect((await admin.ok.get('/counters')).visitsAwaitingAggregator).toBe(1);
  });

  test('a job that dies after sending makes no second visit', async () => {
    const { database } = server.parts;
    const { transact } = database;
    aggregator.findFault = request => {
      if (isVisitUpload(request)) {
        aggregator.findFault = () => null;
        database.transact = (orgId, ...args) => {
          if (orgId !== admin.orgId) {
            return transact(orgId, ...args);
          }
          database.transact = transact;
          return Promise.reject(new Error('Simulated crash'));
        };
      }
    };
    const log = await createApprovedLog(agency);
    await waitUntil(() => aggregator.requests.filter(isVisitUpload).length > 1);
    await waitForEvvStatus(manager, log, 'accepted');
    expect(listBillableMinutes()).toEqual([38]);
  });

  test('no result after 48 hours fails the attempt', async () => {
    aggregator.isReady = false;
    const log = await createApprovedLog(agency);
    await waitUntil(() => aggregator.requests.length > 0);
    server.parts.clock.setTime(getMinutesAgo(agency, -3 * MINUTES_PER_DAY));
    await waitUntil(
      () =>
        aggregator.requests.filter(each => each.method === 'POST').length > 1,
    );
    server.parts.clock.reset();
    aggregator.isReady = true;
    const { evvAttempts } = await waitForEvvStatus(manager, log, 'accepted');
    expect(evvAttempts[0].cause).toBe('no_result');
  });
});

describe('HHAeXchange', () => {
  setUpEachTest('hhaexchange');

  test('a visit carries the six Cures Act elements', async () => {
    const { shift } = await transferVisit('accepted');
    const [caregiverId] = aggregator.stored.caregivers.keys();
    expect(listStoredVisits()).toMatchObject([
      {
        procedureCode: 'T1019',
        member: { identifier: agency.client.medicaidId },
        caregiver: { identifier: caregiverId },
        visitStartDateTime: shift.clockInAt.slice(0, 16),
        visitEndDateTime: shift.clockOutAt.slice(0, 16),
        evv: { clockOut: { callLatitude: shift.clockOutLat } },
      },
    ]);
  });

  test('an expired token is renewed, and is not an attempt', async () => {
    aggregator.findFault = request => {
      if (isVisitUpload(request)) {
        aggregator.findFault = () => null;
        aggregator.expireTokens();
      }
    };
    expect((await transferVisit('accepted')).evvAttempts).toHaveLength(1);
    expect(
      aggregator.requests.filter(({ path }) => path.endsWith('/token')),
    ).toHaveLength(2);
  });
});
