import noop from 'lodash/noop.js';
import PQueue from 'p-queue';
import { MINUTE_MS } from '../../rules/time.js';
import { sessionLocked, sessionUnlocked } from '../store/sessionSlice.js';

// The app starts locked unless this key holds a recent time, so a failed write
// errs toward locking.
const ACTIVITY_KEY = 'last-activity';
const SAVE_INTERVAL_MS = 5000;

export const BIOMETRIC_LOCK_PREFERENCE = 'biometricLock';

/** Tracks the time of the user's last input, and locks the session after it. */
export function createIdleLock({ device: { storage }, store }) {
  const writes = new PQueue({ concurrency: 1 });
  let activityTime = 0;
  let savedActivityTime = 0;

  const getSession = () => store.getState().session;
  const isUnlocked = () => getSession().profile && !getSession().isLocked;
  // A clock that was set back must not extend the session.
  const getElapsedMs = time => Math.abs(Date.now() - time);
  const isIdle = ({ organization }) =>
    getElapsedMs(activityTime) >= organization.idleLockMinutes * MINUTE_MS;

  async function saveActivity() {
    savedActivityTime = activityTime;
    await writes
      .add(() => storage.setItem(ACTIVITY_KEY, String(activityTime)))
      .catch(noop);
  }

  function resetIdleTime() {
    activityTime = Date.now();
    return saveActivity();
  }

  function engageLock() {
    store.dispatch(sessionLocked());
    return writes.add(() => storage.removeItem(ACTIVITY_KEY));
  }

  function lockIfIdle() {
    if (isUnlocked() && isIdle(getSession().profile)) {
      engageLock().catch(noop);
    }
  }

  return {
    lock: engageLock,
    lockIfIdle,
    resetIdleTime,

    /** Reads the saved activity, and returns whether `profile` has been idle since. */
    async restore(profile) {
      activityTime = Number(await storage.getItem(ACTIVITY_KEY));
      return isIdle(profile);
    },

    recordActivity() {
      // Timers don't run while a device sleeps.
      lockIfIdle();
      if (isUnlocked()) {
        activityTime = Date.now();
        if (getElapsedMs(savedActivityTime) >= SAVE_INTERVAL_MS) {
          saveActivity();
        }
      }
    },

    async unlock() {
      await resetIdleTime();
      store.dispatch(sessionUnlocked());
    },
  };
}
