import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import { SupportScreen } from './SupportScreen';
import { pressButton } from '../../../test/accessActions';
import { launchServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

async function renderSupport(params) {
  const { user } = await renderScreen(SupportScreen, { services: await launchServices(), params });
  return user;
}

it.each([
  [/Call us/, 'tel:+493023125000'],
  [/Write an e-mail/, 'mailto:service@tilia.example?subject=Question%20about%20Tilia%201.0.0'],
])('opens the configured contact for %s', async (rowName, expectedUrl) => {
  const user = await renderSupport();

  await pressButton(user, rowName);

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('copies the address on a phone without a mail app', async () => {
  const user = await renderSupport();
  openURL.mockRejectedValueOnce(new Error('No activity handles the URL'));

  await pressButton(user, /Write an e-mail/);

  expect(await screen.findByText(/we copied service@tilia.example/)).toBeVisible();
  expect(setStringAsync).toHaveBeenCalledWith('service@tilia.example');
});

it("puts the reference into the e-mail's subject", async () => {
  const user = await renderSupport({ reference: 'S-27-000016 & more' });

  await pressButton(user, /Write an e-mail/);

  expect(openURL).toHaveBeenLastCalledWith(
    'mailto:service@tilia.example?subject=Question%20about%20S-27-000016%20%26%20more',
  );
});
