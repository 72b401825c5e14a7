import { addDays, toLocalTime } from '../../rules/time.js';
import { findOccurrences } from '../../server/features/schedule/occurrences.js';
import {
  addClient,
  createAgency,
  endCaseload,
  TIME_ZONE,
} from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { readPdfText } from '../support/readPdf.js';
import {
  addColleague,
  buildTimes,
  listOccurrences,
  scheduleOn,
  toAgencyInstant,
} from '../support/schedule.js';
import { buildClockIn, startShift, workShift } from '../support/visits.js';

// It is noon on Wednesday in every test.
const [MON, TUE, WED, THU, FRI, SAT] = [12, 13, 14, 15, 16, 17].map(
  day => `2026-10-${day}`,
);

describeOnEachStore('the schedule', server => {
  let agency, admin, manager, dsp, client;

  const setClock = () =>
    server.parts.clock.setTime(toAgencyInstant(WED, '12:00'));

  beforeAll(async () => {
    setClock();
    ({ admin, manager } = await createAgency(server));
  });

  beforeEach(async () => {
    setClock();
    client = await addClient(admin, [manager]);
    dsp = await addColleague({ server, admin }, [client]);
    agency = { server, admin, manager, dsp, client };
  });

  const getStart = date => toAgencyInstant(date, '09:00');
  const scheduleDaily = values =>
    scheduleOn(agency, MON, { recurrence: 'FREQ=DAILY', ...values });
  const change = ({ id }, scope, date, changes) =>
    manager.patch(`/assignments/${id}`, {
      scope,
      occurrenceStart: getStart(date),
      ...changes,
    });
  const cancel = ({ id }, scope, date) =>
    manager.delete(
      `/assignments/${id}?scope=${scope}&occurrenceStart=${getStart(date)}`,
    );
  const workOn = ({ id }, date, values) =>
    workShift(agency, {
      assignmentId: id,
      clockInAt: getStart(date),
      ...values,
    });
  const listField = async (field, from = MON, to = SAT) =>
    (await listOccurrences(admin, from, to, { clientId: client.id })).map(
      each => each[field],
    );
  const listStartTimes = async (from, to) =>
    (await listField('start', from, to))
      .map(start => toLocalTime(start, TIME_ZONE))
      .join(' ');
  const buildPlan = values => ({
    staffId: dsp.id,
    clientIds: [client.id],
    serviceCode: 'T1019',
    ...buildTimes(THU),
    ...values,
  });

  describe('repeating', () => {
    test('a weekly 09:00 visit stays at 09:00 across both clock changes', async () => {
      await scheduleOn(agency, MON, { recurrence: 'RRULE:FREQ=WEEKLY' });
      expect(await listField('start', '2026-10-26', '2027-03-15')).toEqual(
        expect.arrayContaining([
          '2026-10-26T13:00:00.000Z',
          '2026-11-02T14:00:00.000Z',
          '2027-03-08T14:00:00.000Z',
          '2027-03-15T13:00:00.000Z',
        ]),
      );
    });

    test('an overnight assignment shows on both days', async () => {
      await scheduleOn(agency, THU, {
        start: toAgencyInstant(THU, '22:00'),
        end: toAgencyInstant(FRI, '06:00'),
      });
      const lists = await Promise.all(
        [WED, THU, FRI, SAT].map(date => listOccurrences(dsp, date)),
      );
      expect(lists.map(list => list.length)).toEqual([0, 1, 1, 0]);
    });

    test.each([
      ['FREQ=SECONDLY', 'once a day'],
      ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', 'no date'],
    ])('%s gets a 400', async (recurrence, expectedText) => {
      expect(
        await admin.post('/assignments', buildPlan({ recurrence })),
      ).toMatchObject({
        status: 400,
        body: { fields: { recurrence: expect.stringContaining(expectedText) } },
      });
    });
  });

  describe('changing', () => {
    test('"this" moves one occurrence to another day', async () => {
      const weekly = await scheduleOn(agency, THU, {
        recurrence: 'FREQ=WEEKLY',
      });
      await change(weekly, 'this', THU, buildTimes(SAT));
      expect(await listField('date', MON, addDays(THU, 7))).toEqual([
        SAT,
        addDays(THU, 7),
      ]);
    });

    test('"this and following" leaves the past alone', async () => {
      await change(
        await scheduleDaily(),
        'following',
        FRI,
        buildTimes(FRI, '10:00'),
      );
      expect(await listStartTimes()).toBe(
        '09:00 09:00 09:00 09:00 10:00 10:00',
      );
    });

    test('"all" changes every occurrence that is still to come', async () => {
      await change(await scheduleDaily(), 'all', SAT, buildTimes(SAT, '10:00'));
      expect(await listStartTimes()).toBe(
        '09:00 09:00 09:00 10:00 10:00 10:00',
      );
    });

    test('"all" leaves a running visit alone', async () => {
      const series = await scheduleDaily(buildTimes(MON, '09:00', '17:00'));
      await startShift(agency, { assignmentId: series.id });
      await change(series, 'all', SAT, { note: 'New' });
      expect(await listField('note', WED, THU)).toEqual(['', 'New']);
    });

    test('a new rule applies from the chosen occurrence', async () => {
      const recurrence = 'FREQ=WEEKLY;BYDAY=SA';
      await change(await scheduleDaily(), 'following', THU, { recurrence });
      expect(await listField('date')).toEqual([MON, TUE, WED, SAT]);
    });

    test('a worked occurrence refuses a change', async () => {
      const series = await scheduleDaily();
      await workOn(series, TUE);
      const reply = await change(series, 'this', TUE, { note: 'New' });
      expect(reply.body.code).toBe('occurrence_worked');
    });

    test('a cancelled occurrence stays cancelled when the series moves', async () => {
      const series = await scheduleDaily();
      await cancel(series, 'this', FRI);
      await change(series, 'following', THU, buildTimes(THU, '10:00'));
      expect(await listField('cancelled', THU)).toEqual([false, true, false]);
    });

    test('cancelling "this and following" ends the series', async () => {
      await cancel(await scheduleDaily(), 'following', FRI);
      expect(await listField('status', THU)).toEqual(['upcoming', 'cancelled']);
    });

    test('a cancelled one-off visit can be restored', async () => {
      const { id } = await scheduleOn(agency, THU);
      await manager.ok.delete(`/assignments/${id}`);
      await manager.ok.patch(`/assignments/${id}`, { cancelled: false });
      expect(await listField('status')).toEqual(['upcoming']);
    });

    test('a handover moves one occurrence to the colleague', async () => {
      const colleague = await addColleague(agency, [client]);
      await change(await scheduleDaily(), 'this', FRI, {
        staffId: colleague.id,
      });
      const [own, handedOver] = await Promise.all(
        [dsp, colleague].map(user => listOccurrences(user, THU, SAT)),
      );
      expect({ own, handedOver }).toMatchObject({
        own: [{ date: THU }, { date: SAT }],
        handedOver: [{ date: FRI }],
      });
    });

    test('the second change of one field gets a 409', async () => {
      const series = await scheduleDaily();
      await change(series, 'this', FRI, { note: 'First' });
      const reply = await change(series, 'this', FRI, {
        note: 'Second',
        base: { note: '' },
      });
      expect(reply.body).toMatchObject({
        code: 'edit_conflict',
        current: { note: 'First' },
      });
    });

    test('a changed start is checked against the stored end', async () => {
      const start = toAgencyInstant(FRI, '12:00');
      expect(
        (await change(await scheduleDaily(), 'this', FRI, { start })).status,
      ).toBe(400);
    });
  });

  describe('checking', () => {
    const listWarningCodes = async values =>
      (
        await manager.ok.post('/assignments/check', buildPlan(values))
      ).warnings.map(warning => warning.code);

    test('warns of a double-booked staff member and client', async () => {
      await scheduleDaily();
      expect(await listWarningCodes(buildTimes(THU, '10:00', '12:00'))).toEqual(
        expect.arrayContaining(['staff_double_booked', 'client_double_booked']),
      );
    });

    test('back-to-back visits are no double booking', async () => {
      await scheduleDaily();
      expect(
        await listWarningCodes(buildTimes(THU, '11:00', '12:00')),
      ).not.toContain('staff_double_booked');
    });

    test("refuses staff who don't have the client on their caseload", async () => {
      const relief = await addColleague(agency, []);
      const reply = await manager.post(
        '/assignments',
        buildPlan({ staffId: relief.id }),
      );
      expect(reply.body.code).toBe('off_caseload');
    });

    test('relief staff get a support caseload for just those dates', async () => {
      const { id: staffId } = await addColleague(agency, []);
      const recurrence = 'FREQ=DAILY;INTERVAL=2;COUNT=2';
      await manager.ok.post(
        '/assignments',
        buildPlan({ staffId, recurrence, addSupportCaseload: true }),
      );
      expect(
        (await admin.ok.get('/caseloads', { staffId })).items,
      ).toMatchObject([
        { role: 'support', startDate: SAT, endDate: SAT },
        { role: 'support', startDate: THU, endDate: THU },
      ]);
    });

    test('an endless series gets no support caseload', async () => {
      const { id: staffId } = await addColleague(agency, []);
      const plan = buildPlan({
        staffId,
        recurrence: 'FREQ=DAILY',
        addSupportCaseload: true,
      });
      expect((await manager.post('/assignments', plan)).body.code).toBe(
        'long_term_off_caseload',
      );
    });

    test('a visit needs cover once its caseload has ended', async () => {
      await scheduleDaily();
      await endCaseload(agency, dsp, THU);
      expect(await listField('needsCover', THU, FRI)).toEqual([false, true]);
    });
  });

  describe('reading', () => {
    test('each occurrence shows what happened', async () => {
      const series = await scheduleDaily(buildTimes(MON, '09:00', '17:00'));
      await workOn(series, MON);
      await cancel(series, 'this', FRI);
      expect(await listField('status', MON, FRI)).toEqual([
        'done',
        'missed',
        'late',
        'upcoming',
        'cancelled',
      ]);
    });

    test("a manager gets today's late and missed visits", async () => {
      await scheduleDaily();
      await scheduleOn(agency, WED, buildTimes(WED, '11:30', '13:00'));
      const { items } = await manager.ok.get('/schedule/late');
      expect(items.filter(item => item.staffId === dsp.id)).toMatchObject([
        { status: 'missed' },
        { status: 'late' },
      ]);
    });

    test("a DSP can't read another schedule", async () => {
      const reply = await dsp.get('/schedule', {
        from: MON,
        to: SAT,
        staffId: manager.id,
      });
      expect(reply.status).toBe(403);
    });

    test('a manager sees only their own clients of a group', async () => {
      const otherClient = await addClient(admin, [dsp]);
      await scheduleOn(agency, THU, { clientIds: [client.id, otherClient.id] });
      const occurrences = await listOccurrences(manager, THU, THU, {
        staffId: dsp.id,
      });
      expect(occurrences).toMatchObject([{ clients: [{ id: client.id }] }]);
      expect(JSON.stringify(occurrences)).not.toContain(otherClient.id);
    });

    test('a discharged client has no later visits', async () => {
      await scheduleDaily();
      await admin.ok.post(`/clients/${client.id}/discharge`, {
        dischargedOn: TUE,
      });
      expect(await listField('date')).toEqual([MON, TUE]);
    });

    test("a manager can't change a group with a client outside their caseload", async () => {
      const otherClient = await addClient(admin, [dsp]);
      const series = await scheduleDaily({
        clientIds: [client.id, otherClient.id],
      });
      expect((await cancel(series, 'this', FRI)).status).toBe(403);
    });

    test('`findOccurrences` leaves out cancelled occurrences', async () => {
      await cancel(await scheduleDaily(), 'this', FRI);
      const occurrences = await server.runtime.transact(admin.orgId, context =>
        findOccurrences(
          { ...context, organization: { timezone: TIME_ZONE } },
          { from: THU, to: SAT, clientIds: [client.id] },
        ),
      );
      expect(occurrences.map(each => each.date)).toEqual([THU, SAT]);
    });

    test('the week PDF prints names in every script', async () => {
      const displayName = 'Nguyễn Иванов 王';
      const { id } = await addClient(admin, [dsp], { displayName });
      await scheduleOn(agency, THU, { clientIds: [id] });
      const bytes = await dsp.ok.get('/schedule/week.pdf', { weekStart: MON });
      expect(await readPdfText(bytes)).toContain(displayName);
    });

    test("the picture schedule is in the client's language", async () => {
      await admin.ok.patch(`/clients/${client.id}`, { language: 'vi' });
      const lunch = {
        staffId: null,
        serviceCode: null,
        title: 'Lunch',
        picture: 'meal',
      };
      await scheduleOn(agency, THU, lunch);
      const bytes = await dsp.ok.get(
        `/clients/${client.id}/picture-schedule.pdf`,
        { date: THU },
      );
      expect(await readPdfText(bytes)).toContain('Bữa ăn');
    });
  });

  describe('a shift from an offline device', () => {
    const workOffline = series =>
      workOn(series, TUE, { occurrenceStart: getStart(TUE), offline: true });

    test('is kept after a cancellation', async () => {
      const series = await scheduleDaily();
      await cancel(series, 'following', MON);
      expect(await workOffline(series)).toMatchObject({
        assignmentId: series.id,
      });
    });

    test('is kept after a handover', async () => {
      const series = await scheduleDaily();
      await change(series, 'following', MON, { staffId: manager.id });
      expect(await workOffline(series)).toMatchObject({ staffId: dsp.id });
    });

    test('is kept as unscheduled after its client was replaced', async () => {
      const series = await scheduleDaily();
      const { id } = await addClient(admin, [dsp, manager]);
      await change(series, 'following', MON, {
        clientIds: [id],
        serviceCode: 'S5150',
      });
      expect(await workOffline(series)).toMatchObject({
        assignmentId: null,
        serviceCode: 'T1019',
      });
    });

    test('completes its occurrence after the time has changed', async () => {
      const series = await scheduleDaily();
      await change(series, 'following', MON, buildTimes(MON, '10:00'));
      await workOffline(series);
      expect(await listField('status', TUE, TUE)).toEqual(['done']);
    });
  });

  test('a live clock-in on a cancelled visit is refused', async () => {
    const { id } = await scheduleOn(agency, WED);
    await manager.ok.delete(`/assignments/${id}`);
    const reply = await dsp.post(
      '/shifts',
      buildClockIn(agency, { assignmentId: id }),
    );
    expect(reply.body.code).toBe('occurrence_cancelled');
  });
});
