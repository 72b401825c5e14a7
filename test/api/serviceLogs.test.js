import { addDays, toInstant } from '../../rules/time.js';
import { setUpOrganization } from '../support/accounts.js';
import {
  addClient,
  createAgency,
  endCaseload,
  TIME_ZONE,
} from '../support/agency.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { readPdfPages, readPdfText } from '../support/readPdf.js';
import {
  buildClockOut,
  createApprovedLog,
  createDraftLog,
  createSubmittedLog,
  getMinutesAgo,
  startShift,
  workShift,
} from '../support/visits.js';

const getLogPath = (log, suffix = '') => `/service-logs/${log.id}${suffix}`;

describeOnEachStore('service logs', server => {
  let agency, admin, manager, dsp;
  beforeEach(async () => {
    agency = await createAgency(server);
    ({ admin, manager, dsp } = agency);
  });

  test('a shift that starts at 23:30 local time has that service date', async () => {
    const clockInAt = toInstant('2026-12-15', '23:30', TIME_ZONE);
    const log = await createDraftLog(agency, { clockInAt, minutes: 120 });
    expect(log.serviceDate).toBe('2026-12-15');
  });

  test('a log started during the shift gets its units at clock-out', async () => {
    const shift = await startShift(agency);
    const log = await dsp.ok.post('/service-logs', {
      shiftId: shift.id,
      units: 99,
    });
    await dsp.ok.post(
      `/shifts/${shift.id}/clock-out`,
      buildClockOut(shift, 38),
    );
    expect((await dsp.ok.get(getLogPath(log))).units).toBe(3);
  });

  test('a shift has one log', async () => {
    const { shiftId } = await createDraftLog(agency);
    expect((await dsp.post('/service-logs', { shiftId })).body.code).toBe(
      'log_exists',
    );
  });

  test("a blank log can't be submitted", async () => {
    const log = await createDraftLog(agency, { narrative: ' ' });
    expect((await dsp.post(getLogPath(log, '/submit'))).body.fields).toEqual({
      narrative: 'This is required.',
    });
  });

  test('a rejected log returns to draft with the reason', async () => {
    const log = await createSubmittedLog(agency);
    await manager.ok.post(getLogPath(log, '/reject'), {
      reason: 'Add the meal.',
    });
    expect(await dsp.ok.get(getLogPath(log))).toMatchObject({
      status: 'draft',
      returnReason: 'Add the meal.',
      history: [
        { action: 'submit' },
        { action: 'reject', reason: 'Add the meal.' },
      ],
    });
  });

  test('a reviewer corrects a returned log under their own name', async () => {
    const log = await createSubmittedLog(agency);
    await manager.ok.post(getLogPath(log, '/reject'), { reason: 'Typo' });
    const corrected = await manager.ok.patch(getLogPath(log), {
      narrative: 'Fixed.',
    });
    expect(corrected).toMatchObject({ authorId: manager.id, staffId: dsp.id });
  });

  test('a reviewer writes the log of someone who has left', async () => {
    const { shiftId } = await createDraftLog(agency);
    await admin.ok.patch(`/staff/${dsp.id}`, { active: false });
    const log = await manager.ok.post('/service-logs', {
      shiftId,
      narrative: 'From notes.',
    });
    expect(log).toMatchObject({ authorId: manager.id, staffId: dsp.id });
  });

  test('an author can submit their log after the client left their caseload', async () => {
    const log = await createDraftLog(agency);
    await endCaseload(agency, dsp, addDays(agency.today, -1));
    expect((await dsp.ok.post(getLogPath(log, '/submit'))).status).toBe(
      'submitted',
    );
  });

  test("a worker's late log replaces a reviewer's draft", async () => {
    const { id: shiftId } = await workShift(agency);
    await endCaseload(agency, dsp, addDays(agency.today, -1));
    await manager.ok.post('/service-logs', { shiftId });
    expect((await dsp.post('/service-logs', { shiftId })).status).toBe(201);
  });

  test('an approved log is read-only', async () => {
    const log = await createApprovedLog(agency);
    expect(
      (await dsp.patch(getLogPath(log), { narrative: 'Changed' })).status,
    ).toBe(409);
  });

  test('a draft can be deleted', async () => {
    const log = await createDraftLog(agency);
    await dsp.ok.delete(getLogPath(log));
    expect((await dsp.get(getLogPath(log))).status).toBe(404);
  });

  test("a log that was ever submitted can't be deleted", async () => {
    const log = await createSubmittedLog(agency);
    await manager.ok.post(getLogPath(log, '/reject'), { reason: 'Typo' });
    expect((await dsp.delete(getLogPath(log))).body.code).toBe('void_instead');
  });

  test('a voided log stays readable and leaves the approval queue', async () => {
    const log = await createSubmittedLog(agency);
    await manager.ok.post(getLogPath(log, '/void'), { reason: 'Wrong client' });
    expect((await manager.ok.get(getLogPath(log))).voidReason).toBe(
      'Wrong client',
    );
    expect(
      (await manager.ok.get('/service-logs', { status: 'submitted' })).items,
    ).toEqual([]);
  });

  test("a manager can't approve their own log", async () => {
    const log = await createSubmittedLog({ ...agency, dsp: manager });
    expect((await manager.post(getLogPath(log, '/approve'))).body.code).toBe(
      'self_approval',
    );
  });

  test('a sole approver may approve their own log, and the audit says so', async () => {
    const owner = await setUpOrganization(server, {
      name: 'Solo',
      timezone: TIME_ZONE,
      admin: { displayName: 'Sam' },
    });
    const client = await addClient(owner, []);
    await createApprovedLog({ server, client, dsp: owner, manager: owner });
    const { items } = await owner.ok.get('/audit');
    const entry = items.find(item => item.action === 'serviceLog.approve');
    expect(entry.details).toEqual({ selfApproved: true });
  });

  test('approving many skips flagged logs', async () => {
    const clean = await createSubmittedLog(agency);
    const flagged = await createSubmittedLog(agency, {
      clockInAt: getMinutesAgo(agency, 300),
      mocked: true,
    });
    const ids = [flagged.id, clean.id];
    expect(
      await manager.ok.post('/service-logs/approve-many', { ids }),
    ).toMatchObject({
      approvedIds: [clean.id],
      skipped: [{ id: flagged.id, code: 'flagged_log' }],
    });
  });

  test('approving many skips a log whose times await a correction', async () => {
    const { id, shiftId } = await createSubmittedLog(agency);
    await agency.dsp.ok.post(`/shifts/${shiftId}/corrections`, {
      clockOutAt: getMinutesAgo(agency, 20),
      reason: 'I left earlier.',
    });
    const { skipped } = await manager.ok.post('/service-logs/approve-many', {
      ids: [id],
    });
    expect(skipped).toMatchObject([{ id, code: 'flagged_log' }]);
  });

  test('the PDF prints Vietnamese, Cyrillic and Chinese text', async () => {
    const log = await createSubmittedLog(agency, {
      narrative: 'Nguyễn, Иванов, 王秀英.',
    });
    const text = await readPdfText(
      await manager.ok.get(getLogPath(log, '/pdf')),
    );
    expect(text).toContain('Nguyễn, Иванов, 王秀英.');
  });

  test('a letter stays searchable after an earlier PDF used only its accented form', async () => {
    const log = await createDraftLog(agency, { narrative: 'Ž' });
    await dsp.ok.get(getLogPath(log, '/pdf'));
    await dsp.ok.patch(getLogPath(log), { narrative: 'Zoo' });
    expect(
      await readPdfText(await dsp.ok.get(getLogPath(log, '/pdf'))),
    ).toContain('Zoo');
  });

  test('a long narrative flows over numbered pages', async () => {
    const narrative = `${'Ana folded the towels. '.repeat(900)}The end.`;
    const log = await createSubmittedLog(agency, { narrative });
    const pages = await readPdfPages(
      await manager.ok.get(getLogPath(log, '/pdf')),
    );
    expect(pages.length).toBeGreaterThan(3);
    expect(pages.at(-1)).toContain('The end.');
    expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
  });
});
