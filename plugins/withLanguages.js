const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const { loadTranslations } = require('./loadSource');

// Both systems take `pt` to mean Brazilian Portuguese in their own screens, such as the camera.
const SYSTEM_LANGUAGE_TAGS = { pt: 'pt-PT' };

function listPermissionPrompts({ permissions }) {
  return [
    ['NSCameraUsageDescription', permissions.camera],
    ['NSLocationWhenInUseUsageDescription', permissions.location],
    ['NSPhotoLibraryUsageDescription', permissions.photos],
  ];
}

function buildLocale(translations) {
  // Expo writes each text between double quotes without escaping it.
  const prompts = listPermissionPrompts(translations).map(([key, text]) => [
    key,
    text.replaceAll('"', '\\"'),
  ]);
  // Outside `ios`, the keys would also become Android strings and fail lint's ExtraTranslation.
  return { ios: Object.fromEntries(prompts) };
}

/**
 * Lists `languageTags` in Android's per-app language setting. expo-localization's
 * `supportedLocales` would also strip the libraries' regional translations, such as zh-rCN.
 */
function withAndroidLocaleConfig(config, languageTags) {
  config = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:localeConfig'] = '@xml/locales_config';
    return modConfig;
  });
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, 'app/src/main/res/xml/locales_config.xml'),
        xml: {
          'locale-config': {
            $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
            locale: languageTags.map((tag) => ({ $: { 'android:name': tag } })),
          },
        },
      });
      return modConfig;
    },
  ]);
}

/** Declares the app's languages to both systems, and translates iOS's permission prompts. */
module.exports = function withLanguages(config) {
  const translationsByTag = new Map(
    loadTranslations().map(([language, translations]) => [
      SYSTEM_LANGUAGE_TAGS[language] ?? language,
      translations,
    ]),
  );
  const languageTags = [...translationsByTag.keys()];
  config.locales = Object.fromEntries(
    languageTags.map((tag) => [tag, buildLocale(translationsByTag.get(tag))]),
  );
  config.ios.infoPlist = {
    ...config.ios.infoPlist,
    ...Object.fromEntries(listPermissionPrompts(translationsByTag.get('en'))),
    CFBundleLocalizations: languageTags,
  };
  return withAndroidLocaleConfig(config, languageTags);
};
