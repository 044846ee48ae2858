import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { ApiError } from './errors';

/** The store's thunk extra argument. */
export interface ThunkExtra {
  client: AxiosInstance;
}

const sendRequest: BaseQueryFn<AxiosRequestConfig, unknown, ApiError> = async (
  config,
  { extra, signal },
) => {
  try {
    const { client } = extra as ThunkExtra;
    const { data } = await client.request<unknown>({ ...config, signal });
    return { data };
  } catch (error) {
    return { error: error as ApiError };
  }
};

/**
 * Server data that needs a connection. Features add their endpoints with
 * `injectEndpoints`. Change notifications invalidate `Invites` and
 * `{ type: 'Collection', id }`.
 */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: sendRequest,
  tagTypes: ['Account', 'Collection', 'Explore', 'Invites'],
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** The tags of an endpoint whose argument names a collection. */
export function getCollectionTags(
  _result: unknown,
  _error: unknown,
  { collectionId }: { collectionId: string },
): { type: 'Collection'; id: string }[] {
  return [{ type: 'Collection', id: collectionId }];
}
