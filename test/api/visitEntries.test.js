import { addDays } from '../../rules/time.js';
import { addClient, createAgency, endCaseload } from '../support/agency.js';
import {
  FORGOT_CODE,
  setUpAggregator,
  waitForEvvStatus,
} from '../support/aggregators.js';
import { setUpPayer } from '../support/billing.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import {
  listOccurrences,
  scheduleOn,
  toAgencyInstant,
} from '../support/schedule.js';
import {
  createApprovedLog,
  getMinutesAgo,
  startShift,
  workShift,
} from '../support/visits.js';

const DATE = '2026-10-05';
const OCTOBER = { periodStart: '2026-10-01', periodEnd: '2026-10-31' };
const NOVEMBER = { periodStart: '2026-11-01', periodEnd: '2026-11-30' };
const REASON = 'Her phone was lost.';
const toVisitInstant = time => toAgencyInstant(DATE, time);

describeOnEachStore('a visit that the office enters', server => {
  let agency, admin, manager, dsp, client;
  beforeEach(async () => {
    agency = await createAgency(server);
    ({ admin, manager, dsp, client } = agency);
  });

  const buildEntry = values => ({
    staffId: dsp.id,
    clientIds: [client.id],
    serviceCode: 'T1019',
    clockInAt: toVisitInstant('09:00'),
    clockOutAt: toVisitInstant('11:00'),
    reason: REASON,
    ...values,
  });
  const postEntry = (values, user = manager) =>
    user.post('/shifts/entries', buildEntry(values));
  const enterVisit = async values =>
    (await manager.ok.post('/shifts/entries', buildEntry(values))).items;
  const readShift = id => manager.ok.get(`/shifts/${id}`);
  const readPaidMinutes = async () =>
    (await dsp.ok.get('/timesheets/week', { date: DATE })).totalMinutes;

  /** Enters and confirms a visit, and resolves to its approved log. */
  async function approveEntry(values, author = dsp) {
    const [{ id: shiftId }] = await enterVisit(values);
    await manager.ok.post(`/shifts/${shiftId}/confirm`, {
      reasonCode: FORGOT_CODE,
    });
    const log = await author.ok.post('/service-logs', {
      shiftId,
      narrative: 'Ana made lunch.',
      submittedAt: getMinutesAgo(agency, 0),
    });
    return admin.ok.post(`/service-logs/${log.id}/approve`);
  }

  async function lockCycle(period) {
    const { id } = await admin.ok.post('/billing-cycles', period);
    return admin.ok.post(`/billing-cycles/${id}/lock`);
  }

  test("is the worker's manual shift, and names who entered it", async () => {
    expect(await enterVisit()).toMatchObject([
      {
        staffId: dsp.id,
        enteredByName: manager.displayName,
        manual: true,
        minutes: 120,
        flags: [{ code: 'manual', reason: REASON }],
        confirmedAt: null,
      },
    ]);
  });

  test('is audited', async () => {
    const [shift] = await enterVisit();
    const { items } = await admin.ok.get('/audit', { action: 'shift.enter' });
    expect(items).toMatchObject([
      { staffId: manager.id, recordId: shift.id, clientId: client.id },
    ]);
  });

  test("needs the state's reason code to be confirmed", async () => {
    await setUpAggregator(admin);
    const [shift] = await enterVisit();
    const { body } = await manager.post(`/shifts/${shift.id}/confirm`);
    expect(body.code).toBe('reason_code_required');
  });

  test("is on the worker's timesheet", async () => {
    await enterVisit();
    expect(await readPaidMinutes()).toBe(120);
  });

  test('is sent and billed for a worker who has left', async () => {
    await setUpPayer(agency, { requiresEvv: true });
    await endCaseload(agency, dsp, DATE);
    await admin.ok.patch(`/staff/${dsp.id}`, { active: false });
    await waitForEvvStatus(admin, await approveEntry({}, manager), 'accepted');
    expect(await lockCycle(OCTOBER)).toMatchObject({ totalUnits: 8 });
  });

  test("can't be entered by a DSP", async () => {
    expect((await postEntry({}, dsp)).status).toBe(403);
  });

  test("needs the client on the manager's caseload", async () => {
    const { id } = await addClient(admin, [dsp]);
    expect((await postEntry({ clientIds: [id] })).status).toBe(404);
  });

  test("needs the client on the worker's caseload that day", async () => {
    await endCaseload(agency, dsp, addDays(DATE, -1));
    expect((await postEntry()).body.code).toBe('worker_off_caseload');
  });

  test.each([
    ['no length', { clockOutAt: toVisitInstant('09:00') }, 'clockOutAt'],
    [
      'future times',
      { clockInAt: '2150-01-01T09:00:00Z', clockOutAt: '2150-01-01T10:00:00Z' },
      'clockOutAt',
    ],
    ['no service', { serviceCode: null }, 'serviceCode'],
  ])('is refused with %s', async (name, values, field) => {
    const { status, body } = await postEntry(values);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  test('is stored once when two managers enter it at once', async () => {
    const replies = await Promise.all([postEntry(), postEntry({}, admin)]);
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 409]);
  });

  test("is refused while the worker's own shift is running", async () => {
    await startShift(agency, { clockInAt: toVisitInstant('09:05') });
    expect((await postEntry()).body.code).toBe('visit_recorded');
  });

  describe('a missed group', () => {
    let clientIds, assignmentId;
    beforeEach(async () => {
      clientIds = [client.id, (await addClient(admin, [manager, dsp])).id];
      assignmentId = (await scheduleOn(agency, DATE, { clientIds })).id;
    });

    async function expectGroupWithoutOverlap() {
      const [{ groupId, status }] = await listOccurrences(dsp, DATE);
      const expected = { groupId, flags: [{ code: 'manual' }] };
      expect(status).toBe('done');
      expect((await manager.ok.get('/shifts')).items).toMatchObject([
        expected,
        expected,
      ]);
    }

    test('is entered as that group', async () => {
      await enterVisit({ clientIds, assignmentId });
      await expectGroupWithoutOverlap();
    });

    test('can also be recorded by its worker', async () => {
      for (const clientId of clientIds) {
        await workShift(agency, {
          clientId,
          assignmentId,
          clockInAt: toVisitInstant('09:00'),
          manual: true,
          reason: REASON,
        });
      }
      await expectGroupWithoutOverlap();
    });
  });

  describe("when the worker's copy arrives later", () => {
    const lateCopy = {
      clockInAt: toVisitInstant('09:30'),
      minutes: 105,
      offline: true,
    };

    test('the copy replaces an entry that has no log', async () => {
      const [entry] = await enterVisit();
      expect(await workShift(agency, lateCopy)).toMatchObject({
        minutes: 105,
        flags: [],
      });
      expect(await readShift(entry.id)).toMatchObject({
        minutes: 0,
        flags: [{ code: 'manual' }, { code: 'duplicate' }],
      });
    });

    test('an entry with a log stays confirmed, and the copy counts as zero', async () => {
      const { shiftId } = await approveEntry();
      expect(await workShift(agency, lateCopy)).toMatchObject({
        clockOutAt: toVisitInstant('11:15'),
        minutes: 0,
        flags: [{ code: 'duplicate' }],
      });
      expect(await readShift(shiftId)).toMatchObject({
        minutes: 120,
        confirmedBy: manager.id,
      });
    });

    test('an occurrence is paid once even if the times differ wholly', async () => {
      const { id: assignmentId } = await scheduleOn(agency, DATE);
      await enterVisit({ assignmentId });
      await workShift(agency, {
        ...lateCopy,
        assignmentId,
        clockInAt: toVisitInstant('12:00'),
      });
      expect(await readPaidMinutes()).toBe(105);
    });

    test("an unconfirmed duplicate doesn't count in attendance", async () => {
      await enterVisit();
      await workShift(agency, lateCopy);
      const { items } = await manager.ok.get('/attendance/visits', {
        from: DATE,
        to: DATE,
      });
      expect(items).toMatchObject([{ workedMinutes: 105 }]);
    });

    test('another visit of that day is paid as well', async () => {
      await enterVisit();
      await workShift(agency, {
        ...lateCopy,
        clockInAt: toVisitInstant('12:00'),
      });
      expect(await readPaidMinutes()).toBe(225);
    });

    test("a billed visit isn't billed again", async () => {
      await approveEntry();
      await lockCycle(OCTOBER);
      await createApprovedLog(agency, lateCopy);
      const { id } = await admin.ok.post('/billing-cycles', NOVEMBER);
      expect(
        (await admin.ok.get(`/billing-cycles/${id}/visits`)).items,
      ).toEqual([]);
    });

    test("the duplicate's log isn't sent to the state", async () => {
      await approveEntry();
      expect(await createApprovedLog(agency, lateCopy)).toMatchObject({
        units: 0,
        evvStatus: 'not_sent',
      });
    });

    test('a copy that is ended by a correction counts as zero too', async () => {
      await approveEntry();
      const { id } = await startShift(agency, lateCopy);
      await manager.ok.post(`/shifts/${id}/corrections`, {
        clockOutAt: toVisitInstant('11:00'),
        reason: REASON,
        confirm: true,
      });
      expect(await readShift(id)).toMatchObject({
        minutes: 0,
        hasPendingCorrection: false,
      });
    });

    test('a duplicate stays at zero when a clock-out follows its stated end', async () => {
      await approveEntry();
      const { id } = await startShift(agency, lateCopy);
      const end = { clockOutAt: toVisitInstant('11:00'), reason: REASON };
      await dsp.ok.post(`/shifts/${id}/corrections`, end);
      const shift = await dsp.ok.post(`/shifts/${id}/clock-out`, end);
      expect(shift.minutes).toBe(0);
    });

    test('a correction makes a duplicate count again', async () => {
      await approveEntry();
      const { id } = await workShift(agency, lateCopy);
      await manager.ok.post(`/shifts/${id}/corrections`, {
        clockInAt: toVisitInstant('11:00'),
        clockOutAt: toVisitInstant('11:15'),
        reason: 'She stayed longer.',
        confirm: true,
      });
      expect(await readPaidMinutes()).toBe(135);
    });
  });
});
