import { addDays, toLocalTime } from '../../rules/time.js';
import { endCaseload, TIME_ZONE } from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import {
  addColleague,
  buildTimes,
  listOccurrences,
  scheduleOn,
  toAgencyInstant,
} from '../support/schedule.js';
import {
  FRI,
  MON,
  SAT,
  setUpScheduleWeek,
  THU,
  TUE,
  WED,
} from '../support/scheduleWeek.js';
import { startShift } from '../support/visits.js';

describeOnEachStore('assignments', server => {
  const {
    agency,
    scheduleDaily,
    changeSeries,
    cancelSeries,
    workOccurrence,
    listField,
  } = setUpScheduleWeek(server);
  let admin, manager, dsp, client;

  beforeEach(() => {
    ({ admin, manager, dsp, client } = agency);
  });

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

  test.each([
    ['on', WED, 201],
    ['after', THU, 400],
  ])(
    "a visit %s a client's last day of service (%s) gets %i",
    async (_, date, expectedStatus) => {
      await admin.ok.post(`/clients/${client.id}/discharge`, {
        dischargedOn: WED,
      });
      const plan = buildPlan(buildTimes(date));
      expect((await admin.post('/assignments', plan)).status).toBe(
        expectedStatus,
      );
    },
  );

  test("a retired service can't be scheduled", async () => {
    const service = await admin.ok.post('/services', {
      code: 'S5100',
      name: 'Adult day care',
    });
    await admin.ok.patch(`/services/${service.id}`, { active: false });
    const { body } = await admin.post(
      '/assignments',
      buildPlan({ serviceCode: service.code }),
    );
    expect(body.code).toBe('service_retired');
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
      await changeSeries(weekly, 'this', THU, buildTimes(SAT));
      expect(await listField('date', MON, addDays(THU, 7))).toEqual([
        SAT,
        addDays(THU, 7),
      ]);
    });

    test('"this and following" leaves the past alone', async () => {
      await changeSeries(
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
      await changeSeries(
        await scheduleDaily(),
        'all',
        SAT,
        buildTimes(SAT, '10:00'),
      );
      expect(await listStartTimes()).toBe(
        '09:00 09:00 09:00 10:00 10:00 10:00',
      );
    });

    test('"all" leaves a running visit alone', async () => {
      const series = await scheduleDaily(buildTimes(MON, '09:00', '17:00'));
      await startShift(agency, { assignmentId: series.id });
      await changeSeries(series, 'all', SAT, { note: 'New' });
      expect(await listField('note', WED, THU)).toEqual(['', 'New']);
    });

    test('a new rule applies from the chosen occurrence', async () => {
      const recurrence = 'FREQ=WEEKLY;BYDAY=SA';
      await changeSeries(await scheduleDaily(), 'following', THU, {
        recurrence,
      });
      expect(await listField('date')).toEqual([MON, TUE, WED, SAT]);
    });

    test('"this and following" moves a weekly series to another weekday', async () => {
      const weekly = await scheduleOn(agency, FRI, {
        recurrence: 'FREQ=WEEKLY;COUNT=3',
      });
      await changeSeries(
        weekly,
        'following',
        addDays(FRI, 7),
        buildTimes(addDays(THU, 7)),
      );
      expect(await listField('date', MON, addDays(MON, 60))).toEqual([
        FRI,
        addDays(THU, 7),
        addDays(THU, 14),
      ]);
    });

    test('a later change survives an earlier change of another field', async () => {
      const series = await scheduleDaily();
      await changeSeries(series, 'following', SAT, { note: 'Later' });
      await changeSeries(series, 'following', THU, {
        recurrence: 'FREQ=DAILY;INTERVAL=2',
      });
      expect(await listField('note', THU)).toEqual(['', 'Later']);
    });

    test('a worked occurrence refuses a change', async () => {
      const series = await scheduleDaily();
      await workOccurrence(series, TUE);
      const reply = await changeSeries(series, 'this', TUE, { note: 'New' });
      expect(reply.body.code).toBe('occurrence_worked');
    });

    test('a cancelled occurrence stays cancelled when the series moves', async () => {
      const series = await scheduleDaily();
      await cancelSeries(series, 'this', FRI);
      await changeSeries(series, 'following', THU, buildTimes(THU, '10:00'));
      expect(await listField('cancelled', THU)).toEqual([false, true, false]);
    });

    test('cancelling "this and following" ends the series', async () => {
      await cancelSeries(await scheduleDaily(), 'following', FRI);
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
      await changeSeries(await scheduleDaily(), 'this', FRI, {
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
      await changeSeries(series, 'this', FRI, { note: 'First' });
      const reply = await changeSeries(series, 'this', FRI, {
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
        (await changeSeries(await scheduleDaily(), 'this', FRI, { start }))
          .status,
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

    test('nobody extends their own caseload by scheduling themselves', async () => {
      const planner = await addColleague(agency, [client]);
      await admin.ok.patch(`/staff/${planner.id}`, {
        permissions: ['schedule-manage', 'caseload-manage'],
      });
      await endCaseload(agency, planner, WED);
      const plan = buildPlan({ staffId: planner.id, addSupportCaseload: true });
      expect((await planner.post('/assignments', plan)).body.code).toBe(
        'off_caseload',
      );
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

  test("a cancelled visit that was started offline stays in its worker's field data", async () => {
    const { id: assignmentId } = await scheduleOn(agency, WED);
    await manager.ok.delete(`/assignments/${assignmentId}`);
    await startShift(agency, { assignmentId, offline: true });
    expect((await dsp.ok.get('/field-data')).occurrences).toMatchObject([
      { assignmentId, status: 'running' },
    ]);
  });
});
