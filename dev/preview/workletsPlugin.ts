import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const WORKLET_SYNTAX =
  /['"]worklet['"]|react-native-(reanimated|gesture-handler|keyboard-controller)/;

async function compileWorklets(
  code: string,
  filename: string,
): Promise<string> {
  const isTypeScript = /\.tsx?$/.test(filename);
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: [
        ...(isTypeScript ? (['typescript'] as const) : []),
        ...(filename.endsWith('.ts') ? [] : (['jsx'] as const)),
      ],
    },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? code;
}

/**
 * Runs the worklets Babel plugin on the app and on its libraries; animations
 * and dragging do nothing without it. Results are cached by content, because
 * Babel is the slowest step of a build.
 */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: WORKLET_SYNTAX },
      async handler(code, filename) {
        const hash = createHash('sha256').update(filename).update(code);
        const cachePath = path.join(cacheDirectory, hash.digest('hex'));
        const output = await fs.readFile(cachePath, 'utf8').catch(async () => {
          const compiledCode = await compileWorklets(code, filename);
          await fs.mkdir(cacheDirectory, { recursive: true });
          // The rename is atomic, so an interrupted build leaves no partial entry.
          const temporaryPath = `${cachePath}.${randomUUID()}`;
          await fs.writeFile(temporaryPath, compiledCode);
          await fs.rename(temporaryPath, cachePath);
          return compiledCode;
        });
        return { code: output, map: null };
      },
    },
  };
}
