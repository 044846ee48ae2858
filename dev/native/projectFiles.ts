import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@dev/paths';

export function getProjectPath(relativePath: string): string {
  return path.join(PROJECT_DIRECTORY, relativePath);
}

export function readProjectFile(relativePath: string): string {
  return fs.readFileSync(getProjectPath(relativePath), 'utf8');
}
