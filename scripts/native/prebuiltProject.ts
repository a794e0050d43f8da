// Generates both native projects in a temporary copy of the app, for tests of the config plugins.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

const SOURCE_PATHS = [
  'app.config.js',
  'assets',
  'package.json',
  'plugins',
  'src',
  'targets',
  'tsconfig.json',
];
const PLACEHOLDER_SETTINGS = {
  APPLE_TEAM_ID: 'ABCDE12345',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_ANDROID_API_KEY: 'placeholder',
  GOOGLE_MAPS_IOS_API_KEY: 'placeholder',
};
export const ANDROID_MAIN = 'android/app/src/main';

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'enxuto-prebuild-'));

export function prebuildProject(): void {
  for (const sourcePath of SOURCE_PATHS) {
    fs.cpSync(sourcePath, resolvePath(sourcePath), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      ...PLACEHOLDER_SETTINGS,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
  });
}

export function deleteProject(): void {
  fs.rmSync(projectDirectory, { recursive: true });
}

export function resolvePath(relativePath: string): string {
  return path.join(projectDirectory, relativePath);
}

export function readFile(relativePath: string): string {
  return fs.readFileSync(resolvePath(relativePath), 'utf8');
}

export function readAndroidXml(relativePath: string): Promise<XML.XMLObject> {
  return XML.readXMLAsync({ path: resolvePath(`${ANDROID_MAIN}/${relativePath}`) });
}
