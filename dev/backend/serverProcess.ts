import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from '@dev/paths';

import type { ManagedProcess } from './childProcess';
import { manageProcess } from './childProcess';
import { LOOPBACK_HOST } from './ports';
import { waitUntil } from './waitUntil';

const SERVER_BINARY_PATH = path.join(CACHE_DIRECTORY, 'bin', 'server');

export interface ServerProcess extends ManagedProcess {
  url: string;
  pid: number | undefined;
}

export interface ServerProcessOptions {
  host: string;
  port: number;
  environment: Record<string, string>;
  onOutput(text: string): void;
}

/** Compiles the Go server. It is quick when nothing has changed. */
export async function buildServer(): Promise<void> {
  await promisify(execFile)(
    'go',
    [
      'build',
      '-buildvcs=false',
      '-trimpath',
      '-o',
      SERVER_BINARY_PATH,
      './cmd/server',
    ],
    { cwd: path.join(PROJECT_DIRECTORY, 'server') },
  ).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT'
      ? new Error('Cannot find `go` on PATH. Install it from go.dev/dl.')
      : error;
  });
}

export function isServerHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/healthz`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts the binary that `buildServer` made, and waits until it is ready. */
export async function startServerProcess({
  host,
  port,
  environment,
  onOutput,
}: ServerProcessOptions): Promise<ServerProcess> {
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const child = spawn(SERVER_BINARY_PATH, {
    env: { ...process.env, HTTP_ADDRESS: `${host}:${port}`, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  await once(child, 'spawn');
  const { exited, stop } = manageProcess(child);
  child.stdout.setEncoding('utf8').on('data', onOutput);
  child.stderr.setEncoding('utf8').on('data', onOutput);

  try {
    await waitUntil(`the server at ${url}`, () => {
      if (child.exitCode !== null) {
        throw new Error(`The server exited with code ${child.exitCode}`);
      }
      return isServerHealthy(url);
    });
  } catch (error) {
    await stop('SIGKILL');
    throw error;
  }
  return { url, pid: child.pid, exited, stop };
}
