import { existsSync } from 'node:fs';
import path from 'node:path';

import { SetupError } from '../../../dev/scripts/SetupError.mjs';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_EXECUTABLES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = COMMAND_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executable = process.env.CHROMIUM_PATH || [...candidates, ...MACOS_EXECUTABLES].find(existsSync);
  if (!executable) {
    throw new SetupError(
      'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executable;
}
