import { screen } from '@testing-library/react-native';

import { StatementSearchScreen } from './StatementSearchScreen';
import { buildStatement } from '../../../test/factories/mailbox';
import { renderMailboxScreen } from '../../../test/renderMailbox';

const statements = [
  buildStatement({ title: 'Dentist' }),
  buildStatement({ title: 'Glasses', issuedAt: '2026-12-30' }),
];

it('starts with the statements of all years', async () => {
  await renderMailboxScreen(StatementSearchScreen, { statements });

  expect(await screen.findByRole('heading', { name: '2026' })).toBeVisible();
  expect(screen.getByText('Glasses')).toBeVisible();
});

it('shows the empty state when no title matches', async () => {
  const { user } = await renderMailboxScreen(StatementSearchScreen, { statements });

  await user.paste(screen.getByLabelText('Search by title'), 'Physiotherapy');

  expect(await screen.findByText('No statement found')).toBeVisible();
});
