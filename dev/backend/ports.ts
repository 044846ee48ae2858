import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import net from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Binds `port` and releases it. Port 0 finds a free one. Rejects when busy. */
export async function probePort(
  port = 0,
  host = LOOPBACK_HOST,
): Promise<number> {
  const server = net.createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
