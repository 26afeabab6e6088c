import {fork} from 'node:child_process';
import {once} from 'node:events';

/** Serves the preview from a child process, because Vite does not load in Jest's module system. */
export async function startPreviewProcess() {
  const child = fork(require.resolve('./previewProcess'), {
    execArgv: ['--import=tsx'],
    env: {...process.env, NODE_ENV: 'production'},
  });
  const exitPromise = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', exitCode =>
      reject(new Error(`The preview process exited with ${exitCode}`)),
    );
  });
  return {
    url,
    async stop() {
      child.disconnect();
      await exitPromise;
    },
  };
}
