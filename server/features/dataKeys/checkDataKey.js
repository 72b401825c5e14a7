import { StartupError } from '../../settings.js';

/** Returns the ids of the keys in use. A new database adopts `initialKeyId`. */
export async function lockKeyIds(store, initialKeyId) {
  await store.acquireLock('data-keys');
  const keys = await store.dataKeys.findAll();
  if (keys.length === 0) {
    keys.push(await store.dataKeys.insert({ keyId: initialKeyId }));
  }
  return keys.map(key => key.keyId);
}

export async function checkDataKey({ store, runtime: { cipher } }) {
  const keyIds = await lockKeyIds(store, cipher.keyId);
  if (keyIds.length > 1) {
    throw new StartupError(
      'DATA_KEY: a rotation is unfinished. Run `npm run key:rotate` again.',
    );
  }
  if (keyIds[0] !== cipher.keyId) {
    throw new StartupError(
      "DATA_KEY: this isn't the key that the database is encrypted with.",
    );
  }
}
