import { act, screen } from '@testing-library/react-native';

import { launchServices, launchSignedInServices } from '../../test/launchServices';
import { renderApp } from '../../test/renderApp';
import { unlockTestDevice } from '../../test/signInTestAccount';

async function tapNotification(services, data) {
  await act(async () => services.adapters.notifications.emitTap(data));
}

it.each([
  ['dose', 'Reminders'],
  ['unsentSubmission', 'Submissions'],
])('opens a %s notification on the screen %s', async (topic, heading) => {
  const services = await launchSignedInServices();
  await renderApp(services);

  await tapNotification(services, { topic });

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

it('opens the visit of a visit notification', async () => {
  const services = await launchSignedInServices();
  await renderApp(services);

  await tapNotification(services, { topic: 'visitStart', visitId: 'visit-1' });

  expect(services.adapters.server.history.get.map(({ url }) => url)).toContain('/visits/visit-1');
});

it('opens the due list after the unlock that follows a cold start', async () => {
  const { adapters, lifecycle } = await launchSignedInServices();
  lifecycle.stop();
  adapters.notifications.emitTap({ topic: 'dose' });
  const services = await launchServices(adapters);
  await renderApp(services);

  await act(() => unlockTestDevice(services));

  expect(await screen.findByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
});
