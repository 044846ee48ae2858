import path from 'node:path';

import type { InlineConfig, ProxyOptions } from 'vite';
import { mergeConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from '@dev/paths';

import { API_PREFIX } from './apiPrefix';
import { createSourceConfig } from './sourceConfig';

export const BUILD_DIRECTORY = path.join(CACHE_DIRECTORY, 'preview');

export function createServerProxy(
  serverUrl: string,
): Record<string, ProxyOptions> {
  return {
    [`${API_PREFIX}/`]: {
      target: serverUrl,
      ws: true,
      rewrite: requestPath => requestPath.slice(API_PREFIX.length),
    },
  };
}

export function createViteConfig(): InlineConfig {
  return mergeConfig(createSourceConfig(PROJECT_DIRECTORY), {
    configFile: false,
    root: __dirname,
    logLevel: 'error',
    plugins: [rnw()],
    build: {
      outDir: BUILD_DIRECTORY,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
    },
  } satisfies InlineConfig);
}
