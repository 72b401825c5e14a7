import { LRUCache } from 'lru-cache';
import { isAccessCurrent, readAccess } from '../features/auth/loadActor.js';

const MAX_REMEMBERED_SESSIONS = 5000;

class StaleAccessError extends Error {}

/**
 * Returns functions that run `work(context, caller)` in a transaction for the
 * session in `claims`. Both check the caller's access afresh every time.
 */
export function createCallerTransactions(transact) {
  const lastAccessBySession = new LRUCache({ max: MAX_REMEMBERED_SESSIONS });

  const transactAsCaller = ({ orgId, sessionId }, work) =>
    transact(orgId, async context => {
      const access = await readAccess(context, sessionId);
      lastAccessBySession.set(sessionId, access);
      return work(context, access.caller);
    });

  const transactWithAccess = (orgId, access, work) =>
    transact(orgId, async context => {
      const isCurrent = isAccessCurrent(context, access);
      const result = work(context, access.caller);
      await Promise.allSettled([isCurrent, result]);
      if (!(await isCurrent)) {
        throw new StaleAccessError();
      }
      return result;
    });

  /**
   * Saves a read its first round trips: it starts with the session's last known
   * access while that is being checked. If the access has changed, the result
   * is discarded and `work`, which must be async, runs again.
   */
  async function readAsCaller(claims, work) {
    const lastAccess = lastAccessBySession.get(claims.sessionId);
    if (!lastAccess?.version) {
      return transactAsCaller(claims, work);
    }
    try {
      return await transactWithAccess(claims.orgId, lastAccess, work);
    } catch (error) {
      if (!(error instanceof StaleAccessError)) {
        throw error;
      }
      lastAccessBySession.delete(claims.sessionId);
      return transactAsCaller(claims, work);
    }
  }

  return { transactAsCaller, readAsCaller };
}
