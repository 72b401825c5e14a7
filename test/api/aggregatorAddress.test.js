import { STAND_IN_HOST } from '../standIns/aggregator.js';
import { createAgency } from '../support/agency.js';
import { setUpAggregator, waitForEvvStatus } from '../support/aggregators.js';
import { setUpPayer } from '../support/billing.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { createApprovedLog } from '../support/visits.js';

const TEST_HOST = `uat.${STAND_IN_HOST}`;
const options = { settings: { aggregatorHosts: [STAND_IN_HOST, TEST_HOST] } };

function defineTests(server) {
  let agency, admin;
  beforeEach(async () => {
    server.parts.aggregator.mode = 'accept';
    agency = await createAgency(server);
    ({ admin } = agency);
    await setUpAggregator(admin, { baseUrl: `https://${TEST_HOST}` });
  });

  const transferVisit = async () =>
    waitForEvvStatus(admin, await createApprovedLog(agency), 'accepted');

  async function listUploads(log) {
    await waitForEvvStatus(admin, log, 'accepted');
    const { receivedVisits } = server.parts.aggregator;
    return receivedVisits.filter(visit => visit.id === log.id);
  }

  async function openCycle({ serviceDate }) {
    await setUpPayer(agency, { requiresEvv: true });
    const period = { periodStart: serviceDate, periodEnd: serviceDate };
    const { id } = await admin.ok.post('/billing-cycles', period);
    return `/billing-cycles/${id}`;
  }

  function switchToRefusingAddress() {
    server.parts.aggregator.mode = 'refuse';
    return setUpAggregator(admin);
  }

  test('an accepted visit is sent there as a new one', async () => {
    const log = await transferVisit();
    await setUpAggregator(admin);
    const expected = { isAmendment: false };
    expect(await listUploads(log)).toMatchObject([expected, expected]);
  });

  test('it is sent there also if the admin disconnected first', async () => {
    const log = await transferVisit();
    await admin.ok.delete('/evv/settings');
    await setUpAggregator(admin);
    expect(await listUploads(log)).toHaveLength(2);
  });

  test('a visit that the old address accepts during the change is sent there', async () => {
    const client = server.parts.aggregator.connect();
    const { readResults } = client;
    client.readResults = async (...parameters) => {
      client.readResults = readResults;
      await setUpAggregator(admin);
      return readResults(...parameters);
    };
    expect(await listUploads(await transferVisit())).toHaveLength(2);
  });

  test.each([
    ['provider id', { baseUrl: `https://${TEST_HOST}`, providerId: '1111111' }],
    ['aggregator', { kind: 'hhaexchange' }],
  ])('a change of %s sends nothing again', async (name, values) => {
    const log = await transferVisit();
    await setUpAggregator(admin, values);
    expect(await listUploads(log)).toHaveLength(1);
  });

  test('a claim is held until the new address accepts its visit', async () => {
    const path = await openCycle(await transferVisit());
    await switchToRefusingAddress();
    expect((await admin.ok.get(path)).holdCounts).toEqual({
      evv_not_accepted: 1,
    });
  });

  test("a cycle that was locked before the change can't be exported meanwhile", async () => {
    const path = await openCycle(await transferVisit());
    await admin.ok.post(`${path}/lock`);
    await switchToRefusingAddress();
    const { body } = await admin.post(`${path}/export`);
    expect(body.code).toBe('cycle_evv_not_accepted');
  });

  test('a released visit is exported without acceptance', async () => {
    const log = await transferVisit();
    const path = await openCycle(log);
    await switchToRefusingAddress();
    await admin.ok.post(`/shifts/${log.shiftId}/hold-releases`, {
      code: 'evv_not_accepted',
      reason: "Entered in the state's portal.",
    });
    await admin.ok.post(`${path}/lock`);
    expect((await admin.ok.post(`${path}/export`)).visitCount).toBe(1);
  });
}

describeOnEachStore("an aggregator's new address", defineTests, options);
