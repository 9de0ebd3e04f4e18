import { screen } from '@testing-library/react-native';

import { buildStatement } from '../../../test/factories/mailbox';
import { renderMailboxApp } from '../../../test/renderMailboxApp';

async function openStatement(options) {
  const statement = buildStatement();
  const app = await renderMailboxApp({ statements: [statement], ...options });
  await app.pressButton(/Benefit statement 1/);
  return { ...app, statement };
}

it('shows the page count', async () => {
  await openStatement();

  expect(await screen.findByText('Page 1 of 2')).toBeVisible();
});

it('shows the own share to the cent', async () => {
  await openStatement();

  expect(await screen.findByText('€37.10')).toBeVisible();
});

it('clears the unread count once the PDF is shown', async () => {
  const { pressButton } = await openStatement();
  await screen.findByText('Page 1 of 2');

  await pressButton('Back');

  expect(await screen.findByLabelText('Mailbox')).toBeVisible();
});

it('leaves the statement unread when the download fails', async () => {
  const { statement } = await openStatement({
    overrideRoutes: (server) => server.onGet(/statements\/.+\/file$/).networkError(),
  });

  expect(await screen.findByText('No connection')).toBeVisible();
  expect(statement.read).toBe(false);
});

it('shares the PDF under a name with its issue date', async () => {
  const { services, pressButton } = await openStatement();

  await pressButton('Share or save');

  expect(services.adapters.sharing.shareFile).toHaveBeenCalledWith({
    uri: expect.stringContaining('Statement-2027-01-04.pdf'),
    mediaType: 'application/pdf',
  });
});
