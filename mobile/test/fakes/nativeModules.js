import { NativeModules } from 'react-native';

import { createAppConfig } from '../../config/createAppConfig';

const EVENT_EMITTER = { addListener() {}, removeListeners() {} };

/**
 * Registers the native modules that jest-expo lacks or leaves without behaviour, as on a fresh
 * install without Firebase. The libraries' own JavaScript runs on top of them.
 */
export function installFakeNativeModules() {
  Object.assign(NativeModules, {
    NativeRNFBTurboApp: { ...EVENT_EMITTER, getConstants: () => ({ NATIVE_FIREBASE_APPS: [] }) },
    NativeRNFBTurboUtils: { getConstants: () => ({}) },
    ReactNativeBlobUtil: {
      ...EVENT_EMITTER,
      fetchBlob() {},
      fetchBlobForm() {},
      getConstants: () => ({}),
    },
    RNBackgroundActions: EVENT_EMITTER,
    RNCAsyncStorage: {
      multiGet: (_keys, callback) => callback(null, []),
      multiSet: (_entries, callback) => callback(null),
    },
    RNCDatePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCTimePicker: {},
    RNCWebViewModule: {},
  });
  Object.assign(NativeModules.RNCNetInfo, {
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  });
  Object.assign(globalThis.expo.modules, {
    ExpoGo: false,
    ExponentConstants: {
      manifest: createAppConfig({ apiUrl: 'https://api.tilia.test', projectDirectory: '.' }),
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
    ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
    ExpoNotificationsEmitter: { removeListeners() {}, getLastNotificationResponse: () => null },
    ExpoSecureStore: {
      getValueWithKeyAsync: async () => null,
      setValueWithKeyAsync: async () => {},
      deleteValueWithKeyAsync: async () => {},
    },
    ExpoTopicSubscriptionModule: {},
  });
}
