import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { createFakeAccessAdapters } from './accessAdapters';
import { crypto } from './crypto';
import { createFakeDatabase } from './database';
import { DatePicker } from './DatePicker';
import { createFakeFiles } from './files';
import { createFakeImageEditor } from './imageEditor';
import { createFakeIncomingFiles } from './incomingFiles';
import { createFakeKeyValueStore } from './keyValueStore';
import { createFakeNotifications } from './notifications';
import { createFakePdfView } from './PdfView';
import { createFakePrinter } from './printer';
import { createFakePushGateway } from './pushGateway';
import { RoomView } from './RoomView';
import insurer from '../../config/insurer.json';

/** An event source whose `emit(value)` calls the subscribers, who also get the current value. */
function createFakeSignal(initialValue) {
  const listeners = new Set();
  let currentValue = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
    emit(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createFakeBackgroundTask() {
  const backgroundTask = {
    isRunning: false,
    async start(completion) {
      backgroundTask.isRunning = true;
      completion.then(() => Object.assign(backgroundTask, { isRunning: false }));
    },
  };
  return backgroundTask;
}

/** In-memory adapters for one phone. `server` answers 404 until a test gives it a handler. */
export function createFakeAdapters(overrides) {
  const server = new MockAdapter(axios.create());
  const files = createFakeFiles();
  const pushGateway = createFakePushGateway();

  return {
    ...createFakeAccessAdapters(),
    appState: createFakeSignal(true),
    backgroundTask: createFakeBackgroundTask(),
    config: { apiUrl: 'https://api.tilia.test', version: '1.0.0', ...insurer },
    crashReporter: { setEnabled: jest.fn(), recordError: jest.fn() },
    createPushGateway: () => pushGateway,
    crypto,
    database: createFakeDatabase(),
    files,
    httpTransport: server.adapter(),
    binaryHttpTransport: server.adapter(),
    imageEditor: createFakeImageEditor(files),
    incomingFiles: createFakeIncomingFiles(files),
    network: createFakeSignal(true),
    notifications: createFakeNotifications(),
    preferenceStorage: createFakeKeyValueStore(),
    printer: createFakePrinter(files),
    pushGateway,
    qrScanner: { scanImage: jest.fn(async () => []) },
    secureStore: createFakeKeyValueStore(),
    server,
    sharing: { shareFile: jest.fn() },
    systemSettings: {
      getDeviceName: () => 'Test phone',
      getLanguages: () => ['en'],
      applyTheme: jest.fn(),
      openAppSettings: jest.fn(),
      openExactAlarmSettings: jest.fn(),
    },
    DatePicker,
    PdfView: createFakePdfView(files),
    RoomView,
    ...overrides,
  };
}
