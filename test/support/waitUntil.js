import { setTimeout as sleep } from 'node:timers/promises';

const FIRST_INTERVAL_MS = 5;
const MAX_INTERVAL_MS = 200;
const BACKOFF_FACTOR = 1.3;

/** Polls `readValue` until it returns something truthy, and returns that. */
export async function waitUntil(readValue, timeoutMs = 30000) {
  const deadline = performance.now() + timeoutMs;
  let intervalMs = FIRST_INTERVAL_MS;
  while (performance.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await sleep(intervalMs);
    intervalMs = Math.min(intervalMs * BACKOFF_FACTOR, MAX_INTERVAL_MS);
  }
  throw new Error(`Condition was false after ${timeoutMs} ms: ${readValue}`);
}
