import {
  addClient,
  createAgency,
  getPointFromHome,
} from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import {
  addColleague,
  buildTimes,
  listOccurrences,
  scheduleOn,
  toAgencyInstant,
} from '../support/schedule.js';
import {
  buildClockIn,
  buildClockOut,
  startShift,
  workShift,
} from '../support/visits.js';

const TODAY = '2026-10-14';

const buildFix = meters => ({ ...getPointFromHome(meters), accuracyM: 10 });

describeOnEachStore('a group that two staff share', server => {
  let agency, manager, dsp, colleague, ana, marcus, clientIds;
  let ownRoster, colleagueRoster;

  async function scheduleGroup(member, times) {
    const values = { staffId: member.id, clientIds, ...times };
    const { id, start } = await scheduleOn(agency, TODAY, values);
    return { assignmentId: id, occurrenceStart: start };
  }

  beforeEach(async () => {
    server.parts.clock.setTime(toAgencyInstant(TODAY, '12:00'));
    agency = await createAgency(server);
    ({ manager, dsp, client: ana } = agency);
    marcus = await addClient(agency.admin, [dsp, manager]);
    colleague = await addColleague(agency, [ana, marcus]);
    clientIds = [ana.id, marcus.id];
    ownRoster = await scheduleGroup(dsp);
    colleagueRoster = await scheduleGroup(
      colleague,
      buildTimes(TODAY, '09:30'),
    );
  });

  const buildArrival = (client, time = '09:00') => ({
    ...ownRoster,
    clientId: client.id,
    clockInAt: toAgencyInstant(TODAY, time),
  });
  const markAbsent = (user, client) =>
    user.post('/attendance/absences', {
      ...ownRoster,
      clientId: client.id,
      absent: true,
    });
  const readRoster = async user => (await listOccurrences(user, TODAY))[0];
  const readAttendance = (path, by) =>
    manager.ok.get(path, { from: TODAY, to: TODAY, by });

  test('has one groupId for both', async () => {
    const [own, shared] = await Promise.all([dsp, colleague].map(readRoster));
    expect(own.groupId).toEqual(expect.any(String));
    expect(shared.groupId).toBe(own.groupId);
  });

  test('is another group for the staff who take over later', async () => {
    await scheduleGroup(manager, buildTimes(TODAY, '10:45', '15:00'));
    const [morning, afternoon] = await Promise.all(
      [dsp, manager].map(readRoster),
    );
    expect(afternoon.groupId).not.toBe(morning.groupId);
  });

  test('gives each client a shift with no flag', async () => {
    await startShift(agency, buildArrival(ana));
    const shift = await workShift(agency, buildArrival(marcus));
    expect(shift).toMatchObject({
      groupId: (await readRoster(dsp)).groupId,
      flags: [],
    });
  });

  test("refuses the coworker's clock-in of a client who is already in", async () => {
    await startShift(agency, buildArrival(ana));
    const reply = await colleague.post(
      '/shifts',
      buildClockIn(agency, colleagueRoster),
    );
    expect(reply.body.code).toBe('already_clocked_in');
  });

  test("keeps and flags the coworker's offline shift for the same client", async () => {
    await workShift(agency, buildArrival(ana));
    const shift = await workShift(
      { ...agency, dsp: colleague },
      { ...buildArrival(ana), ...colleagueRoster, offline: true },
    );
    expect(shift.flags).toMatchObject([{ code: 'overlap' }]);
  });

  test('lets the coworker clock a client out', async () => {
    const shift = await startShift(agency, buildArrival(ana));
    const departure = {
      ...colleagueRoster,
      shiftId: shift.id,
      ...buildClockOut(shift, 45),
    };
    await colleague.ok.post('/attendance/departures', departure);
    expect((await dsp.ok.get(`/shifts/${shift.id}`)).minutes).toBe(45);
  });

  test("doesn't let the coworker end a shift outside the group", async () => {
    const shift = await startShift(agency);
    const departure = {
      ...colleagueRoster,
      shiftId: shift.id,
      ...buildClockOut(shift, 45),
    };
    expect(
      (await colleague.post('/attendance/departures', departure)).status,
    ).toBe(404);
  });

  test('shows an absence to the coworker', async () => {
    await markAbsent(dsp, marcus);
    expect((await readRoster(colleague)).absentClientIds).toEqual([marcus.id]);
  });

  test('drops the absence when the client arrives', async () => {
    await markAbsent(dsp, marcus);
    await startShift(agency, buildArrival(marcus));
    expect((await readRoster(dsp)).absentClientIds).toEqual([]);
  });

  test("counts once in each client's attendance", async () => {
    await workShift(agency, { ...buildArrival(ana, '09:20'), minutes: 100 });
    await markAbsent(dsp, marcus);
    expect((await readAttendance('/attendance', 'client')).items).toMatchObject(
      [
        {
          name: 'Ana Rivera',
          plannedMinutes: 120,
          workedMinutes: 100,
          counts: { late: 1, onTime: 0 },
        },
        { name: 'Marcus Bell', workedMinutes: 0, counts: { absent: 1 } },
      ],
    );
  });

  test("counts shared minutes once in a staff member's attendance", async () => {
    await workShift(agency, { ...buildArrival(ana), minutes: 60 });
    await workShift(agency, { ...buildArrival(marcus, '09:30'), minutes: 60 });
    expect((await readAttendance('/attendance', 'staff')).items).toMatchObject([
      { name: 'Luis Hernández', counts: { covered: 1 } },
      {
        name: 'Maya Thompson',
        workedMinutes: 90,
        counts: { onTime: 1, unscheduled: 0 },
      },
    ]);
  });

  describe('when its oldest assignment moves after a clock-in', () => {
    let shift;
    const startColleagueShift = client =>
      startShift(
        { ...agency, dsp: colleague },
        { ...buildArrival(client), ...colleagueRoster },
      );

    beforeEach(async () => {
      shift = await startColleagueShift(ana);
      await markAbsent(dsp, marcus);
      await manager.ok.patch(
        `/assignments/${ownRoster.assignmentId}`,
        buildTimes(TODAY, '16:00', '18:00'),
      );
    });

    test('takes the next client into the same group', async () => {
      expect((await startColleagueShift(marcus)).groupId).toBe(shift.groupId);
    });

    test('keeps its absences', async () => {
      expect((await readRoster(colleague)).absentClientIds).toEqual([
        marcus.id,
      ]);
    });

    test("doesn't share its groupId with the moved assignment", async () => {
      expect((await readRoster(dsp)).groupId).not.toBe(shift.groupId);
    });
  });

  describe("the coworker's own time", () => {
    const recordTime = (start, end, values) =>
      colleague.post('/attendance/staff-times', {
        ...colleagueRoster,
        clockInAt: toAgencyInstant(TODAY, start),
        clockOutAt: end && toAgencyInstant(TODAY, end),
        clockInFix: buildFix(20),
        clockOutFix: buildFix(20),
        ...values,
      });
    const readSheet = (date = TODAY) =>
      colleague.ok.get('/timesheets/week', { date });

    test('is paid although they clock nobody in', async () => {
      await workShift(agency, buildArrival(ana));
      await recordTime('09:30');
      await recordTime('09:30', '10:50', { clockInFix: null });
      expect(await readSheet()).toMatchObject({
        totalMinutes: 80,
        entries: [{ shiftId: null, unconfirmed: false }],
      });
    });

    test('makes no shift that could be billed', async () => {
      await recordTime('09:30', '11:00');
      expect((await agency.admin.ok.get('/shifts')).items).toEqual([]);
    });

    test('counts once where it overlaps their shift', async () => {
      await workShift(
        { ...agency, dsp: colleague },
        { ...buildArrival(ana, '09:20'), ...colleagueRoster, minutes: 40 },
      );
      await recordTime('09:30', '11:00');
      expect((await readSheet()).totalMinutes).toBe(100);
    });

    test.each([
      ['was never ended', ['09:40', null], 80],
      ['was typed', ['09:30', '11:00', { manual: true }], 90],
      ['is outside the plan', ['09:30', '11:30'], 120],
      [
        'began far away',
        ['09:30', '11:00', { clockInFix: buildFix(2000) }],
        90,
      ],
      ['ended with no location', ['09:30', '11:00', { clockOutFix: null }], 90],
    ])('is paid and marked if it %s', async (_, times, minutes) => {
      await recordTime(...times);
      expect((await readSheet()).entries).toMatchObject([
        { minutes, unconfirmed: true },
      ]);
    });

    test('becomes an adjustment once its week is submitted', async () => {
      await colleague.ok.post(`/timesheets/${(await readSheet()).id}/submit`);
      await recordTime('09:30', '11:00', { offline: true });
      expect((await readSheet('2026-10-21')).adjustments).toMatchObject([
        { regularMinutes: 90 },
      ]);
    });

    test('is kept if it arrives offline after a cancellation', async () => {
      await agency.admin.ok.delete(
        `/assignments/${colleagueRoster.assignmentId}`,
      );
      await recordTime('09:30', '11:00', { offline: true });
      expect((await readSheet()).entries).toMatchObject([
        { minutes: 90, unconfirmed: true },
      ]);
    });

    test('keeps its occurrence from being cancelled', async () => {
      await recordTime('09:30');
      const reply = await manager.delete(
        `/assignments/${colleagueRoster.assignmentId}`,
      );
      expect(reply.body.code).toBe('occurrence_worked');
    });

    describe('when it is corrected', () => {
      let sheet;

      beforeEach(async () => {
        await recordTime('09:30');
        sheet = await readSheet();
      });

      const postCorrection = (user, sheetId = sheet.id) =>
        user.post(`/timesheets/${sheetId}/staff-time-corrections`, {
          staffTimeId: sheet.entries[0].staffTimeId,
          clockInAt: toAgencyInstant(TODAY, '09:45'),
          clockOutAt: toAgencyInstant(TODAY, '10:30'),
          reason: 'He left early.',
        });

      test("pays the approver's times, and keeps the worker's", async () => {
        await postCorrection(agency.admin);
        expect((await readSheet()).entries).toMatchObject([
          {
            minutes: 45,
            unconfirmed: false,
            staffTime: { clockInAt: toAgencyInstant(TODAY, '09:30') },
          },
        ]);
      });

      test("refuses the worker's next change", async () => {
        await postCorrection(agency.admin);
        expect((await recordTime('09:30', '11:00')).body.code).toBe(
          'staff_time_corrected',
        );
      });

      test("isn't undone by an end that arrives late", async () => {
        await postCorrection(agency.admin);
        const { status } = await recordTime('09:30', '11:00', {
          offline: true,
        });
        expect([status, (await readSheet()).totalMinutes]).toEqual([200, 45]);
      });

      test("needs the worker's own approver", async () => {
        expect((await postCorrection(manager)).status).toBe(404);
      });

      test("can't be reached through another worker's timesheet", async () => {
        const otherSheet = await dsp.ok.get('/timesheets/week');
        expect((await postCorrection(agency.admin, otherSheet.id)).status).toBe(
          404,
        );
      });
    });

    test('counts in their attendance', async () => {
      await workShift(agency, buildArrival(ana));
      await recordTime('09:30', '11:00');
      expect(
        (await readAttendance('/attendance', 'staff')).items[0],
      ).toMatchObject({
        workedMinutes: 90,
        counts: { onTime: 1, covered: 0 },
      });
    });

    test("is refused on someone else's roster", async () => {
      expect((await recordTime('09:30', '11:00', ownRoster)).status).toBe(404);
    });

    test.each([
      ['time_in_future', '09:30', '13:00'],
      ['clock_out_before_clock_in', '10:00', '09:30'],
    ])('is refused with %s', async (code, start, end) => {
      expect((await recordTime(start, end)).body.code).toBe(code);
    });
  });

  test("gives one client's visits without the other members'", async () => {
    const query = { from: TODAY, to: TODAY, clientId: marcus.id };
    const { items } = await manager.ok.get('/attendance/visits', query);
    expect(items).toMatchObject([{ clientName: 'Marcus Bell' }]);
  });

  test('is exported as CSV, beside an unscheduled visit', async () => {
    await workShift(agency, {
      clockInAt: toAgencyInstant(TODAY, '11:15'),
      minutes: 30,
    });
    const csv = String(
      await readAttendance('/attendance/visits.csv', 'client'),
    );
    expect(csv.trim().split('\n').slice(1)).toEqual([
      '2026-10-14,Ana Rivera,Maya Thompson,Personal care,Missed,09:00,11:00,,,120,0',
      '2026-10-14,Marcus Bell,Maya Thompson,Personal care,Missed,09:00,11:00,,,120,0',
      '2026-10-14,Ana Rivera,Maya Thompson,Personal care,Unscheduled,,,11:15,11:45,0,30',
    ]);
  });

  test("doesn't open the attendance view to a DSP", async () => {
    expect(
      (await dsp.get('/attendance', { from: TODAY, to: TODAY })).status,
    ).toBe(403);
  });
});
