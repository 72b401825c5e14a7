/** A running clock that can be moved away from the system's. */
export function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs).toISOString(),
    setTime(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
    reset() {
      offsetMs = 0;
    },
  };
}
