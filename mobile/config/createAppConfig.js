const path = require('node:path');

const { version } = require('../package.json');
const insurer = require('./insurer.json');
const englishLocale = require('./locales/en.json');
const { light, dark } = require('../src/constants/colors.json');

const APPLICATION_ID = 'app.tilia.mobile';
const SHARED_MEDIA_TYPES = ['application/pdf', 'image/*'];

// The Firebase plugins fail the prebuild without the Google services files.
function getFirebasePlugins() {
  if (!process.env.GOOGLE_SERVICES_JSON && !process.env.GOOGLE_SERVICES_PLIST) return [];
  return ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
}

/** Builds the Expo configuration, with asset paths relative to `projectDirectory`. */
function createAppConfig({ apiUrl, projectDirectory }) {
  const resolvePath = (filePath) =>
    `./${path.relative(projectDirectory, path.join(__dirname, '..', filePath))}`;
  // Only a development build has an http:// address.
  const allowsCleartext = apiUrl.startsWith('http://');

  return {
    name: 'Tilia',
    slug: 'tilia',
    scheme: 'tilia',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon.png'),
    locales: {
      en: resolvePath('config/locales/en.json'),
      de: resolvePath('config/locales/de.json'),
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        // Lists the app in the share sheet. It receives a copy of the file, never the original.
        CFBundleDocumentTypes: [
          {
            CFBundleTypeName: 'Invoice',
            CFBundleTypeRole: 'Viewer',
            LSHandlerRank: 'Alternate',
            LSItemContentTypes: ['com.adobe.pdf', 'public.image'],
          },
        ],
        LSSupportsOpeningDocumentsInPlace: false,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: allowsCleartext,
        },
        // Keeps the microphone of a video call while another app is in front.
        UIBackgroundModes: ['audio'],
        ...englishLocale.ios,
      },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/adaptive-icon.png'),
        backgroundColor: light.brand,
      },
      permissions: ['CAMERA', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS', 'SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-build-properties',
        {
          // An app built with the iOS 27 SDK stops at launch without the scene life cycle.
          ios: { useFrameworks: 'static', enableSceneSupport: true },
          android: { usesCleartextTraffic: allowsCleartext },
        },
      ],
      ['expo-localization', { supportedLocales: ['en', 'de'] }],
      [
        'expo-notifications',
        { icon: resolvePath('assets/notification-icon.png'), color: light.brand },
      ],
      // Since Android 12, allowBackup does not stop a device-to-device transfer. This plugin's
      // extraction rules leave out the rows and files, whose Keystore key cannot be transferred.
      'expo-secure-store',
      [
        'expo-sharing',
        {
          android: {
            enabled: true,
            singleShareMimeTypes: SHARED_MEDIA_TYPES,
            multipleShareMimeTypes: SHARED_MEDIA_TYPES,
          },
        },
      ],
      [
        'expo-splash-screen',
        {
          image: resolvePath('assets/splash-light.png'),
          imageWidth: 120,
          backgroundColor: light.background,
          dark: { image: resolvePath('assets/splash-dark.png'), backgroundColor: dark.background },
        },
      ],
      resolvePath('config/withFirebaseFromCocoaPods.js'),
      resolvePath('config/withShortService.js'),
      ...getFirebasePlugins(),
    ],
    extra: { apiUrl, ...insurer },
  };
}

module.exports = { createAppConfig };
