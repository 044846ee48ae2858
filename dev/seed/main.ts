/** `npm run dev:seed -- FILE`: loads a seed file into the first test account. */
import path from 'node:path';

import { LOOPBACK_HOST } from '@dev/backend/ports';
import { isServerHealthy } from '@dev/backend/serverProcess';
import { runCommand } from '@dev/runCommand';
import { getPort } from '@dev/runner/ports';

import { signIn } from './accounts';
import { readSeedFile } from './seedFile';
import { seedCollection } from './serverActions';
import { TEST_LOGINS } from './testAccounts';

runCommand(async () => {
  const [filePath, ...otherArguments] = process.argv.slice(2);
  if (!filePath || otherArguments.length > 0) {
    throw new Error('Usage: npm run dev:seed -- FILE');
  }
  // npm runs scripts in the project root, and sets INIT_CWD to the caller's.
  const seed = await readSeedFile(
    path.resolve(process.env.INIT_CWD ?? '.', filePath),
  );
  const serverUrl = `http://${LOOPBACK_HOST}:${getPort('server')}`;
  if (!(await isServerHealthy(serverUrl))) {
    throw new Error(`No server answers at ${serverUrl}. Start npm run dev.`);
  }

  const account = await signIn(serverUrl, TEST_LOGINS.ana);
  await seedCollection(account, seed);
  const itemCount = seed.items?.length ?? 0;
  console.log(`Added "${seed.name}" (${itemCount} items) to ${account.email}.`);
});
