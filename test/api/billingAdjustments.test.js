import { randomUUID } from 'node:crypto';
import { addClient, createAgency } from '../support/agency.js';
import {
  buildAuthorization,
  buildTimes,
  correctShift,
  readX12Segments,
  setUpPayer,
} from '../support/billing.js';
import { createCycleCalls, DATE, NOVEMBER } from '../support/billingCycles.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { createApprovedLog } from '../support/visits.js';

describeOnEachStore('billing adjustments', server => {
  let agency, admin;
  beforeEach(async () => {
    server.parts.aggregator.mode = 'accept';
    agency = await createAgency(server);
    ({ admin } = agency);
  });

  const {
    approveVisit,
    openCycle,
    sendAction,
    lockCycle,
    exportCycle,
    listVisits,
    downloadFile,
    voidLog,
  } = createCycleCalls(() => agency);

  const listAdjustments = async () =>
    (await admin.ok.get('/billing-adjustments')).items;

  const resolveAdjustments = async () => {
    for (const { id } of await listAdjustments()) {
      await admin.ok.post(`/billing-adjustments/${id}/resolve`, {
        reason: 'Changed in the portal.',
      });
    }
  };

  const addAuthorization = (terms, values) =>
    admin.ok.post('/authorizations', buildAuthorization(agency, terms, values));

  const readUsedUnits = async ({ id }) =>
    (await admin.ok.get('/authorizations')).items.find(each => each.id === id)
      .usedUnits;

  const submitReplacementLog = ({ shiftId }) =>
    agency.dsp.ok.post('/service-logs', {
      shiftId,
      narrative: 'Ana made lunch.',
      submittedAt: server.parts.clock.now(),
    });

  const approveReplacementLog = async log => {
    const { id } = await submitReplacementLog(log);
    await agency.manager.ok.post(`/service-logs/${id}/approve`);
  };

  const readClaimedDates = async cycle =>
    (await readX12Segments(await downloadFile(cycle, '837p')))
      .filter(({ name }) => name === 'DTP')
      .map(segment => segment[3]);

  test('a visit that is voided after locking stops the export', async () => {
    const log = await approveVisit(DATE, 60);
    const cycle = await lockCycle();
    await voidLog(log);
    const { body } = await admin.post(`/billing-cycles/${cycle.id}/export`);
    expect(body.code).toBe('cycle_changed');
  });

  test('a billed visit that is voided is an adjustment until it is resolved', async () => {
    const log = await approveVisit(DATE, 60);
    await exportCycle();
    await voidLog(log);
    const [adjustment] = await listAdjustments();
    expect(adjustment).toMatchObject({
      cause: 'voided',
      billedUnits: 4,
      currentUnits: 0,
    });
    await admin.ok.post(`/billing-adjustments/${adjustment.id}/resolve`, {
      reason: 'Voided in the portal.',
    });
    expect(await listAdjustments()).toEqual([]);
  });

  test('a billed visit corrected into the next period is adjusted, not billed again', async () => {
    const log = await approveVisit(DATE, 60);
    await exportCycle();
    await correctShift(agency, log.shiftId, buildTimes('2026-11-02', 90));
    expect(await listAdjustments()).toMatchObject([
      { cause: 'corrected', billedUnits: 4, currentUnits: 6 },
    ]);
    expect(await openCycle(NOVEMBER)).toMatchObject({
      visitCount: 0,
      heldCount: 0,
    });
  });

  test('a log that was voided before billing does not void the claim', async () => {
    const log = await approveVisit(DATE, 120);
    await voidLog(log);
    await submitReplacementLog(log);
    await admin.ok.post(`/shifts/${log.shiftId}/hold-releases`, {
      code: 'no_approved_log',
      reason: 'The filing deadline is today.',
    });
    await exportCycle();
    await correctShift(agency, log.shiftId, buildTimes(DATE, 60));
    expect(await listAdjustments()).toMatchObject([
      { cause: 'corrected', currentUnits: 4 },
    ]);
  });

  describe('an exported visit of 8 units', () => {
    let log;
    beforeEach(async () => {
      log = await approveVisit(DATE, 120);
      await exportCycle();
    });

    const correctVisit = (...times) =>
      correctShift(agency, log.shiftId, buildTimes(...times));

    test('stays voided if corrected while its replacement log is unapproved', async () => {
      await voidLog(log);
      await submitReplacementLog(log);
      await correctVisit(DATE, 60);
      expect(await listAdjustments()).toMatchObject([
        { cause: 'voided', currentUnits: 0 },
      ]);
    });

    test('a second correction starts from the resolved adjustment', async () => {
      await correctVisit(DATE, 60);
      await resolveAdjustments();
      await correctVisit(DATE, 120);
      expect(await listAdjustments()).toMatchObject([
        { billedMinutes: 60, billedUnits: 4, currentUnits: 8 },
      ]);
    });

    test('reverting an unresolved correction leaves no adjustment', async () => {
      await correctVisit(DATE, 60);
      await correctVisit(DATE, 120);
      expect(await listAdjustments()).toEqual([]);
    });

    test('a correction to another date gives both dates', async () => {
      await correctVisit('2026-10-06', 120);
      expect(await listAdjustments()).toMatchObject([
        {
          billedUnitsByDate: { [DATE]: 8 },
          currentUnitsByDate: { '2026-10-06': 8 },
        },
      ]);
    });
  });

  describe('an authorization that is renewed the next day', () => {
    const NEXT_DATE = '2026-10-06';
    let authorizations;
    beforeEach(async () => {
      const terms = await setUpPayer(agency);
      authorizations = [
        await addAuthorization(terms, { endDate: DATE }),
        await addAuthorization(terms, { startDate: NEXT_DATE }),
      ];
    });

    const listUsedUnits = () => Promise.all(authorizations.map(readUsedUnits));

    test('voiding an overnight visit returns the units of each', async () => {
      const log = await approveVisit(DATE, 480, '22:00');
      await exportCycle();
      await voidLog(log);
      expect(await listUsedUnits()).toEqual([0, 0]);
    });

    test("shortening an overnight visit adjusts only the renewal's claim", async () => {
      const log = await approveVisit(DATE, 480, '22:00');
      await exportCycle();
      await correctShift(agency, log.shiftId, buildTimes(DATE, 420, '22:00'));
      expect(await listAdjustments()).toMatchObject([
        { serviceDate: NEXT_DATE, billedUnits: 24, currentUnits: 20 },
      ]);
    });

    test('a visit corrected to the next day counts against the renewal', async () => {
      const log = await approveVisit(DATE, 120);
      await exportCycle();
      await correctShift(agency, log.shiftId, buildTimes(NEXT_DATE, 120));
      expect(await listUsedUnits()).toEqual([0, 8]);
    });

    test("reverting a resolved change of date returns the renewal's units", async () => {
      const log = await approveVisit(DATE, 120);
      await exportCycle();
      await correctShift(agency, log.shiftId, buildTimes(NEXT_DATE, 120));
      await resolveAdjustments();
      await correctShift(agency, log.shiftId, buildTimes(DATE, 120));
      expect(await listUsedUnits()).toEqual([8, 0]);
    });
  });

  describe('a daily unit whose two visits are voided', () => {
    let authorization, logs;
    beforeEach(async () => {
      const terms = await setUpPayer(agency, {}, { unit: 'day' });
      authorization = await addAuthorization(terms);
      logs = [
        await approveVisit(DATE, 60),
        await approveVisit(DATE, 60, '15:00'),
      ];
      await exportCycle();
      await voidLog(logs[0]);
      await voidLog(logs[1]);
    });

    test('returns to the authorization', async () => {
      expect(await readUsedUnits(authorization)).toBe(0);
    });

    test('can be billed by another visit', async () => {
      await approveVisit(DATE, 60, '18:00');
      expect((await openCycle(NOVEMBER)).totalUnits).toBe(1);
    });

    test('counts once after both logs are replaced', async () => {
      await approveReplacementLog(logs[1]);
      await approveReplacementLog(logs[0]);
      expect(await readUsedUnits(authorization)).toBe(1);
    });
  });

  describe('a group of two', () => {
    const SINGLE_RATE = { codes: 'T1019', cents: 650 };
    const GROUP_RATE = { codes: 'T1019 UN', cents: 390 };
    let visit, log;

    const approveMember = async () => {
      const client = await addClient(admin, [agency.dsp, agency.manager]);
      return createApprovedLog({ ...agency, client }, visit);
    };

    const cancelVisit = ({ shiftId }) =>
      correctShift(agency, shiftId, buildTimes(DATE, 0));

    const listRateAdjustments = async () =>
      (await listAdjustments()).filter(each => each.cause === 'group_changed');

    beforeEach(async () => {
      const rates = [
        { startDate: '2026-01-01', cents: 650 },
        { startDate: '2026-01-01', cents: 390, groupSize: 2, modifier: 'UN' },
      ];
      await setUpPayer(agency, { electronicClaims: false }, { rates });
      visit = { ...buildTimes(DATE, 60), groupId: randomUUID() };
      log = await createApprovedLog(agency, visit);
    });

    test('is billed at the rate for its size', async () => {
      await approveMember();
      const expected = { lines: [{ rateCents: 390, modifiers: 'UN' }] };
      expect(await listVisits(await lockCycle())).toMatchObject([
        expected,
        expected,
      ]);
    });

    test("cancelling a billed member adjusts the other's rate", async () => {
      const member = await approveMember();
      await exportCycle();
      await cancelVisit(member);
      expect(await listRateAdjustments()).toMatchObject([
        {
          shiftId: log.shiftId,
          billedRate: GROUP_RATE,
          currentRate: SINGLE_RATE,
        },
      ]);
    });

    test("a member who arrives after billing adjusts the other's rate", async () => {
      await exportCycle();
      await approveMember();
      expect(await listRateAdjustments()).toMatchObject([
        { billedRate: SINGLE_RATE, currentRate: GROUP_RATE },
      ]);
    });

    test('a third member at the same rate makes no adjustment', async () => {
      await approveMember();
      await exportCycle();
      await approveMember();
      expect(await listAdjustments()).toEqual([]);
    });

    test('restoring a member reverses an adjustment that was made', async () => {
      const member = await approveMember();
      await exportCycle();
      await cancelVisit(member);
      await resolveAdjustments();
      await correctShift(agency, member.shiftId, visit);
      expect(await listRateAdjustments()).toMatchObject([
        { billedRate: SINGLE_RATE, currentRate: GROUP_RATE },
      ]);
    });

    test("correcting the other's times keeps the adjustment of its rate", async () => {
      const member = await approveMember();
      await exportCycle();
      await cancelVisit(member);
      await correctShift(agency, log.shiftId, buildTimes(DATE, 90));
      expect(await listRateAdjustments()).toHaveLength(1);
    });
  });

  describe('a date that another cycle claimed', () => {
    let terms;
    beforeEach(async () => {
      terms = await setUpPayer(agency);
    });

    test("a late visit is an adjustment to that cycle's claim, not a new claim", async () => {
      await approveVisit(DATE, 60);
      const october = await exportCycle();
      await approveVisit(DATE, 30, '18:00');
      expect(await exportCycle(NOVEMBER)).toMatchObject({
        files: [{ format: 'csv' }],
        totalUnits: 2,
        duplicateLineCount: 1,
      });
      expect(await listAdjustments()).toMatchObject([
        { cause: 'date_claimed', cycleId: october.id, currentUnits: 2 },
      ]);
    });

    test('an overnight visit still claims its other date', async () => {
      await approveVisit('2026-10-31', 540, '22:00');
      await approveVisit('2026-11-01', 480, '22:00');
      await exportCycle();
      expect(await readClaimedDates(await exportCycle(NOVEMBER))).toEqual([
        '20261102',
      ]);
    });

    test('a corrected file leaves it out too', async () => {
      await approveVisit('2026-10-31', 540, '22:00');
      await approveVisit('2026-11-01', 480, '22:00');
      await exportCycle();
      const { files } = await exportCycle(NOVEMBER);
      const { id } = files.find(({ format }) => format === '837p');
      const file = await admin.ok.post(`/billing-files/${id}/replace`, {
        reason: 'Wrong submitter ID.',
      });
      expect(await readClaimedDates({ files: [file] })).toEqual(['20261102']);
    });

    test('a locked cycle counts its duplicates, whichever is exported first', async () => {
      await approveVisit('2026-10-31', 540, '22:00');
      await approveVisit('2026-11-01', 60, '18:00');
      const path = `/billing-cycles/${(await lockCycle()).id}`;
      await exportCycle(NOVEMBER);
      expect((await admin.ok.get(path)).duplicateLineCount).toBe(1);
    });

    test('the added units count once against the authorization', async () => {
      const authorization = await addAuthorization(terms);
      await approveVisit(DATE, 60);
      await exportCycle();
      await approveVisit(DATE, 30, '18:00');
      await exportCycle(NOVEMBER);
      expect(await readUsedUnits(authorization)).toBe(6);
    });

    test('stays claimed until its void is made with the payer', async () => {
      const log = await approveVisit(DATE, 60);
      await exportCycle();
      await voidLog(log);
      await approveVisit(DATE, 30, '18:00');
      const cycle = await lockCycle(NOVEMBER);
      expect(cycle.duplicateLineCount).toBe(1);
      await resolveAdjustments();
      expect(await readClaimedDates(await sendAction(cycle, 'export'))).toEqual(
        ['20261005'],
      );
    });
  });
});
