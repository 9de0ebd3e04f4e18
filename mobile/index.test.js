import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import './index';

// Only native modules are mocked: those for which jest-expo has no mock, or one without behaviour.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  isRunningInExpoGo: () => false,
}));
jest.mock('expo-constants', () => ({
  expoConfig: require('./config/createAppConfig').createAppConfig({
    apiUrl: 'https://api.tilia.test',
    projectDirectory: '.',
  }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getAllScheduledNotificationsAsync: async () => [],
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => null,
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: require('./test/fakes/sqliteConnection').openMemoryConnection,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

it('boots the production entry point to the Welcome screen', async () => {
  const [RootComponent] = registerRootComponent.mock.lastCall;

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'I have access data' })).toBeVisible();
});
