import { screen } from '@testing-library/react-native';

import { FaqTopicScreen } from './FaqTopicScreen';
import { pressButton } from '../../../test/accessActions';
import { launchServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

it('expands an answer', async () => {
  const services = await launchServices();
  const { user } = await renderScreen(FaqTopicScreen, { services, params: { topicId: 'start' } });

  await pressButton(user, 'What does Tilia cost?');

  expect(screen.getByText(/free for our policyholders/)).toBeVisible();
});
