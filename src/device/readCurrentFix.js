const FIX_TIMEOUT_MS = 5000;

/** Resolves to a current fix from `location`, or to null after `timeoutMs`. */
export async function readCurrentFix(location, timeoutMs = FIX_TIMEOUT_MS) {
  let timer;
  let stopWatching;
  const fix = await new Promise(resolve => {
    timer = setTimeout(() => resolve(null), timeoutMs);
    stopWatching = location.watchPosition(resolve);
  });
  clearTimeout(timer);
  stopWatching();
  return fix;
}
