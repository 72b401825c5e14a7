import { LRUCache } from 'lru-cache';
import {
  isAccessCurrent,
  readAccess,
  readAccessVersions,
} from '../features/auth/loadActor.js';
import { createTransactionBatcher } from '../store/createTransactionBatcher.js';

const MAX_REMEMBERED_SESSIONS = 5000;

/**
 * Returns functions that run `work(context, caller)` in a transaction for the
 * session in `claims`. Both check the caller's access afresh every time.
 */
export function createCallerTransactions(transact) {
  const lastAccessBySession = new LRUCache({ max: MAX_REMEMBERED_SESSIONS });
  const readVersions = createTransactionBatcher(transact, readAccessVersions);

  const transactAsCaller = ({ orgId, sessionId }, work) =>
    transact(orgId, async context => {
      const access = await readAccess(context, sessionId);
      lastAccessBySession.set(sessionId, access);
      return work(context, access.caller);
    });

  /**
   * Saves a read its first round trips: it starts with the session's last known
   * access, while one query checks that of all concurrent reads. If the access
   * has changed, the result is discarded and `work` runs again.
   */
  async function readAsCaller(claims, work) {
    const { orgId, sessionId } = claims;
    const lastAccess = lastAccessBySession.get(sessionId);
    if (!lastAccess?.version) {
      return transactAsCaller(claims, work);
    }
    const versions = readVersions(orgId, sessionId);
    const result = transact(
      orgId,
      context => work(context, lastAccess.caller),
      { isReadOnly: true },
    );
    await Promise.allSettled([versions, result]);
    if (isAccessCurrent(lastAccess, await versions)) {
      return result;
    }
    lastAccessBySession.delete(sessionId);
    return transactAsCaller(claims, work);
  }

  return { transactAsCaller, readAsCaller };
}
