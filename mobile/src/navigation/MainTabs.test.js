import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { launchSignedInServices } from '../../test/launchServices';
import { renderApp } from '../../test/renderApp';

const { scrollTo } = ScrollView.prototype;

async function pressTabs(...names) {
  const user = await renderApp(await launchSignedInServices());
  for (const name of names) {
    scrollTo.mockClear();
    await user.press(screen.getByRole('tab', { name }));
  }
}

it.each(['Profile', 'Submissions'])('scrolls %s to the top on a second press', async (name) => {
  await pressTabs(name, name);

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

it('keeps the position of a tab that is selected again', async () => {
  await pressTabs('Profile', 'Home');

  expect(scrollTo).not.toHaveBeenCalled();
});
