import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, before, test } from 'node:test';

import { LANGUAGES } from '@/shared/locales';

import {
  ANDROID_MAIN,
  deleteProject,
  prebuildProject,
  readAndroidXml,
  readFile,
  resolvePath,
} from './prebuiltProject';

before(prebuildProject);
after(deleteProject);

function readSwiftSources() {
  const fileNames = fs.readdirSync(resolvePath('targets/widgets'));
  return fileNames
    .filter((fileName) => fileName.endsWith('.swift'))
    .map((fileName) => readFile(`targets/widgets/${fileName}`))
    .join('\n');
}

/** Returns the attributes of each widget's receiver, merged with those of its provider file. */
async function readProviders() {
  const { manifest } = await readAndroidXml('AndroidManifest.xml');
  return Promise.all(
    manifest.application[0].receiver.map(async (receiver) => {
      const resource = receiver['meta-data'][0].$['android:resource'].slice(1);
      const providerInfo = await readAndroidXml(`res/${resource}.xml`);
      return { ...receiver.$, ...providerInfo['appwidget-provider'].$ };
    }),
  );
}

test('the iOS app embeds a widget extension for iOS 17', () => {
  const project = readFile('ios/Enxuto.xcodeproj/project.pbxproj');

  assert.match(project, /productType = "com.apple.product-type.app-extension"/);
  assert.match(project, /EnxutoWidgets.appex in Embed Foundation Extensions/);
  assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?app.enxuto.widgets/);
  assert.match(project, /IPHONEOS_DEPLOYMENT_TARGET = 17.0/);
});

test('the app and the extension are entitled to the App Group that their code uses', () => {
  for (const filePath of [
    'ios/Enxuto/Enxuto.entitlements',
    'ios/.targets/EnxutoWidgets/generated.entitlements',
    'src/core/adapters/widgetHost/createIosWidgetHost.ts',
    'targets/widgets/SharedStorage.swift',
  ]) {
    assert.match(readFile(filePath), /\bgroup\.app\.enxuto["'<]/, filePath);
  }
});

test('the extension has each of its strings in every language', () => {
  const { strings } = JSON.parse(readFile('targets/widgets/generated/Localizable.xcstrings'));
  const literalKeys = readSwiftSources().match(/(?<=")widgets(\.\w+)+(?=")/g);

  for (const key of [...literalKeys, 'widgets.kinds.dryTime', 'widgets.descriptions.dryTime']) {
    assert.deepEqual(Object.keys(strings[key]?.localizations ?? {}), LANGUAGES, key);
  }
});

test('the extension has each colour that it names', () => {
  for (const token of readSwiftSources().match(/(?<=token: ")\w+/g)) {
    const colorPath = `targets/widgets/Assets.xcassets/theme-${token}.colorset`;
    assert.ok(fs.existsSync(resolvePath(colorPath)), token);
  }
});

test('both platforms bundle the headline font', () => {
  for (const directory of ['targets/widgets/generated', `${ANDROID_MAIN}/assets/fonts`]) {
    assert.ok(fs.existsSync(resolvePath(`${directory}/Fraunces_700Bold.ttf`)), directory);
  }
});

test('Android has 15 configurable providers, each with a class and a preview', async () => {
  const providers = await readProviders();

  assert.equal(providers.length, 15);
  for (const provider of providers) {
    const classPath = `java/app/enxuto${provider['android:name'].replaceAll('.', '/')}.java`;
    const previewPath = `res/${provider['android:previewImage'].slice(1)}.png`;
    assert.equal(provider['android:configure'], 'app.enxuto.WidgetConfigurationActivity');
    assert.equal(provider['android:updatePeriodMillis'], '1800000');
    assert.match(readFile(`${ANDROID_MAIN}/${classPath}`), /extends RNWidgetProvider/);
    assert.ok(fs.existsSync(resolvePath(`${ANDROID_MAIN}/${previewPath}`)), previewPath);
  }
});

test('only the Lock Screen providers have the keyguard category', async () => {
  const names = (await readProviders())
    .filter((provider) => provider['android:widgetCategory'] === 'home_screen|keyguard')
    .map((provider) => provider['android:name']);

  assert.deepEqual(names, [
    '.widget.StatusLockScreen',
    '.widget.DryTimeLockScreen',
    '.widget.RainLockScreen',
    '.widget.PhotoLockScreen',
    '.widget.EverythingLockScreen',
  ]);
});

test('each provider has its label and description in every language', async () => {
  const references = (await readProviders()).flatMap((provider) => [
    provider['android:label'],
    provider['android:description'],
  ]);
  const filePaths = fs
    .readdirSync(resolvePath(`${ANDROID_MAIN}/res`), { recursive: true })
    .filter((filePath) => filePath.endsWith('widget_strings.xml'));

  assert.equal(filePaths.length, LANGUAGES.length);
  for (const filePath of filePaths) {
    const { resources } = await readAndroidXml(`res/${filePath}`);
    const definitions = resources.string.map((item) => `@string/${item.$.name}`);
    assert.deepEqual(new Set(definitions), new Set(references), filePath);
  }
});
