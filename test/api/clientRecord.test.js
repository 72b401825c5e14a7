import times from 'lodash/times.js';
import { addDays, addMinutes, toInstant } from '../../rules/time.js';
import { addMember } from '../support/accounts.js';
import { addClient, createAgency, TIME_ZONE } from '../support/agency.js';
import {
  createBehavior,
  createDraftIncident,
  createDraftNote,
  createGoal,
  createObservation,
  createSubmittedIncident,
  createSubmittedNote,
} from '../support/clientRecords.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { readPdfText } from '../support/readPdf.js';
import { createSubmittedLog, workShift } from '../support/visits.js';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const toMarchInstant = (day, time = '10:00') =>
  toInstant(addDays(MARCH.from, day - 1), time, TIME_ZONE);

describeOnEachStore("the client's record", server => {
  let agency, admin, manager, dsp, colleague, recentDays;

  beforeAll(async () => {
    agency = await createAgency(server);
    ({ admin, manager, dsp } = agency);
    recentDays = { from: addDays(agency.today, -2), to: agency.today };
    colleague = await addMember(server, admin, {
      displayName: 'Luis Hernández',
      role: 'dsp',
    });
  });

  beforeEach(async () => {
    agency.client = await addClient(admin, [manager, dsp, colleague]);
  });

  const readTrends = (range, user = manager) =>
    user.ok.get(`/clients/${agency.client.id}/trends`, range);

  const recordGoalValue = (goal, value, values) =>
    createObservation(agency, {
      kind: 'goal',
      goalId: goal.id,
      value,
      ...values,
    });

  const postObservation = (user, values) =>
    user.post('/observations', { clientId: agency.client.id, ...values });

  async function createLogWithEntry() {
    const goal = await createGoal(agency);
    const log = await createSubmittedLog(agency);
    const entry = await recordGoalValue(goal, 1, { shiftId: log.shiftId });
    return { log, entry };
  }

  describe('goals', () => {
    test("a DSP can't add a goal", async () => {
      await expect(createGoal({ ...agency, manager: dsp })).rejects.toThrow(
        '403',
      );
    });

    test('a target must fit the measure', async () => {
      const goal = await createGoal(agency, {
        measure: 'prompting',
        target: 4,
      });
      const { body } = await manager.patch(`/goals/${goal.id}`, { target: 80 });
      expect(Object.keys(body.fields)).toEqual(['target']);
    });

    test('the 31st active goal is refused', async () => {
      await Promise.all(times(30, () => createGoal(agency)));
      await expect(createGoal(agency)).rejects.toThrow('too_many_plan_items');
    });

    test('field data holds active goals, and not retired ones', async () => {
      const activeGoal = await createGoal(agency);
      const retiredGoal = await createGoal(agency);
      await manager.ok.patch(`/goals/${retiredGoal.id}`, { active: false });
      const { goals } = await dsp.ok.get('/field-data');
      expect(goals.filter(goal => goal.clientId === agency.client.id)).toEqual([
        activeGoal,
      ]);
    });
  });

  describe('entries', () => {
    test("a value must fit its goal's measure", async () => {
      const goal = await createGoal(agency);
      const entry = { kind: 'goal', goalId: goal.id, value: 2 };
      expect((await postObservation(dsp, entry)).status).toBe(400);
    });

    test("an entry can't name another client's goal", async () => {
      const client = await addClient(admin, [manager]);
      const goal = await createGoal({ ...agency, client });
      const entry = { kind: 'goal', goalId: goal.id, value: 1 };
      expect((await postObservation(dsp, entry)).status).toBe(404);
    });

    test("an entry can't be added to a colleague's shift", async () => {
      const { shiftId } = await createSubmittedLog(agency);
      const entry = { kind: 'mood', value: 3, shiftId };
      expect((await postObservation(manager, entry)).status).toBe(403);
    });

    test('a repeated entry is stored once', async () => {
      const goal = await createGoal(agency, { measure: 'count', target: 5 });
      const { id } = await recordGoalValue(goal, 1);
      await recordGoalValue(goal, 1, { id });
      expect((await readTrends(recentDays)).goals[0].average).toBe(1);
    });

    test("entries appear in their shift's log", async () => {
      const { log } = await createLogWithEntry();
      const { observations } = await manager.ok.get(`/service-logs/${log.id}`);
      expect(observations).toMatchObject([
        { value: 1, goal: { outcome: 'Make her own lunch' } },
      ]);
    });

    test("entries appear in the log's PDF", async () => {
      const { log } = await createLogWithEntry();
      const pdf = await manager.ok.get(`/service-logs/${log.id}/pdf`);
      expect(await readPdfText(pdf)).toContain('Make her own lunch: Done');
    });

    test("a colleague can't remove an entry", async () => {
      const { entry } = await createLogWithEntry();
      const reply = await colleague.delete(`/observations/${entry.id}`);
      expect(reply.status).toBe(403);
    });

    test("an entry can't be removed once its log is approved", async () => {
      const { log, entry } = await createLogWithEntry();
      await manager.ok.post(`/service-logs/${log.id}/approve`);
      expect((await dsp.delete(`/observations/${entry.id}`)).status).toBe(409);
    });
  });

  describe('trends', () => {
    test('a day with no entry is absent, and a failed day is zero', async () => {
      const goal = await createGoal(agency);
      await recordGoalValue(goal, 1, { at: toMarchInstant(2) });
      await recordGoalValue(goal, 0, { at: toMarchInstant(2) });
      await recordGoalValue(goal, 0, { at: toMarchInstant(4) });
      expect((await readTrends(MARCH)).goals[0].days).toEqual([
        { date: '2026-03-02', value: 50, entryCount: 2 },
        { date: '2026-03-04', value: 0, entryCount: 1 },
      ]);
    });

    test("time of day follows the organization's zone", async () => {
      const behavior = await createBehavior(agency);
      await createObservation(agency, {
        kind: 'behavior',
        behaviorId: behavior.id,
        value: 2,
        at: toMarchInstant(31, '23:30'),
      });
      const [{ dayParts }] = (await readTrends(MARCH)).behaviors;
      expect(dayParts.at(-1)).toEqual({ startHour: 22, count: 1 });
    });

    test("a behavior's details count toward its figures", async () => {
      const behavior = await createBehavior(agency);
      const { id } = await createObservation(agency, {
        kind: 'behavior',
        behaviorId: behavior.id,
        value: 1,
      });
      await dsp.ok.patch(`/observations/${id}`, {
        value: 3,
        durationMinutes: 12,
      });
      expect((await readTrends(recentDays)).behaviors).toMatchObject([
        { count: 1, totalMinutes: 12, averageIntensity: 3 },
      ]);
    });

    test("a voided log's entries count toward nothing", async () => {
      const { log } = await createLogWithEntry();
      await manager.ok.post(`/service-logs/${log.id}/void`, {
        reason: 'Wrong client',
      });
      expect((await readTrends(recentDays)).goals[0].days).toEqual([]);
    });

    test("a cancelled visit's entries count toward nothing", async () => {
      const { log } = await createLogWithEntry();
      const path = `/shifts/${log.shiftId}`;
      const { clockInAt } = await dsp.ok.get(path);
      const correction = await dsp.ok.post(`${path}/corrections`, {
        clockInAt,
        clockOutAt: clockInAt,
        reason: 'Wrong client',
      });
      await manager.ok.post(`${path}/corrections/${correction.id}/confirm`);
      expect((await readTrends(recentDays)).goals[0].days).toEqual([]);
    });

    test('an entry that arrives after its visit was cancelled counts toward nothing', async () => {
      const goal = await createGoal(agency);
      const shift = await workShift(agency);
      await manager.ok.post(`/shifts/${shift.id}/corrections`, {
        clockOutAt: shift.clockInAt,
        reason: 'Wrong client',
        confirm: true,
      });
      await recordGoalValue(goal, 1, { shiftId: shift.id, offline: true });
      expect((await readTrends(recentDays)).goals[0].days).toEqual([]);
    });

    test("a voided log's entries count again once a new log is submitted", async () => {
      const { log } = await createLogWithEntry();
      await manager.ok.post(`/service-logs/${log.id}/void`, {
        reason: 'Wrong text',
      });
      const { id } = await dsp.ok.post('/service-logs', {
        shiftId: log.shiftId,
        narrative: 'Made lunch.',
      });
      await dsp.ok.post(`/service-logs/${id}/submit`);
      expect((await readTrends(recentDays)).goals[0].days).toHaveLength(1);
    });

    test("draft and voided incidents aren't counted", async () => {
      await createSubmittedIncident(agency);
      await createDraftIncident(agency);
      const { id } = await createSubmittedIncident(agency);
      await manager.ok.post(`/incidents/${id}/void`, { reason: 'Duplicate' });
      expect((await readTrends(recentDays, dsp)).incidents.count).toBe(1);
    });

    test("a DSP's figures leave out a colleague's incidents", async () => {
      await createSubmittedIncident(agency);
      expect((await readTrends(recentDays, colleague)).incidents.count).toBe(0);
    });
  });

  describe('audit packet', () => {
    const getPacket = user =>
      user.get(`/clients/${agency.client.id}/audit-packet`, recentDays);
    const readPacketText = async () =>
      readPdfText((await getPacket(manager)).body);

    test('it holds logs, goal data, notes and incidents', async () => {
      const { log } = await createLogWithEntry();
      await manager.ok.post(`/service-logs/${log.id}/approve`);
      await createSubmittedNote(agency);
      await createSubmittedIncident(agency);
      expect(await readPacketText()).toMatch(
        /Clock-in.*50 m from the address.*Approved by Daniel Okafor.*made lunch.*On target 1 of 1 day.*new recipe.*slipped by the sink/,
      );
    });

    test("it shows a visit's corrections", async () => {
      const { shift } = await createSubmittedLog(agency);
      const correction = await dsp.ok.post(`/shifts/${shift.id}/corrections`, {
        clockInAt: addMinutes(shift.clockInAt, -10),
        clockOutAt: shift.clockOutAt,
        reason: 'Clocked in late',
      });
      await manager.ok.post(
        `/shifts/${shift.id}/corrections/${correction.id}/confirm`,
      );
      expect(await readPacketText()).toMatch(/Adjusted times.*Clocked in late/);
    });

    test('it leaves out drafts, voided records and other dates', async () => {
      const body = 'Omitted text';
      await createDraftNote({ ...agency, dsp: manager }, { body });
      await createSubmittedNote(agency, { body, serviceDate: MARCH.from });
      const { id } = await createSubmittedNote(agency, { body });
      await manager.ok.post(`/case-notes/${id}/void`, { reason: 'Duplicate' });
      const text = await readPacketText();
      expect(text).toContain('Voided, and left out 1');
      expect(text).not.toContain(body);
    });

    test('more than 2,000 records are refused', async () => {
      const note = {
        clientId: agency.client.id,
        authorId: dsp.id,
        serviceDate: agency.today,
        language: 'en',
        status: 'submitted',
        submittedAt: server.parts.clock.now(),
      };
      await server.runtime.transact(admin.orgId, ({ store }) =>
        store.caseNotes.insertMany(times(2001, () => note)),
      );
      expect((await getPacket(manager)).body.code).toBe('packet_too_large');
    });

    test("a DSP can't export it", async () => {
      expect((await getPacket(dsp)).status).toBe(403);
    });
  });

  describe('timeline', () => {
    const readTimeline = (user, query) =>
      user.ok.get(`/clients/${agency.client.id}/timeline`, query);

    test('it pages through logs, notes and incidents by date', async () => {
      await createSubmittedNote(agency, { serviceDate: '2026-03-05' });
      await createSubmittedIncident(agency, { occurredAt: toMarchInstant(3) });
      await createSubmittedNote(agency, { serviceDate: '2026-03-01' });
      await createSubmittedLog(agency);
      const firstPage = await readTimeline(manager, { limit: 2 });
      const lastPage = await readTimeline(manager, {
        limit: 2,
        cursor: firstPage.nextCursor,
      });
      expect(
        [...firstPage.items, ...lastPage.items].map(item => item.kind),
      ).toEqual(['serviceLog', 'caseNote', 'incident', 'caseNote']);
      expect(lastPage.nextCursor).toBeNull();
    });

    test("a DSP sees a colleague's submitted notes, and nothing else of theirs", async () => {
      const note = await createSubmittedNote(agency);
      await createDraftNote(agency);
      await createSubmittedIncident(agency);
      await createSubmittedLog(agency);
      expect((await readTimeline(colleague)).items).toMatchObject([
        { id: note.id, excerpt: note.body },
      ]);
    });
  });
});
