import {spawn, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {ROOT_DIRECTORY} from './directories';

/** Runs `command` with inherited output and rejects unless it exits with 0. */
export async function runCommand(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  const killChild = () => child.kill();
  process.once('exit', killChild);
  const [exitCode, signal] = await once(child, 'exit');
  process.off('exit', killChild);
  if (exitCode !== 0) {
    throw new Error(`${command} exited with ${exitCode ?? signal}`);
  }
}
