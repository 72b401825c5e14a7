import { randomUUID } from 'node:crypto';
import { addMinutes, MINUTES_PER_DAY } from '../../rules/time.js';
import {
  addClient,
  createAgency,
  getPointFromHome,
} from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import {
  buildClockIn,
  buildClockOut,
  createApprovedLog,
  createDraftLog,
  createSubmittedLog,
  getMinutesAgo,
  scheduleVisit,
  startShift,
  workShift,
} from '../support/visits.js';

const REASON = 'I forgot to clock out.';
const MANUAL_VISIT = { manual: true, reason: 'No GPS in the basement' };
const getFlagCodes = shift => shift.flags.map(flag => flag.code);

describeOnEachStore('shift review', server => {
  let agency, dsp, manager;
  beforeEach(async () => {
    agency = await createAgency(server);
    ({ dsp, manager } = agency);
  });

  const readShift = ({ id }) => manager.ok.get(`/shifts/${id}`);
  const postCorrection = (user, shift, minutes, values) =>
    user.post(`/shifts/${shift.id}/corrections`, {
      clockOutAt: addMinutes(shift.clockInAt, minutes),
      reason: REASON,
      ...values,
    });
  const postDecision = (user, { shiftId, id }, action, body) =>
    user.post(`/shifts/${shiftId}/corrections/${id}/${action}`, body);

  describe("a visit that didn't happen", () => {
    let assignment;
    beforeEach(async () => {
      assignment = await scheduleVisit(agency);
      const shift = await workShift(agency, { assignmentId: assignment.id });
      await postCorrection(manager, shift, 0, { confirm: true });
    });

    test("leaves its worker's device", async () => {
      expect((await dsp.ok.get('/field-data')).shifts).toEqual([]);
    });

    test("doesn't make its occurrence done", async () => {
      const { occurrences } = await dsp.ok.get('/field-data');
      expect(occurrences).toMatchObject([{ status: 'upcoming', shifts: [] }]);
    });

    test('leaves its occurrence open to change', async () => {
      const path = `/assignments/${assignment.id}`;
      const { status } = await manager.patch(path, { note: 'Ring twice.' });
      expect(status).toBe(200);
    });
  });

  test('an approval and a correction at once both apply', async () => {
    const log = await createSubmittedLog(agency);
    const path = `/service-logs/${log.id}`;
    await Promise.all([
      manager.post(`${path}/approve`),
      postCorrection(agency.admin, log.shift, 15, { confirm: true }),
    ]);
    expect(await dsp.ok.get(path)).toMatchObject({
      status: 'approved',
      units: 1,
    });
  });

  test('a correction changes nothing until it is confirmed', async () => {
    const shift = await workShift(agency);
    await postCorrection(dsp, shift, 15);
    expect(await readShift(shift)).toMatchObject({
      minutes: 38,
      corrections: [{ status: 'pending', requestedBy: dsp.id }],
    });
  });

  test('a confirmed correction keeps the captured time, and the units follow', async () => {
    const log = await createApprovedLog(agency);
    const { body } = await postCorrection(dsp, log.shift, 15);
    await postDecision(manager, body, 'confirm');
    expect(await dsp.ok.get(`/service-logs/${log.id}`)).toMatchObject({
      units: 1,
      shift: {
        clockOutAt: log.shift.clockOutAt,
        adjustedClockOutAt: body.clockOutAt,
        corrections: [{ reason: REASON, decidedBy: manager.id }],
      },
    });
  });

  test('a declined correction leaves the times, and says why', async () => {
    const shift = await workShift(agency);
    const { body } = await postCorrection(dsp, shift, 15);
    await postDecision(manager, body, 'decline', { reason: 'Pings differ' });
    expect(await readShift(shift)).toMatchObject({
      minutes: 38,
      corrections: [{ status: 'declined', declineReason: 'Pings differ' }],
    });
  });

  test("a replaced correction can't be confirmed", async () => {
    const shift = await workShift(agency);
    const { body: first } = await postCorrection(dsp, shift, 15);
    await postCorrection(dsp, shift, 20);
    expect((await postDecision(manager, first, 'confirm')).status).toBe(409);
  });

  test('a correction that is sent twice is stored once', async () => {
    const shift = await workShift(agency);
    const id = randomUUID();
    await postCorrection(dsp, shift, 15, { id });
    await postCorrection(dsp, shift, 15, { id });
    expect((await readShift(shift)).corrections).toHaveLength(1);
  });

  test('impossible times get a 400 that names the problem', async () => {
    const shift = await workShift(agency);
    const clockInAt = getMinutesAgo(agency, 8 * MINUTES_PER_DAY);
    const replies = await Promise.all([
      postCorrection(dsp, shift, -1),
      postCorrection(dsp, shift, 120),
      postCorrection(dsp, shift, 30, { clockInAt }),
      postCorrection(dsp, shift, 30, { clockOutAt: null }),
    ]);
    expect(replies.map(({ status, body }) => [status, body.message])).toEqual([
      [400, "The clock-out can't be before the clock-in."],
      [400, "This time hasn't come yet."],
      [400, 'A shift can last at most 7 days.'],
      [400, 'Enter the real time.'],
    ]);
  });

  test("a DSP can't confirm their own correction as they ask for it", async () => {
    const shift = await workShift(agency);
    const { status } = await postCorrection(dsp, shift, 15, { confirm: true });
    expect(status).toBe(403);
  });

  test("a manager can't confirm a correction of their own shift", async () => {
    const shift = await workShift({ ...agency, dsp: manager });
    const { body } = await postCorrection(manager, shift, 15);
    const reply = await postDecision(manager, body, 'confirm');
    expect(reply.body.code).toBe('self_approval');
  });

  test('stating the end of a forgotten shift lets the next one start', async () => {
    const forgotten = await startShift(agency);
    await postCorrection(dsp, forgotten, 30);
    const clockIn = buildClockIn(agency, {
      clockInAt: getMinutesAgo(agency, 0),
    });
    expect((await dsp.ok.post('/shifts', clockIn)).status).toBe('active');
  });

  test('clockOutAt follows a correction of a stated end', async () => {
    const shift = await startShift(agency);
    await postCorrection(dsp, shift, 30);
    await postCorrection(manager, shift, 20, { confirm: true });
    expect((await readShift(shift)).clockOutAt).toBe(
      addMinutes(shift.clockInAt, 20),
    );
  });

  test('a stated end sets clockOutAt, flagged as not captured', async () => {
    const shift = await startShift(agency);
    await postCorrection(dsp, shift, 30);
    expect(await readShift(shift)).toMatchObject({
      clockOutAt: addMinutes(shift.clockInAt, 30),
      minutes: 30,
      flags: [{ code: 'no_clock_out' }],
    });
  });

  test("the only end of a shift can't be declined", async () => {
    const { body } = await postCorrection(dsp, await startShift(agency), 30);
    const reply = await postDecision(manager, body, 'decline', {
      reason: 'No',
    });
    expect(reply.body.code).toBe('end_required');
  });

  test('a late captured clock-out replaces an end that was only stated', async () => {
    const shift = await startShift(agency);
    await postCorrection(dsp, shift, 50);
    const path = `/shifts/${shift.id}/clock-out`;
    expect(await dsp.ok.post(path, buildClockOut(shift, 20))).toMatchObject({
      minutes: 20,
      flags: [],
    });
  });

  test('a clock-out after more than a week counts as zero minutes', async () => {
    const shift = await workShift(agency, { minutes: 8 * MINUTES_PER_DAY });
    expect([shift.minutes, getFlagCodes(shift)]).toEqual([0, ['long_shift']]);
  });

  describe('a confirmed shift that counts as zero minutes', () => {
    let shift;
    beforeEach(async () => {
      shift = await workShift(agency, { minutes: 8 * MINUTES_PER_DAY });
      await manager.ok.post(`/shifts/${shift.id}/confirm`);
    });

    test('stays among the exceptions', async () => {
      const { items } = await manager.ok.get('/evv/exceptions');
      expect(items).toMatchObject([{ id: shift.id, kinds: ['no_log'] }]);
    });

    test("stays on its worker's device", async () => {
      const { shifts } = await dsp.ok.get('/field-data');
      expect(shifts).toMatchObject([{ id: shift.id }]);
    });
  });

  test('a correction that resolves an overlap unflags both shifts', async () => {
    const first = await workShift(agency, { minutes: 90 });
    const second = await workShift(agency, { minutes: 30 });
    await postCorrection(manager, first, 45, { confirm: true });
    const shifts = await Promise.all([first, second].map(readShift));
    expect(shifts.map(getFlagCodes)).toEqual([[], []]);
  });

  test('a shift that began after a forgotten clock-out ends unflagged', async () => {
    const first = await startShift(agency, {
      clockInAt: getMinutesAgo(agency, 300),
    });
    const second = await startShift(agency, { offline: true });
    await postCorrection(manager, first, 120, { confirm: true });
    const ended = await dsp.ok.post(
      `/shifts/${second.id}/clock-out`,
      buildClockOut(second, 30),
    );
    expect(ended.flags).toEqual([]);
  });

  test.each([
    ['planned for the same hours are not flagged', 120, []],
    ['planned back to back are flagged', 60, ['overlap']],
  ])('two concurrent shifts %s', async (_, minutesAgo, expectedCodes) => {
    async function workAssignment(worker, plannedMinutesAgo) {
      const workerAgency = { ...agency, dsp: worker };
      const { id: assignmentId } = await scheduleVisit(workerAgency, {
        start: getMinutesAgo(agency, plannedMinutesAgo),
        end: getMinutesAgo(agency, plannedMinutesAgo - 60),
      });
      return workShift(workerAgency, { assignmentId, minutes: 90 });
    }
    await workAssignment(dsp, 120);
    const shift = await workAssignment(manager, minutesAgo);
    expect(getFlagCodes(shift)).toEqual(expectedCodes);
  });

  test('overlapping shifts that end at once are both flagged', async () => {
    const workers = [dsp, manager];
    const shifts = await Promise.all(
      workers.map(worker => startShift({ ...agency, dsp: worker })),
    );
    await Promise.all(
      shifts.map((shift, index) =>
        workers[index].ok.post(
          `/shifts/${shift.id}/clock-out`,
          buildClockOut(shift, 50),
        ),
      ),
    );
    const saved = await Promise.all(shifts.map(readShift));
    expect(saved.map(getFlagCodes)).toEqual([['overlap'], ['overlap']]);
  });

  test('a late second clock-out is not refused, and overwrites nothing', async () => {
    const shift = await workShift(agency);
    const saved = await dsp.ok.post(`/shifts/${shift.id}/clock-out`, {
      ...buildClockOut(shift, 10),
      offline: true,
    });
    expect(saved.clockOutAt).toBe(shift.clockOutAt);
  });

  test('a manager confirms a manual visit', async () => {
    const shift = await workShift(agency, MANUAL_VISIT);
    expect(await manager.ok.post(`/shifts/${shift.id}/confirm`)).toMatchObject({
      status: 'flagged',
      confirmedBy: manager.id,
    });
  });

  test('a new flag withdraws the confirmation', async () => {
    const shift = await workShift(agency, MANUAL_VISIT);
    await manager.ok.post(`/shifts/${shift.id}/confirm`);
    await workShift(agency, { offline: true });
    expect((await readShift(shift)).confirmedAt).toBeNull();
  });

  test("adopting a visit's location pins the address and unflags the visit", async () => {
    const client = await addClient(agency.admin, [dsp, manager], {
      addresses: [{ line1: '9 Elm Street' }],
    });
    const shift = await workShift({ ...agency, client });
    const saved = await manager.ok.post(`/shifts/${shift.id}/adopt-location`);
    const { addresses } = await manager.ok.get(`/clients/${client.id}`);
    expect(saved.flags).toEqual([]);
    expect(addresses).toMatchObject([getPointFromHome(50)]);
  });

  test('a clock-out far from the adopted address is flagged', async () => {
    const client = await addClient(agency.admin, [dsp, manager], {
      addresses: [],
    });
    const shift = await workShift({ ...agency, client }, { distanceM: 5000 });
    const saved = await manager.ok.post(`/shifts/${shift.id}/adopt-location`);
    expect(getFlagCodes(saved)).toEqual(['clock_out_far']);
  });

  test("a visit can't move an address that is already pinned", async () => {
    const shift = await workShift(agency, { distanceM: 2000, reason: 'Park' });
    const reply = await manager.post(`/shifts/${shift.id}/adopt-location`);
    expect(reply.body.code).toBe('location_not_adoptable');
  });

  test("a shift doesn't show a reviewer the worker's unsubmitted draft", async () => {
    const { shiftId } = await createDraftLog(agency);
    expect(await readShift({ id: shiftId })).toMatchObject({
      log: null,
      canTakeOverLog: false,
    });
  });
});
