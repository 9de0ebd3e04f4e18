import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { LegalScreen } from './LegalScreen';
import { LicenseScreen } from './LicenseScreen';
import insurer from '../../../config/insurer.json';
import { launchServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it.each([
  [/Privacy policy/, insurer.privacyPolicyUrl],
  [/Impressum/, insurer.imprintUrl],
])('opens %s at the configured address', async (name, expectedUrl) => {
  const { user } = await renderScreen(LegalScreen, { services: await launchServices() });

  await user.press(screen.getByRole('link', { name }));

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it.each([
  ['react', /Meta Platforms[\s\S]*Permission is hereby granted/],
  ['@expo-google-fonts/fraunces', /SIL Open Font License/],
])('shows the licence text of %s', async (name, expectedText) => {
  await renderScreen(LicenseScreen, { services: await launchServices(), params: { name } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
