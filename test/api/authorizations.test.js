import { addDays, addMinutes } from '../../rules/time.js';
import { addClient, createAgency } from '../support/agency.js';
import {
  buildAuthorization,
  buildTimes,
  setUpPayer,
} from '../support/billing.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import {
  createApprovedLog,
  scheduleVisit,
  workShift,
} from '../support/visits.js';

describeOnEachStore('authorizations', server => {
  let agency, admin, terms;
  beforeEach(async () => {
    agency = await createAgency(server);
    ({ admin } = agency);
    terms = await setUpPayer(agency);
  });

  const getDate = dayOffset => addDays(agency.today, dayOffset);

  /** By default 100 units, with today as the tenth of 100 days. */
  const buildValues = values =>
    buildAuthorization(agency, terms, {
      startDate: getDate(-9),
      endDate: getDate(90),
      ...values,
    });

  const addAuthorization = values =>
    admin.ok.post('/authorizations', buildValues(values));

  const readAuthorization = ({ id }) => admin.ok.get(`/authorizations/${id}`);

  function scheduleHours(dayCount, values) {
    const { clockInAt: start } = buildTimes(getDate(1));
    return scheduleVisit(agency, {
      start,
      end: addMinutes(start, 60),
      recurrence: `FREQ=DAILY;COUNT=${dayCount}`,
      ...values,
    });
  }

  async function billOneHour() {
    const log = await createApprovedLog(agency, buildTimes(getDate(-5), 60));
    const period = { periodStart: getDate(-9), periodEnd: getDate(-4) };
    const cycle = await admin.ok.post('/billing-cycles', period);
    await admin.ok.post(`/billing-cycles/${cycle.id}/lock`);
    return log;
  }

  test('usage counts billed, unbilled and scheduled visits', async () => {
    const authorization = await addAuthorization();
    await billOneHour();
    await workShift(agency, buildTimes(getDate(-2), 240));
    await scheduleHours(3);
    expect(await readAuthorization(authorization)).toMatchObject({
      usedUnits: 20,
      scheduledUnits: 12,
      leftUnits: 80,
      runOutDate: getDate(40),
    });
  });

  test('voiding a billed visit gives its units back', async () => {
    const authorization = await addAuthorization();
    const log = await billOneHour();
    await admin.ok.post(`/service-logs/${log.id}/void`, { reason: 'Wrong.' });
    expect((await readAuthorization(authorization)).usedUnits).toBe(0);
  });

  test.each([
    [25, []],
    [26, [{ message: expect.stringContaining('Ana Rivera 4 units past') }]],
  ])(
    'scheduling %i hours against 100 units warns if it is over',
    async (hours, expected) => {
      await addAuthorization();
      expect((await scheduleHours(hours)).warnings).toMatchObject(expected);
    },
  );

  test("an edit that adds no units doesn't warn of an exceeded authorization", async () => {
    await addAuthorization({ units: 4 });
    const { id } = await scheduleHours(2);
    const { warnings } = await admin.ok.patch(`/assignments/${id}`, {
      notes: 'Bring a coat.',
    });
    expect(warnings).toEqual([]);
  });

  test('an edit that adds units to an exceeded authorization warns', async () => {
    await addAuthorization({ units: 4 });
    const { id } = await scheduleHours(2);
    const { warnings } = await admin.ok.patch(`/assignments/${id}`, {
      recurrence: 'FREQ=DAILY;COUNT=3',
    });
    expect(warnings).toMatchObject([
      { message: expect.stringContaining('8 units past') },
    ]);
  });

  test("editing one occurrence of a group's second staff member counts the group once", async () => {
    await addAuthorization({ units: 8 });
    const secondClient = await addClient(admin, [agency.dsp, agency.manager]);
    const clientIds = [agency.client.id, secondClient.id];
    await scheduleHours(2, { clientIds });
    const { id, start } = await scheduleHours(2, {
      clientIds,
      staffId: agency.manager.id,
    });
    const { warnings } = await admin.ok.patch(`/assignments/${id}`, {
      scope: 'this',
      occurrenceStart: start,
      notes: 'Bring a coat.',
    });
    expect(warnings).toEqual([]);
  });

  test('an expiring authorization needs attention until it is renewed', async () => {
    const query = { names: 'authorizationsAtRisk' };
    await addAuthorization({ endDate: getDate(10) });
    expect(await admin.ok.get('/counters', query)).toEqual({
      authorizationsAtRisk: 1,
    });
    await addAuthorization({ startDate: getDate(11) });
    expect(await admin.ok.get('/counters', query)).toEqual({
      authorizationsAtRisk: 0,
    });
  });

  test("a discharged client's expiring authorization needs no attention", async () => {
    await addAuthorization({ endDate: getDate(10) });
    await admin.ok.post(`/clients/${agency.client.id}/discharge`, {});
    expect(
      await admin.ok.get('/counters', { names: 'authorizationsAtRisk' }),
    ).toEqual({ authorizationsAtRisk: 0 });
  });

  test.each([
    [24, 0],
    [25, 1],
  ])(
    'after %i unbilled units in ten days, %i authorizations need attention',
    async (units, expected) => {
      await addAuthorization();
      await workShift(agency, buildTimes(getDate(-2), units * 15));
      const { items } = await admin.ok.get('/authorizations', {
        view: 'attention',
      });
      expect(items).toHaveLength(expected);
    },
  );

  test("two authorizations for one service can't share a date", async () => {
    await addAuthorization();
    const { body } = await admin.post(
      '/authorizations',
      buildValues({ startDate: getDate(90) }),
    );
    expect(body.code).toBe('authorizations_overlap');
  });

  test("a change can't put the end before the start", async () => {
    const { id } = await addAuthorization();
    const { status } = await admin.patch(`/authorizations/${id}`, {
      endDate: getDate(-10),
    });
    expect(status).toBe(400);
  });

  test("a billed authorization can't be deleted", async () => {
    const { id } = await addAuthorization();
    await billOneHour();
    expect((await admin.delete(`/authorizations/${id}`)).status).toBe(409);
  });

  test("a case manager lists only their caseload's authorizations", async () => {
    const { id } = await addAuthorization();
    await addAuthorization({ clientId: (await addClient(admin, [])).id });
    expect(
      (await agency.manager.ok.get('/authorizations')).items,
    ).toMatchObject([{ id }]);
  });
});
