import { MINUTE_MS } from '../../rules/time.js';
import { api } from '../../src/api/api.js';
import { createQueryHook } from '../../src/api/createHooks.js';
import { setUpServer } from '../support/describeOnEachStore.js';
import { setUpAppDevice } from '../support/sync/appDevice.js';
import { waitUntil } from '../support/waitUntil.js';

const ENDPOINT_NAME = 'homeSection';
const reply = { items: [{ clientName: 'Ana Rivera' }] };

createQueryHook(ENDPOINT_NAME, () => ({ url: '/schedule/late' }));

describe('a reply that Home showed', () => {
  const app = setUpAppDevice(setUpServer({ store: 'memory' }));
  const getCachedReply = () =>
    api.endpoints[ENDPOINT_NAME].select()(app.services.store.getState()).data;

  beforeEach(async () => {
    const { homeCache } = app.services.workspace;
    homeCache.setEntry({ endpointName: ENDPOINT_NAME }, reply);
    await waitUntil(async () => (await homeCache.readEntries()).length > 0);
  });

  afterEach(() => {
    jest.restoreAllMocks();
    // Cancels the timer that would remove the unused entry.
    app.services.store.dispatch(api.util.resetApiState());
  });

  test('is there after a restart', async () => {
    await app.restart();
    expect(getCachedReply()).toEqual(reply);
  });

  test('is not restored after 30 minutes', async () => {
    const laterTime = Date.now() + 30 * MINUTE_MS;
    jest.spyOn(Date, 'now').mockReturnValue(laterTime);
    await app.restart();
    expect(getCachedReply()).toBeUndefined();
  });

  test('is not shown to the next user of the device', async () => {
    await app.restart();
    await app.sessions.suspend();
    await app.signIn(app.agency.manager);
    expect(getCachedReply()).toBeUndefined();
  });

  test('leaves the device at sign-out', async () => {
    await app.sessions.signOut();
    await app.signIn(app.agency.dsp);
    expect(getCachedReply()).toBeUndefined();
  });
});
