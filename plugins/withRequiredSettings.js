const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

function createSettingsCheck(variableNames) {
  return (config) => {
    const missingNames = variableNames.filter((name) => !process.env[name]);
    if (missingNames.length > 0) {
      throw new Error(`Set ${missingNames.join(' and ')} in .env; see .env.example.`);
    }
    return config;
  };
}

/** Fails prebuild on a missing setting: without a Maps key, the built app crashes at launch. */
module.exports = function withRequiredSettings(config) {
  config = withInfoPlist(
    config,
    createSettingsCheck(['EXPO_PUBLIC_API_URL', 'GOOGLE_MAPS_IOS_API_KEY', 'APPLE_TEAM_ID']),
  );
  return withAndroidManifest(
    config,
    createSettingsCheck(['EXPO_PUBLIC_API_URL', 'GOOGLE_MAPS_ANDROID_API_KEY']),
  );
};
