const { loadSourceModule } = require('../../plugins/loadSource');

const COLOR_NAMES = [
  'background',
  'card',
  'text',
  'secondaryText',
  'rain',
  'dry',
  'damp',
  'puddles',
  'soaked',
  'unknown',
];
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => {
  const { colors } = loadSourceModule('shared/theme/tokens.ts');
  return {
    type: 'widget',
    name: 'EnxutoWidgets',
    displayName: config.name,
    bundleIdentifier: '.widgets',
    deploymentTarget: '17.0',
    entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
    // The prefix keeps the symbols that Xcode generates apart from SwiftUI's own.
    colors: Object.fromEntries(COLOR_NAMES.map((name) => [`theme-${name}`, colors[name]])),
  };
};
