import {constants} from 'node:os';

type Cleanup = () => unknown;
export type AddCleanup = (cleanup: Cleanup) => void;

/**
 * Runs `main`, then the cleanups that it registered, last first, also after a
 * failure or a signal. A failure is printed as one line.
 */
export function runScript(
  main: (addCleanup: AddCleanup) => Promise<void>,
): void {
  const cleanups: Cleanup[] = [];
  let isExiting = false;

  async function exitProcess(exitCode: number) {
    if (isExiting) {
      return;
    }
    isExiting = true;
    for (const cleanup of cleanups.toReversed()) {
      await Promise.resolve().then(cleanup).catch(console.error);
    }
    process.exit(exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exitProcess(128 + constants.signals[signal]));
  }
  main(cleanup => cleanups.push(cleanup)).then(
    () => exitProcess(0),
    (error: Error) => {
      if (!isExiting) {
        console.error(error.message);
      }
      return exitProcess(1);
    },
  );
}
