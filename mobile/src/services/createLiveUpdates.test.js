import { waitFor } from '@testing-library/react-native';

import { launchServices, launchSignedInServices } from '../../test/launchServices';

const EVENT = { type: 'statementPosted', id: 'statement-id' };

function collectEvent({ adapters, liveUpdates }) {
  const events = [];
  liveUpdates.subscribe((event) => events.push(event));
  adapters.pushGateway.emit(EVENT);
  return events;
}

it('delivers events after the sign-in', async () => {
  expect(collectEvent(await launchSignedInServices())).toEqual([EVENT]);
});

it('does not register before the sign-in', async () => {
  expect(collectEvent(await launchServices())).toEqual([]);
});

it.each([
  ['in the background', ({ adapters }) => adapters.appState.emit(false)],
  ['while offline', ({ adapters }) => adapters.network.emit(false)],
  ['when the services stop', ({ lifecycle }) => lifecycle.stop()],
])('unregisters %s', async (_description, interrupt) => {
  const services = await launchSignedInServices();

  interrupt(services);

  await waitFor(() => expect(collectEvent(services)).toEqual([]));
});

it('registers again in the foreground', async () => {
  const services = await launchSignedInServices();
  services.adapters.appState.emit(false);

  services.adapters.appState.emit(true);

  expect(collectEvent(services)).toEqual([EVENT]);
});
