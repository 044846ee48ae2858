import type { MailServer } from '@dev/backend/mailServer';

import type { Login } from './accounts';
import { signUpVerified } from './accounts';
import {
  COINS_SEED,
  FREEZER_SEED,
  MOVING_BOXES_SEED,
  uploadCoinPhotos,
} from './samples';
import {
  addMember,
  inviteByEmail,
  publishCollection,
  seedCollection,
} from './serverActions';

const password = 'stowbook-dev';

export const TEST_LOGINS = {
  ana: { email: 'ana@example.com', displayName: 'Ana Silva', password },
  ben: { email: 'ben@example.com', displayName: 'Ben Okafor', password },
} satisfies Record<string, Login>;

/**
 * Ana shares her freezer with Ben and publishes her coins. Ben has invited her
 * to his moving boxes.
 */
export async function seedTestAccounts(
  serverUrl: string,
  mail: MailServer,
): Promise<void> {
  const ana = await signUpVerified(serverUrl, mail, TEST_LOGINS.ana);
  const ben = await signUpVerified(serverUrl, mail, TEST_LOGINS.ben);

  const freezer = await seedCollection(ana, FREEZER_SEED);
  await addMember(ana, freezer.id, ben, 'WRITE');

  const coins = await seedCollection(ana, COINS_SEED);
  await uploadCoinPhotos(ana, coins);
  await publishCollection(ana, coins.id);

  const boxes = await seedCollection(ben, MOVING_BOXES_SEED);
  await inviteByEmail(ben, boxes.id, ana.email);
}
