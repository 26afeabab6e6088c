import {once} from 'node:events';
import {createServer} from 'node:net';
import {listenOnLoopback} from './loopback';
import {DEV_PORTS, type Ports} from './ports';

/** Binds every port at once, so that free ports are distinct, then releases them. */
async function probePorts(
  getPort: (devPort: number) => number,
): Promise<Ports> {
  const probes = Object.entries(DEV_PORTS).map(([name, devPort]) => ({
    name,
    port: getPort(devPort),
    server: createServer(),
  }));
  const entries: [string, number][] = [];
  try {
    for (const {name, port, server} of probes) {
      const address = await listenOnLoopback(server, port).catch(() => {
        throw new Error(
          `Port ${port} (${name}) is in use. Stop the process that holds it.`,
        );
      });
      entries.push([name, Number(address.split(':')[1])]);
    }
  } finally {
    await Promise.all(probes.map(({server}) => once(server.close(), 'close')));
  }
  return Object.fromEntries(entries) as Ports;
}

export const selectDevPorts = () => probePorts(devPort => devPort);
export const selectFreePorts = () => probePorts(() => 0);
