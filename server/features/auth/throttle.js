import { limits } from '../../../rules/limits.js';
import { addMinutes } from '../../../rules/time.js';
import { HttpError } from '../../http/errors.js';
import { hashText } from './linkTokens.js';

async function countAttempt({ store, now }, email) {
  const emailHash = hashText(email);
  const windowStart = addMinutes(now, -limits.signInWindowMinutes);
  await store.acquireLock(`sign-in:${emailHash}`);
  await store.signInAttempts.removeWhere({ createdAt: { lt: windowStart } });
  const failureCount = await store.signInAttempts.count({ emailHash });
  if (failureCount >= limits.signInFailures) {
    throw new HttpError(429, 'too_many_attempts', {
      params: {
        limit: limits.signInFailures,
        minutes: limits.signInWindowMinutes,
      },
    });
  }
  return store.signInAttempts.insert({ emailHash });
}

/**
 * Runs `checkSecret` under the limit on wrong passwords and codes for `email`.
 * The attempt is committed first and removed on success, so that parallel
 * guesses can't pass the limit. `checkSecret` must throw on a wrong secret.
 */
export async function throttleAttempt(runtime, email, checkSecret) {
  const attempt = await runtime.transact(null, context =>
    countAttempt(context, email),
  );
  const result = await checkSecret();
  await runtime.transact(null, ({ store }) =>
    store.signInAttempts.removeWhere({ id: attempt.id }),
  );
  return result;
}
