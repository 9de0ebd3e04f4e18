import insurer from '@tilia/mobile/config/insurer.json';
import { version } from '@tilia/mobile/package.json';
import { appState } from '@tilia/mobile/src/adapters/appState';
import { crypto } from '@tilia/mobile/src/adapters/crypto';
import { imageEditor } from '@tilia/mobile/src/adapters/imageEditor';
import { createPushGateway } from '@tilia/mobile/src/adapters/pushGateway';

import { accessAdapters } from './adapters/accessAdapters';
import { database } from './adapters/database';
import { DatePicker } from './adapters/DatePicker';
import { files } from './adapters/files';
import { incomingFiles } from './adapters/incomingFiles';
import { network } from './adapters/network';
import { createNotifications } from './adapters/notifications';
import { PdfView } from './adapters/PdfView';
import { printer } from './adapters/printer';
import { qrScanner } from './adapters/qrScanner';
import { RoomView } from './adapters/RoomView';
import { secureStore } from './adapters/secureStore';
import { sharing } from './adapters/sharing';
import { systemSettings } from './adapters/systemSettings';

// End-to-end tests set the global, so that one export serves any port.
const apiUrl = globalThis.TILIA_API_URL ?? process.env.EXPO_PUBLIC_TILIA_API_URL;

export function createPreviewAdapters() {
  return {
    ...accessAdapters,
    appState,
    // A hidden tab keeps running.
    backgroundTask: { start: async () => {} },
    config: { apiUrl, version, ...insurer },
    crashReporter: { setEnabled() {}, recordError: (code, error) => console.warn(code, error) },
    createPushGateway,
    crypto,
    database,
    files,
    httpTransport: 'xhr',
    binaryHttpTransport: 'fetch',
    imageEditor,
    incomingFiles,
    network,
    notifications: createNotifications(),
    preferenceStorage: localStorage,
    printer,
    qrScanner,
    secureStore,
    sharing,
    systemSettings,
    DatePicker,
    PdfView,
    RoomView,
  };
}
