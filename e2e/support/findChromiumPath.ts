import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, else the first Chromium on PATH, else exits with the fix. */
export function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
      );
  const chromiumPath = candidates.find((candidate) => existsSync(candidate));
  if (!chromiumPath) {
    console.error('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return chromiumPath;
}
