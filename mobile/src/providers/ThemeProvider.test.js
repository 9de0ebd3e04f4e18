import { act, render, screen } from '@testing-library/react-native';

import { AppProviders } from './AppProviders';
import { launchServices } from '../../test/launchServices';
import { Text } from '../components/Text';
import colors from '../constants/colors.json';

async function renderText(props) {
  const services = await launchServices();
  render(
    <AppProviders services={services}>
      <Text {...props}>Sample</Text>
    </AppProviders>,
  );
  return services;
}

const selectDarkTheme = ({ preferences }) =>
  act(async () => preferences.store.setState({ theme: 'dark' }));

it('recolors mounted text when the theme changes', async () => {
  await selectDarkTheme(await renderText());

  expect(screen.getByText('Sample')).toHaveStyle({ color: colors.dark.text });
});

it('applies the selected theme to the keyboard and the system dialogs', async () => {
  const services = await renderText();

  await selectDarkTheme(services);

  expect(services.adapters.systemSettings.applyTheme).toHaveBeenLastCalledWith('dark');
});

it("resolves a text's own tokens ahead of its variant's", async () => {
  await renderText({ variant: 'small', fontFamily: '$bodyBold', color: '$brand' });

  expect(screen.getByText('Sample')).toHaveStyle({
    fontFamily: 'DMSans_700Bold',
    color: colors.light.brand,
  });
});
