import * as Keychain from 'react-native-keychain';

const toOptions = key => ({ service: `app.kithline.${key}` });

export const secureStore = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword(toOptions(key));
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    await Keychain.setGenericPassword(key, value, {
      ...toOptions(key),
      // Pings are saved and sent while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword(toOptions(key));
  },
};
