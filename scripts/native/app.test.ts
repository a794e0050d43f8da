import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, before, test } from 'node:test';

import { XML } from 'expo/config-plugins';

import { LANGUAGES, locales } from '@/shared/locales';

import {
  ANDROID_MAIN,
  deleteProject,
  prebuildProject,
  readAndroidXml,
  readFile,
  resolvePath,
} from './prebuiltProject';

const INFO_PLIST = 'ios/Enxuto/Info.plist';

before(prebuildProject);
after(deleteProject);

function getLanguageTag(language) {
  return language === 'pt' ? 'pt-PT' : language;
}

function readInfoPlistArray(key) {
  const [, items] = readFile(INFO_PLIST).match(new RegExp(`<key>${key}</key>(.*?)</array>`, 's'));
  return items.match(/(?<=<string>)[^<]+/g);
}

function parseEntries(text, pattern) {
  return Object.fromEntries([...text.matchAll(pattern)].map(([, key, value]) => [key, value]));
}

/** Returns the attributes of each `uses-permission` element. */
async function readPermissions(manifestPath) {
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  return (manifest['uses-permission'] ?? []).map((permission) => permission.$);
}

function readAppPermissions() {
  return readPermissions(resolvePath(`${ANDROID_MAIN}/AndroidManifest.xml`));
}

/** Covers the npm packages, but not the Maven libraries that they depend on. */
async function readLibraryPermissions() {
  const { packages } = JSON.parse(fs.readFileSync('package-lock.json', 'utf8'));
  const manifestPaths = Object.keys(packages)
    .map((directory) => `./${directory}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return (await Promise.all(manifestPaths.map(readPermissions))).flat();
}

test('Android keeps only the permissions that the app uses', async () => {
  const permissions = [...(await readAppPermissions()), ...(await readLibraryPermissions())];
  const removedNames = permissions
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);
  const mergedNames = permissions
    .map((permission) => permission['android:name'])
    .filter((name) => !removedNames.includes(name));

  assert.deepEqual([...new Set(mergedNames)].sort(), [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the storage permission ends with Android 9', async () => {
  const permission = (await readAppPermissions()).find((attributes) =>
    attributes['android:name'].endsWith('.WRITE_EXTERNAL_STORAGE'),
  );

  assert.equal(permission['android:maxSdkVersion'], '28');
  assert.equal(permission['tools:replace'], 'android:maxSdkVersion');
});

test('the Android app requires API 26, as the face detector does', () => {
  assert.match(readFile('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
});

test("Android's per-app language setting lists every language", async () => {
  const { manifest } = await readAndroidXml('AndroidManifest.xml');
  const resource = manifest.application[0].$['android:localeConfig'].slice(1);
  const localeConfig = await readAndroidXml(`res/${resource}.xml`);

  const tags = localeConfig['locale-config'].locale.map((locale) => locale.$['android:name']);
  assert.deepEqual(tags, LANGUAGES.map(getLanguageTag));
});

test("the Android build keeps the libraries' own translations", () => {
  assert.doesNotMatch(readFile('android/app/build.gradle'), /resourceConfigurations|localeFilters/);
});

test("iOS's permission prompts do not become Android strings", () => {
  assert.equal(readFile(`${ANDROID_MAIN}/res/values-b+pt+PT/strings.xml`), '<resources/>');
});

test('iOS has a purpose string for each protected API that the app links', () => {
  const pattern = /<key>(\w+UsageDescription)<\/key>\s*<string>([^<]+)/g;

  assert.deepEqual(Object.keys(parseEntries(readFile(INFO_PLIST), pattern)), [
    'NSCameraUsageDescription',
    // expo-dev-client removes this one from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test("no purpose string is a library's default text", () => {
  assert.doesNotMatch(readFile(INFO_PLIST), /Allow \$\(PRODUCT_NAME\)/);
});

test("iOS's permission prompts are translated into every language", () => {
  for (const language of LANGUAGES) {
    const stringsPath = `${getLanguageTag(language)}.lproj/InfoPlist.strings`;
    const strings = readFile(`ios/Enxuto/Supporting/${stringsPath}`);
    const { camera, location, photos } = locales[language].translations.permissions;

    assert.deepEqual(parseEntries(strings, /^(\w+) = (".*");$/gm), {
      NSCameraUsageDescription: JSON.stringify(camera),
      NSLocationWhenInUseUsageDescription: JSON.stringify(location),
      NSPhotoLibraryUsageDescription: JSON.stringify(photos),
    });
    assert.ok(readFile('ios/Enxuto.xcodeproj/project.pbxproj').includes(stringsPath), stringsPath);
  }
});

test("iOS's per-app language setting lists every language", () => {
  assert.deepEqual(readInfoPlistArray('CFBundleLocalizations'), LANGUAGES.map(getLanguageTag));
});

test('the only iOS background mode is that of the alert task', () => {
  assert.deepEqual(readInfoPlistArray('UIBackgroundModes'), ['processing']);
});

test('the iOS app has no push entitlement', () => {
  assert.doesNotMatch(readFile('ios/Enxuto/Enxuto.entitlements'), /aps-environment/);
});

test('the iOS app uses the scene life cycle', () => {
  assert.match(readFile(INFO_PLIST), /<string>EXExpoAppSceneDelegate</);
  assert.match(readFile('ios/Enxuto/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
});

test('the iOS app gives Google Maps its key at launch', () => {
  assert.match(readFile('ios/Enxuto/AppDelegate.swift'), /provideAPIKey\("placeholder"\)/);
});

test('the App Store icon has no alpha channel', () => {
  const iconPath = 'ios/Enxuto/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png';
  const colorTypeOffset = 25;
  const rgbColorType = 2;

  assert.equal(fs.readFileSync(resolvePath(iconPath))[colorTypeOffset], rgbColorType);
});
