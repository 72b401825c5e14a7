import { addMinutes } from '../../rules/time.js';
import { fixedSettings } from '../../server/settings.js';
import {
  AGGREGATOR_ERROR,
  AGGREGATOR_REFUSAL,
} from '../standIns/aggregator.js';
import { TEST_SECRET, TEST_USERNAME } from '../standIns/aggregatorServer.js';
import { addClient, createAgency } from '../support/agency.js';
import { setUpAggregator, waitForEvvStatus } from '../support/aggregators.js';
import { createApiClient } from '../support/apiClient.js';
import { createDatabase } from '../support/databases.js';
import {
  describeOnEachStore,
  setUpServer,
} from '../support/describeOnEachStore.js';
import { startTestServer } from '../support/startTestServer.js';
import {
  createApprovedLog,
  createSubmittedLog,
  getMinutesAgo,
  startShift,
  workShift,
} from '../support/visits.js';

const MANUAL_VISIT = { manual: true, reason: 'No GPS in the basement' };

describeOnEachStore('EVV transfer', server => {
  let agency, manager;
  beforeEach(async () => {
    server.parts.aggregator.mode = 'accept';
    agency = await createAgency(server);
    ({ manager } = agency);
  });

  async function createRejectedTransfer(mode) {
    server.parts.aggregator.mode = mode;
    const log = await waitForEvvStatus(
      manager,
      await createApprovedLog(agency),
      'rejected',
    );
    server.parts.aggregator.mode = 'accept';
    return log;
  }

  test('two managers approving at once make one transfer', async () => {
    const log = await createSubmittedLog(agency);
    const path = `/service-logs/${log.id}/approve`;
    const replies = await Promise.all([
      manager.post(path),
      agency.admin.post(path),
    ]);
    const { evvAttempts } = await waitForEvvStatus(manager, log, 'accepted');
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
    expect(evvAttempts).toMatchObject([{ result: 'accepted' }]);
  });

  test('three errors leave the log rejected with the message', async () => {
    const { evvAttempts } = await createRejectedTransfer('error');
    const attempt = { result: 'error', message: AGGREGATOR_ERROR };
    expect(evvAttempts).toMatchObject([attempt, attempt, attempt]);
  });

  test('a refusal of the data is not retried', async () => {
    const { evvAttempts } = await createRejectedTransfer('refuse');
    expect(evvAttempts).toMatchObject([
      { result: 'rejected', message: AGGREGATOR_REFUSAL },
    ]);
  });

  test('a rejected transfer can be sent again', async () => {
    const log = await createRejectedTransfer('refuse');
    await manager.ok.post(`/service-logs/${log.id}/resend`);
    expect(
      (await waitForEvvStatus(manager, log, 'accepted')).evvAttempts,
    ).toHaveLength(2);
  });

  test('reopening a rejected transfer keeps the approved version', async () => {
    const log = await createRejectedTransfer('refuse');
    const draft = await agency.dsp.ok.post(`/service-logs/${log.id}/reopen`);
    expect(draft.status).toBe('draft');
    expect(draft.history.at(-1).version.narrative).toBe(log.narrative);
  });

  test("an accepted log can't be reopened", async () => {
    const log = await waitForEvvStatus(
      manager,
      await createApprovedLog(agency),
      'accepted',
    );
    expect((await manager.post(`/service-logs/${log.id}/reopen`)).status).toBe(
      409,
    );
  });

  test('with EVV off, an approved log stays not_sent and says why', async () => {
    await agency.admin.ok.patch('/organization', { evvEnabled: false });
    expect(await createApprovedLog(agency)).toMatchObject({
      evvStatus: 'not_sent',
      evvNotice: 'evv_disabled',
    });
  });

  test('a service that needs no EVV is not sent', async () => {
    const log = await createApprovedLog(agency, { serviceCode: 'T2021' });
    expect(log).toMatchObject({
      evvStatus: 'not_sent',
      evvNotice: 'service_exempt',
    });
  });

  test('a manual visit waits for its confirmation, and says so', async () => {
    expect(await createApprovedLog(agency, MANUAL_VISIT)).toMatchObject({
      evvStatus: 'queued',
      evvNotice: 'unconfirmed',
    });
  });

  test('voiding a log that the aggregator never had sends nothing', async () => {
    const { id } = await createRejectedTransfer('refuse');
    const body = { reason: 'Wrong client' };
    const voided = await manager.ok.post(`/service-logs/${id}/void`, body);
    expect(voided.evvStatus).toBe('not_sent');
  });

  test('a job that runs twice sends the visit once', async () => {
    const { queue, aggregator } = server.parts;
    const { send } = queue;
    queue.send = async (...args) => {
      await send(...args);
      queue.send = send;
      await send(...args);
    };
    const log = await createApprovedLog(agency);
    const { evvAttempts } = await waitForEvvStatus(manager, log, 'accepted');
    expect(evvAttempts).toHaveLength(1);
    expect(
      aggregator.receivedVisits.filter(visit => visit.id === log.id),
    ).toHaveLength(1);
  });

  test('one action sends every rejected transfer again', async () => {
    const log = await createRejectedTransfer('error');
    expect(await manager.ok.post('/evv/resend-rejected')).toEqual({
      queuedCount: 1,
    });
    await waitForEvvStatus(manager, log, 'accepted');
  });

  test('the settings never show the credentials again', async () => {
    const text = JSON.stringify(await setUpAggregator(agency.admin));
    expect(text).not.toContain(TEST_USERNAME);
    expect(text).not.toContain(TEST_SECRET);
  });

  test('the second of two edits of one setting gets a 409', async () => {
    const { settings } = await setUpAggregator(agency.admin);
    const saveProviderId = providerId =>
      agency.admin.put('/evv/settings', {
        ...settings,
        providerId,
        base: { providerId: settings.providerId },
      });
    expect((await saveProviderId('111')).status).toBe(200);
    expect((await saveProviderId('222')).body.current).toEqual({
      providerId: '111',
    });
  });

  test('a visit that is corrected to zero minutes is withdrawn', async () => {
    const log = await createApprovedLog(agency);
    await waitForEvvStatus(manager, log, 'accepted');
    await manager.ok.post(`/shifts/${log.shiftId}/corrections`, {
      clockOutAt: log.shift.clockInAt,
      reason: 'Ana was in hospital.',
      confirm: true,
    });
    const { evvAttempts } = await waitForEvvStatus(manager, log, 'accepted');
    expect(evvAttempts.map(attempt => attempt.kind)).toEqual(['visit', 'void']);
  });

  test('a visit is withdrawn although its log was reopened', async () => {
    const log = await createApprovedLog(agency);
    const correctMinutes = minutes =>
      manager.ok.post(`/shifts/${log.shiftId}/corrections`, {
        clockOutAt: addMinutes(log.shift.clockInAt, minutes),
        reason: 'Ana was in hospital.',
        confirm: true,
      });
    await waitForEvvStatus(manager, log, 'accepted');
    server.parts.aggregator.mode = 'refuse';
    await correctMinutes(30);
    await waitForEvvStatus(manager, log, 'rejected');
    server.parts.aggregator.mode = 'accept';
    await manager.ok.post(`/service-logs/${log.id}/reopen`);
    await correctMinutes(0);
    const { evvAttempts } = await waitForEvvStatus(manager, log, 'accepted');
    expect(evvAttempts.at(-1).kind).toBe('void');
  });

  test("with an aggregator, a confirmation takes one of the state's codes", async () => {
    await setUpAggregator(agency.admin);
    const shift = await workShift(agency, MANUAL_VISIT);
    const { body } = await manager.post(`/shifts/${shift.id}/confirm`, {
      reasonCode: '999',
    });
    expect(body.code).toBe('reason_code_required');
  });

  test('a submitted log shows what the aggregator would refuse', async () => {
    await setUpAggregator(agency.admin);
    await agency.admin.ok.post('/services', { code: 'S5135', name: 'Company' });
    await agency.admin.ok.patch(`/clients/${agency.client.id}`, {
      medicaidId: '',
      lastName: 'R'.repeat(31),
    });
    const { id } = await createSubmittedLog(agency, { serviceCode: 'S5135' });
    expect((await manager.ok.get(`/service-logs/${id}`)).evvProblems).toEqual([
      { field: 'client.medicaidId', code: 'missing' },
      { field: 'client.lastName', code: 'too_long', limit: 30 },
      { field: 'service.procedureCode', code: 'missing' },
    ]);
  });

  test('"Bell, Marcus" is not taken for a legal name', async () => {
    await setUpAggregator(agency.admin);
    await agency.admin.ok.patch(`/clients/${agency.client.id}`, {
      displayName: 'Bell, Marcus',
      firstName: '',
      lastName: '',
    });
    const { id } = await createSubmittedLog(agency);
    expect((await manager.ok.get(`/service-logs/${id}`)).evvProblems).toEqual([
      { field: 'client.firstName', code: 'missing' },
      { field: 'client.lastName', code: 'missing' },
    ]);
  });

  describe('visit exceptions', () => {
    const startHoursAgo = hours => ({
      clockInAt: getMinutesAgo(agency, hours * 60),
    });
    const listKinds = async query =>
      (await manager.ok.get('/evv/exceptions', query)).items.map(
        item => item.kinds,
      );

    test('the queue lists every kind, oldest first', async () => {
      await createRejectedTransfer('refuse');
      await createApprovedLog(agency, { ...MANUAL_VISIT, ...startHoursAgo(3) });
      await createSubmittedLog(agency, { mocked: true, ...startHoursAgo(5) });
      await createSubmittedLog(agency, startHoursAgo(7));
      await createSubmittedLog(agency, startHoursAgo(7.25));
      await workShift(agency, startHoursAgo(9));
      const { shiftId } = await createApprovedLog(agency, startHoursAgo(11));
      await agency.dsp.ok.post(`/shifts/${shiftId}/corrections`, {
        ...startHoursAgo(11.25),
        reason: 'I came early.',
      });
      await createSubmittedLog(agency, startHoursAgo(26));
      await startShift(agency, startHoursAgo(30));
      expect(await listKinds()).toEqual([
        ['not_clocked_out'],
        ['unapproved'],
        ['correction'],
        ['no_log'],
        ['overlap'],
        ['overlap'],
        ['flagged'],
        ['manual'],
        ['rejected_transfer'],
      ]);
    });

    test('recent work that is on time is no exception', async () => {
      await createSubmittedLog(agency, startHoursAgo(23));
      await workShift(agency, startHoursAgo(2));
      await startShift(agency);
      expect(await listKinds()).toEqual([]);
    });

    test('approving a flagged log takes it off the queue', async () => {
      await createApprovedLog(agency, { distanceM: 2000, reason: 'Clinic' });
      expect(await listKinds()).toEqual([]);
    });

    test("a manager's queue leaves out clients off their caseload", async () => {
      const client = await addClient(agency.admin, [agency.dsp]);
      await workShift({ ...agency, client }, MANUAL_VISIT);
      expect(await listKinds()).toEqual([]);
    });

    test('the verified share leaves out visits with a manual edit', async () => {
      const { clockInAt } = await workShift(agency);
      await workShift(agency, { ...MANUAL_VISIT, clockInAt });
      const share = await manager.ok.get('/evv/verified-share');
      const counts = { visitCount: 2, verifiedCount: 1 };
      expect(share.months).toContainEqual({ month: share.month, ...counts });
      expect(share.staff).toMatchObject([
        { staffName: 'Maya Thompson', ...counts },
      ]);
    });
  });
});

