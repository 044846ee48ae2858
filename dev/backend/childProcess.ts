import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export interface ManagedProcess {
  /** Resolves when the process has ended, for any reason. */
  exited: Promise<unknown>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Also ends `child` when this process exits, so that it is never orphaned. */
export function manageProcess(child: ChildProcess): ManagedProcess {
  const killChild = (): boolean => child.kill();
  process.once('exit', killChild);
  const exited = once(child, 'close').finally(() =>
    process.off('exit', killChild),
  );
  return {
    exited,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}
