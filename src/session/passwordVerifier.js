// A salted scrypt hash in the secure store lets the device check a password
// with no connection.
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { limits } from '../../rules/limits.js';

// Hermes has no JIT compiler, which bounds the cost that an unlock can bear.
const SCRYPT_OPTIONS = { N: 2 ** 13, r: 8, p: 1, asyncTick: 100 };
const SALT_BYTES = 16;

const hashPassword = async (password, salt) =>
  bytesToHex(
    await scryptAsync(password.normalize('NFKC'), salt, SCRYPT_OPTIONS),
  );

export async function saveVerifier(vault, user, password) {
  const salt = bytesToHex(randomBytes(SALT_BYTES));
  const hash = await hashPassword(password, salt);
  await vault.writeVerifier(user, { salt, hash, failureCount: 0 });
}

/**
 * Returns `correct`, `wrong`, or `unavailable` once the wrong tries are used up.
 * The count has no time window, because the device's clock can be changed.
 */
export async function checkPasswordLocally(vault, user, password) {
  const verifier = await vault.readVerifier(user);
  if (!verifier || verifier.failureCount >= limits.signInFailures) {
    return 'unavailable';
  }
  // Counted first, so that killing the app mid-check gives no free guess.
  const failureCount = verifier.failureCount + 1;
  await vault.writeVerifier(user, { ...verifier, failureCount });
  if ((await hashPassword(password, verifier.salt)) !== verifier.hash) {
    return 'wrong';
  }
  await vault.writeVerifier(user, { ...verifier, failureCount: 0 });
  return 'correct';
}
