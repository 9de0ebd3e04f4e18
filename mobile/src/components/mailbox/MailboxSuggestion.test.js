import { screen, waitFor } from '@testing-library/react-native';

import { MailboxSuggestion } from './MailboxSuggestion';
import { MailboxTile } from './MailboxTile';
import { UNUSED_MAILBOX } from '../../../test/factories/mailbox';
import { renderMailboxScreen } from '../../../test/renderMailbox';

const TITLE = 'Get your statements sooner';

// The tile's subtitle shows when the mailbox has loaded.
const SuggestionWithTile = () => (
  <>
    <MailboxSuggestion />
    <MailboxTile />
  </>
);

it('opens the address form for the activation', async () => {
  const { pressButton, getCurrentRoute } = await renderMailboxScreen(MailboxSuggestion, {
    mailbox: UNUSED_MAILBOX,
  });

  await pressButton('Switch on mailbox');

  expect(getCurrentRoute()).toEqual({ name: 'EmailForm', params: { isActivation: true } });
});

it('disappears when declined', async () => {
  const { pressButton } = await renderMailboxScreen(MailboxSuggestion, { mailbox: UNUSED_MAILBOX });

  await pressButton('No, thanks');

  await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
});

it('does not appear after the user switched the mailbox off', async () => {
  await renderMailboxScreen(SuggestionWithTile, { mailbox: { enabled: false } });

  await screen.findByText('Switched off');

  expect(screen.queryByText(TITLE)).toBeNull();
});
