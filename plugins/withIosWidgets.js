const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod, withPlugins } = require('expo/config-plugins');

const { loadTranslations } = require('./loadSource');

// Xcode adds every file under the target's directory to the extension.
const OUTPUT_DIRECTORY = 'targets/widgets/generated';

/** Returns `[key, text]` for the strings that the system shows, in its own language. */
function listSystemStrings({ widgets }) {
  const { chooseSpot, refresh, setUpHint } = widgets.labels;
  const { kinds, descriptions } = widgets;
  const groups = { kinds, descriptions, labels: { chooseSpot, refresh, setUpHint } };
  return [
    ['widgets.spot', widgets.spot],
    ...Object.entries(groups).flatMap(([groupName, group]) =>
      Object.entries(group).map(([name, text]) => [`widgets.${groupName}.${name}`, text]),
    ),
  ];
}

function buildStringCatalog() {
  const strings = {};
  for (const [language, translations] of loadTranslations()) {
    for (const [key, value] of listSystemStrings(translations)) {
      strings[key] ??= { extractionState: 'manual', localizations: {} };
      strings[key].localizations[language] = { stringUnit: { state: 'translated', value } };
    }
  }
  return { sourceLanguage: 'en', strings, version: '1.0' };
}

function writeResources(config, fontPath) {
  const outputDirectory = path.join(config.modRequest.projectRoot, OUTPUT_DIRECTORY);
  fs.mkdirSync(outputDirectory, { recursive: true });
  fs.writeFileSync(
    path.join(outputDirectory, 'Localizable.xcstrings'),
    JSON.stringify(buildStringCatalog(), null, 2),
  );
  fs.copyFileSync(fontPath, path.join(outputDirectory, path.basename(fontPath)));
  return config;
}

/** Adds the WidgetKit extension in targets/widgets, with its translations and headline font. */
module.exports = function withIosWidgets(config, { fontPath }) {
  // Without a team, the library warns on every Expo command, and withRequiredSettings fails a build.
  if (!config.ios.appleTeamId) {
    return config;
  }
  config = withDangerousMod(config, ['ios', (modConfig) => writeResources(modConfig, fontPath)]);
  return withPlugins(config, ['@bacons/apple-targets']);
};
