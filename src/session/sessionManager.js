import noop from 'lodash/noop';
import { api } from '../api/api';
import { restoreFieldData } from '../api/fieldDataApi';
import { ApiError } from '../api/httpClient';
import {
  profileReloaded,
  sessionClosed,
  sessionOpened,
} from '../store/sessionSlice';
import { toastAdded } from '../store/toastSlice';
import { createSessionVault } from './sessionVault';
import { openWorkspace } from './workspace';

/** Opens and closes sessions, and keeps `services.workspace` in step. */
export function createSessionManager(services) {
  const { device, store, i18n } = services;
  const vault = createSessionVault(device.secureStore);

  /** The outbox and unsaved drafts stay on the device for the next sign-in. */
  async function closeSession(userId) {
    const { workspace } = services;
    await vault.removeSession(userId);
    if (workspace?.userId === userId) {
      await workspace.outbox.stop();
      store.dispatch(sessionClosed());
      await workspace.savedReads.clear();
    }
  }

  const createUserHttpClient = userId =>
    services.createHttpClient({
      async getTokens() {
        const tokens = await vault.readTokens(userId);
        if (!tokens) {
          await closeSession(userId);
          throw new ApiError(401, {
            code: 'signed_out',
            message: i18n.t('auth.sessionEnded'),
          });
        }
        return tokens;
      },
      saveTokens: tokens => vault.writeTokens(userId, tokens),
      async onExpired() {
        await closeSession(userId);
        store.dispatch(
          toastAdded({ tone: 'notice', message: i18n.t('auth.sessionEnded') }),
        );
      },
    });

  async function activateProfile(profile, status = 'signedIn') {
    const userId = profile.user.id;
    await services.workspace?.outbox.stop();
    const http = createUserHttpClient(userId);
    const workspace = await openWorkspace(services, { userId, http });
    await i18n.changeLanguage(
      workspace.localValues.get('language') ?? profile.user.language,
    );
    services.workspace = workspace;
    store.dispatch(api.util.resetApiState());
    await restoreFieldData(store, workspace.savedReads);
    store.dispatch(sessionOpened({ profile, status }));
    workspace.outbox.flush();
  }

  return {
    async restore() {
      const profile = await vault.readProfile(await vault.readActiveUserId());
      if (profile) {
        await activateProfile(profile);
      } else {
        store.dispatch(sessionClosed());
      }
    },

    /** Opens the session in a sign-in `reply`. */
    async open(reply, { offersOrganizations } = {}) {
      const hasChoice = offersOrganizations && reply.organizations.length > 1;
      const status = hasChoice ? 'choosingOrganization' : 'signedIn';
      await activateProfile(await vault.saveSession(reply), status);
    },

    /** Re-reads permissions and settings. Offline, the saved ones stay. */
    async reloadProfile() {
      const response = await services.workspace.http
        .request({ url: '/me' })
        .catch(noop);
      if (response && store.getState().session.profile) {
        const { organization, organizations, ...user } = response.data;
        const profile = { user, organization, organizations };
        store.dispatch(profileReloaded(profile));
        await vault.writeProfile(profile);
      }
    },

    /** Works offline too: the tokens are then only removed from the device. */
    async signOut() {
      const { userId } = services.workspace;
      const tokens = await vault.readTokens(userId);
      await closeSession(userId);
      const data = { refreshToken: tokens?.refreshToken };
      services.publicHttp
        .request({ method: 'POST', url: '/auth/logout', data })
        .catch(noop);
    },
  };
}
