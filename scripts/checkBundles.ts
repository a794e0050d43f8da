// Exports the production bundles, prints their sizes, and fails if either holds development code.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|e2e|test)\/|\.test\.tsx?$/;

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

execFileSync(
  'expo',
  ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
  { stdio: 'inherit', env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.org' } },
);

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const modulePaths: string[] = readJson(`${bundlePath}.map`).sources;
  if (!modulePaths.includes('/src/main.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/main.tsx`);
  }
  const developmentModules = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}`);
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${modulePaths.length} modules, none from dev/`);
}
