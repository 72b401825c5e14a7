import memoize from 'lodash/memoize.js';
import without from 'lodash/without.js';
import { StorageError } from '../sync/userStorage.js';

const ACTIVE_USER_KEY = 'active-user';
const USER_IDS_KEY = 'user-ids';

/**
 * Keeps each signed-in user's tokens and profile in the secure store, under
 * separate keys, so that saving one can't overwrite a newer copy of the other.
 * A user id is per organization. A password verifier is per account.
 */
export function createSessionVault(secureStore) {
  const readJson = async key => JSON.parse(await secureStore.getItem(key));
  const writeJson = (key, value) =>
    secureStore.setItem(key, JSON.stringify(value)).catch(cause => {
      throw new StorageError('Writing to the secure store failed', { cause });
    });
  const readUserIds = async () => (await readJson(USER_IDS_KEY)) ?? [];

  // Every request needs the tokens, and a keystore read is slow.
  const readTokens = memoize(userId =>
    readJson(`tokens.${userId}`).catch(error => {
      readTokens.cache.delete(userId);
      throw error;
    }),
  );

  const vault = {
    readActiveUserId: () => secureStore.getItem(ACTIVE_USER_KEY),
    writeActiveUserId: userId => secureStore.setItem(ACTIVE_USER_KEY, userId),
    clearActiveUserId: () => secureStore.removeItem(ACTIVE_USER_KEY),
    readTokens,
    async writeTokens(userId, tokens) {
      await writeJson(`tokens.${userId}`, tokens);
      vault.clearTokenCache();
    },
    clearTokenCache: () => readTokens.cache.clear(),
    readProfile: userId => readJson(`profile.${userId}`),
    writeProfile: profile => writeJson(`profile.${profile.user.id}`, profile),
    readVerifier: ({ accountId }) => readJson(`verifier.${accountId}`),
    writeVerifier: ({ accountId }, verifier) =>
      writeJson(`verifier.${accountId}`, verifier),

    /** Returns the profile of everyone who is signed in on this device. */
    async listProfiles() {
      const userIds = await readUserIds();
      const profiles = await Promise.all(userIds.map(vault.readProfile));
      return profiles.filter(Boolean);
    },

    /** Returns the signed-in users, one per organization, of `user`'s account. */
    async listAccountUsers({ accountId }) {
      const profiles = await vault.listProfiles();
      return profiles
        .map(profile => profile.user)
        .filter(user => user.accountId === accountId);
    },

    /** Stores a sign-in reply, and returns its profile. */
    async saveSession({
      accessToken,
      refreshToken,
      user,
      organization,
      organizations,
    }) {
      const profile = { user, organization, organizations };
      await writeJson(USER_IDS_KEY, [
        user.id,
        ...without(await readUserIds(), user.id),
      ]);
      await vault.writeTokens(user.id, { accessToken, refreshToken });
      await vault.writeProfile(profile);
      return profile;
    },

    async removeSession(user) {
      await secureStore.removeItem(`tokens.${user.id}`);
      vault.clearTokenCache();
      await secureStore.removeItem(`profile.${user.id}`);
      await writeJson(USER_IDS_KEY, without(await readUserIds(), user.id));
      if ((await vault.listAccountUsers(user)).length === 0) {
        await secureStore.removeItem(`verifier.${user.accountId}`);
      }
    },
  };
  return vault;
}
