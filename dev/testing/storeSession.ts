import type { User } from '@app/api/types';
import type { Services } from '@app/services/types';
import { StorageEngine } from '@app/storage/StorageEngine';

export interface StoredSession {
  token: string;
  user: User;
}

/** Leaves the device as a sign-in does, so the app starts signed in. */
export async function storeSession(
  services: Services,
  { token, user }: StoredSession,
): Promise<void> {
  const engine = new StorageEngine(
    services.keyValueStorage,
    services.crashReporter.captureError,
  );
  await engine.writeSessionUser(user);
  await services.keychain.setToken(token);
}
