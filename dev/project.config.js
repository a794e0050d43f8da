// The configuration that the two development projects, preview/ and device/, share.
const path = require('node:path');

const {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  backgroundColor,
} = require('../app.config');

exports.createAppConfig = (platforms) => ({
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  backgroundColor,
  platforms,
  experiments: { reactCompiler: true },
});

exports.createMetroConfig = (projectDirectory) => ({
  ...require('expo/metro-config').getDefaultConfig(projectDirectory),
  watchFolders: ['.', '../assets', '../node_modules', '../src'].map((directory) =>
    path.resolve(__dirname, directory),
  ),
});
