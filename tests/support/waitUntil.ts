import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Resolves with the first truthy result of `getValue`. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = 30_000,
): Promise<NonNullable<Value>> {
  const deadline = process.uptime() + timeoutMs / 1000;
  while (process.uptime() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy result within ${timeoutMs} ms from ${getValue}`);
}
