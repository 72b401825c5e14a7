import noop from 'lodash/noop.js';
import sortBy from 'lodash/sortBy.js';
import { ApiError } from '../api/httpClient.js';
import { profileReloaded, sessionClosed } from '../store/sessionSlice.js';
import { BIOMETRIC_LOCK_PREFERENCE } from './idleLock.js';
import { checkPasswordLocally, saveVerifier } from './passwordVerifier.js';
import { readServerUrl } from './serverAddress.js';
import { createSessionLifecycle } from './sessionLifecycle.js';
import { createSessionVault } from './sessionVault.js';
import { countUnsentEntries } from './workspace.js';

/** Opens, locks and closes sessions, and keeps `services.workspace` in step. */
export function createSessionManager(services) {
  const { device, store, i18n, idleLock } = services;
  const vault = createSessionVault(device.secureStore);
  const lifecycle = createSessionLifecycle(services, vault);
  const { runTransition } = lifecycle;
  const getActiveUser = () => store.getState().session.profile.user;

  async function restoreSession() {
    // Another tab may have replaced the tokens while this one was halted.
    vault.clearTokenCache();
    services.serverUrl ??= await readServerUrl(device);
    const profile = await vault.readProfile(await vault.readActiveUserId());
    if (!profile) {
      store.dispatch(sessionClosed());
      return;
    }
    const isIdle = await idleLock.restore(profile);
    await lifecycle.activateSession(profile, {
      shouldLock: ({ localValues }) =>
        isIdle || Boolean(localValues.get(BIOMETRIC_LOCK_PREFERENCE)),
    });
  }

  /** The caller has checked who is holding the device. */
  async function enterSession(profile, status) {
    // A restart may come between these writes. In this order it neither locks
    // the new session nor unlocks the previous user's.
    await vault.clearActiveUserId();
    await idleLock.resetIdleTime();
    await vault.writeActiveUserId(profile.user.id);
    await lifecycle.activateSession(profile, { status });
  }

  function createPasswordError(messageKey) {
    const message = i18n.t(messageKey);
    return new ApiError(400, {
      code: 'locked',
      message,
      fields: { password: message },
    });
  }

  /** When the device's own tries are used up, only the server can check. */
  async function requirePassword(user, password) {
    const outcome = await checkPasswordLocally(vault, user, password);
    if (outcome === 'wrong') {
      throw createPasswordError('lock.wrongPassword');
    }
    if (outcome === 'unavailable') {
      await lifecycle
        .createUserHttpClient(user)
        .request({
          method: 'POST',
          url: '/auth/verify-password',
          data: { password },
        })
        .catch(error => {
          throw error.code === 'unreachable'
            ? createPasswordError('lock.needsConnection')
            : error;
        });
      await saveVerifier(vault, user, password);
    }
  }

  return {
    restore: () => runTransition(restoreSession),

    /** Stops all work until the next `restore`, and sets the session's `status`. */
    halt: status => runTransition(() => lifecycle.haltSession(status)),

    listProfiles: vault.listProfiles,

    /** Opens the session in a sign-in `reply`. `password` will unlock it. */
    open: (reply, { password, offersOrganizations } = {}) =>
      runTransition(async () => {
        const hasChoice = offersOrganizations && reply.organizations.length > 1;
        if (password) {
          await saveVerifier(vault, reply.user, password);
        }
        await lifecycle.revokeTokens(reply.user);
        await enterSession(
          await vault.saveSession(reply),
          hasChoice ? 'choosingOrganization' : 'signedIn',
        );
      }),

    /** Locks at once. A restart then comes up locked too. */
    lock: idleLock.lock,

    /** Unlocks as anyone in `listProfiles()`, or throws on a wrong `password`. */
    async unlock(profile, password) {
      await requirePassword(profile.user, password);
      await runTransition(() =>
        lifecycle.isActive(profile.user)
          ? idleLock.unlock()
          : enterSession(profile),
      );
    },

    /** Goes to sign-in, and leaves the user in `listProfiles()`. */
    suspend: () => runTransition(lifecycle.deactivateSession),

    /** Re-reads permissions and settings. Offline, the saved ones stay. */
    async reloadProfile() {
      const response = await services.workspace?.http
        .request({ url: '/me' })
        .catch(noop);
      if (!response) {
        return;
      }
      const { organization, organizations, ...user } = response.data;
      const profile = { user, organization, organizations };
      await runTransition(async () => {
        if (lifecycle.isActive(user)) {
          store.dispatch(profileReloaded(profile));
          await vault.writeProfile(profile).catch(noop);
        }
      });
    },

    /** Follows a change of password, which ended the account's other sessions. */
    async adoptPassword(password) {
      const activeUser = getActiveUser();
      await runTransition(async () => {
        await saveVerifier(vault, activeUser, password);
        for (const user of await vault.listAccountUsers(activeUser)) {
          if (user.id !== activeUser.id) {
            await lifecycle.removeSession(user);
          }
        }
      });
    },

    /** Returns the account's unsent work on this device, as `{ orgId, count }`s. */
    async countUnsentWork() {
      const users = await vault.listAccountUsers(getActiveUser());
      return Promise.all(
        users.map(async ({ id, orgId }) => ({
          orgId,
          count: await countUnsentEntries(device, id),
        })),
      );
    },

    /** Ends the account's sessions on this device. Unsent work and drafts stay. */
    async signOut() {
      const users = await vault.listAccountUsers(getActiveUser());
      await runTransition(async () => {
        // The active one goes last, as that shows the sign-in screen.
        for (const user of sortBy(users, lifecycle.isActive)) {
          await lifecycle.revokeTokens(user);
          await lifecycle.removeSession(user);
        }
      });
    },
  };
}
