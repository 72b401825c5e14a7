import {
  AGGREGATOR_ERROR,
  AGGREGATOR_REFUSAL,
} from '../standIns/aggregator.js';
import { createAgency } from '../support/agency.js';
import { createApiClient } from '../support/apiClient.js';
import { createDatabase } from '../support/databases.js';
import { describeOnEachStore } from '../support/describeOnEachStore.js';
import { startTestServer } from '../support/startTestServer.js';
import { createApprovedLog, createSubmittedLog } from '../support/visits.js';
import { waitUntil } from '../support/waitUntil.js';

const waitForEvvStatus = (user, { id }, evvStatus) =>
  waitUntil(async () => {
    const log = await user.ok.get(`/service-logs/${id}`);
    return log.evvStatus === evvStatus && log;
  });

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
