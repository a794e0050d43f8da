const path = require('node:path');

const { AndroidConfig, withFinalizedMod, withPlugins, XML } = require('expo/config-plugins');

const { loadSourceModule, loadTranslations } = require('./loadSource');

const { getProviderName, WIDGET_KINDS, WIDGET_TYPES } = loadSourceModule(
  'core/adapters/widgetHost/widgetTypes.ts',
);

// The shortest period that Android allows.
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const STYLE_SIZES = {
  small: { minWidth: '110dp', minHeight: '110dp', targetCellWidth: 2, targetCellHeight: 2 },
  medium: { minWidth: '250dp', minHeight: '110dp', targetCellWidth: 4, targetCellHeight: 2 },
  lockScreen: { minWidth: '110dp', minHeight: '40dp', targetCellWidth: 2, targetCellHeight: 1 },
};

function getLabelName({ kind, style }) {
  return `widget_label_${kind}_${style}`;
}

function getDescriptionName(kind) {
  return `widget_description_${kind}`;
}

function buildProvider(type) {
  const name = getProviderName(type);
  return {
    name,
    label: `@string/${getLabelName(type)}`,
    previewImage: `./assets/widget-previews/${name}.png`,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
    widgetFeatures: 'reconfigurable',
    ...STYLE_SIZES[type.style],
  };
}

/** Sets what the library's plugin cannot: a translatable description and the keyguard category. */
async function patchProviderInfo(resourceDirectory, type) {
  const fileName = `widgetprovider_${getProviderName(type).toLowerCase()}.xml`;
  const filePath = path.join(resourceDirectory, 'xml', fileName);
  const xml = await XML.readXMLAsync({ path: filePath });
  Object.assign(xml['appwidget-provider'].$, {
    'android:description': `@string/${getDescriptionName(type.kind)}`,
    'android:widgetCategory': type.style === 'lockScreen' ? 'home_screen|keyguard' : 'home_screen',
  });
  await XML.writeXMLAsync({ path: filePath, xml });
}

async function writeStrings(resourceDirectory, language, { kinds, styles, descriptions }) {
  const items = [
    ...WIDGET_TYPES.map((type) => ({
      name: getLabelName(type),
      value: `${kinds[type.kind]} · ${styles[type.style]}`,
    })),
    ...WIDGET_KINDS.map((kind) => ({ name: getDescriptionName(kind), value: descriptions[kind] })),
  ];
  const directoryName = language === 'en' ? 'values' : `values-b+${language.replace('-', '+')}`;
  await XML.writeXMLAsync({
    path: path.join(resourceDirectory, directoryName, 'widget_strings.xml'),
    xml: { resources: { string: items.map(AndroidConfig.Resources.buildResourceItem) } },
  });
}

async function finalizeResources(config) {
  const resourceDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res');
  await Promise.all([
    ...WIDGET_TYPES.map((type) => patchProviderInfo(resourceDirectory, type)),
    ...loadTranslations().map(([language, { widgets }]) =>
      writeStrings(resourceDirectory, language, widgets),
    ),
  ]);
  return config;
}

/** Declares one provider for each kind and style, named in every language of the app. */
module.exports = function withAndroidWidgets(config, { fontPath }) {
  const options = { fonts: [fontPath], widgets: WIDGET_TYPES.map(buildProvider) };
  config = withPlugins(config, [['react-native-android-widget', options]]);
  return withFinalizedMod(config, ['android', finalizeResources]);
};
