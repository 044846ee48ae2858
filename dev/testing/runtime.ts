import type { User } from '@app/api/types';
import { replicaPulled } from '@app/features/sync/state/replicas';
import type { AppRuntime } from '@app/redux/runtime';
import { createAppRuntime } from '@app/redux/runtime';
import type { Services } from '@app/services/types';
import type { CollectionContent } from '@data/model';

export const TEST_USER: User = {
  id: '00000000-0000-4000-8000-0000000000a1',
  email: 'ana@example.com',
  displayName: 'Ana',
  emailVerified: true,
  hasPassword: true,
  requiresCurrentPassword: true,
  createdAt: '2026-01-01T00:00:00Z',
};

export const TEST_TOKEN = 'test-token';

/** Starts a runtime whose user is signed in and has pulled `contents`. Call `stop` on it, or unmount its provider. */
export async function startSignedInRuntime(
  services: Services,
  contents: readonly CollectionContent[] = [],
  user: User = TEST_USER,
): Promise<AppRuntime> {
  const runtime = createAppRuntime(services);
  await runtime.session.startSession({ token: TEST_TOKEN, user });
  await runtime.syncLoop.waitUntilIdle();
  for (const content of contents) {
    const position = { cursor: 0, epoch: null, serverTime: 0 };
    runtime.store.dispatch(
      replicaPulled({ content, ...position, isOutdated: false }),
    );
  }
  return runtime;
}
