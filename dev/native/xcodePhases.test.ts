/** Runs the Xcode project's script phases, with stubs for the bundler and Sentry's CLI. */
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { getProjectPath, readProjectFile } from './projectFiles';

const BUNDLE_PHASE = 'Bundle React Native code and images';
const SYMBOLS_PHASE = 'Upload Debug Symbols to Sentry';
const TOKEN = 'test-auth-token';

const BUNDLER_STUB = `#!/bin/sh
echo '{"sources":[]}' > "$SOURCEMAP_FILE"
echo bundler >> "$CALL_LOG"`;

const SENTRY_CLI_STUB = `#!/usr/bin/env node
const command = process.argv.slice(2, 4).join(' ');
if (command === '--version') console.log('sentry-cli 3.0.0');
else require('fs').appendFileSync(process.env.CALL_LOG, command + '\\n');`;

let directory: string;

function writeFile(relativePath: string, content: string): string {
  const filePath = path.join(directory, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content, { mode: 0o755 });
  return filePath;
}

function readPhaseScript(name: string): string {
  const project = readProjectFile('ios/Stowbook.xcodeproj/project.pbxproj');
  const pattern = new RegExp(`name = "${name}";[^]*?shellScript = (".*");`);
  return JSON.parse(pattern.exec(project)![1]!);
}

function runReleasePhase(name: string, environment: object = {}) {
  const callLogPath = writeFile('calls.log', '');
  const iosDirectory = path.join(directory, 'ios');
  const { status, stdout, stderr } = spawnSync(
    '/bin/sh',
    ['-c', readPhaseScript(name)],
    {
      cwd: iosDirectory,
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        CALL_LOG: callLogPath,
        CONFIGURATION: 'Release',
        CONFIGURATION_BUILD_DIR: directory,
        DERIVED_FILE_DIR: directory,
        PODFILE_DIR: iosDirectory,
        PROJECT_DIR: iosDirectory,
        REACT_NATIVE_PATH: path.join(directory, 'react-native'),
        SENTRY_CLI_EXECUTABLE: writeFile('sentry-cli.js', SENTRY_CLI_STUB),
        SENTRY_DSYM_WAIT_ENABLED: 'false',
        UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Stowbook.app',
        ...environment,
      },
    },
  );
  const calls = fs.readFileSync(callLogPath, 'utf8').trim();
  return { status, calls, log: stdout + stderr };
}

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'stowbook-xcode-'));
  fs.symlinkSync(
    getProjectPath('node_modules'),
    path.join(directory, 'node_modules'),
  );
  writeFile('ios/.xcode.env', readProjectFile('ios/.xcode.env'));
  writeFile('react-native/scripts/react-native-xcode.sh', BUNDLER_STUB);
  writeFile(
    'react-native/scripts/xcode/with-environment.sh',
    readProjectFile(
      'node_modules/react-native/scripts/xcode/with-environment.sh',
    ),
  );
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

describe.each([
  { phase: BUNDLE_PHASE, plainCalls: 'bundler', upload: 'react-native xcode' },
  { phase: SYMBOLS_PHASE, plainCalls: '', upload: 'debug-files upload' },
])('"$phase"', ({ phase, plainCalls, upload }) => {
  test('succeeds without credentials, and uploads nothing', () => {
    expect(runReleasePhase(phase)).toMatchObject({
      status: 0,
      calls: plainCalls,
    });
  });

  test('uploads with SENTRY_AUTH_TOKEN', () => {
    const { calls } = runReleasePhase(phase, { SENTRY_AUTH_TOKEN: TOKEN });

    expect(calls).toBe(upload);
  });

  test('uploads with sentry.properties', () => {
    writeFile('ios/sentry.properties', `auth.token=${TOKEN}`);

    expect(runReleasePhase(phase).calls).toBe(upload);
  });

  test('keeps the token out of the build log', () => {
    const { log } = runReleasePhase(phase, { SENTRY_AUTH_TOKEN: TOKEN });

    expect(log).not.toContain(TOKEN);
  });
});
