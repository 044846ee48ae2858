import fs from 'node:fs';
import path from 'node:path';

/** In order of preference: the headless shell needs half the CPU time. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    )
      .concat(MACOS_PATHS)
      .find(candidate => fs.existsSync(candidate));
  if (!chromiumPath) {
    throw new Error('Install Chromium or Chrome, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}

/** Playwright's launch options for the installed browser. */
export function getLaunchOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromiumPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
