import noop from 'lodash/noop.js';
import times from 'lodash/times.js';
import { addDays, MINUTES_PER_DAY } from '../../rules/time.js';
import {
  countQueueEntries,
  findDependentEntries,
  listQueueEntries,
} from '../../src/sync/queueEntries.js';
import {
  buildDeleteWrite,
  buildUpdateWrite,
} from '../../src/sync/recordWrites.js';
import { addClient, endCaseload } from '../support/agency.js';
import {
  describeOnEachStore,
  setUpServer,
} from '../support/describeOnEachStore.js';
import { faults } from '../support/faultyProxy.js';
import { setUpAppDevice } from '../support/sync/appDevice.js';
import { simulateFieldDays } from '../support/sync/simulateFieldDays.js';
import {
  buildWholeVisit,
  createVisitWrites,
  enqueueWrites,
  logType,
} from '../support/sync/visitWrites.js';
import { createDraftLog, getMinutesAgo } from '../support/visits.js';

const NARRATIVE = 'Ana made soup.';

describeOnEachStore('simulated field work', server => {
  test('15 days on a faulty network lose, double and change nothing', async () => {
    const { problems, counts } = await simulateFieldDays(server, {
      seed: 1,
      dayCount: 15,
    });
    expect(problems).toEqual({
      lost: [],
      doubled: [],
      changed: [],
      refused: [],
    });
    expect(Object.values(counts)).not.toContain(0);
  });
});

