/** The sync routes. A success response of another shape comes from a proxy, and counts as unreachable. */
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { ApiError } from '@app/api/errors';
import type { Schemas } from '@app/api/types';

import type { PassContext } from '../context';

const TIMEOUT_MS = 120_000;

/** Checks only that the value is an array: validating each row would double the cost of a pull. */
const rows = z.custom(Array.isArray);
const serverClock = { epoch: z.string(), serverTime: z.number() };
const collectionShape = z.object({ id: z.string(), version: z.number() });
const listShape = z.object({ collections: rows });
const pushShape = z.object({ results: rows, ...serverClock });
const changesShape = z.object({
  collection: collectionShape,
  containers: rows,
  fields: rows,
  items: rows,
  version: z.number(),
  hasMore: z.boolean(),
  ...serverClock,
});

async function sendRequest<Body>(
  { client, signal }: PassContext,
  shape: z.ZodType,
  config: AxiosRequestConfig,
): Promise<Body> {
  const { data, status } = await client.request<Body>({ ...config, signal });
  if (!shape.safeParse(data).success) {
    throw new ApiError('unreachable', status);
  }
  return data;
}

export function fetchCollections(
  context: PassContext,
): Promise<Schemas['CollectionList']> {
  return sendRequest(context, listShape, { url: '/collections' });
}

export function postCollection(
  context: PassContext,
  data: Schemas['CreateCollectionRequest'],
): Promise<Schemas['Collection']> {
  return sendRequest(context, collectionShape, {
    url: '/collections',
    method: 'post',
    data,
  });
}

export function postEdits(
  context: PassContext,
  edits: Schemas['Edit'][],
): Promise<Schemas['PushResponse']> {
  return sendRequest(context, pushShape, {
    url: '/sync',
    method: 'post',
    data: { edits },
    timeout: TIMEOUT_MS,
  });
}

export function fetchChanges(
  context: PassContext,
  collectionId: string,
  since: number,
): Promise<Schemas['Changes']> {
  return sendRequest(context, changesShape, {
    url: `/collections/${collectionId}/changes`,
    params: { since },
    timeout: TIMEOUT_MS,
  });
}
