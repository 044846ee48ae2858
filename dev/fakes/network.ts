import type { Network } from '@app/services/types';

import { createEmitter } from './emitter';

export interface FakeNetwork extends Network {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(isInitiallyOnline = true): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      if (nextIsOnline !== isOnline) {
        isOnline = nextIsOnline;
        changes.emit(isOnline);
      }
    },
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
  };
}
