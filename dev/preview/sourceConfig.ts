import path from 'node:path';

import type { UserConfig } from 'vite';

// Storybook loads this file as an ES module, which needs the extension.
import { createWorkletsPlugin } from './workletsPlugin.ts';

/** What Vite needs, beside react-native-web, to compile the app's source. */
export function createSourceConfig(projectDirectory: string): UserConfig {
  const worklets = createWorkletsPlugin(
    path.join(projectDirectory, '.cache/worklets'),
  );
  return {
    plugins: [worklets],
    optimizeDeps: { rolldownOptions: { plugins: [worklets] } },
    resolve: {
      alias: {
        '@app': path.join(projectDirectory, 'app'),
        '@data': path.join(projectDirectory, 'data'),
        '@dev': path.join(projectDirectory, 'dev'),
      },
    },
  };
}
