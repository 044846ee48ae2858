import path from 'node:path';

import type { StorybookConfig } from '@storybook/react-native-web-vite';
import { mergeConfig } from 'vite';

import { createSourceConfig } from '../preview/sourceConfig.ts';

const projectDirectory = path.resolve(import.meta.dirname, '../..');

const config: StorybookConfig = {
  framework: '@storybook/react-native-web-vite',
  stories: ['../../app/**/*.stories.tsx'],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  viteFinal: viteConfig =>
    mergeConfig(viteConfig, createSourceConfig(projectDirectory)),
};

export default config;
