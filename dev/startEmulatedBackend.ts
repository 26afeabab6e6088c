import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {context} from 'esbuild';
import {
  getBundleOptions,
  writeBundleManifest,
} from '../scripts/functionsBundle';
import type {AddCleanup} from '../scripts/runScript';
import {startEmulators} from './emulators';
import {startFileServer} from './fakes/fileStore';
import {startSmtpInbox} from './fakes/smtpInbox';
import {LOOPBACK_HOST} from './loopback';
import {buildBackendSettings, type Ports} from './ports';

/** Starts the fakes and all three emulators. With `watch`, an edit reloads the functions. */
export async function startEmulatedBackend(
  {ports, watch}: {ports: Ports; watch: boolean},
  addCleanup: AddCleanup,
) {
  const inbox = await startSmtpInbox(ports.smtp);
  addCleanup(inbox.stop);
  const fileServer = await startFileServer({port: ports.files});
  addCleanup(fileServer.stop);

  async function buildFunctions(outputDirectory: string) {
    const {publicBaseUrl} = buildBackendSettings(LOOPBACK_HOST, ports);
    await writeBundleManifest(outputDirectory);
    await writeFile(
      path.join(outputDirectory, '.env'),
      [
        `DEV_FILE_SERVER_URL=${fileServer.url}`,
        `DEV_PUBLIC_BASE_URL=${publicBaseUrl}`,
        `DEV_SMTP_URL=${inbox.url}`,
      ].join('\n'),
    );
    const bundler = await context(
      getBundleOptions('dev/functions.ts', outputDirectory),
    );
    addCleanup(() => bundler.dispose());
    await bundler.rebuild();
    if (watch) {
      await bundler.watch();
    }
  }

  const emulators = await startEmulators({ports, buildFunctions});
  addCleanup(emulators.stop);
  return {...emulators, inbox};
}
