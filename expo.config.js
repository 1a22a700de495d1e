const { ios: englishPermissions } = require('./assets/locales/en.json');
const { version } = require('./package.json');
const { colors } = require('./theme.config');

const APPLICATION_ID = 'app.crewlight.mobile';

// Declared by the project template, NetInfo and notifee for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_FULL_SCREEN_INTENT',
];

/**
 * The settings that the production and development roots share.
 * @returns {import('expo/config').ExpoConfig}
 */
exports.createExpoConfig = (assetDirectory = './assets') => ({
  name: 'Crewlight',
  slug: 'crewlight',
  scheme: 'crewlight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${assetDirectory}/icon.png`,
  locales: { en: `${assetDirectory}/locales/en.json`, fr: `${assetDirectory}/locales/fr.json` },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The share sheet's Save Image action requires NSPhotoLibraryAddUsageDescription.
    infoPlist: { ...englishPermissions },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the cached contact details of crews off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${assetDirectory}/adaptive-icon.png`,
      monochromeImage: `${assetDirectory}/adaptive-icon.png`,
      backgroundColor: colors.hero.light,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/adaptive-icon.png`,
        imageWidth: 200,
        backgroundColor: colors.hero.light,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: englishPermissions.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-build-properties',
      {
        // notifee ships its Android library in a local Maven repository.
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
        // Without the UIScene lifecycle, an app built with Xcode 27 crashes at launch on iOS 27.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
});
