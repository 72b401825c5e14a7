import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 15;

/** Polls `readValue` until it returns something truthy, and returns that. */
export async function waitUntil(readValue, timeoutMs = 30000) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition was false after ${timeoutMs} ms: ${readValue}`);
}
