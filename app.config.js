const APPLICATION_ID = 'app.enxuto';
const BACKGROUND_COLOR = '#0D0D0D';
const HEADLINE_FONT_PATH =
  require.resolve('@expo-google-fonts/fraunces/700Bold/Fraunces_700Bold.ttf');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Enxuto',
  slug: 'enxuto',
  scheme: 'enxuto',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: { 'com.apple.security.application-groups': ['group.app.enxuto'] },
    privacyManifests: {
      // Reason 1C8F.1: the app shares user defaults with its widgets through the App Group.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A cloud backup would copy the stored position off the phone.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BACKGROUND_COLOR,
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
  },
  plugins: [
    './plugins/withRequiredSettings',
    './plugins/withoutUnusedPermissions',
    './plugins/withLanguages',
    [
      'expo-build-properties',
      {
        // The face detector's minimum: Android 8.
        android: { minSdkVersion: 26 },
        // An app that Xcode 27 builds without the scene life cycle crashes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: '#F5C518' }],
    'expo-background-task',
    'expo-router',
    'expo-font',
    // The layout direction follows the app's language, not the system's: see LayoutDirection.tsx.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { backgroundColor: BACKGROUND_COLOR, image: './assets/icons/splash.png', imageWidth: 160 },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. The App Store rejects a build without it, as the library links Core Motion.
        motionUsagePermission: 'Enxuto does not use motion or fitness data.',
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
    ['./plugins/withAndroidWidgets', { fontPath: HEADLINE_FONT_PATH }],
    ['./plugins/withIosWidgets', { fontPath: HEADLINE_FONT_PATH }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};
