import { screen } from '@testing-library/react-native';

import { pressButton } from './accessActions';
import { renderApp } from './renderApp';

/** Presses the buttons with the given `names`, one after the other. */
export async function pressButtons(user, ...names) {
  for (const name of names) await pressButton(user, name);
}

/** Renders the app, opens the Record tab and presses the buttons with the given `names`. */
export async function openRecord(services, ...names) {
  const user = await renderApp(services);
  await user.press(await screen.findByRole('tab', { name: 'Record' }));
  await pressButtons(user, ...names);
  return user;
}
