import { execFileSync } from 'node:child_process';

import { PROJECT_DIRECTORY, REACT_NATIVE_CLI_PATH } from '@dev/paths';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the command's standard output, and throws when it fails. */
export function runReactNativeCli(
  cliArguments: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(
    process.execPath,
    [REACT_NATIVE_CLI_PATH, ...cliArguments],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...environment },
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}
