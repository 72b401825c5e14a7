import noop from 'lodash/noop.js';
import times from 'lodash/times.js';
import { createServerAddressSchema } from '../../rules/schemas/serverAddress.js';
import { MINUTE_MS } from '../../rules/time.js';
import { BIOMETRIC_LOCK_PREFERENCE } from '../../src/session/idleLock.js';
import { createMemoryStorage } from '../standIns/memoryStorage.js';
import { setUpOrganization } from '../support/accounts.js';
import { setUpServer } from '../support/describeOnEachStore.js';
import { faults } from '../support/faultyProxy.js';
import { setUpAppDevice } from '../support/sync/appDevice.js';
import { getMinutesAgo } from '../support/visits.js';
import { waitUntil } from '../support/waitUntil.js';

describe('on a signed-in device', () => {
  const server = setUpServer({ store: 'memory' });
  const app = setUpAppDevice(server);
  const readOwnProfile = () =>
    app.services.workspace.http.request({ url: '/me' });
  const unlock = password =>
    app.sessions.unlock(app.getSession().profile, password);

  afterEach(() => jest.restoreAllMocks());

  test('a 403 on any request reloads the live permissions', async () => {
    const { admin, dsp } = app.agency;
    await admin.ok.patch(`/staff/${dsp.id}`, { permissions: [] });
    await expect(
      app.services.workspace.http.request({
        method: 'POST',
        url: '/exports',
        data: {},
      }),
    ).rejects.toMatchObject({ status: 403 });
    await waitUntil(
      () => app.getSession().profile.user.permissions.length === 0,
    );
  });

  describe('an expired access token', () => {
    const failRefreshes = fault => {
      app.proxy.chooseFault = ({ url }) =>
        url === '/auth/refresh' ? fault : faults.none;
    };

    beforeEach(() =>
      server.parts.clock.setTime(getMinutesAgo(app.agency, -16)),
    );

    test('is refreshed once for five simultaneous requests', async () => {
      await Promise.all(times(5, readOwnProfile));
      const refreshUrls = app.proxy.requestUrls.filter(
        url => url === '/auth/refresh',
      );
      expect(refreshUrls).toHaveLength(1);
    });

    test.each(['loseReply', 'dropRequest', 'captivePortal', 'serverError'])(
      'signs nobody out when its refresh meets %s',
      async faultName => {
        failRefreshes(faults[faultName]);
        await expect(readOwnProfile()).rejects.toThrow();
        app.proxy.setFault(faults.none);
        expect((await readOwnProfile()).status).toBe(200);
      },
    );

    test('ends the session when the server refuses its refresh', async () => {
      const { admin, dsp } = app.agency;
      await admin.refreshTokens();
      await admin.ok.patch(`/staff/${dsp.id}`, { active: false });
      await readOwnProfile().catch(noop);
      expect(app.getSession().status).toBe('signedOut');
    });
  });

  describe('the lock', () => {
    function moveDeviceClock(minutes) {
      const time = Date.now() + minutes * MINUTE_MS;
      jest.spyOn(Date, 'now').mockReturnValue(time);
    }

    async function useUpTries() {
      await app.sessions.lock();
      for (const password of times(10, String)) {
        await unlock(password).catch(noop);
      }
    }

    test.each([
      [14, false],
      [15, true],
      [-16, true],
    ])('after the clock moves %d minutes is %s', (minutes, isLocked) => {
      moveDeviceClock(minutes);
      app.services.idleLock.lockIfIdle();
      expect(app.getSession().isLocked).toBe(isLocked);
    });

    test.each([
      [14, false],
      [15, true],
    ])('at a cold start after %d minutes is %s', async (minutes, isLocked) => {
      moveDeviceClock(minutes);
      await app.restart();
      expect(app.getSession()).toMatchObject({ status: 'signedIn', isLocked });
    });

    test('is put off by input', () => {
      moveDeviceClock(10);
      app.services.idleLock.recordActivity();
      moveDeviceClock(10);
      app.services.idleLock.lockIfIdle();
      expect(app.getSession().isLocked).toBe(false);
    });

    test("isn't put off by input that comes too late", () => {
      moveDeviceClock(20);
      app.services.idleLock.recordActivity();
      expect(app.getSession().isLocked).toBe(true);
    });

    test("follows the organization's setting", async () => {
      await app.agency.admin.ok.patch('/organization', { idleLockMinutes: 2 });
      await app.sessions.reloadProfile();
      moveDeviceClock(2);
      app.services.idleLock.lockIfIdle();
      expect(app.getSession().isLocked).toBe(true);
    });

    test('survives a restart', async () => {
      await app.sessions.lock();
      await app.restart();
      expect(app.getSession().isLocked).toBe(true);
    });

    test('engages at every start with the biometric lock on', async () => {
      await app.services.workspace.localValues.set(
        BIOMETRIC_LOCK_PREFERENCE,
        true,
      );
      await app.restart();
      expect(app.getSession().isLocked).toBe(true);
    });

    test('opens offline with the password', async () => {
      app.proxy.setFault(faults.dropRequest);
      await app.sessions.lock();
      await unlock(app.agency.dsp.password);
      expect(app.getSession().isLocked).toBe(false);
    });

    test('stays closed for a wrong password', async () => {
      await app.sessions.lock();
      await expect(unlock('wrong')).rejects.toThrow('lock.wrongPassword');
      expect(app.getSession().isLocked).toBe(true);
    });

    test('needs a connection after 10 wrong tries, also after a restart', async () => {
      await useUpTries();
      app.proxy.setFault(faults.dropRequest);
      await app.restart();
      await expect(unlock(app.agency.dsp.password)).rejects.toThrow(
        'lock.needsConnection',
      );
    });

    test('lets the server decide after 10 wrong tries', async () => {
      await useUpTries();
      await expect(unlock('wrong')).rejects.toMatchObject({
        code: 'wrong_password',
      });
      await unlock(app.agency.dsp.password);
      expect(app.getSession().isLocked).toBe(false);
    });
  });

  describe('a restart in the middle of', () => {
    /** Runs `action`, and returns the session of a restart after each of its writes. */
    async function restartAfterEachWrite(action) {
      const snapshots = [];
      const stores = [app.device.storage, app.device.secureStore];
      for (const store of stores) {
        const { setItem } = store;
        jest.spyOn(store, 'setItem').mockImplementation(async (key, value) => {
          await setItem(key, value);
          snapshots.push(stores.map(({ values }) => new Map(values)));
        });
      }
      await action();
      jest.restoreAllMocks();

      const sessions = [];
      for (const snapshot of snapshots) {
        const [storage, secureStore] = snapshot.map(createMemoryStorage);
        app.device = { ...app.device, storage, secureStore };
        await app.restart();
        sessions.push(app.getSession());
      }
      return sessions;
    }

    test('a sign-in never comes up locked', async () => {
      await app.sessions.lock();
      await app.sessions.signOut();
      const sessions = await restartAfterEachWrite(() =>
        app.signIn(app.agency.dsp),
      );
      expect(sessions.at(-1).status).toBe('signedIn');
      expect(sessions.filter(session => session.isLocked)).toEqual([]);
    });

    test("a switch of user never unlocks the previous user's session", async () => {
      const { dsp, manager } = app.agency;
      const dspProfile = app.getSession().profile;
      await app.signIn(manager);
      await app.sessions.lock();
      const sessions = await restartAfterEachWrite(() =>
        app.sessions.unlock(dspProfile, dsp.password),
      );
      const unlockedUserIds = sessions
        .filter(({ profile, isLocked }) => profile && !isLocked)
        .map(({ profile }) => profile.user.id);
      expect(new Set(unlockedUserIds)).toEqual(new Set([dsp.id]));
    });
  });

  describe('switching user offline', () => {
    let dspProfile;

    beforeEach(async () => {
      dspProfile = app.getSession().profile;
      await app.sessions.suspend();
      await app.signIn(app.agency.manager);
      app.proxy.setFault(faults.dropRequest);
    });

    test("opens a colleague's session with their password", async () => {
      await app.sessions.unlock(dspProfile, app.agency.dsp.password);
      expect(app.services.workspace.userId).toBe(app.agency.dsp.id);
    });

    test("refuses the current user's password", async () => {
      await expect(
        app.sessions.unlock(dspProfile, app.agency.manager.password),
      ).rejects.toThrow('lock.wrongPassword');
    });
  });

  describe('signing out', () => {
    async function enterSecondOrganization() {
      const member = await setUpOrganization(server, {
        name: 'Lakeside',
        timezone: 'UTC',
        admin: app.agency.dsp,
      });
      await app.sessions.open(member.session);
    }

    test("leaves nothing of any organization's session in the secure store", async () => {
      await enterSecondOrganization();
      await app.sessions.signOut();
      const keys = await app.device.secureStore.getAllKeys();
      expect(keys.join()).not.toMatch(/tokens|profile|verifier/);
    });

    test("ends another organization's session on the server", async () => {
      const { dsp } = app.agency;
      await app.sessions.open(dsp.session);
      await enterSecondOrganization();
      await app.sessions.signOut();
      const isRevoked = async () => (await dsp.get('/me')).status === 401;
      await expect(waitUntil(isRevoked)).resolves.toBe(true);
    });

    test("keeps a colleague's session", async () => {
      await app.signIn(app.agency.manager);
      await app.sessions.signOut();
      expect(await app.sessions.listProfiles()).toMatchObject([
        { user: { id: app.agency.dsp.id } },
      ]);
    });

    test('removes the saved reads', async () => {
      const { savedReads } = app.services.workspace;
      await savedReads.startRequest('/clients')({ items: [] });
      await app.sessions.signOut();
      expect(await savedReads.read('/clients')).toBeNull();
    });
  });

  test("a stale reply doesn't replace a newer saved read", async () => {
    const { savedReads } = app.services.workspace;
    const saveOlderReply = savedReads.startRequest('/clients');
    await savedReads.startRequest('/clients')({ version: 2 });
    await saveOlderReply({ version: 1 });
    expect(await savedReads.read('/clients')).toEqual({ version: 2 });
  });

  test.each(['storage', 'secureStore'])(
    'a start at which the %s fails can be tried again',
    async storeName => {
      jest.spyOn(console, 'error').mockImplementation(noop);
      jest
        .spyOn(app.device[storeName], 'getItem')
        .mockRejectedValueOnce(new Error('Unavailable'));
      await app.restart();
      expect(app.getSession().status).toBe('storageFailed');
      await app.services.resume();
      expect(app.getSession().status).toBe('signedIn');
    },
  );
});

describe('a server address', () => {
  const parseAddress = (serverUrl, allowsPlainHttp) =>
    createServerAddressSchema({ allowsPlainHttp }).safeParse({ serverUrl }).data
      ?.serverUrl;

  test.each([
    [' Care.Example.org ', 'https://care.example.org'],
    ['care.example.org:8443/', 'https://care.example.org:8443'],
    ['https://care.example.org/app/invite/Ab1', 'https://care.example.org'],
  ])('%s is read as %s', (address, expected) => {
    expect(parseAddress(address)).toBe(expected);
  });

  test.each([
    '',
    'http://care.example.org',
    'ftp://care.example.org',
    'maya@example.org',
  ])('"%s" is refused', address => {
    expect(parseAddress(address)).toBeUndefined();
  });

  test('may use HTTP if the entry point allows it', () => {
    expect(parseAddress('http://10.0.2.2:3000', true)).toBe(
      'http://10.0.2.2:3000',
    );
  });
});
