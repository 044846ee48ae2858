import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_DIRECTORY, REACT_NATIVE_CLI_PATH } from '@dev/paths';

import type { Service } from './Supervisor';

export function startMetro(port: number): Service {
  const child = spawn(
    process.execPath,
    [REACT_NATIVE_CLI_PATH, 'start', '--no-interactive', '--port', `${port}`],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'inherit', 'inherit'] },
  );
  const exited = once(child, 'exit');
  return {
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
