import { limits } from '../../../rules/limits.js';
import { addMinutes } from '../../../rules/time.js';
import { HttpError } from '../../http/errors.js';
import { hashText } from './linkTokens.js';

/** Counts an attempt under `key`. Returns null if the window holds `maxCount`. */
export async function countAttempt({ orgStore, now }, key, maxCount) {
  const emailHash = hashText(key);
  const windowStart = addMinutes(now, -limits.signInWindowMinutes);
  await orgStore.acquireLock(`sign-in:${emailHash}`);
  await orgStore.signInAttempts.removeWhere({ createdAt: { lt: windowStart } });
  const attemptCount = await orgStore.signInAttempts.count({ emailHash });
  return attemptCount < maxCount
    ? orgStore.signInAttempts.insert({ emailHash })
    : null;
}

export const clearAttempts = ({ orgStore }, email) =>
  orgStore.signInAttempts.removeWhere({ emailHash: hashText(email) });

/**
 * Runs `checkSecret` under the limit on wrong passwords and codes for `email`.
 * The attempt is committed first and removed on success, so that parallel
 * guesses can't pass the limit. `checkSecret` must throw on a wrong secret.
 */
export async function throttleAttempt(runtime, email, checkSecret) {
  const attempt = await runtime.transact(null, context =>
    countAttempt(context, email, limits.signInFailures),
  );
  if (!attempt) {
    throw new HttpError(429, 'too_many_attempts', {
      params: {
        limit: limits.signInFailures,
        minutes: limits.signInWindowMinutes,
      },
    });
  }
  const result = await checkSecret();
  await runtime.transact(null, ({ store }) =>
    store.signInAttempts.removeWhere({ id: attempt.id }),
  );
  return result;
}
