import { act, render, userEvent } from '@testing-library/react-native';

import { AppNavigation } from '../src/navigation/AppNavigation';
import { AppProviders } from '../src/providers/AppProviders';

/** Renders the whole app on launched `services` and returns the user-event instance. */
export async function renderApp(services) {
  render(
    <AppProviders services={services}>
      <AppNavigation />
    </AppProviders>,
  );
  await act(async () => {});
  return userEvent.setup();
}
