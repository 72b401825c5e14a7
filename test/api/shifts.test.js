import { randomUUID } from 'node:crypto';
import { addDays, addMinutes, toInstant } from '../../rules/time.js';
import {
  addClient,
  createAgency,
  endCaseload,
  getPointFromHome,
  HOME_ADDRESS,
  TIME_ZONE,
} from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import {
  buildClockIn,
  buildClockOut,
  getMinutesAgo,
  startShift,
  workShift,
} from '../support/visits.js';

const getFlagCodes = shift => shift.flags.map(flag => flag.code);

describeOnEachStore('shifts', server => {
  let agency;
  beforeEach(async () => {
    agency = await createAgency(server);
  });
  const postClockIn = (values, headers) =>
    agency.dsp.post('/shifts', buildClockIn(agency, values), headers);
  const postClockOut = (shift, body) =>
    agency.dsp.post(`/shifts/${shift.id}/clock-out`, body);

  test('a clock-in 50 m away is active and keeps its coordinates', async () => {
    expect(await startShift(agency)).toMatchObject({
      status: 'active',
      flags: [],
      clockInLat: getPointFromHome(50).lat,
      clockInDistanceM: 50,
    });
  });

  test('a clock-in 2 km away needs a reason', async () => {
    const { status, body } = await postClockIn({ distanceM: 2000 });
    expect([status, body.code]).toEqual([400, 'distance_reason_required']);
  });

  test('a clock-in 2 km away with a reason is flagged', async () => {
    expect(
      await startShift(agency, { distanceM: 2000, reason: 'Clinic' }),
    ).toMatchObject({
      status: 'flagged',
      flags: [{ code: 'far_from_address', reason: 'Clinic' }],
    });
  });

  test.each([
    [100, 201],
    [101, 400],
  ])(
    'a fix accurate to %i m answers %i',
    async (clockInAccuracyM, expectedStatus) => {
      expect((await postClockIn({ clockInAccuracyM })).status).toBe(
        expectedStatus,
      );
    },
  );

  test('an offline clock-in with a weak fix is kept and flagged', async () => {
    const shift = await startShift(agency, {
      clockInAccuracyM: 400,
      offline: true,
    });
    expect(getFlagCodes(shift)).toEqual(['weak_fix']);
  });

  test('a client with no coordinates is flagged without asking for a reason', async () => {
    const client = await addClient(agency.admin, [agency.dsp], {
      addresses: [],
    });
    const shift = await startShift({ ...agency, client });
    expect(getFlagCodes(shift)).toEqual(['address_not_pinned']);
  });

  test('a mocked location is flagged', async () => {
    const shift = await startShift(agency, { mocked: true });
    expect(getFlagCodes(shift)).toEqual(['mocked_location']);
  });

  test('a device clock that is 6 minutes slow is flagged', async () => {
    const { body } = await postClockIn(
      {},
      { 'x-device-time': getMinutesAgo(agency, 6) },
    );
    expect(getFlagCodes(body)).toEqual(['device_clock']);
  });

  test('a latitude of 91 gets a 400 that names the field', async () => {
    const { status, body } = await postClockIn({ clockInLat: 91 });
    expect([status, body.fields]).toEqual([
      400,
      { clockInLat: 'This must be 90 or less.' },
    ]);
  });

  test('a null latitude is not read as zero', async () => {
    expect((await postClockIn({ clockInLat: null })).body.code).toBe(
      'fix_required',
    );
  });

  test('the same clock-in sent twice at once makes one shift', async () => {
    const id = randomUUID();
    const replies = await Promise.all([
      postClockIn({ id }),
      postClockIn({ id }),
    ]);
    expect(replies.map(reply => reply.body.id)).toEqual([id, id]);
    expect((await agency.dsp.ok.get('/shifts')).items).toHaveLength(1);
  });

  test('of two different clock-ins at once, one is refused', async () => {
    const replies = await Promise.all([postClockIn(), postClockIn()]);
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 409]);
  });

  test('a clock-in for a client who was never on the caseload is a 404', async () => {
    const { id: clientId } = await addClient(agency.admin, []);
    expect((await postClockIn({ clientId, offline: true })).status).toBe(404);
  });

  test('a visit recorded before the client left the caseload arrives, flagged', async () => {
    const yesterday = addDays(agency.today, -1);
    await endCaseload(agency, agency.dsp, yesterday);
    const clockInAt = toInstant(yesterday, '10:00', TIME_ZONE);
    const shift = await workShift(agency, { clockInAt, offline: true });
    expect(getFlagCodes(shift)).toEqual(['left_caseload']);
  });

  describe("a former worker's late visit", () => {
    let lateVisit;
    beforeEach(async () => {
      const lastDate = addDays(agency.today, -30);
      await endCaseload(agency, agency.dsp, lastDate);
      const clockInAt = toInstant(lastDate, '10:00', TIME_ZONE);
      lateVisit = { clockInAt, distanceM: 2000, offline: true };
    });

    test('is measured against the address that they knew', async () => {
      const shift = await startShift(agency, lateVisit);
      expect(getFlagCodes(shift)).toEqual([
        'far_from_address',
        'left_caseload',
      ]);
    });

    test('gives no distance from a new address', async () => {
      await agency.admin.ok.patch(`/clients/${agency.client.id}`, {
        addresses: [{ ...HOME_ADDRESS, lat: HOME_ADDRESS.lat + 0.1 }],
      });
      expect(await workShift(agency, lateVisit)).toMatchObject({
        clockInDistanceM: null,
        clockOutDistanceM: null,
        flags: [{ code: 'address_not_pinned' }, { code: 'left_caseload' }],
      });
    });
  });

  test('a late shift that overlaps another flags both', async () => {
    await workShift(agency);
    await workShift(agency, { offline: true });
    const { items } = await agency.dsp.ok.get('/shifts');
    expect(items.map(getFlagCodes)).toEqual([['overlap'], ['overlap']]);
  });

  test('a late shift from before the running one is no overlap', async () => {
    await startShift(agency, { clockInAt: getMinutesAgo(agency, 10) });
    const lateShift = await workShift(agency, {
      clockInAt: getMinutesAgo(agency, 300),
      offline: true,
    });
    expect(lateShift.flags).toEqual([]);
  });

  describe("after the client's discharge", () => {
    beforeEach(() =>
      agency.admin.ok.post(`/clients/${agency.client.id}/discharge`, {
        dischargedOn: addDays(agency.today, -2),
      }),
    );

    test('a clock-in is refused', async () => {
      const { status, body } = await postClockIn();
      expect([status, body.code]).toEqual([409, 'client_discharged']);
    });

    test('an offline clock-in is kept and flagged', async () => {
      const shift = await startShift(agency, { offline: true });
      expect(getFlagCodes(shift)).toEqual(['client_discharged']);
    });
  });

  describe('activities', () => {
    let path;
    beforeEach(async () => {
      path = `/shifts/${(await startShift(agency)).id}/activities`;
      await agency.dsp.ok.post(path, { note: 'Made lunch' });
    });

    test('a reviewer lists them', async () => {
      const { items } = await agency.manager.ok.get(path);
      expect(items).toMatchObject([{ note: 'Made lunch' }]);
    });

    test("billing staff on the client's care team don't see them", async () => {
      const { admin, manager } = agency;
      await admin.ok.patch(`/staff/${manager.id}`, {
        permissions: ['billing-manage'],
      });
      expect((await manager.ok.get(path)).items).toEqual([]);
    });
  });

  test('a clock-out before its clock-in gets a 400', async () => {
    const shift = await startShift(agency);
    const { status, body } = await postClockOut(
      shift,
      buildClockOut(shift, -1),
    );
    expect([status, body.message]).toEqual([
      400,
      "The clock-out can't be before the clock-in.",
    ]);
  });

  test('an offline clock-out from a clock that jumped back is kept as captured', async () => {
    const shift = await startShift(agency);
    const clockOut = { ...buildClockOut(shift, -30), offline: true };
    const { body } = await postClockOut(shift, clockOut);
    expect(body).toMatchObject({
      clockOutAt: clockOut.clockOutAt,
      minutes: 0,
      status: 'flagged',
    });
  });

  test('a clock-out far from every address is flagged, not blocked', async () => {
    const shift = await startShift(agency);
    const clockOutLat = getPointFromHome(3000).lat;
    const { body } = await postClockOut(shift, {
      ...buildClockOut(shift, 30),
      clockOutLat,
    });
    expect(getFlagCodes(body)).toEqual(['clock_out_far']);
  });

  test("a second clock-out can't overwrite the captured time", async () => {
    const shift = await workShift(agency);
    expect((await postClockOut(shift, buildClockOut(shift, 10))).status).toBe(
      409,
    );
  });

  test('a ping that is sent twice is stored once', async () => {
    const shift = await startShift(agency);
    const path = `/shifts/${shift.id}/pings`;
    const ping = {
      at: addMinutes(shift.clockInAt, 5),
      ...getPointFromHome(5),
      accuracyM: 9,
    };
    await agency.dsp.ok.post(path, ping);
    await agency.dsp.ok.post(path, { pings: [ping] });
    expect((await agency.dsp.ok.get(path)).items).toMatchObject([ping]);
  });
});
