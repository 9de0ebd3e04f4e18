import { screen } from '@testing-library/react-native';

import { launchSignedInServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';

afterEach(() => jest.useRealTimers());

it.each([
  ['08:00', 'Good morning'],
  ['13:00', 'Good afternoon'],
  ['19:00', 'Good evening'],
  ['01:00', 'Good evening'],
])('greets the policyholder at %s with "%s"', async (time, greeting) => {
  jest.useFakeTimers({ now: new Date(`2027-01-12T${time}`), advanceTimers: true });

  await renderApp(await launchSignedInServices());

  expect(screen.getByRole('heading', { name: `${greeting}, Erika.` })).toBeVisible();
});
