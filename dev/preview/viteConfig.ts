import path from 'node:path';

import type { InlineConfig, ProxyOptions } from 'vite';
import { rnw } from 'vite-plugin-rnw';

import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from '@dev/paths';

import { API_PREFIX } from './apiPrefix';
import { createWorkletsPlugin } from './workletsPlugin';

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
  const worklets = createWorkletsPlugin(path.join(CACHE_DIRECTORY, 'worklets'));
  return {
    configFile: false,
    root: __dirname,
    cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
    logLevel: 'error',
    plugins: [worklets, rnw()],
    optimizeDeps: { rolldownOptions: { plugins: [worklets] } },
    resolve: {
      alias: {
        '@app': path.join(PROJECT_DIRECTORY, 'app'),
        '@data': path.join(PROJECT_DIRECTORY, 'data'),
        '@dev': path.join(PROJECT_DIRECTORY, 'dev'),
      },
    },
    build: {
      outDir: BUILD_DIRECTORY,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
    },
  };
}
