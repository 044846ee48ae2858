import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

import type { Schemas } from '@app/api/types';
import type { Role } from '@data/model';
import { hasRole } from '@data/roles';

import type { Ledger } from './Ledger';

const REQUEST_TIMEOUT_MS = 60_000;

export interface DeviceRequest {
  userId: string;
  method: string;
  path: string;
  authorization: string;
  body: string | undefined;
}

export interface ServerResponse {
  status: number;
  body: string;
}

/** Uses `node:http`, because `fetch` costs several times the CPU time for each request. */
async function sendRequest(
  serverUrl: string,
  { method, path, authorization, body }: DeviceRequest,
): Promise<ServerResponse> {
  const request = http.request(serverUrl + path, {
    method,
    headers: { authorization, 'content-type': 'application/json' },
    timeout: REQUEST_TIMEOUT_MS,
  });
  request.on('timeout', () =>
    request.destroy(new Error(`${method} ${path} timed out`)),
  );
  request.end(body);
  const [response] = (await once(request, 'response')) as [
    http.IncomingMessage,
  ];
  return { status: response.statusCode ?? 0, body: await text(response) };
}

/** Sends the devices' requests to the real server, and checks each answer against the roles. */
export class ServerGateway {
  /** Requests that the network delivers later, perhaps for the second time. */
  readonly delayedRequests: DeviceRequest[] = [];
  private readonly roles = new Map<string, Role | null>();

  constructor(
    private readonly serverUrl: string,
    private readonly ledger: Ledger,
  ) {}

  getRole(userId: string, collectionId: string): Role | null {
    return this.roles.get(`${userId}@${collectionId}`) ?? null;
  }

  setRole(userId: string, collectionId: string, role: Role | null): void {
    this.roles.set(`${userId}@${collectionId}`, role);
  }

  async sendRequest(request: DeviceRequest): Promise<ServerResponse> {
    const { userId, method, path } = request;
    const { status, body } = await sendRequest(this.serverUrl, request);

    const pulledId = /^\/collections\/(.+)\/changes/.exec(path)?.[1];
    const isRefusalExpected =
      pulledId !== undefined && this.getRole(userId, pulledId) === null;
    assert.ok(
      isRefusalExpected ? status === 404 : status < 300,
      `${method} ${path} returned ${status}: ${body.slice(0, 200)}`,
    );
    if (path === '/sync') {
      this.recordResults(userId, JSON.parse(body) as Schemas['PushResponse']);
    } else if (method === 'POST') {
      const { id } = JSON.parse(body) as Schemas['Collection'];
      this.setRole(userId, id, 'OWNER');
      this.ledger.recordCreatedCollection(id);
    }
    return { status, body };
  }

  private recordResults(
    userId: string,
    { results }: Schemas['PushResponse'],
  ): void {
    for (const result of results) {
      const isFirstResult = this.ledger.recordResult(result);
      const entry = this.ledger.entries.get(result.id);
      if (entry && isFirstResult && result.status === 'applied') {
        const isDesign = ['collection', 'field'].includes(
          entry.draft.entityType,
        );
        const role = this.getRole(userId, entry.collectionId);
        assert.ok(
          hasRole(role, isDesign ? 'ADMIN' : 'WRITE'),
          `Edit ${result.id} was applied for the role ${role}`,
        );
      }
    }
  }
}
