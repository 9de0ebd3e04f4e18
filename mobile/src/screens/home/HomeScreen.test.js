import { screen } from '@testing-library/react-native';

import { HomeScreen } from './HomeScreen';
import { relaunchAsRooted } from '../../../test/accessScenarios';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';
import { unlockTestDevice } from '../../../test/signInTestAccount';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it.each([
  ['08:00', 'Good morning'],
  ['13:00', 'Good afternoon'],
  ['19:00', 'Good evening'],
  ['01:00', 'Good evening'],
])('greets the policyholder at %s with "%s"', async (time, greeting) => {
  jest.setSystemTime(new Date(`2027-01-12T${time}`));

  await renderScreen(HomeScreen, { services: await launchSignedInServices() });

  expect(screen.getByRole('heading', { name: `${greeting}, Erika.` })).toBeVisible();
});

it('warns when a signed-in phone was rooted', async () => {
  const services = await relaunchAsRooted(await launchSignedInServices());
  await unlockTestDevice(services);

  await renderScreen(HomeScreen, { services });

  expect(screen.getByText('This phone seems to be modified')).toBeVisible();
});
