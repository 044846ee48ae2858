import type { RedisClientType } from '@redis/client';
import { createClient } from '@redis/client';

import { getRedisUrl } from './addresses';

const SETUP_HELP = 'Start Redis, or set REDIS_URL=redis://host:6379';

async function connectToRedis(): Promise<RedisClientType> {
  const client: RedisClientType = createClient({
    url: getRedisUrl(),
    socket: { reconnectStrategy: false },
  });
  try {
    return await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot use Redis: ${message || code}\n${SETUP_HELP}`, {
      cause: error,
    });
  }
}

export async function checkRedis(): Promise<void> {
  const client = await connectToRedis();
  await client.close();
}

/** Deletes the keys whose names contain `namespace`. */
export async function deleteRedisNamespace(namespace: string): Promise<void> {
  const client = await connectToRedis();
  const pages = client.scanIterator({ MATCH: `*${namespace}*`, COUNT: 1000 });
  for await (const keys of pages) {
    if (keys.length > 0) {
      await client.unlink(keys);
    }
  }
  await client.close();
}
