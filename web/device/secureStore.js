// Values are sealed with a WebCrypto key that scripts can use but not export.
import { createStore, del, get, set, update } from 'idb-keyval';
import once from 'lodash/once';

const SEALING_KEY_NAME = 'sealing-key';
const IV_BYTES = 12;
const store = createStore('kithline-secure', 'values');

async function createSealingKey() {
  const newKey = await crypto.subtle.generateKey(
    { name: 'AES-GCM', length: 256 },
    false,
    ['encrypt', 'decrypt'],
  );
  await update(SEALING_KEY_NAME, storedKey => storedKey ?? newKey, store);
  return get(SEALING_KEY_NAME, store);
}

const getSealingKey = once(
  async () => (await get(SEALING_KEY_NAME, store)) ?? createSealingKey(),
);

export const secureStore = {
  async getItem(key) {
    const sealed = await get(key, store);
    if (!sealed) {
      return null;
    }
    const bytes = await crypto.subtle.decrypt(
      { name: 'AES-GCM', iv: sealed.iv },
      await getSealingKey(),
      sealed.ciphertext,
    );
    return new TextDecoder().decode(bytes);
  },

  async setItem(key, value) {
    const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
    const ciphertext = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      await getSealingKey(),
      new TextEncoder().encode(value),
    );
    await set(key, { iv, ciphertext }, store);
  },

  removeItem: key => del(key, store),
};
