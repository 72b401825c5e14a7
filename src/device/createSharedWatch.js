const MAX_FIX_AGE_MS = 10 * 1000;
const STALL_TIMEOUT_MS = 90 * 1000;

const isCurrentFix = fix =>
  fix !== null && Math.abs(Date.now() - Date.parse(fix.at)) <= MAX_FIX_AGE_MS;

/**
 * Shares one platform watch among subscribers. `startWatch(onFix)` starts it,
 * and returns a function that stops it.
 *
 * A running watch may stay silent while the device is stationary, but a new one
 * reports a fix. So the watch restarts when a subscriber finds no current fix,
 * and after `STALL_TIMEOUT_MS` without one.
 */
export function createSharedWatch(startWatch) {
  const subscribers = new Set();
  let latestFix = null;
  let stopWatch = null;
  let stallTimer;

  function resetStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(restartWatch, STALL_TIMEOUT_MS);
  }

  function publishFix(fix) {
    // A watch may still report while it stops.
    if (subscribers.size === 0) {
      return;
    }
    latestFix = fix;
    resetStallTimer();
    subscribers.forEach(onFix => onFix(fix));
  }

  /** With no subscribers, it only stops the watch. */
  function restartWatch() {
    clearTimeout(stallTimer);
    stopWatch?.();
    stopWatch = null;
    latestFix = null;
    if (subscribers.size > 0) {
      stopWatch = startWatch(publishFix);
      resetStallTimer();
    }
  }

  function subscribe(onFix) {
    subscribers.add(onFix);
    if (isCurrentFix(latestFix)) {
      onFix(latestFix);
    } else {
      restartWatch();
    }
    return () => {
      subscribers.delete(onFix);
      if (subscribers.size === 0) {
        restartWatch();
      }
    };
  }

  return { subscribe, restartWatch };
}
