import type { Schemas, User } from '@app/api/types';

import type { FakeCollection } from './FakeCollection';

export interface FakeState {
  mediaDirectory: string;
  accountsByEmail: Map<string, { user: User; password: string | undefined }>;
  usersByToken: Map<string, User>;
  codesByEmail: Map<string, string>;
  collections: Map<string, FakeCollection>;
  invites: Map<string, Schemas['Invite']>;
}

export function createFakeState(mediaDirectory: string): FakeState {
  return {
    mediaDirectory,
    accountsByEmail: new Map(),
    usersByToken: new Map(),
    codesByEmail: new Map(),
    collections: new Map(),
    invites: new Map(),
  };
}
