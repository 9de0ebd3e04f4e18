import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { installFakeNativeModules } from './test/fakes/nativeModules';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: require('./test/fakes/sqliteConnection').openMemoryConnection,
}));

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('./index');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

installFakeNativeModules();
const RootComponent = loadRootComponent();

it('boots the production entry point to the Welcome screen', async () => {
  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'I have access data' })).toBeVisible();
});
