import AsyncStorage from '@react-native-async-storage/async-storage';

import { appState } from './appState';
import { backgroundTask } from './backgroundTask';
import { biometrics } from './biometrics';
import { readConfig } from './config';
import { createCrashReporter } from './crashReporter';
import { crypto } from './crypto';
import { createDatabase } from './database';
import { DatePicker } from './DatePicker';
import { deviceIntegrity } from './deviceIntegrity';
import { createFiles } from './files';
import { imageEditor } from './imageEditor';
import { incomingFiles } from './incomingFiles';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';
import { printer } from './printer';
import { createPushGateway } from './pushGateway';
import { qrScanner } from './qrScanner';
import { reloadOnTimeZoneChange } from './reloadOnTimeZoneChange';
import { RoomView } from './RoomView';
import { screenPrivacy } from './screenPrivacy';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { systemSettings } from './systemSettings';

export function createNativeAdapters() {
  reloadOnTimeZoneChange(appState);
  return {
    appState,
    backgroundTask,
    biometrics,
    config: readConfig(),
    crashReporter: createCrashReporter(),
    createPushGateway,
    crypto,
    database: createDatabase(),
    deviceIntegrity,
    files: createFiles(),
    // Expo's fetch rejects `{uri}` form parts, and XHR passes bytes through base64 in JavaScript.
    httpTransport: 'xhr',
    binaryHttpTransport: 'fetch',
    imageEditor,
    incomingFiles,
    network: createNetwork(),
    notifications: createNotifications(),
    preferenceStorage: AsyncStorage,
    printer,
    qrScanner,
    screenPrivacy,
    secureStore,
    sharing,
    systemSettings,
    DatePicker,
    PdfView,
    RoomView,
  };
}
