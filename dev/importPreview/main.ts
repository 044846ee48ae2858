import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { assertFileSize } from '@data/spreadsheet/files/limits';

import { previewImport } from './previewImport';

async function printPreview(argument: string | undefined): Promise<void> {
  if (!argument) {
    throw new Error('Usage: npm run -s import:preview -- FILE');
  }
  // npm runs a script in the project root, and keeps the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', argument);
  assertFileSize((await stat(filePath)).size);
  const bytes = await readFile(filePath);
  const preview = await previewImport(bytes, path.basename(filePath));
  console.log(JSON.stringify(preview, null, 2));
}

printPreview(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
