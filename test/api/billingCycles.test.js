import { addDays } from '../../rules/time.js';
import { addClient, createAgency } from '../support/agency.js';
import {
  buildAuthorization,
  buildTimes,
  readCsvRows,
  readX12Segments,
  setUpPayer,
} from '../support/billing.js';
import {
  createCycleCalls,
  DATE,
  NOVEMBER,
  OCTOBER,
} from '../support/billingCycles.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { toAgencyInstant } from '../support/schedule.js';
import { createSubmittedLog, startShift } from '../support/visits.js';
import { waitUntil } from '../support/waitUntil.js';

describeOnEachStore('billing cycles', server => {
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

  const releaseHold = (log, code) =>
    admin.ok.post(`/shifts/${log.shiftId}/hold-releases`, {
      code,
      reason: 'Agreed with the payer.',
    });

  test('with no set-up, a cycle exports the units of its approved logs', async () => {
    await approveVisit(DATE, 38);
    await createSubmittedLog(agency, buildTimes('2026-10-06', 60));
    const cycle = await exportCycle();
    expect(cycle).toMatchObject({ status: 'exported', totalUnits: 3 });
    expect(readCsvRows(await downloadFile(cycle, 'csv'))).toMatchObject([
      { client: 'Ana Rivera', procedure_code: 'T1019', units: '3', amount: '' },
    ]);
  });

  test("a visit after the client's last day of service is held", async () => {
    await approveVisit(DATE, 38);
    await approveVisit('2026-10-06', 60);
    await admin.ok.post(`/clients/${agency.client.id}/discharge`, {
      dischargedOn: DATE,
    });
    expect(await openCycle()).toMatchObject({
      totalUnits: 3,
      holdCounts: { client_discharged: 1 },
    });
  });

  test("cycles can't overlap", async () => {
    await openCycle();
    const period = { ...NOVEMBER, periodStart: OCTOBER.periodEnd };
    expect((await admin.post('/billing-cycles', period)).status).toBe(409);
  });

  test('a rate that changes mid-cycle applies by date of service', async () => {
    const rates = [
      { startDate: '2026-01-01', cents: 650 },
      { startDate: '2026-10-16', cents: 700 },
    ];
    await setUpPayer(agency, {}, { rates });
    await approveVisit('2026-10-15', 120, '23:00');
    expect((await lockCycle()).totalCents).toBe(4 * 650 + 4 * 700);
  });

  test('a rejected transfer holds the claim and not the pay', async () => {
    server.parts.aggregator.mode = 'refuse';
    await setUpPayer(agency, { requiresEvv: true });
    const path = `/service-logs/${(await approveVisit(DATE, 60)).id}`;
    await waitUntil(
      async () => (await admin.ok.get(path)).evvStatus === 'rejected',
    );
    expect((await openCycle()).holdCounts).toEqual({ evv_not_accepted: 1 });
    const sheet = await agency.dsp.ok.get('/timesheets/week', { date: DATE });
    expect(sheet.totalMinutes).toBe(60);
  });

  test('a held visit gives every reason', async () => {
    await setUpPayer(agency, { requiresAuthorization: true }, { rates: [] });
    await admin.ok.patch(`/clients/${agency.client.id}`, { dob: null });
    await createSubmittedLog(agency, buildTimes(DATE, 60));
    const [visit] = await listVisits(await openCycle(), { held: true });
    expect(visit.holds.map(hold => hold.code)).toEqual([
      'no_approved_log',
      'no_authorization',
      'no_rate',
      'missing_client_data',
    ]);
    expect(visit.missingClientFields).toEqual(['dob']);
  });

  test("a visit waits for the day's held one, and they share a claim line", async () => {
    await setUpPayer(agency);
    await approveVisit(DATE, 60);
    const log = await createSubmittedLog(agency, buildTimes(DATE, 30, '18:00'));
    expect(await lockCycle()).toMatchObject({ visitCount: 0, heldCount: 2 });

    await admin.ok.post(`/service-logs/${log.id}/approve`);
    const cycle = await sendAction(await lockCycle(NOVEMBER), 'export');
    const segments = await readX12Segments(await downloadFile(cycle, '837p'));
    expect(segments.filter(({ name }) => name === 'SV1')).toMatchObject([
      { 4: '6' },
    ]);
  });

  test("a visit can be released from waiting for the day's held one", async () => {
    await setUpPayer(agency);
    const log = await approveVisit(DATE, 60);
    await createSubmittedLog(agency, buildTimes(DATE, 30, '18:00'));
    await releaseHold(log, 'same_day_held');
    expect(await lockCycle()).toMatchObject({ totalUnits: 4, heldCount: 1 });
  });

  test('a running shift is held', async () => {
    await startShift(agency, buildTimes(DATE));
    expect((await openCycle()).holdCounts.not_ended).toBe(1);
  });

  test("an earlier cycle's units count against the authorization", async () => {
    const terms = await setUpPayer(agency, { requiresAuthorization: true });
    await admin.ok.post(
      '/authorizations',
      buildAuthorization(agency, terms, { units: 7 }),
    );
    await approveVisit(DATE, 60);
    await approveVisit('2026-11-05', 60);
    await lockCycle();
    expect((await openCycle(NOVEMBER)).holdCounts).toEqual({
      authorization_exhausted: 1,
    });
  });

  test('overlapping visits are held until one of them is voided', async () => {
    await approveVisit(DATE, 60);
    const duplicate = await approveVisit(DATE, 60, '09:30');
    const cycle = await openCycle();
    expect(cycle.holdCounts).toEqual({ overlap: 2 });
    await voidLog(duplicate);
    expect(await sendAction(cycle, 'lock')).toMatchObject({
      visitCount: 1,
      heldCount: 0,
    });
  });

  test('a released visit is billed, with its reason', async () => {
    await setUpPayer(agency, { requiresAuthorization: true });
    await releaseHold(await approveVisit(DATE, 60), 'no_authorization');
    expect(await listVisits(await lockCycle())).toMatchObject([
      {
        amountCents: 2600,
        holds: [{ release: { reason: 'Agreed with the payer.' } }],
      },
    ]);
  });

  test('a visit released without its client data stays out of the claim file', async () => {
    await setUpPayer(agency);
    await admin.ok.patch(`/clients/${agency.client.id}`, { dob: null });
    await releaseHold(await approveVisit(DATE, 60), 'missing_client_data');
    expect((await exportCycle()).files).toMatchObject([
      { format: 'csv', amountCents: 2600 },
    ]);
  });

  test('a held visit carries into the next cycle, and no further', async () => {
    const log = await createSubmittedLog(agency, buildTimes(DATE, 60));
    await lockCycle();
    await admin.ok.post(`/service-logs/${log.id}/approve`);
    expect((await lockCycle(NOVEMBER)).totalUnits).toBe(4);
    const december = { periodStart: '2026-12-01', periodEnd: '2026-12-31' };
    expect((await openCycle(december)).totalUnits).toBe(0);
  });

  test('a running shift that is corrected out of a locked period is counted once', async () => {
    const { today } = agency;
    const yesterday = addDays(today, -1);
    const shift = await startShift(agency, {
      clockInAt: toAgencyInstant(yesterday, '23:50'),
    });
    await lockCycle({ periodStart: yesterday, periodEnd: yesterday });
    await admin.ok.post(`/shifts/${shift.id}/corrections`, {
      clockInAt: toAgencyInstant(today, '00:00'),
      reason: 'Clocked in early.',
      confirm: true,
    });
    const cycle = await openCycle({ periodStart: today, periodEnd: today });
    expect(cycle.heldCount).toBe(1);
  });

  test('a visit that arrives after locking is flagged and carried', async () => {
    await lockCycle();
    const log = await approveVisit(DATE, 60);
    expect(log.shift.flags).toMatchObject([{ code: 'cycle_locked' }]);
    expect((await openCycle(NOVEMBER)).totalUnits).toBe(4);
  });

  test('a day that is billed already is not billed again by a carried visit', async () => {
    await setUpPayer(agency, {}, { unit: 'day' });
    await approveVisit(DATE, 60);
    expect((await lockCycle()).totalUnits).toBe(1);
    await approveVisit(DATE, 60, '15:00');
    expect(await openCycle(NOVEMBER)).toMatchObject({
      visitCount: 1,
      totalUnits: 0,
    });
  });

  test('a billed day whose only visit is voided can be billed by another visit', async () => {
    await setUpPayer(agency, {}, { unit: 'day' });
    const log = await approveVisit(DATE, 60);
    await exportCycle();
    await voidLog(log);
    await approveVisit(DATE, 60, '15:00');
    expect((await openCycle(NOVEMBER)).totalUnits).toBe(1);
  });

  test('two admins locking at once bill once', async () => {
    await admin.ok.patch(`/staff/${agency.manager.id}`, { role: 'admin' });
    await approveVisit(DATE, 60);
    const path = `/billing-cycles/${(await openCycle()).id}`;
    const replies = await Promise.all(
      [admin, agency.manager].map(user => user.post(`${path}/lock`)),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
    expect((await admin.ok.get(path)).totalUnits).toBe(4);
  });

  test('unlocking gives back the visits that were carried in', async () => {
    await lockCycle();
    await approveVisit(DATE, 60);
    const cycle = await lockCycle(NOVEMBER);
    await sendAction(cycle, 'unlock', { reason: 'A rate was wrong.' });
    expect((await sendAction(cycle, 'lock')).totalUnits).toBe(4);
  });

  test('a cycle that has ended is counted until it is exported', async () => {
    const cycle = await lockCycle();
    expect((await admin.ok.get('/counters')).cyclesToExport).toBe(1);
    await sendAction(cycle, 'export');
    expect((await admin.ok.get('/counters')).cyclesToExport).toBe(0);
  });

  test("an exported cycle can't be unlocked", async () => {
    const path = `/billing-cycles/${(await exportCycle()).id}/unlock`;
    expect((await admin.post(path, { reason: 'Late.' })).status).toBe(409);
  });

  test('the claim file splits the night when the clocks go back', async () => {
    await setUpPayer(agency);
    await approveVisit('2026-10-31', 540, '22:00');
    const file = await downloadFile(await exportCycle(), '837p');
    const segments = await readX12Segments(file);
    expect(
      segments.filter(({ name }) => ['CLM', 'SV1', 'DTP'].includes(name)),
    ).toMatchObject([
      { 2: '234' },
      { 2: '52', 4: '8' },
      { 3: '20261031' },
      { 2: '182', 4: '28' },
      { 3: '20261101' },
    ]);
  });

  test('exporting again gives the same file, whatever has changed', async () => {
    await setUpPayer(agency);
    await approveVisit(DATE, 60);
    const cycle = await exportCycle();
    const expected = await downloadFile(cycle, '837p');
    await admin.ok.patch(`/clients/${agency.client.id}`, { lastName: 'Cruz' });
    expect(
      await downloadFile(await sendAction(cycle, 'export'), '837p'),
    ).toEqual(expected);
  });

  test('a test copy of a claim file differs only in its usage indicator', async () => {
    await setUpPayer(agency);
    await approveVisit(DATE, 60);
    const cycle = await exportCycle();
    const original = await downloadFile(cycle, '837p');
    const copy = await downloadFile(cycle, '837p', { testCopy: true });
    expect(copy.toString()).toBe(original.toString().replace('*P*:~', '*T*:~'));
  });

  test("exporting is refused if a client's claim data was removed after locking", async () => {
    await setUpPayer(agency);
    await approveVisit(DATE, 60);
    const path = `/billing-cycles/${(await lockCycle()).id}/export`;
    await admin.ok.patch(`/clients/${agency.client.id}`, { dob: null });
    expect((await admin.post(path)).body.code).toBe('client_data_removed');
  });

  test("the aggregator's settings offer a payer's codes for each service", async () => {
    const terms = await setUpPayer(agency, {}, { modifiers: ['U1', 'TF'] });
    const { services } = await admin.ok.get('/evv/settings');
    expect(
      services.find(({ id }) => id === terms.serviceId).billingCodes,
    ).toEqual([{ procedureCode: 'T1019', modifiers: 'U1 TF' }]);
  });

  test('the billing permission alone shows every visit, and no log', async () => {
    const client = await addClient(admin, [agency.dsp]);
    const log = await createSubmittedLog(
      { ...agency, client },
      buildTimes(DATE, 60),
    );
    const { manager: biller } = agency;
    await admin.ok.patch(`/staff/${biller.id}`, {
      permissions: ['billing-manage'],
    });
    const path = `/billing-cycles/${(await openCycle()).id}/visits`;
    expect((await biller.ok.get(path, { held: true })).items).toMatchObject([
      { clientName: client.displayName },
    ]);
    expect((await biller.get(`/service-logs/${log.id}`)).status).toBe(404);
  });
});
