import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { AxiosError } from 'axios';

import type { SocketHandlers, Transport } from '@app/services/types';

import type { FakeNetwork } from './network';

export interface RecordedRequest {
  /** Upper case, such as `GET`. */
  method: string;
  path: string;
  query: Record<string, unknown>;
  /** Parsed when it is JSON. */
  body: unknown;
}

export interface StubResponse {
  /** 200 by default. */
  status?: number;
  body?: unknown;
}

export type StubHandler = (
  request: RecordedRequest,
) => StubResponse | Promise<StubResponse>;

export interface FakeSocket {
  url: string;
  /** Call these to act as the server. */
  handlers: SocketHandlers;
  sentMessages: string[];
  isClosed: boolean;
}

export interface FakeTransport extends Transport {
  httpAdapter: AxiosAdapter;
  requests: RecordedRequest[];
  sockets: FakeSocket[];
  /** `route` is a method and an exact path, such as `GET /invites`. */
  stubRoute(route: string, response: StubResponse | StubHandler): void;
}

const SERVER_URL = 'https://stowbook.test';

export function createNetworkError(
  config: InternalAxiosRequestConfig,
): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
}

function toRecordedRequest(
  config: InternalAxiosRequestConfig,
): RecordedRequest {
  const url = new URL(config.url ?? '', SERVER_URL);
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    query: { ...Object.fromEntries(url.searchParams), ...config.params },
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** Answers from stubs. A route without a stub is unreachable. */
export function createFakeTransport(network: FakeNetwork): FakeTransport {
  const stubs = new Map<string, StubResponse | StubHandler>();
  const requests: RecordedRequest[] = [];
  const sockets: FakeSocket[] = [];

  const httpAdapter: AxiosAdapter = async config => {
    const request = toRecordedRequest(config);
    requests.push(request);
    const stub = stubs.get(`${request.method} ${request.path}`);
    if (!stub || !network.isOnline()) {
      throw createNetworkError(config);
    }
    const { status = 200, body } =
      typeof stub === 'function' ? await stub(request) : stub;
    const response = {
      status,
      statusText: '',
      headers: { 'content-type': 'application/json' },
      data: body ?? '',
      config,
    };
    if (config.validateStatus && !config.validateStatus(status)) {
      const message = `Request failed with status code ${status}`;
      const code = AxiosError.ERR_BAD_RESPONSE;
      throw new AxiosError(message, code, config, {}, response);
    }
    return response;
  };

  return {
    serverUrl: SERVER_URL,
    httpAdapter,
    requests,
    sockets,
    stubRoute(route, response) {
      stubs.set(route, response);
    },
    openSocket(url, handlers) {
      const sentMessages: string[] = [];
      const socket = { url, handlers, sentMessages, isClosed: false };
      sockets.push(socket);
      return {
        send(text) {
          sentMessages.push(text);
        },
        close() {
          if (!socket.isClosed) {
            socket.isClosed = true;
            handlers.onClose();
          }
        },
      };
    },
  };
}
