import type { Client } from 'openapi-fetch';
import createClient from 'openapi-fetch';

import type { paths } from '@app/api/schema.gen';

export type ApiClient = Client<paths>;

/** A typed client that throws on any response other than 2xx. */
export function createApiClient(serverUrl: string, token?: string): ApiClient {
  const client = createClient<paths>({
    baseUrl: serverUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        const route = `${request.method} ${request.url}`;
        const body = await response.text();
        throw new Error(`${route} returned ${response.status}: ${body}`);
      }
    },
  });
  return client;
}

export async function getResponseData<Data>(
  request: Promise<{ data?: Data }>,
): Promise<Data> {
  const { data } = await request;
  if (data === undefined) {
    throw new Error('The response has no body');
  }
  return data;
}
