const ACTIVE_USER_KEY = 'active-user';

/**
 * Keeps each signed-in user's tokens and profile in the secure store, under
 * separate keys, so that saving one can't overwrite a newer copy of the other.
 */
export function createSessionVault(secureStore) {
  const readJson = async key => JSON.parse(await secureStore.getItem(key));
  const writeJson = (key, value) =>
    secureStore.setItem(key, JSON.stringify(value));

  const vault = {
    readActiveUserId: () => secureStore.getItem(ACTIVE_USER_KEY),
    writeActiveUserId: userId => secureStore.setItem(ACTIVE_USER_KEY, userId),
    readTokens: userId => readJson(`tokens.${userId}`),
    writeTokens: (userId, tokens) => writeJson(`tokens.${userId}`, tokens),
    readProfile: userId => readJson(`profile.${userId}`),
    writeProfile: profile => writeJson(`profile.${profile.user.id}`, profile),

    /** Stores a sign-in reply as the active session, and returns its profile. */
    async saveSession({
      accessToken,
      refreshToken,
      user,
      organization,
      organizations,
    }) {
      const profile = { user, organization, organizations };
      await vault.writeTokens(user.id, { accessToken, refreshToken });
      await vault.writeProfile(profile);
      await vault.writeActiveUserId(user.id);
      return profile;
    },

    async removeSession(userId) {
      await secureStore.removeItem(`tokens.${userId}`);
      await secureStore.removeItem(`profile.${userId}`);
    },
  };
  return vault;
}
