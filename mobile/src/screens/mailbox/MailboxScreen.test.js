import { act, screen } from '@testing-library/react-native';

import { MailboxScreen } from './MailboxScreen';
import { UNUSED_MAILBOX, buildMailbox, buildStatement } from '../../../test/factories/mailbox';
import { renderMailboxScreen } from '../../../test/renderMailbox';

const buildTwoYears = () => [
  buildStatement({ title: 'Dentist' }),
  buildStatement({ title: 'Glasses', issuedAt: '2026-12-30' }),
];

it('labels only unread statements as new', async () => {
  await renderMailboxScreen(MailboxScreen, {
    statements: [
      buildStatement({ title: 'Dentist' }),
      buildStatement({ title: 'Glasses', read: true }),
    ],
  });

  expect(await screen.findByRole('button', { name: /Dentist/ })).toHaveTextContent(/New/);
  expect(screen.getByRole('button', { name: /Glasses/ })).not.toHaveTextContent(/New/);
});

it('shows rounded totals that add up', async () => {
  await renderMailboxScreen(MailboxScreen, {
    statements: [buildStatement({ invoicedCents: 18_550, reimbursedCents: 14_840 })],
  });

  expect(await screen.findByText('€186')).toBeVisible();
  expect(screen.getByText('€148')).toBeVisible();
  expect(screen.getByText('€38')).toBeVisible();
});

it('shows the issue date and no totals for a statement without amounts', async () => {
  await renderMailboxScreen(MailboxScreen, {
    statements: [buildStatement({ invoicedCents: null, reimbursedCents: null })],
  });

  expect(await screen.findByText('Issued 4 January 2027')).toBeVisible();
  expect(screen.queryByText('Your share')).toBeNull();
});

it('lists only the selected year', async () => {
  const { user } = await renderMailboxScreen(MailboxScreen, { statements: buildTwoYears() });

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

  await renderMailboxScreen(MailboxScreen, {
    statements,
    overrideRoutes: (server) => server.onGet('/statements').reply(replyWithPage),
  });

  expect(await screen.findByText('Glasses')).toBeVisible();
});

it('keeps the list under a notice while offline', async () => {
  const { services } = await renderMailboxScreen(MailboxScreen, { statements: buildTwoYears() });
  await screen.findByText('Dentist');

  await act(async () => services.adapters.network.emit(false));

  expect(screen.getByText('You’re offline')).toBeVisible();
  expect(screen.getByText('Dentist')).toBeVisible();
});

it('loads on Retry after a server error', async () => {
  const { services, pressButton } = await renderMailboxScreen(MailboxScreen, {
    overrideRoutes: (server) => server.onGet('/mailbox').reply(503),
  });
  await screen.findByText('This didn’t load');
  services.adapters.server.onGet('/mailbox').reply(200, buildMailbox());

  await pressButton('Retry');

  expect(await screen.findByText('No statements yet')).toBeVisible();
});

it.each([
  ['Search statements', 'StatementSearch'],
  ['Didn’t get it?', 'EmailStatus'],
  [/Dentist/, 'Statement'],
])('navigates from the button %s to %s', async (buttonName, expectedRouteName) => {
  const { pressButton, getCurrentRoute } = await renderMailboxScreen(MailboxScreen, {
    mailbox: { pendingEmail: 'erika@example.com' },
    statements: buildTwoYears(),
  });

  await pressButton(buttonName);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

describe('while the mailbox is off', () => {
  it('lists earlier statements below the explanation', async () => {
    await renderMailboxScreen(MailboxScreen, {
      mailbox: { enabled: false },
      statements: buildTwoYears(),
    });

    expect(await screen.findByText('Dentist')).toBeVisible();
    expect(screen.getByText('Your statements come by post')).toBeVisible();
  });

  it('activates immediately if it has an address', async () => {
    const { pressButton } = await renderMailboxScreen(MailboxScreen, {
      mailbox: { enabled: false },
    });

    await pressButton('Activate');

    expect(await screen.findByText(/We tell erika@example.org/)).toBeVisible();
  });

  it('asks for an address first if it has none', async () => {
    const { mailbox, pressButton, getCurrentRoute } = await renderMailboxScreen(MailboxScreen, {
      mailbox: UNUSED_MAILBOX,
    });

    await pressButton('Activate');

    expect(getCurrentRoute()).toEqual({ name: 'EmailForm', params: { isActivation: true } });
    expect(mailbox.enabled).toBe(false);
  });
});
