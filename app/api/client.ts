import type { AxiosInstance, AxiosResponse } from 'axios';
import axios, { isAxiosError } from 'axios';

import type { Transport } from '@app/services/types';

import { ApiError, createApiError } from './errors';

const TIMEOUT_MS = 30_000;

/** The bearer token of the current session, shared by the client and the session manager. */
export interface Credentials {
  token: string | null;
}

export function createAuthHeaders(
  token: string | null,
): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

/** axios leaves a body that is not JSON as a string. The API sends no such body. */
function rejectForeignResponse(response: AxiosResponse): AxiosResponse {
  if (typeof response.data === 'string' && response.status !== 204) {
    throw new ApiError('unreachable', response.status);
  }
  return response;
}

/** Creates the client of the Stowbook API. Every failure rejects with an `ApiError`. */
export function createApiClient(
  transport: Transport,
  credentials: Credentials,
  onSessionExpired: () => void,
): AxiosInstance {
  const client = axios.create({
    baseURL: transport.serverUrl,
    adapter: transport.httpAdapter,
    timeout: TIMEOUT_MS,
  });

  client.interceptors.request.use(config => {
    config.headers.set(createAuthHeaders(credentials.token), false);
    return config;
  });

  client.interceptors.response.use(rejectForeignResponse, (error: unknown) => {
    const response = isAxiosError(error) ? error.response : undefined;
    const apiError = createApiError(response?.status, response?.data);
    // A late response to a previous session's token must not end the current one.
    const usedCurrentToken =
      credentials.token !== null &&
      response?.config.headers.get('Authorization') ===
        createAuthHeaders(credentials.token).Authorization;
    if (apiError.code === 'session_expired' && usedCurrentToken) {
      onSessionExpired();
    }
    throw apiError;
  });

  return client;
}
