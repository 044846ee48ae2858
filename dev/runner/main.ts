/** `npm run dev [-- --reset]`: runs everything that development needs. */
import { parseArgs } from 'node:util';

import { startDevPreview } from '@dev/preview/previewServer';
import { runCommand } from '@dev/runCommand';
import { TEST_LOGINS } from '@dev/seed/testAccounts';

import { startDevBackend } from './devBackend';
import { deleteDevData, DEV_DATABASE_NAME } from './devData';
import { startMetro } from './metro';
import { checkPortIsFree, getPort } from './ports';
import { Supervisor } from './Supervisor';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

function printSummary(previewUrl: string, serverUrl: string): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, password }) => `${email} / ${password}`,
  );
  console.log(`
Stowbook is running. Press Ctrl-C to stop it.

  Browser preview  ${previewUrl}
  Phone            npm run ios, or npm run android (Metro is on port ${getPort('metro')})
  Server           ${serverUrl} (database ${DEV_DATABASE_NAME})
  Test logins      ${logins.join('\n                   ')}

Mail, with its sign-in codes, is printed here.
`);
}

async function runServices(supervisor: Supervisor): Promise<never> {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  await checkPortIsFree('server');
  await checkPortIsFree('metro');
  await checkPortIsFree('preview');
  if (values.reset) {
    await deleteDevData();
  }

  const serverUrl = await startDevBackend(supervisor);
  const preview = await startDevPreview(serverUrl, getPort('preview'));
  supervisor.add('preview', preview);
  supervisor.add('Metro', startMetro(getPort('metro')));
  printSummary(preview.url, serverUrl);

  const serviceName = await supervisor.waitForExit();
  throw new Error(`Stopping, because ${serviceName} has exited.`);
}

runCommand(async () => {
  const supervisor = new Supervisor();
  const signalled = new Promise(resolve =>
    STOP_SIGNALS.forEach(signal => process.on(signal, resolve)),
  );
  try {
    await Promise.race([runServices(supervisor), signalled]);
  } finally {
    await supervisor.stopAll();
  }
  // After a signal during start-up, the interrupted step is still pending.
  process.exit();
});
