import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createDatabase, dropDatabase } from './database';
import { createServerEnvironment } from './environment';
import type { MailServer } from './mailServer';
import { startMailServer } from './mailServer';
import { LOOPBACK_HOST, probePort } from './ports';
import { deleteRedisNamespace } from './redis';
import type { ServerProcess } from './serverProcess';
import { startServerProcess } from './serverProcess';

export interface TestBackend {
  url: string;
  /** The server's settings, such as `DATABASE_URL`. */
  environment: Record<string, string>;
  mail: MailServer;
  getLog(): string;
  getPid(): number | undefined;
  /** Kills the server process and keeps its data. */
  killServer(): Promise<void>;
  /** Starts the server again, at the same address and on the same data. */
  restartServer(): Promise<void>;
  /** Stops everything and deletes the data. */
  stop(): Promise<void>;
}

/**
 * Runs the real server on a new database, Redis namespace, media directory and
 * port. Call `buildServer` first. `settings` adds to its environment.
 */
export async function startTestBackend(
  settings: Record<string, string> = {},
): Promise<TestBackend> {
  const name = `stowbook_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  const mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), name));
  const mail = await startMailServer();
  const port = await probePort();
  const environment = {
    ...createServerEnvironment({
      name,
      mediaDirectory,
      smtpUrl: mail.url,
      jwtSecret: randomBytes(32).toString('hex'),
    }),
    BCRYPT_COST: '4',
    DATABASE_MAX_CONNECTIONS: '4',
    ...settings,
  };
  let server: ServerProcess | undefined;
  let log = '';

  async function killServer(): Promise<void> {
    await server?.stop('SIGKILL');
  }

  async function restartServer(): Promise<void> {
    await killServer();
    server = await startServerProcess({
      host: LOOPBACK_HOST,
      port,
      environment,
      onOutput: text => (log += text),
    });
  }

  async function stop(): Promise<void> {
    await killServer();
    await Promise.all([
      mail.stop(),
      dropDatabase(name),
      deleteRedisNamespace(name),
      fs.rm(mediaDirectory, { recursive: true }),
    ]);
  }

  try {
    await restartServer();
  } catch (error) {
    await stop();
    throw new Error(`The server did not start:\n${log}`, { cause: error });
  }
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    environment,
    mail,
    getLog: () => log,
    getPid: () => server?.pid,
    killServer,
    restartServer,
    stop,
  };
}
