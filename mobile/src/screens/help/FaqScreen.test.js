import { screen } from '@testing-library/react-native';

import { FaqScreen } from './FaqScreen';
import { fillFields, pressButton } from '../../../test/accessActions';
import { launchServices } from '../../../test/launchServices';
import { PREVIOUS_ROUTE, renderScreen } from '../../../test/renderScreen';

const renderFaq = async () => renderScreen(FaqScreen, { services: await launchServices() });

it('opens a topic', async () => {
  const { user, getCurrentRoute } = await renderFaq();

  await pressButton(user, /Getting started/);

  expect(getCurrentRoute()).toEqual({ name: 'FaqTopic', params: { topicId: 'start' } });
});

it('returns to the previous screen', async () => {
  const { user, getCurrentRoute } = await renderFaq();

  await pressButton(user, 'Back');

  expect(getCurrentRoute()).toEqual(PREVIOUS_ROUTE);
});

it.each([
  ['lost key', 'I lost my sync key'],
  ['xylophone', 'No answer found'],
])('answers the search "%s" with "%s"', async (query, expectedText) => {
  const { user } = await renderFaq();

  await fillFields(user, { 'Search the FAQ': query });

  expect(await screen.findByText(expectedText)).toBeVisible();
});
