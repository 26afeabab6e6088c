import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, createServer, mergeConfig, preview} from 'vite';
import type {InlineConfig, Plugin, PreviewServer, ViteDevServer} from 'vite';
import type {BackendSettings} from '../backendSettings';
import {createViteConfig} from './createViteConfig';

interface PreviewOptions {
  /**
   * `development` reloads on each edit. `test` serves one bundle, which loads
   * faster and ignores edits.
   */
  mode: 'development' | 'test';
  /** Defaults to a free port. */
  port?: number;
  /** Served as /settings.json; a browser test may answer that request itself. */
  backendSettings?: BackendSettings;
}

export interface Preview {
  /** The app's own page is `${url}/app.html`; the root frames it as a phone. */
  url: string;
  stop(): Promise<void>;
}

function createSettingsPlugin(backendSettings?: BackendSettings): Plugin {
  function serveSettings({middlewares}: ViteDevServer | PreviewServer) {
    middlewares.use('/settings.json', (_request, response) => {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(backendSettings));
    });
  }
  return {
    name: 'backend-settings',
    configureServer: serveSettings,
    configurePreviewServer: serveSettings,
  };
}

function getServerUrl({resolvedUrls}: ViteDevServer | PreviewServer): string {
  return new URL(resolvedUrls?.local[0] ?? '').origin;
}

async function serveSource(config: InlineConfig): Promise<Preview> {
  const server = await (await createServer(config)).listen();
  return {url: getServerUrl(server), stop: () => server.close()};
}

async function serveBundle(config: InlineConfig): Promise<Preview> {
  const outDir = await mkdtemp(path.join(tmpdir(), 'foyer-preview-'));
  const bundleConfig = mergeConfig(config, {build: {outDir}});
  await build(bundleConfig);
  const server = await preview(bundleConfig);
  return {
    url: getServerUrl(server),
    async stop() {
      await server.close();
      await rm(outDir, {recursive: true});
    },
  };
}

/** Serves the app on loopback. The working directory must be the project's. */
export function startPreview(options: PreviewOptions): Promise<Preview> {
  const address = {
    host: '127.0.0.1',
    port: options.port ?? 0,
    strictPort: true,
  };
  const config = mergeConfig(createViteConfig(process.cwd()), {
    plugins: [createSettingsPlugin(options.backendSettings)],
    server: address,
    preview: address,
  });
  return options.mode === 'test' ? serveBundle(config) : serveSource(config);
}
