import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@dev/paths';

import { runReactNativeCli } from './reactNativeCli';

export const PLATFORMS = ['ios', 'android'] as const;

export type PlatformName = (typeof PLATFORMS)[number];

interface CliConfig {
  dependencies: Record<string, { platforms: Record<PlatformName, unknown> }>;
}

function hasPodspec(packageName: string): boolean {
  return fs
    .readdirSync(path.join(PROJECT_DIRECTORY, 'node_modules', packageName))
    .some(fileName => fileName.endsWith('.podspec'));
}

function listNativePackages(): string[] {
  const manifestPath = path.join(PROJECT_DIRECTORY, 'package.json');
  const { dependencies } = JSON.parse(fs.readFileSync(manifestPath, 'utf8'));
  return Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasPodspec(name),
  );
}

/** Checks that each dependency with native code links on both platforms. */
export function checkAutolinking(): string {
  const { dependencies }: CliConfig = JSON.parse(runReactNativeCli(['config']));
  const packageNames = listNativePackages();
  for (const name of packageNames) {
    for (const platform of PLATFORMS) {
      if (!dependencies[name]?.platforms[platform]) {
        throw new Error(`${name} is not autolinked on ${platform}`);
      }
    }
  }
  return `${packageNames.length} native packages link on both platforms`;
}

/** Generates the native interfaces, which fails on an incompatible library. */
export function checkCodegen(outputDirectory: string): string {
  runReactNativeCli(['codegen', '--outputPath', outputDirectory]);
  const fileCount = fs.readdirSync(outputDirectory, { recursive: true }).length;
  if (fileCount === 0) {
    throw new Error(`Codegen wrote nothing to ${outputDirectory}`);
  }
  return `${fileCount} files and directories generated`;
}
