import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from './App';
import { createFakeAdapters } from '../test/fakes/createFakeAdapters';
import { launchSignedInServices } from '../test/launchServices';

// App creates its own services, whose query client keeps timers until the test's cleanup clears it.
jest.mock('./services/createServices', () => ({
  createServices(...args) {
    const services = jest.requireActual('./services/createServices').createServices(...args);
    require('../test/runningServices').trackServices(services);
    return services;
  },
}));

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

afterEach(() => jest.restoreAllMocks());

it('offers Retry when the database cannot be opened', async () => {
  const adapters = createFakeAdapters();
  jest.spyOn(adapters.database, 'readRow').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  render(<App adapters={adapters} />);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

describe('with rows but no key in the keystore', () => {
  async function acknowledgeErasure() {
    const { adapters, lifecycle } = await launchSignedInServices();
    lifecycle.stop();
    adapters.secureStore.items.clear();
    render(<App adapters={adapters} />);
    await pressButton('Sign in and restore');
    await userEvent.press(await screen.findByRole('checkbox', { name: /lost for good/ }));
    return adapters;
  }

  it('leads to sign-in for a restore', async () => {
    await acknowledgeErasure();

    await pressButton('Remove and sign in');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });

  it('says so if the rows cannot be removed', async () => {
    const { database } = await acknowledgeErasure();
    jest.spyOn(database, 'deleteAllRows').mockRejectedValue(new Error('SQLITE_IOERR'));

    await pressButton('Remove and sign in');

    expect(await screen.findByText('Something went wrong. Please try again.')).toBeVisible();
  });
});

it('names the support contacts when the launch fails', async () => {
  const adapters = createFakeAdapters();
  jest.spyOn(adapters.database, 'readRow').mockRejectedValue(new Error('SQLITE_CORRUPT'));

  render(<App adapters={adapters} />);

  expect(await screen.findByText(adapters.config.supportPhone, { exact: false })).toBeVisible();
});

it('reports a render error and offers a new start', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const adapters = createFakeAdapters();
  const error = new Error('Render failed');
  function FailingComponent() {
    throw error;
  }

  render(
    <App adapters={adapters}>
      <FailingComponent />
    </App>,
  );

  expect(await screen.findByRole('button', { name: 'Start again' })).toBeVisible();
  expect(adapters.crashReporter.recordError).toHaveBeenCalledWith('render', error);
});
