import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { dependencies } from '../package.json';

const MOBILE_DIRECTORY = path.resolve(__dirname, '..');
const MODULES_DIRECTORY = path.resolve(MOBILE_DIRECTORY, '../node_modules');
const PROJECT_PATHS = ['app.config.js', 'package.json', 'assets', 'config', 'src/constants'];
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSMicrophoneUsageDescription',
  // Without it, "Save Image" in the share sheet terminates the app.
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const workspaceDirectory = mkdtempSync(path.join(tmpdir(), 'tilia-prebuild-'));
const projectDirectory = path.join(workspaceDirectory, 'mobile');
const appManifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');

function runNode(nodeArguments, apiUrl) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TILIA_API_URL: apiUrl };
  execFileSync(process.execPath, nodeArguments, { cwd: projectDirectory, env, stdio: 'pipe' });
}

const readIosFile = (filePath) =>
  readFileSync(path.join(projectDirectory, 'ios/Tilia', filePath), 'utf8');
const readManifest = async (filePath) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(filePath)).manifest;

beforeAll(() => {
  for (const projectPath of PROJECT_PATHS) {
    cpSync(path.join(MOBILE_DIRECTORY, projectPath), path.join(projectDirectory, projectPath), {
      recursive: true,
    });
  }
  symlinkSync(MODULES_DIRECTORY, path.join(workspaceDirectory, 'node_modules'));
  runNode([require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], 'https://api.tilia.test');
});

afterAll(() => rmSync(workspaceDirectory, { recursive: true }));

it.each([undefined, '', 'api.tilia.test', 'http://api.tilia.test'])(
  'refuses a release build with TILIA_API_URL=%s',
  (apiUrl) => {
    expect(() => runNode(['app.config.js'], apiUrl)).toThrow(
      'TILIA_API_URL must be an https:// URL',
    );
  },
);

describe('an iOS build without the Google services files', () => {
  it('takes Firebase from CocoaPods, as static frameworks require', () => {
    expect(readIosFile('../Podfile')).toContain('$RNFirebaseDisableSPM = true');
  });

  it('links Crashlytics without its symbol upload', () => {
    const output = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/autolinking'), 'react-native-config', '--platform=ios', '--json'],
      { cwd: MOBILE_DIRECTORY },
    );

    const crashlytics = JSON.parse(output).dependencies['@react-native-firebase/crashlytics'];
    expect(crashlytics.platforms.ios.scriptPhases).toEqual([]);
  });
});

describe('the iOS scene life cycle', () => {
  it("is declared with Expo's scene delegate", () => {
    const { UISceneConfigurations } = plist.parse(
      readIosFile('Info.plist'),
    ).UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  it('leaves the start of React Native to the scene delegate', () => {
    const appDelegate = readIosFile('AppDelegate.swift');

    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });
});

describe('Info.plist', () => {
  it('has audio as its only background mode', () => {
    expect(plist.parse(readIosFile('Info.plist')).UIBackgroundModes).toEqual(['audio']);
  });

  it('has exactly the usage descriptions that the features need', () => {
    const keys = Object.keys(plist.parse(readIosFile('Info.plist')));

    expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual(
      USAGE_DESCRIPTION_KEYS,
    );
  });

  it.each(['en', 'de'])('has every usage description in %s', (language) => {
    const strings = readIosFile(`Supporting/${language}.lproj/InfoPlist.strings`);

    expect(strings.match(/NS\w+UsageDescription/g).sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  it('receives copies of shared PDFs and images', () => {
    expect(plist.parse(readIosFile('Info.plist'))).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: ['com.adobe.pdf', 'public.image'] }],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  it('allows no cleartext traffic', () => {
    expect(plist.parse(readIosFile('Info.plist')).NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });
});

describe('AndroidManifest.xml', () => {
  it.each(['SEND', 'SEND_MULTIPLE'])('receives PDFs and images with %s', async (actionName) => {
    const manifest = await readManifest(appManifestPath);

    const filters = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest })['intent-filter'];
    const { data } = filters.find(
      ({ action }) => action[0].$['android:name'] === `android.intent.action.${actionName}`,
    );

    expect(data.map((element) => element.$['android:mimeType'])).toEqual([
      'application/pdf',
      'image/*',
    ]);
  });

  it("has exactly the permissions that the features need, counting the libraries' manifests", async () => {
    const libraryManifestPaths = Object.keys(dependencies)
      .map((name) => path.join(MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync);
    const manifests = await Promise.all(
      [appManifestPath, ...libraryManifestPaths].map(readManifest),
    );
    const declarations = manifests
      .flatMap((manifest) => manifest['uses-permission'] ?? [])
      .map((element) => element.$);

    const permissions = new Set(declarations.map((attributes) => attributes['android:name']));
    declarations
      .filter((attributes) => attributes['tools:node'] === 'remove')
      .forEach((attributes) => permissions.delete(attributes['android:name']));

    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'FOREGROUND_SERVICE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('declares the background task as a short service', async () => {
    const { application } = await readManifest(appManifestPath);

    expect(application[0].service.map(({ $ }) => $)).toContainEqual({
      'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      'android:foregroundServiceType': 'shortService',
    });
  });

  it('has the icon of the background task', () => {
    const iconPath = '../res/drawable-mdpi/notification_icon.png';

    expect(existsSync(path.resolve(appManifestPath, iconPath))).toBe(true);
  });

  it("limits a device-to-device transfer with expo-secure-store's rules", async () => {
    const { application } = await readManifest(appManifestPath);

    expect(application[0].$['android:dataExtractionRules']).toBe(
      '@xml/secure_store_data_extraction_rules',
    );
  });

  it.each(['android:allowBackup', 'android:usesCleartextTraffic'])(
    'sets %s to false',
    async (attributeName) => {
      const { application } = await readManifest(appManifestPath);

      expect(application[0].$[attributeName]).toBe('false');
    },
  );
});
