import { act, screen } from '@testing-library/react-native';

import { MailboxScreen } from './MailboxScreen';
import { UNUSED_MAILBOX, buildMailbox, buildStatement } from '../../../test/factories/mailbox';
import { buildSubmission, serveSubmissions } from '../../../test/factories/submissions';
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

it('shows exact totals', async () => {
  await renderMailboxScreen(MailboxScreen, {
    statements: [buildStatement({ invoicedCents: 10_049, reimbursedCents: 9950 })],
  });

  expect(await screen.findByText('€100.49')).toBeVisible();
  expect(screen.getByText('€99.50')).toBeVisible();
});

it.each([
  [{ reimbursedCents: 0 }, 'Nothing reimbursed'],
  [{ invoicedCents: 0, reimbursedCents: 547 }, 'Further payment of €5.47'],
  [{ invoicedCents: 0, reimbursedCents: -547 }, '€5.47 reclaimed'],
  [{ replaced: true }, 'Replaced'],
])('labels a statement with %j as "%s"', async (fields, expectedText) => {
  await renderMailboxScreen(MailboxScreen, { statements: [buildStatement(fields)] });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

describe('with a statement that went by post', () => {
  const submission = buildSubmission({ postalStatementOn: '2027-01-08' });
  const renderPostalYear = (statements, mailbox) =>
    renderMailboxScreen(MailboxScreen, {
      mailbox,
      statements,
      prepareServices: (services) => serveSubmissions(services, [submission]),
      overrideRoutes: (server) =>
        server.onGet('/statements/summary').reply(200, {
          unreadCount: 0,
          years: [{ year: 2027, mailboxCount: statements.length, postalCount: 1 }],
          unlinkedItems: [],
        }),
    });

  it('says that the totals leave it out', async () => {
    await renderPostalYear([buildStatement()]);

    expect(await screen.findByText('1 statement went by post')).toBeVisible();
  });

  it('leads to entering its amount', async () => {
    const { pressButton, getCurrentRoute } = await renderPostalYear([buildStatement()]);
    await pressButton('Enter an amount');

    await pressButton(new RegExp(submission.reference));

    expect(getCurrentRoute()).toEqual({ name: 'InsurerPayment', params: { id: submission.id } });
  });

  it('stops asking for its amount once that is entered', async () => {
    const { services } = await renderPostalYear([buildStatement()]);
    await screen.findByText('Enter an amount');

    await act(() =>
      services.invoices.updateInvoice(submission.id, { postalReimbursementCents: 900 }),
    );

    expect(await screen.findByText(/The amounts you entered/)).toBeVisible();
    expect(screen.queryByText('Enter an amount')).toBeNull();
  });

  it('only explains a mailbox that never had a statement', async () => {
    await renderPostalYear([], UNUSED_MAILBOX);

    expect(await screen.findByText('Your statements come by post')).toBeVisible();
    expect(screen.queryByText(/went by post/)).toBeNull();
  });
});

it('reports an expired confirmation link', async () => {
  await renderMailboxScreen(MailboxScreen, {
    mailbox: { pendingEmail: 'erika@example.com', linkExpiresAt: '2020-01-01T09:00:00Z' },
  });

  expect(await screen.findByText('The link has expired')).toBeVisible();
});

it('shows the issue date and no totals for a statement without amounts', async () => {
  await renderMailboxScreen(MailboxScreen, {
    statements: [buildStatement({ invoicedCents: null, reimbursedCents: null })],
  });

  expect(await screen.findByText('Issued 4 January 2027')).toBeVisible();
  expect(screen.queryByText('Reimbursed')).toBeNull();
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
