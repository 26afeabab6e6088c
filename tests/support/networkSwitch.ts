import {once} from 'node:events';
import {connect, createServer, type Socket} from 'node:net';
import {listenOnLoopback} from '../../dev/loopback';
import type {BackendSettings} from '../../dev/backendSettings';

/** `unresponsive` accepts connections and never answers. */
export type NetworkState = 'online' | 'offline' | 'unresponsive';

/** TCP proxies between one phone and the backend. The phone uses the returned `settings`. */
export async function startNetworkSwitch(backendSettings: BackendSettings) {
  const sockets = new Set<Socket>();
  const servers: ReturnType<typeof createServer>[] = [];
  let state: NetworkState = 'online';

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    return socket
      .setNoDelay()
      .on('error', () => socket.destroy())
      .on('close', () => sockets.delete(socket));
  }

  function startProxy(targetAddress: string): Promise<string> {
    const [host, port] = targetAddress.split(':');
    const server = createServer(client => {
      trackSocket(client);
      if (state === 'offline') {
        client.resetAndDestroy();
      } else if (state === 'online') {
        const upstream = trackSocket(connect(Number(port), host));
        client.pipe(upstream).pipe(client);
        client.on('close', () => upstream.destroy());
        upstream.on('error', () => client.destroy());
      }
    });
    servers.push(server);
    return listenOnLoopback(server);
  }

  const dropConnections = () => sockets.forEach(socket => socket.destroy());

  const functionsUrl = new URL(backendSettings.functionsUrl);
  const settings: BackendSettings = {
    ...backendSettings,
    authEmulatorHost: await startProxy(backendSettings.authEmulatorHost),
    firestoreEmulatorHost: await startProxy(
      backendSettings.firestoreEmulatorHost,
    ),
    functionsUrl: backendSettings.functionsUrl.replace(
      functionsUrl.host,
      await startProxy(functionsUrl.host),
    ),
  };

  return {
    settings,
    dropConnections,
    setState(nextState: NetworkState) {
      state = nextState;
      if (state === 'unresponsive') {
        sockets.forEach(socket => socket.unpipe());
      } else {
        dropConnections();
      }
    },
    async stop() {
      dropConnections();
      await Promise.all(servers.map(server => once(server.close(), 'close')));
    },
  };
}
