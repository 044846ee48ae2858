import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@dev/paths';

import type { PlatformName } from './checkLinking';
import { runReactNativeCli } from './reactNativeCli';

const SERVER_URL = 'https://stowbook.example.com';
const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const DEVELOPMENT_SOURCE =
  /^(dev|e2e|benchmarks)\/|^(app|data)\/.*\.(test|stories)\.|^node_modules\/(react-native-web|react-dom)\//;

interface SourceMap {
  sources: string[];
  debugId?: string;
}

function checkSources({ sources }: SourceMap): void {
  const developmentSources = sources
    .map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The release bundle contains ${developmentSources.join(', ')}`,
    );
  }
}

/** Builds a release bundle, checks its content and compiles it for Hermes. */
export function checkBundle(
  platform: PlatformName,
  outputDirectory: string,
): string {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.join(outputDirectory, platform)}`,
    ],
    { STOWBOOK_SERVER_URL: SERVER_URL },
  );

  const bundle = fs.readFileSync(bundlePath, 'utf8');
  const sourceMap: SourceMap = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  checkSources(sourceMap);
  if (!bundle.includes(SERVER_URL)) {
    throw new Error('The release bundle lacks STOWBOOK_SERVER_URL');
  }
  if (!sourceMap.debugId || !bundle.includes(sourceMap.debugId)) {
    throw new Error('The release bundle and its source map share no debug ID');
  }
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sizeMegabytes = fs.statSync(bytecodePath).size / 1e6;
  return `${sizeMegabytes.toFixed(1)} MB of Hermes bytecode`;
}
