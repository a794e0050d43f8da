const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
} = require('expo/config-plugins');

const UNUSED_ANDROID_PERMISSIONS = [
  // Expo's project template
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-image-picker, expo-image and expo-file-system: the system's photo picker needs none.
  'android.permission.READ_EXTERNAL_STORAGE',
  // NetInfo: the Wi-Fi network's name and address
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store: `requireAuthentication`
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications: remote push, the install referrer and launcher badges
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-image-picker requires WRITE_EXTERNAL_STORAGE for the camera up to API 28 (Android 9). */
function limitStoragePermission(config) {
  const permission = config.modResults.manifest['uses-permission'].find(
    ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
  );
  permission.$['android:maxSdkVersion'] = '28';
  return config;
}

/** expo-notifications adds the entitlement for remote push, but alerts are local. */
function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** expo-task-manager adds `fetch`, but expo-background-task uses only `processing`. */
function removeFetchBackgroundMode(config) {
  const infoPlist = config.modResults;
  infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  return config;
}

/** Mods run in reverse order, so list this plugin before those of the libraries. */
module.exports = function withoutUnusedPermissions(config) {
  config = AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_ANDROID_PERMISSIONS);
  config = withAndroidManifest(config, limitStoragePermission);
  config = withEntitlementsPlist(config, removePushEntitlement);
  return withInfoPlist(config, removeFetchBackgroundMode);
};
