import { screen } from '@testing-library/react-native';

import { MailboxTile } from './MailboxTile';
import { UNUSED_MAILBOX, buildStatement } from '../../../test/factories/mailbox';
import { renderMailboxScreen } from '../../../test/renderMailbox';

it.each([
  ['2 unread', { statements: [buildStatement(), buildStatement()] }],
  ['Nothing new', { statements: [buildStatement({ read: true })] }],
  ['Switched off', { mailbox: UNUSED_MAILBOX }],
])('shows the subtitle "%s"', async (subtitle, serverState) => {
  await renderMailboxScreen(MailboxTile, serverState);

  expect(await screen.findByText(subtitle)).toBeVisible();
});
