import { act, screen } from '@testing-library/react-native';

import { UNUSED_MAILBOX, buildMailbox, buildStatement } from '../../../test/factories/mailbox';
import { renderMailboxApp } from '../../../test/renderMailboxApp';

const buildTwoYears = () => [
  buildStatement({ title: 'Dentist' }),
  buildStatement({ title: 'Glasses', issuedAt: '2026-12-30' }),
];

it('labels only unread statements as new', async () => {
  await renderMailboxApp({
    statements: [
      buildStatement({ title: 'Dentist' }),
      buildStatement({ title: 'Glasses', read: true }),
    ],
  });

  expect(await screen.findByRole('button', { name: /Dentist/ })).toHaveTextContent(/New/);
  expect(screen.getByRole('button', { name: /Glasses/ })).not.toHaveTextContent(/New/);
});

it('shows rounded totals that add up', async () => {
  await renderMailboxApp({
    statements: [buildStatement({ invoicedCents: 18_550, reimbursedCents: 14_840 })],
  });

  expect(await screen.findByText('€186')).toBeVisible();
  expect(screen.getByText('€148')).toBeVisible();
  expect(screen.getByText('€38')).toBeVisible();
});

it('shows the issue date and no totals for a statement without amounts', async () => {
  await renderMailboxApp({
    statements: [buildStatement({ invoicedCents: null, reimbursedCents: null })],
  });

  expect(await screen.findByText('Issued 4 January 2027')).toBeVisible();
  expect(screen.queryByText('Your share')).toBeNull();
});

it('lists only the selected year', async () => {
  const { user } = await renderMailboxApp({ statements: buildTwoYears() });

  await user.press(await screen.findByRole('radio', { name: '2026 · 1 new' }));

  expect(await screen.findByText('Glasses')).toBeVisible();
  expect(screen.queryByText('Dentist')).toBeNull();
});

it('loads the next page at the end of the list', async () => {
  const statements = [buildStatement({ title: 'Dentist' }), buildStatement({ title: 'Glasses' })];
  const replyWithPage = ({ params }) =>
    params.cursor === 'second'
      ? [200, { items: [statements[1]], nextCursor: null }]
      : [200, { items: [statements[0]], nextCursor: 'second' }];

  await renderMailboxApp({
    statements,
    overrideRoutes: (server) => server.onGet('/statements').reply(replyWithPage),
  });

  expect(await screen.findByText('Glasses')).toBeVisible();
});

it('keeps the list under a notice while offline', async () => {
  const { services } = await renderMailboxApp({ statements: buildTwoYears() });
  await screen.findByText('Dentist');

  await act(async () => services.adapters.network.emit(false));

  expect(screen.getByText('You’re offline')).toBeVisible();
  expect(screen.getByText('Dentist')).toBeVisible();
});

it('loads on Retry after a server error', async () => {
  const { services, pressButton } = await renderMailboxApp({
    overrideRoutes: (server) => server.onGet('/mailbox').reply(503),
  });
  await screen.findByText('This didn’t load');
  services.adapters.server.onGet('/mailbox').reply(200, buildMailbox());

  await pressButton('Retry');

  expect(await screen.findByText('No statements yet')).toBeVisible();
});

describe('while the mailbox is off', () => {
  it('lists earlier statements below the explanation', async () => {
    await renderMailboxApp({ mailbox: { enabled: false }, statements: buildTwoYears() });

    expect(await screen.findByText('Dentist')).toBeVisible();
    expect(screen.getByText('Your statements come by post')).toBeVisible();
  });

  it('activates at once if it has an address', async () => {
    const { pressButton } = await renderMailboxApp({ mailbox: { enabled: false } });

    await pressButton('Activate');

    expect(await screen.findByText(/We tell erika@example.org/)).toBeVisible();
  });

  it('asks for an address first if it has none', async () => {
    const { mailbox, pressButton } = await renderMailboxApp({ mailbox: UNUSED_MAILBOX });

    await pressButton('Activate');

    expect(screen.getByLabelText('E-mail address')).toBeVisible();
    expect(mailbox.enabled).toBe(false);
  });
});

describe('search', () => {
  it('starts with the statements of all years', async () => {
    const { pressButton } = await renderMailboxApp({ statements: buildTwoYears() });

    await pressButton('Search statements');

    expect(await screen.findByRole('heading', { name: '2026' })).toBeVisible();
    expect(screen.getByText('Glasses')).toBeVisible();
  });

  it('says when no title matches', async () => {
    const { user, pressButton } = await renderMailboxApp({ statements: buildTwoYears() });
    await pressButton('Search statements');

    await user.paste(screen.getByLabelText('Search by title'), 'Physiotherapy');

    expect(await screen.findByText('No statement found')).toBeVisible();
  });
});
