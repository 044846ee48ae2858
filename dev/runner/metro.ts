import { spawn } from 'node:child_process';

import type { ManagedProcess } from '@dev/backend/childProcess';
import { manageProcess } from '@dev/backend/childProcess';
import { PROJECT_DIRECTORY, REACT_NATIVE_CLI_PATH } from '@dev/paths';

export function startMetro(port: number): ManagedProcess {
  const child = spawn(
    process.execPath,
    [REACT_NATIVE_CLI_PATH, 'start', '--no-interactive', '--port', `${port}`],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'inherit', 'inherit'] },
  );
  return manageProcess(child);
}
