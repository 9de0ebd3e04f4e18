import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../../test/accessActions';
import { launchServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';

let user;

beforeEach(async () => {
  const services = await launchServices();
  services.adapters.network.emit(false);
  user = await renderApp(services);
  await pressButton(user, 'Help and FAQ');
});

it('opens an answer through its topic, offline and before sign-in', async () => {
  await pressButton(user, /Getting started/);
  await pressButton(user, 'What does Tilia cost?');

  expect(screen.getByText(/free for our policyholders/)).toBeVisible();
});

it.each([
  ['lost key', 'I lost my sync key'],
  ['xylophone', 'No answer found'],
])('answers the search "%s" with "%s"', async (query, expectedText) => {
  await fillFields(user, { 'Search the FAQ': query });

  expect(await screen.findByText(expectedText)).toBeVisible();
});
