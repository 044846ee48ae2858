import { createDatabase, hasDatabase } from '@dev/backend/database';
import { createServerEnvironment } from '@dev/backend/environment';
import type { Mail } from '@dev/backend/mailServer';
import { startMailServer } from '@dev/backend/mailServer';
import { checkRedis } from '@dev/backend/redis';
import { buildServer, startServerProcess } from '@dev/backend/serverProcess';
import { seedTestAccounts } from '@dev/seed/testAccounts';

import {
  deleteDevData,
  DEV_DATABASE_NAME,
  DEV_MEDIA_DIRECTORY,
  loadJwtSecret,
} from './devData';
import { ALL_INTERFACES, getPort } from './ports';
import type { Supervisor } from './Supervisor';

function printMail({ recipients, subject, code }: Mail): void {
  const suffix = code ? ` (code ${code})` : '';
  console.log(`Mail to ${recipients.join(', ')}: ${subject}${suffix}`);
}

/** Starts the SMTP test server and the Go server, and returns the latter's URL. */
export async function startDevBackend(supervisor: Supervisor): Promise<string> {
  const isFirstRun = !(await hasDatabase(DEV_DATABASE_NAME));
  await checkRedis();
  console.log('Building the server…');
  await buildServer();

  let isSeeded = !isFirstRun;
  if (isFirstRun) {
    await createDatabase(DEV_DATABASE_NAME);
    // The next run seeds only a new database, so a partial one is removed.
    supervisor.add('database', {
      stop: async () => (isSeeded ? undefined : deleteDevData()),
    });
  }
  const mail = await startMailServer(message => isSeeded && printMail(message));
  supervisor.add('SMTP test server', mail);

  const server = await startServerProcess({
    // A phone on the same network must reach it.
    host: ALL_INTERFACES,
    port: getPort('server'),
    environment: {
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
      ...createServerEnvironment({
        name: DEV_DATABASE_NAME,
        smtpUrl: mail.url,
        mediaDirectory: DEV_MEDIA_DIRECTORY,
        jwtSecret: loadJwtSecret(),
      }),
    },
    onOutput: text => process.stdout.write(text),
  });
  supervisor.add('server', server);

  if (isFirstRun) {
    console.log('Adding sample collections…');
    await seedTestAccounts(server.url, mail);
    isSeeded = true;
  }
  return server.url;
}