describe('the first attempt', () => {
  const server = setUpServer({
    store: 'memory',
    settings: { transferDelaysSeconds: fixedSettings.transferDelaysSeconds },
  });

  /** Approves two logs `gapSeconds` apart, and returns the delay of each batch. */
  async function listBatchDelays(gapSeconds) {
    const { clock, queue } = server.parts;
    const agency = await createAgency(server);
    const startedAt = clock.now();
    const readClock = jest.spyOn(clock, 'now').mockReturnValue(startedAt);
    const sendJob = jest.spyOn(queue, 'send').mockResolvedValue();
    await createApprovedLog(agency, { clockInAt: getMinutesAgo(agency, 600) });
    readClock.mockReturnValue(addMinutes(startedAt, gapSeconds / 60));
    await createApprovedLog(agency);
    return sendJob.mock.calls.map(([, job]) => job.delaySeconds);
  }

  afterEach(() => jest.restoreAllMocks());

  test('shares a batch that leaves the later log a full minute', async () => {
    expect(await listBatchDelays(5)).toEqual([66]);
  });

  test("doesn't join a batch that is due in less than a minute", async () => {
    expect(await listBatchDelays(7)).toEqual([66, 66]);
  });
});

test('a queued transfer survives a restart of the server', async () => {
  const database = await createDatabase();
  const options = {
    databaseUrl: database.url,
    settings: { transferDelaysSeconds: [3, 3, 3] },
  };
  const firstServer = await startTestServer(options);
  firstServer.parts.aggregator.mode = 'error';
  const agency = await createAgency(firstServer);
  const log = await createApprovedLog(agency);
  await firstServer.stop();

  const secondServer = await startTestServer(options);
  const manager = createApiClient(secondServer.url, agency.manager.session);
  try {
    const { evvAttempts } = await waitForEvvStatus(manager, log, 'accepted');
    expect(evvAttempts.at(-1).result).toBe('accepted');
  } finally {
    await secondServer.stop();
    await database.drop();
  }
});
