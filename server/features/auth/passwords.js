import { randomUUID } from 'node:crypto';
import { Algorithm, hash, verify } from '@node-rs/argon2';
import once from 'lodash/once.js';
import { fixedSettings } from '../../settings.js';

// Keyboards differ in how they compose accented letters.
const normalizePassword = password => password.normalize('NFKC');

export const hashPassword = (password, { passwordHashCost } = fixedSettings) =>
  hash(normalizePassword(password), {
    algorithm: Algorithm.Argon2id,
    ...passwordHashCost,
  });

const getDummyHash = once(() => hashPassword(randomUUID()));

/** Takes as long for a null `account`, so that timing reveals no address. */
export async function verifyPassword(account, password) {
  const passwordHash = account?.passwordHash ?? (await getDummyHash());
  return verify(passwordHash, normalizePassword(password));
}
