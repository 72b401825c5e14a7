import { addDays } from '../../rules/time.js';
import { findOccurrences } from '../../server/features/schedule/occurrences.js';
import { addClient, endCaseload, TIME_ZONE } from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { readPdfText } from '../support/readPdf.js';
import {
  buildTimes,
  listOccurrences,
  scheduleOn,
} from '../support/schedule.js';
import {
  FRI,
  getStart,
  MON,
  SAT,
  setUpScheduleWeek,
  THU,
  TUE,
  WED,
} from '../support/scheduleWeek.js';
import { buildClockIn } from '../support/visits.js';

describeOnEachStore('the schedule', server => {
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

  describe('reading', () => {
    test('each occurrence shows what happened', async () => {
      const series = await scheduleDaily(buildTimes(MON, '09:00', '17:00'));
      await workOccurrence(series, MON);
      await cancelSeries(series, 'this', FRI);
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

    test('the dashboard counts the visits that need cover', async () => {
      const countUncovered = async () =>
        (await manager.ok.get('/counters', { names: 'uncoveredVisits' }))
          .uncoveredVisits;
      await scheduleDaily();
      const previousCount = await countUncovered();
      await admin.ok.patch(`/staff/${dsp.id}`, { active: false });
      // Today's occurrence is over, which leaves 13 of the 14 days.
      expect((await countUncovered()) - previousCount).toBe(13);
    });

    test('the visits after the end of a caseload are listed as uncovered', async () => {
      await scheduleDaily({ recurrence: 'FREQ=DAILY;COUNT=6' });
      await endCaseload(agency, dsp, THU);
      const { items } = await manager.ok.get('/schedule/uncovered');
      expect(items.filter(item => item.staffId === dsp.id)).toMatchObject([
        { date: FRI },
        { date: SAT },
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
      await server.runtime.transact(admin.orgId, ({ store }) =>
        store.clients.update(client.id, { dischargedOn: TUE }),
      );
      expect(await listField('date')).toEqual([MON, TUE]);
    });

    test("a manager can't change a group with a client outside their caseload", async () => {
      const otherClient = await addClient(admin, [dsp]);
      const series = await scheduleDaily({
        clientIds: [client.id, otherClient.id],
      });
      expect((await cancelSeries(series, 'this', FRI)).status).toBe(403);
    });

    test('a period with over 20,000 occurrences gets a 400', async () => {
      const plan = {
        staffId: dsp.id,
        clientIds: [client.id],
        ...buildTimes(THU),
        recurrence: 'FREQ=DAILY',
      };
      await server.runtime.transact(admin.orgId, ({ store }) =>
        store.assignments.insertMany(Array(55).fill(plan)),
      );
      const reply = await dsp.get('/schedule', {
        from: THU,
        to: addDays(THU, 365),
      });
      expect(reply.body.code).toBe('schedule_too_large');
    });

    test('`findOccurrences` leaves out cancelled occurrences', async () => {
      await cancelSeries(await scheduleDaily(), 'this', FRI);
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
      workOccurrence(series, TUE, {
        occurrenceStart: getStart(TUE),
        offline: true,
      });

    test('is kept after a cancellation', async () => {
      const series = await scheduleDaily();
      await cancelSeries(series, 'following', MON);
      expect(await workOffline(series)).toMatchObject({
        assignmentId: series.id,
      });
    });

    test('is kept after a handover', async () => {
      const series = await scheduleDaily();
      await changeSeries(series, 'following', MON, { staffId: manager.id });
      expect(await workOffline(series)).toMatchObject({ staffId: dsp.id });
    });

    test('is kept as unscheduled after its client was replaced', async () => {
      const series = await scheduleDaily();
      const { id } = await addClient(admin, [dsp, manager]);
      await changeSeries(series, 'following', MON, {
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
      await changeSeries(series, 'following', MON, buildTimes(MON, '10:00'));
      await workOffline(series);
      expect(await listField('status', TUE, TUE)).toEqual(['done']);
    });
  });

  test("a conflict doesn't quote an earlier occurrence for another client", async () => {
    const otherClient = await addClient(admin, [dsp]);
    const { id, start } = await scheduleOn(agency, MON, {
      clientIds: [otherClient.id],
      recurrence: 'FREQ=DAILY',
      note: 'Door code 4417',
    });
    await admin.ok.patch(`/assignments/${id}`, {
      scope: 'following',
      occurrenceStart: buildTimes(TUE).start,
      clientIds: [client.id],
      note: '',
    });
    const { body } = await manager.patch(`/assignments/${id}`, {
      scope: 'all',
      occurrenceStart: start,
      note: 'Bring lunch',
      base: { note: '' },
    });
    expect(body.code).toBe('group_outside_caseload');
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
