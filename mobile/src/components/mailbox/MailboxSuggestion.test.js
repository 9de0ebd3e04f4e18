import { screen, waitFor } from '@testing-library/react-native';

import { UNUSED_MAILBOX } from '../../../test/factories/mailbox';
import { renderMailboxApp } from '../../../test/renderMailboxApp';

const TITLE = 'Get your statements sooner';

it('starts the activation', async () => {
  const { pressButton } = await renderMailboxApp({ tabName: 'Home', mailbox: UNUSED_MAILBOX });

  await pressButton('Switch on mailbox');

  expect(screen.getByRole('button', { name: 'Activate mailbox' })).toBeVisible();
});

it('disappears when declined', async () => {
  const { pressButton } = await renderMailboxApp({ tabName: 'Home', mailbox: UNUSED_MAILBOX });

  await pressButton('No, thanks');

  await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
});

it('does not appear after the user switched the mailbox off', async () => {
  await renderMailboxApp({ tabName: 'Home', mailbox: { enabled: false } });

  await screen.findByText('Switched off');

  expect(screen.queryByText(TITLE)).toBeNull();
});
