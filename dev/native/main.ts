/** `npm run check:native`: the steps of a phone build that need no platform SDK. */
import fs from 'node:fs';
import path from 'node:path';

import { CACHE_DIRECTORY } from '@dev/paths';
import { runCommand } from '@dev/runCommand';

import { checkBundle } from './checkBundle';
import { checkAutolinking, checkCodegen, PLATFORMS } from './checkLinking';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'native');

runCommand(async () => {
  fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  console.log(`Autolinking: ${checkAutolinking()}`);
  console.log(
    `Codegen: ${checkCodegen(path.join(OUTPUT_DIRECTORY, 'codegen'))}`,
  );
  for (const platform of PLATFORMS) {
    console.log(`${platform}: ${checkBundle(platform, OUTPUT_DIRECTORY)}`);
  }
});
