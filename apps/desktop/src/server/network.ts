import { once } from 'node:events';
import type { Server } from 'node:net';
import { networkInterfaces } from 'node:os';
import { attemptAsync, type Result } from '@group-music/protocol';

export const LOOPBACK = '127.0.0.1';

/** Containers, virtual machines and VPNs, which friends in the room cannot reach. */
const VIRTUAL_INTERFACE =
  /^(?:docker|br-|veth|virbr|vmnet|vbox|u?tun|tap|wg|tailscale|zt)/i;

/** This computer's IPv4 addresses on its networks, the likeliest first. */
export function lanHosts(interfaces = networkInterfaces()): string[] {
  return Object.entries(interfaces)
    .flatMap(([name, addresses = []]) =>
      addresses
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address }) => ({
          address,
          rank: VIRTUAL_INTERFACE.test(name)
            ? 2
            : Number(address.startsWith('169.254.')),
        })),
    )
    .sort((a, b) => a.rank - b.rank)
    .map(({ address }) => address);
}

/** Gives the port that the server got. */
export function bind(
  server: Server,
  port: number,
  lan: boolean,
): Promise<Result<number>> {
  return attemptAsync(async () => {
    await once(server.listen(port, lan ? '0.0.0.0' : LOOPBACK), 'listening');
    const address = server.address();
    return typeof address === 'object' && address ? address.port : port;
  });
}
