/** The test clock minus the system's. `test/main.js` sets it for the whole run. */
export const CLOCK_OFFSET_MS = Number(process.env.TEST_CLOCK_OFFSET_MS ?? 0);

/**
 * Adds `offsetMs` to the current time that `Date` reports, and leaves timers
 * real. Playwright serializes it, so it must use nothing outside its body.
 */
export function shiftDate(offsetMs) {
  const getSystemTime = Date.now;
  const getShiftedTime = () => getSystemTime() + offsetMs;
  Date.now = getShiftedTime;
  globalThis.Date = new Proxy(Date, {
    construct: (SystemDate, args, newTarget) =>
      Reflect.construct(
        SystemDate,
        args.length > 0 ? args : [getShiftedTime()],
        newTarget,
      ),
  });
}

export const installTestClock = () => shiftDate(CLOCK_OFFSET_MS);
