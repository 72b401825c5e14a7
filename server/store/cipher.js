import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_ID_BYTES = 4;
const IV_BYTES = 12;
const TAG_BYTES = 16;
const HEADER_BYTES = KEY_ID_BYTES + IV_BYTES;

/** Derives the key for one `purpose` from DATA_KEY. */
export const deriveKey = (dataKey, purpose, length = 32) =>
  Buffer.from(hkdfSync('sha256', dataKey, '', `kithline:${purpose}`, length));

/**
 * AES-256-GCM. A ciphertext is key id, IV, data and tag. `associatedData` names
 * where it is stored, so that it can't be moved to another row or file.
 */
export function createCipher(dataKey) {
  const key = createSecretKey(deriveKey(dataKey, 'data'));
  const keyId = deriveKey(dataKey, 'key-id', KEY_ID_BYTES);
  const hasKeyFor = ciphertext =>
    keyId.equals(ciphertext.subarray(0, KEY_ID_BYTES));

  return {
    keyId: keyId.toString('hex'),
    hasKeyFor,

    encrypt(plaintext, associatedData) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(ALGORITHM, key, iv);
      cipher.setAAD(Buffer.from(associatedData));
      const chunks = [cipher.update(plaintext), cipher.final()];
      return Buffer.concat([keyId, iv, ...chunks, cipher.getAuthTag()]);
    },

    decrypt(ciphertext, associatedData) {
      if (!hasKeyFor(ciphertext)) {
        throw new Error(`${associatedData} is encrypted with another DATA_KEY`);
      }
      const iv = ciphertext.subarray(KEY_ID_BYTES, HEADER_BYTES);
      const decipher = createDecipheriv(ALGORITHM, key, iv);
      decipher.setAAD(Buffer.from(associatedData));
      decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
      const data = ciphertext.subarray(HEADER_BYTES, -TAG_BYTES);
      return Buffer.concat([decipher.update(data), decipher.final()]);
    },
  };
}
