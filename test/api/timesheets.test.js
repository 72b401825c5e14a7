import { randomUUID } from 'node:crypto';
import { setUpOrganization } from '../support/accounts.js';
import { addClient, createAgency } from '../support/agency.js';
import { buildTimes, correctShift, readCsvRows } from '../support/billing.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { workShift } from '../support/visits.js';

const MONDAY = '2026-10-05';
const TUESDAY = '2026-10-06';
const SATURDAY = '2026-10-10';
const SUNDAY = '2026-10-11';
const NEXT_MONDAY = '2026-10-12';
const THIRD_MONDAY = '2026-10-19';

const readWeek = (user, date = MONDAY) =>
  user.ok.get('/timesheets/week', { date });

const submitWeek = async (user, date) =>
  user.ok.post(`/timesheets/${(await readWeek(user, date)).id}/submit`);

const buildEntry = values => ({
  date: MONDAY,
  minutes: 45,
  serviceCode: 'travel',
  ...values,
});

describeOnEachStore('timesheets', server => {
  let agency, admin, manager, dsp;
  beforeEach(async () => {
    agency = await createAgency(server);
    ({ admin, manager, dsp } = agency);
  });

  const work = (...times) => workShift(agency, buildTimes(...times));

  const nameManagerAsApprover = () =>
    admin.ok.patch(`/staff/${dsp.id}`, { approverId: manager.id });

  const approveWeek = async date =>
    admin.ok.post(`/timesheets/${(await submitWeek(dsp, date)).id}/approve`);

  const returnSheet = ({ id }) =>
    admin.ok.post(`/timesheets/${id}/reject`, { reason: 'Check Tuesday.' });

  const exportPayroll = async (from, to) =>
    readCsvRows(await admin.ok.post('/timesheets/payroll.csv', { from, to }));

  test('three clients for the same two hours are two paid hours', async () => {
    const groupId = randomUUID();
    const others = [
      await addClient(admin, [dsp]),
      await addClient(admin, [dsp]),
    ];
    for (const client of [agency.client, ...others]) {
      await workShift(
        { ...agency, client },
        { ...buildTimes(MONDAY, 120), groupId },
      );
    }
    expect((await readWeek(dsp)).totalMinutes).toBe(120);
  });

  test('a shift across the end of the week is split between two sheets', async () => {
    await work(SUNDAY, 480, '22:00');
    expect((await readWeek(dsp)).totalMinutes).toBe(120);
    expect((await readWeek(dsp, NEXT_MONDAY)).totalMinutes).toBe(360);
  });

  test('a visit recorded by hand counts, and is marked as unconfirmed', async () => {
    await workShift(agency, {
      ...buildTimes(MONDAY, 60),
      manual: true,
      reason: 'No GPS.',
    });
    expect((await readWeek(dsp)).entries).toMatchObject([
      { minutes: 60, unconfirmed: true },
    ]);
  });

  test('a manual entry follows the live timesheet-create permission', async () => {
    expect((await dsp.post('/timesheet-entries', buildEntry())).status).toBe(
      403,
    );
    const permissions = [...dsp.permissions, 'timesheet-create'];
    await admin.ok.patch(`/staff/${dsp.id}`, { permissions });
    await dsp.ok.post('/timesheet-entries', buildEntry());
    expect((await readWeek(dsp)).totalMinutes).toBe(45);
  });

  test("a day's manual entries can't pass 24 hours", async () => {
    await manager.ok.post('/timesheet-entries', buildEntry({ minutes: 1400 }));
    const { body } = await manager.post('/timesheet-entries', buildEntry());
    expect(body.code).toBe('entries_exceed_day');
  });

  test("a submitted sheet's entries can't be added, changed or deleted", async () => {
    const { id } = await manager.ok.post('/timesheet-entries', buildEntry());
    await submitWeek(manager);
    const replies = [
      await manager.post('/timesheet-entries', buildEntry()),
      await manager.patch(`/timesheet-entries/${id}`, { date: NEXT_MONDAY }),
      await manager.delete(`/timesheet-entries/${id}`),
    ];
    expect(replies.map(reply => reply.status)).toEqual([409, 409, 409]);
  });

  test('an entry in a locked billing cycle is blocked', async () => {
    const period = { periodStart: MONDAY, periodEnd: TUESDAY };
    const cycle = await admin.ok.post('/billing-cycles', period);
    await admin.ok.post(`/billing-cycles/${cycle.id}/lock`);
    const { body } = await manager.post('/timesheet-entries', buildEntry());
    expect(body.code).toBe('entry_in_locked_cycle');
  });

  test('a case manager sees a sheet only once named as its approver', async () => {
    const { id } = await submitWeek(dsp);
    expect((await manager.post(`/timesheets/${id}/approve`)).status).toBe(404);
    await nameManagerAsApprover();
    expect(await manager.ok.post(`/timesheets/${id}/approve`)).toMatchObject({
      status: 'approved',
      approverId: manager.id,
    });
  });

  test("an approver sees the hours, but not the name, of another caseload's client", async () => {
    await nameManagerAsApprover();
    const client = await addClient(admin, [dsp]);
    await workShift({ ...agency, client }, buildTimes(MONDAY, 60));
    const { id } = await submitWeek(dsp);
    expect((await manager.ok.get(`/timesheets/${id}`)).entries).toMatchObject([
      { minutes: 60, clientId: null, clientName: null },
    ]);
  });

  test("the only admin's sheet goes to another approver", async () => {
    const path = `/timesheets/${(await submitWeek(admin)).id}/approve`;
    expect((await admin.post(path)).body.code).toBe('self_approval');
    expect((await manager.ok.post(path)).status).toBe('approved');
  });

  test("an organization's only approver approves their own sheet", async () => {
    const owner = await setUpOrganization(server, {
      name: 'Solo Supports',
      timezone: 'UTC',
      admin: { displayName: 'Sam Lee' },
    });
    const path = `/timesheets/${(await submitWeek(owner)).id}/approve`;
    expect((await owner.ok.post(path)).status).toBe('approved');
  });

  test("an approver can submit another person's sheet only once they have left", async () => {
    await work(MONDAY, 60);
    const path = `/timesheets/${(await readWeek(dsp)).id}/submit`;
    expect((await admin.post(path)).status).toBe(403);
    await admin.ok.patch(`/staff/${dsp.id}`, { active: false });
    expect((await admin.ok.post(path)).totalMinutes).toBe(60);
  });

  test('approving many skips a sheet that is not submitted', async () => {
    const submitted = await submitWeek(dsp);
    const open = await readWeek(manager);
    expect(
      await admin.ok.post('/timesheets/approve-many', {
        ids: [submitted.id, open.id],
      }),
    ).toMatchObject({
      approvedIds: [submitted.id],
      skipped: [{ id: open.id }],
    });
  });

  test('a late shift is overtime in the next open week, and the approved total stays', async () => {
    await work(MONDAY, 20 * 60, '01:00');
    await work(TUESDAY, 19 * 60, '01:00');
    await approveWeek(MONDAY);
    await approveWeek(NEXT_MONDAY);
    await work(SATURDAY, 180);
    expect((await readWeek(dsp)).totalMinutes).toBe(39 * 60);
    expect(await readWeek(dsp, THIRD_MONDAY)).toMatchObject({
      regularMinutes: 60,
      overtimeMinutes: 120,
      adjustments: [{ workedWeekStart: MONDAY }],
    });
  });

  test('a shift shortened after approval is a negative adjustment', async () => {
    const shift = await work(MONDAY, 120);
    await approveWeek(MONDAY);
    await correctShift(agency, shift.id, buildTimes(MONDAY, 90));
    expect((await readWeek(dsp, NEXT_MONDAY)).totalMinutes).toBe(-30);
  });

  test('a returned sheet takes a late shift back from the next week', async () => {
    const sheet = await submitWeek(dsp);
    await work(SATURDAY, 60);
    expect((await returnSheet(sheet)).totalMinutes).toBe(60);
    expect((await readWeek(dsp, NEXT_MONDAY)).adjustments).toEqual([]);
  });

  test("a returned sheet doesn't pay a late shift that a later week has paid", async () => {
    const sheet = await submitWeek(dsp);
    await work(SATURDAY, 60);
    expect((await approveWeek(NEXT_MONDAY)).totalMinutes).toBe(60);
    expect((await returnSheet(sheet)).totalMinutes).toBe(0);
  });

  test('a shift that ends during a submission is paid once', async () => {
    await Promise.all([work(SATURDAY, 60), submitWeek(dsp)]);
    const week = await readWeek(dsp);
    const nextWeek = await readWeek(dsp, NEXT_MONDAY);
    expect(week.totalMinutes + nextWeek.totalMinutes).toBe(60);
  });

  test('changing the first day of the week counts no shift twice', async () => {
    await work(SATURDAY, 60);
    await admin.ok.patch('/organization', { weekStartDay: 6 });
    expect(await readWeek(dsp, NEXT_MONDAY)).toMatchObject({
      weekStart: NEXT_MONDAY,
      weekEnd: '2026-10-16',
      totalMinutes: 0,
    });
  });

  test.each(['America/Los_Angeles', 'Europe/London'])(
    'changing the time zone to %s keeps the hours on both sides of an approved week',
    async timezone => {
      await work(SUNDAY, 480, '22:00');
      await approveWeek(MONDAY);
      await admin.ok.patch('/organization', { timezone });
      expect((await readWeek(dsp)).totalMinutes).toBe(120);
      expect((await readWeek(dsp, NEXT_MONDAY)).totalMinutes).toBe(360);
    },
  );

  test('the first week in a new time zone starts where the last one ended', async () => {
    await approveWeek(MONDAY);
    await admin.ok.patch('/organization', { timezone: 'America/Los_Angeles' });
    await work(NEXT_MONDAY, 60, '00:30');
    const { items } = await dsp.ok.get('/timesheets', { status: 'open' });
    expect(
      (await dsp.ok.get(`/timesheets/${items[0].id}`)).entries,
    ).toMatchObject([{ date: NEXT_MONDAY, minutes: 60 }]);
  });

  test('a past week with unsubmitted hours is listed as due', async () => {
    await work(MONDAY, 60);
    await readWeek(dsp, NEXT_MONDAY);
    expect((await readWeek(dsp, THIRD_MONDAY)).dueWeeks).toMatchObject([
      { weekStart: MONDAY },
    ]);
  });

  test('the payroll file has the approved weeks only', async () => {
    await admin.ok.patch(`/staff/${dsp.id}`, { payrollId: '0042' });
    await work(MONDAY, 100);
    await approveWeek(MONDAY);
    await submitWeek(dsp, NEXT_MONDAY);
    expect(await exportPayroll(MONDAY, THIRD_MONDAY)).toMatchObject([
      { last_name: 'Thompson', payroll_id: '0042', regular_hours: '1.67' },
    ]);
  });

  test('the first payroll file takes no week from before its period', async () => {
    await approveWeek(MONDAY);
    await approveWeek(NEXT_MONDAY);
    expect(await exportPayroll(NEXT_MONDAY, THIRD_MONDAY)).toMatchObject([
      { week_start: NEXT_MONDAY },
    ]);
  });

  describe('a week approved after its period was exported', () => {
    beforeEach(async () => {
      await work(MONDAY, 60);
      const { id } = await submitWeek(manager);
      await admin.ok.post(`/timesheets/${id}/approve`);
      await exportPayroll(MONDAY, SUNDAY);
      await approveWeek(MONDAY);
    });

    test('is counted and listed until a file has it', async () => {
      const listMissed = async () =>
        (await admin.ok.get('/timesheets', { status: 'missed_payroll' })).items;
      expect((await admin.ok.get('/counters')).missedPayrollWeeks).toBe(1);
      expect(await listMissed()).toMatchObject([{ staffId: dsp.id }]);
      expect(await exportPayroll(MONDAY, SUNDAY)).toHaveLength(2);
      expect(await listMissed()).toEqual([]);
    });

    test("goes into the next period's file, and then into no other", async () => {
      const expected = [{ week_start: MONDAY, total_minutes: '60' }];
      expect(await exportPayroll(NEXT_MONDAY, THIRD_MONDAY)).toMatchObject(
        expected,
      );
      expect(await exportPayroll(MONDAY, SUNDAY)).toMatchObject([
        { total_minutes: '0' },
      ]);
      expect(await exportPayroll(NEXT_MONDAY, THIRD_MONDAY)).toMatchObject(
        expected,
      );
    });
  });
});
