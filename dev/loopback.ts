import {once} from 'node:events';
import type {Server as HttpServer} from 'node:http';
import type {AddressInfo, Server} from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';
// Node's default of 511 drops connections during a registration burst.
const CONNECTION_BACKLOG = 4096;

/** Resolves with `host:port`. Port 0 selects a free port. */
export async function listenOnLoopback(
  server: Server,
  port = 0,
): Promise<string> {
  server.listen({host: LOOPBACK_HOST, port, backlog: CONNECTION_BACKLOG});
  await once(server, 'listening');
  return `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}

export async function closeHttpServer(server: HttpServer): Promise<void> {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}
