import {setTimeout as delay} from 'node:timers/promises';

/** Emulates a trigger's `retry: true`, which the emulator ignores. */
export async function redeliverUntilSuccess(
  runTrigger: () => unknown,
  {intervalMs, signal}: {intervalMs: number; signal: AbortSignal},
): Promise<void> {
  while (!signal.aborted) {
    try {
      await runTrigger();
      return;
    } catch (error) {
      console.debug('Redelivering a failed trigger', error);
      await delay(intervalMs);
    }
  }
}
