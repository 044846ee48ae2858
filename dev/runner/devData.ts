import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { dropDatabase } from '@dev/backend/database';
import { deleteRedisNamespace } from '@dev/backend/redis';
import { PROJECT_DIRECTORY } from '@dev/paths';

const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev-data');
const checkoutHash = createHash('sha256').update(PROJECT_DIRECTORY);

/** Each checkout has its own database, because it has its own photos. */
export const DEV_DATABASE_NAME = `stowbook_dev_${checkoutHash.digest('hex').slice(0, 8)}`;
export const DEV_MEDIA_DIRECTORY = path.join(DATA_DIRECTORY, 'media');

/** The secret is kept, so that sessions survive a restart. */
export function loadJwtSecret(): string {
  const secretPath = path.join(DATA_DIRECTORY, 'jwt-secret');
  if (!fs.existsSync(secretPath)) {
    fs.mkdirSync(DEV_MEDIA_DIRECTORY, { recursive: true });
    const secret = randomBytes(32).toString('hex');
    fs.writeFileSync(secretPath, secret, { mode: 0o600 });
  }
  return fs.readFileSync(secretPath, 'utf8');
}

export async function deleteDevData(): Promise<void> {
  await dropDatabase(DEV_DATABASE_NAME);
  await deleteRedisNamespace(DEV_DATABASE_NAME);
  fs.rmSync(DATA_DIRECTORY, { recursive: true, force: true });
}
