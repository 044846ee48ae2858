/**
 * An in-memory server for tests that need no PostgreSQL. It has the core routes
 * only, and no WebSocket, paging, limits or public viewers.
 */
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '@dev/backend/ports';

import { accountRoutes } from './accountRoutes';
import { photoRoutes } from './photoRoutes';
import { routeRequest } from './routing';
import { sharingRoutes } from './sharingRoutes';
import { createFakeState, type FakeState } from './state';
import { syncRoutes } from './syncRoutes';

export interface FakeServer {
  url: string;
  state: FakeState;
  /** Sends no mail: a code is read from the state. */
  mail: { waitForCode(email: string): Promise<string> };
  stop(): Promise<void>;
}

const ROUTES = {
  ...accountRoutes,
  ...syncRoutes,
  ...sharingRoutes,
  ...photoRoutes,
};

async function handleRequest(
  state: FakeState,
  incoming: http.IncomingMessage,
  outgoing: http.ServerResponse,
): Promise<void> {
  const body = await buffer(incoming);
  const request = new Request(`http://${LOOPBACK_HOST}${incoming.url}`, {
    method: incoming.method,
    headers: incoming.headers as Record<string, string>,
    body: body.length > 0 ? new Uint8Array(body) : undefined,
  });
  const response = await routeRequest(ROUTES, state, request);
  outgoing.writeHead(response.status, Object.fromEntries(response.headers));
  outgoing.end(Buffer.from(await response.arrayBuffer()));
}

export async function startFakeServer(): Promise<FakeServer> {
  const state = createFakeState(
    await fs.mkdtemp(path.join(os.tmpdir(), 'stowbook-media-')),
  );
  const server = http.createServer(
    (incoming, outgoing) => void handleRequest(state, incoming, outgoing),
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    state,
    mail: { waitForCode: async email => state.codesByEmail.get(email) ?? '' },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
      await fs.rm(state.mediaDirectory, { recursive: true });
    },
  };
}
