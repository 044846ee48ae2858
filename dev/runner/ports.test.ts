import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import net from 'node:net';

import { checkPortIsFree, getPort } from './ports';

function setServerPort(value: string) {
  jest.replaceProperty(process, 'env', { STOWBOOK_SERVER_PORT: value });
}

afterEach(() => jest.restoreAllMocks());

test('a busy port names the variable to set', async () => {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  setServerPort(`${(listener.address() as AddressInfo).port}`);

  await expect(
    checkPortIsFree('server').finally(() => listener.close()),
  ).rejects.toThrow('Set STOWBOOK_SERVER_PORT');
});

test('a port that is not a number names the variable', () => {
  setServerPort('eighty');

  expect(() => getPort('server')).toThrow('STOWBOOK_SERVER_PORT');
});
