import noop from 'lodash/noop.js';
import PQueue from 'p-queue';
import { api } from '../api/api.js';
import { readFieldDataEntries } from '../api/fieldDataApi.js';
import { ApiError } from '../api/httpClient.js';
import {
  sessionClosed,
  sessionHalted,
  sessionOpened,
} from '../store/sessionSlice.js';
import { toastAdded } from '../store/toastSlice.js';
import { openWorkspace, removeServerCopies } from './workspace.js';

/**
 * The steps that change whose session is open. Call them inside
 * `runTransition(steps)`, which runs one transition at a time.
 */
export function createSessionLifecycle(services, vault) {
  const { device, store, i18n } = services;
  const transitions = new PQueue({ concurrency: 1 });

  /** A failure of storage or the keystore halts the app, and deletes nothing. */
  const runTransition = steps =>
    transitions.add(async () => {
      try {
        await steps();
      } catch (error) {
        console.error(error);
        await haltSession('storageFailed');
      }
    });

  async function haltSession(status) {
    store.dispatch(sessionHalted(status));
    await services.workspace?.close();
  }

  const isActive = user =>
    store.getState().session.profile?.user.id === user.id;

  async function deactivateSession() {
    await vault.clearActiveUserId();
    await services.workspace.close();
    store.dispatch(sessionClosed());
  }

  async function removeSession(user) {
    await vault.removeSession(user);
    if (isActive(user)) {
      await deactivateSession();
    }
    await removeServerCopies(device, user.id);
  }

  /** Doesn't wait for the server. Offline, the tokens only leave the device. */
  async function revokeTokens(user) {
    const tokens = await vault.readTokens(user.id);
    if (tokens) {
      const data = { refreshToken: tokens.refreshToken };
      services.publicHttp
        .request({ method: 'POST', url: '/auth/logout', data })
        .catch(noop);
    }
  }

  const expireSession = (user, refreshToken) =>
    runTransition(async () => {
      // A sign-in may have replaced the tokens in the meantime.
      if ((await vault.readTokens(user.id))?.refreshToken !== refreshToken) {
        return;
      }
      if (isActive(user)) {
        const message = i18n.t('auth.sessionEnded');
        store.dispatch(toastAdded({ tone: 'notice', message }));
      }
      await removeSession(user);
    });

  const createUserHttpClient = user =>
    services.createHttpClient({
      async getTokens() {
        const tokens = await vault.readTokens(user.id);
        if (!tokens) {
          await expireSession(user);
          const message = i18n.t('auth.sessionEnded');
          throw new ApiError(401, { code: 'signed_out', message });
        }
        return tokens;
      },
      saveTokens: tokens => vault.writeTokens(user.id, tokens),
      onExpired: refreshToken => expireSession(user, refreshToken),
    });

  /** `shouldLock(workspace)` tells whether the session opens locked. */
  async function activateSession(
    profile,
    { status = 'signedIn', shouldLock = () => false } = {},
  ) {
    const { user } = profile;
    await services.workspace?.close();
    const http = createUserHttpClient(user);
    const workspace = await openWorkspace(services, { userId: user.id, http });
    const savedEntries = await Promise.all([
      readFieldDataEntries(workspace.savedReads),
      workspace.homeCache.readEntries(),
    ]);
    await i18n.changeLanguage(
      workspace.localValues.get('language') ?? user.language,
    );
    // No await may split these, or one user's screens would read another's data.
    services.workspace = workspace;
    store.dispatch(api.util.resetApiState());
    store.dispatch(api.util.upsertQueryEntries(savedEntries.flat()));
    store.dispatch(
      sessionOpened({ profile, status, isLocked: shouldLock(workspace) }),
    );
    workspace.outbox.flush();
  }

  return {
    runTransition,
    isActive,
    activateSession,
    deactivateSession,
    haltSession,
    removeSession,
    revokeTokens,
    createUserHttpClient,
  };
}
