import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

export const PLACEHOLDER_API_URL = 'https://api.test';

// Metro caches modules in TMPDIR with the API address inlined. A separate cache keeps the
// placeholder out of later release builds.
const CACHE_DIRECTORY = path.resolve('node_modules/.cache/export');

/** Builds production bundles of `projectDirectory`, and returns their directory. */
export function exportProject(projectDirectory: string, platforms: string[]): string {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  execFileSync(
    'expo',
    ['export', '--source-maps', ...platforms.flatMap((platform) => ['--platform', platform])],
    {
      cwd: projectDirectory,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_PUBLIC_API_URL: PLACEHOLDER_API_URL, TMPDIR: CACHE_DIRECTORY },
    },
  );
  return path.join(projectDirectory, 'dist');
}
