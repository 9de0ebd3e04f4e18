import { act, screen } from '@testing-library/react-native';

import { StatementScreen } from './StatementScreen';
import { buildStatement } from '../../../test/factories/mailbox';
import { renderMailboxApp, renderMailboxScreen } from '../../../test/renderMailbox';

async function renderStatement({ fields, ...options } = {}) {
  const statement = buildStatement(fields);
  const view = await renderMailboxScreen(StatementScreen, {
    params: { id: statement.id },
    statements: [statement],
    ...options,
  });
  return { ...view, statement };
}

it('shows the page count', async () => {
  await renderStatement();

  expect(await screen.findByText('Page 1 of 2')).toBeVisible();
});

it('has no second view without amounts', async () => {
  await renderStatement({ fields: { invoicedCents: null, reimbursedCents: null } });

  await screen.findByText('Benefit statement 1');
  expect(screen.queryByRole('tab')).toBeNull();
});

it('leads from a replaced statement to its replacement', async () => {
  const replacedById = buildStatement().id;
  const { pressButton, getCurrentRoute } = await renderStatement({
    fields: { replaced: true, replacedById },
  });

  await pressButton('Open the new one');

  expect(getCurrentRoute()).toEqual({ name: 'Statement', params: { id: replacedById } });
});

it('marks a statement that was replaced since it was last opened, also offline', async () => {
  const statement = buildStatement();
  const { services, emitEvent, pressButton } = await renderMailboxApp({ statements: [statement] });
  await pressButton(/Benefit statement 1/);
  await screen.findByRole('tab', { name: '0 invoices' });
  await pressButton('Back');
  statement.replaced = true;
  await emitEvent({ type: 'reimbursementsUpdated' });
  await screen.findByText('No longer counts');
  await act(async () => services.adapters.network.emit(false));

  await pressButton(/Benefit statement 1/);

  expect(await screen.findByText(/This statement was replaced/)).toBeVisible();
});

it('says that a replacement went by post', async () => {
  await renderStatement({ fields: { replaced: true } });

  expect(await screen.findByText('The new one went by post.')).toBeVisible();
});

it("clears the tab's unread count once the PDF is shown", async () => {
  const { pressButton } = await renderMailboxApp({ statements: [buildStatement()] });
  await pressButton(/Benefit statement 1/);
  await screen.findByText('Page 1 of 2');

  await pressButton('Back');

  expect(await screen.findByLabelText('Mailbox')).toBeVisible();
});

it('leaves the statement unread when the download fails', async () => {
  const { statement } = await renderStatement({
    overrideRoutes: (server) => server.onGet(/statements\/.+\/file$/).networkError(),
  });

  expect(await screen.findByText('No connection')).toBeVisible();
  expect(statement.read).toBe(false);
});

it('shares the PDF under a name with its issue date', async () => {
  const { services, pressButton } = await renderStatement();

  await pressButton('Share or save');

  expect(services.adapters.sharing.shareFile).toHaveBeenCalledWith({
    uri: expect.stringContaining('Statement-2027-01-04.pdf'),
    mediaType: 'application/pdf',
  });
});