describe('the outbox', () => {
  const app = setUpAppDevice(setUpServer({ store: 'memory' }));
  const listItems = async path => (await app.agency.admin.ok.get(path)).items;

  async function workVisitOffline({
    client = app.agency.client,
    minutesAgo = 60,
  } = {}) {
    const start = getMinutesAgo(app.agency, minutesAgo);
    app.proxy.setFault(faults.dropRequest);
    await enqueueWrites(
      app.getOutbox(),
      buildWholeVisit(client.id, { start, pingCount: 3, narrative: NARRATIVE }),
    );
    await app.getOutbox().flush();
    return start;
  }

  /** Lets any attempt in flight fail first, so that `fault` alone decides. */
  async function flushOutbox(fault = faults.none) {
    await app.getOutbox().flush();
    app.proxy.setFault(fault);
    await app.getOutbox().flush();
  }

  async function workRefusedVisit() {
    const client = await addClient(app.agency.admin, []);
    await workVisitOffline({ client, minutesAgo: 180 });
    return client;
  }

  test('sends a visit after a restart, with its original time', async () => {
    const clockInAt = await workVisitOffline();
    await app.restart();
    await flushOutbox();
    expect(await listItems('/shifts')).toMatchObject([
      { clockInAt, offline: true },
    ]);
  });

  test('stores no readable text', async () => {
    await workVisitOffline();
    const storedText = [...app.device.storage.values.values()]
      .map(value => value + Buffer.from(value, 'base64'))
      .join();
    expect(storedText).not.toContain(NARRATIVE);
  });

  test("doesn't take a captive portal's page for a delivery", async () => {
    await workVisitOffline();
    const pendingItems = app.getPendingItems();
    await flushOutbox(faults.captivePortal);
    expect(app.getPendingItems()).toEqual(pendingItems);
    expect(app.services.store.getState().connection.isOnline).toBe(false);
  });

  describe('the toast for delayed work', () => {
    const getToasts = () => app.services.store.getState().toast.toasts;

    beforeEach(() => workVisitOffline());

    test('shows once for a run of server errors', async () => {
      await flushOutbox(faults.serverError);
      const toasts = getToasts();
      await flushOutbox(faults.serverError);
      expect(toasts).toMatchObject([{ message: 'records.sendDelayed' }]);
      expect(getToasts()).toEqual(toasts);
    });

    test('shows after a timeout', async () => {
      const { http } = app.services.workspace;
      const { request } = http;
      http.request = config => request({ ...config, timeout: 50 });
      await flushOutbox(() => new Promise(noop));
      expect(getToasts()).toMatchObject([{ message: 'records.sendDelayed' }]);
    });

    test("doesn't show for a lost connection", () => {
      expect(getToasts()).toEqual([]);
    });
  });

  test("lists a shift's pings as one entry", async () => {
    await workVisitOffline();
    expect(countQueueEntries(app.getPendingItems())).toBe(4);
  });

  test("doesn't let one refused record hold up unrelated ones", async () => {
    await workRefusedVisit();
    await workVisitOffline();
    await flushOutbox();
    expect(await listItems('/service-logs')).toMatchObject([
      { clientId: app.agency.client.id },
    ]);
  });

  test('holds back what depends on a refused record', async () => {
    await workRefusedVisit();
    await flushOutbox();
    const entries = listQueueEntries(app.getPendingItems());
    expect(entries.map(entry => entry.state)).toEqual([
      'refused',
      ...times(3, () => 'blocked'),
    ]);
    expect(findDependentEntries(entries, entries[0])).toEqual(entries.slice(1));
  });

  test('sends a refused visit whole once its cause is mended', async () => {
    const { admin, dsp } = app.agency;
    const client = await workRefusedVisit();
    await flushOutbox();
    await admin.ok.post('/caseloads', {
      staffId: dsp.id,
      clientId: client.id,
      startDate: '2020-01-01',
    });
    await app.getOutbox().retryItems(app.getPendingItems().slice(0, 1));
    await flushOutbox();
    expect(await listItems('/service-logs')).toMatchObject([
      { status: 'submitted' },
    ]);
  });

  test('sends the mended text after an edit conflict', async () => {
    const log = await createDraftLog(app.agency, { narrative: 'Theirs' });
    const edit = { changes: { narrative: 'Mine' }, base: { narrative: '' } };
    await app.getOutbox().enqueue(buildUpdateWrite(logType, log, edit));
    await flushOutbox();
    await app
      .getOutbox()
      .retryItems(app.getPendingItems(), { narrative: 'Both' });
    await flushOutbox();
    const saved = await app.agency.dsp.ok.get(`/service-logs/${log.id}`);
    expect(saved.narrative).toBe('Both');
  });

  test('keeps text typed after a create whose reply was lost', async () => {
    const visit = createVisitWrites(app.agency.client.id);
    const now = getMinutesAgo(app.agency, 0);
    await app.getOutbox().enqueue(visit.clockIn(now));
    await flushOutbox(faults.loseReply);
    await app.getOutbox().enqueue(visit.createLog(now));
    await app.getOutbox().flush();
    await app.getOutbox().enqueue(visit.saveNarrative(NARRATIVE));
    await flushOutbox();
    const log = await app.agency.dsp.ok.get(`/service-logs/${visit.logId}`);
    expect(log.narrative).toBe(NARRATIVE);
  });

  test('counts the deletion of a record that is already gone as delivered', async () => {
    const log = await createDraftLog(app.agency);
    await app.agency.dsp.ok.delete(`/service-logs/${log.id}`);
    await app.getOutbox().enqueue(buildDeleteWrite(logType, log));
    await flushOutbox();
    expect(app.getPendingItems()).toEqual([]);
  });

  test('ends a shift whose clock jumped back while online, flagged', async () => {
    const visit = createVisitWrites(app.agency.client.id);
    const clockOutAt = getMinutesAgo(app.agency, 60);
    await enqueueWrites(app.getOutbox(), [
      visit.clockIn(getMinutesAgo(app.agency, 0)),
      visit.clockOut(clockOutAt),
    ]);
    await flushOutbox();
    expect(await listItems('/shifts')).toMatchObject([
      { clockOutAt, flags: [{ code: 'device_clock' }] },
    ]);
  });

  test('delivers a visit recorded before the client left the caseload, flagged', async () => {
    const { dsp, today } = app.agency;
    await workVisitOffline({ minutesAgo: 3 * MINUTES_PER_DAY });
    await endCaseload(app.agency, dsp, addDays(today, -1));
    await flushOutbox();
    expect(await listItems('/shifts')).toMatchObject([
      { flags: [{ code: 'left_caseload' }], logStatus: 'submitted' },
    ]);
  });

  test("neither shows nor sends one user's work to the next", async () => {
    await workVisitOffline();
    await app.signIn(app.agency.manager);
    await flushOutbox();
    expect(app.getOutbox().getSnapshot()).toEqual({
      pending: [],
      delivered: [],
    });
    expect(await listItems('/shifts')).toEqual([]);
  });

  test('keeps work across a sign-out, for its author to send', async () => {
    await workVisitOffline();
    await app.sessions.signOut();
    await app.signIn(app.agency.dsp);
    await flushOutbox();
    expect(await listItems('/service-logs')).toHaveLength(1);
  });

  test('rejects a write when storage is full', async () => {
    const visit = createVisitWrites(app.agency.client.id);
    app.device.storage.isFull = true;
    await expect(
      app.getOutbox().enqueue(visit.clockIn(getMinutesAgo(app.agency, 0))),
    ).rejects.toMatchObject({ code: 'storage_full' });
    expect(app.getPendingItems()).toEqual([]);
  });

  test('drains with full storage, and doubles nothing after a restart', async () => {
    await workVisitOffline();
    app.device.storage.isFull = true;
    await flushOutbox();
    await app.restart();
    await flushOutbox();
    expect(app.getPendingItems()).toEqual([]);
    expect(await listItems('/service-logs')).toHaveLength(1);
  });

  test('reports a damaged item, and sends the others', async () => {
    await workVisitOffline();
    await app.device.storage.setItem(
      `user:${app.agency.dsp.id}:outbox:1`,
      'damaged',
    );
    await app.restart();
    await flushOutbox();
    expect(app.getPendingItems()).toMatchObject([
      { refusal: { code: 'unreadable_item' } },
    ]);
  });
});
