// Exports the production bundles, prints their sizes, and fails if either holds development code.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { exportProject } from './exportProject';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|e2e|test)\/|\.test\.tsx?$/;

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const outputDirectory = exportProject('.', PLATFORMS);
const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const modulePaths: string[] = readJson(`${bundlePath}.map`).sources;
  if (!modulePaths.includes('/src/main.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/main.tsx`);
  }
  const developmentModules = modulePaths.filter((modulePath) =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}`);
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${modulePaths.length} modules, none from dev/`);
}
