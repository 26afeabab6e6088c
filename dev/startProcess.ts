import {spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {open, readFile} from 'node:fs/promises';
import {setTimeout as delay} from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 200;

type ProcessOptions = Pick<SpawnOptions, 'cwd' | 'env'> & {
  logPath: string;
  /** The process is ready when its log matches. */
  readyPattern: RegExp;
};

/** Starts a server process and resolves, once it is ready, with a function that stops it. */
export async function startProcess(
  command: string,
  args: string[],
  {logPath, readyPattern, ...options}: ProcessOptions,
): Promise<() => Promise<void>> {
  const log = await open(logPath, 'w');
  // In its own process group it gets one SIGINT, from here. A second one, from
  // the terminal, would make the Firebase CLI skip its clean shutdown.
  const child = spawn(command, args, {
    ...options,
    detached: true,
    stdio: ['ignore', log.fd, log.fd],
  });
  await Promise.all([once(child, 'spawn'), log.close()]);

  const interruptChild = () => child.kill('SIGINT');
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;
  process.once('exit', interruptChild);

  async function stopChild() {
    process.off('exit', interruptChild);
    if (!hasExited()) {
      interruptChild();
      await once(child, 'exit');
    }
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!readyPattern.test(await readFile(logPath, 'utf8'))) {
    if (hasExited() || Date.now() > deadline) {
      await stopChild();
      throw new Error(`${command} did not start. See ${logPath}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return stopChild;
}
