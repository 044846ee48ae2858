import fs from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { build, createServer, preview } from 'vite';

import { LOOPBACK_HOST } from '@dev/backend/ports';
import { PROJECT_DIRECTORY } from '@dev/paths';

import {
  BUILD_DIRECTORY,
  createServerProxy,
  createViteConfig,
} from './viteConfig';

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

const SOURCE_DIRECTORIES = ['app', 'data', 'dev'];

function getSourceModificationTime(): number {
  const filePaths = SOURCE_DIRECTORIES.flatMap(directory =>
    fs
      .readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true })
      .map(fileName => path.join(directory, fileName.toString())),
  );
  return Math.max(
    ...[...filePaths, 'package-lock.json'].map(
      filePath => fs.statSync(path.join(PROJECT_DIRECTORY, filePath)).mtimeMs,
    ),
  );
}

/** Makes the production build that `servePreview` serves, unless it is current. */
export async function buildPreview(): Promise<void> {
  const stampPath = path.join(BUILD_DIRECTORY, 'source-time');
  const stamp = `${getSourceModificationTime()}`;
  if (
    !fs.existsSync(stampPath) ||
    fs.readFileSync(stampPath, 'utf8') !== stamp
  ) {
    await build(createViteConfig());
    fs.writeFileSync(stampPath, stamp);
  }
}

/** Serves the latest build on a free port, with a proxy to `serverUrl`. */
export async function servePreview(serverUrl: string): Promise<PreviewServer> {
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: BUILD_DIRECTORY },
    preview: {
      host: LOOPBACK_HOST,
      port: 0,
      proxy: createServerProxy(serverUrl),
    },
  });
  const { port } = (server.httpServer as Server).address() as AddressInfo;
  return { url: `http://${LOOPBACK_HOST}:${port}`, stop: () => server.close() };
}

/** Serves the source with hot reloading, with a proxy to `serverUrl`. */
export async function startDevPreview(
  serverUrl: string,
  port: number,
): Promise<PreviewServer> {
  const server = await createServer({
    ...createViteConfig(),
    clearScreen: false,
    server: {
      host: LOOPBACK_HOST,
      port,
      strictPort: true,
      proxy: createServerProxy(serverUrl),
      warmup: { clientFiles: ['main.tsx'] },
    },
  });
  await server.listen();
  return { url: `http://${LOOPBACK_HOST}:${port}`, stop: () => server.close() };
}
