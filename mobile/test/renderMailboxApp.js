import { act, screen } from '@testing-library/react-native';

import { buildMailbox } from './factories/mailbox';
import { buildPdfBytes } from './fakes/PdfView';
import { launchSignedInServices } from './launchServices';
import { renderApp } from './renderApp';
import { getStatementYear } from '../src/domain/mailbox/statements';

const countUnread = (statements) => statements.filter(({ read }) => !read).length;
const sumField = (statements, name) => statements.reduce((sum, item) => sum + item[name], 0);

function mockStatementRoutes(server, statements) {
  const filterByYear = (year) => statements.filter((item) => getStatementYear(item) === year);
  const findByUrl = (url) => statements.find(({ id }) => url.includes(id));
  const replyWithPage = (items) => [200, { items, nextCursor: null }];

  server.onGet('/statements/summary').reply(() => {
    const years = [...new Set(statements.map(getStatementYear))].map((year) => ({
      year,
      unreadCount: countUnread(filterByYear(year)),
      invoicedCents: sumField(filterByYear(year), 'invoicedCents'),
      reimbursedCents: sumField(filterByYear(year), 'reimbursedCents'),
    }));
    return [200, { unreadCount: countUnread(statements), years }];
  });
  server.onGet('/statements').reply(({ params }) => replyWithPage(filterByYear(params.year)));
  server.onPost('/statements/search').reply(({ data }) => {
    const { query } = JSON.parse(data);
    return replyWithPage(statements.filter(({ title }) => title.includes(query)));
  });
  server.onGet(/statements\/.+\/file$/).reply(200, buildPdfBytes({ pageCount: 2 }).buffer);
  server.onGet(/statements\/[\da-f-]+$/).reply(({ url }) => [200, findByUrl(url)]);
  server
    .onPatch(/statements\/[\da-f-]+$/)
    .reply(({ url, data }) => [200, Object.assign(findByUrl(url), JSON.parse(data))]);
}

function mockMailboxRoutes(server, mailbox) {
  const applyChanges = (changes) => [200, Object.assign(mailbox, changes)];
  server.onGet('/mailbox').reply(() => [200, mailbox]);
  server.onPatch('/mailbox').reply(({ data }) => {
    const { email: pendingEmail = mailbox.pendingEmail, ...changes } = JSON.parse(data);
    return applyChanges({ ...changes, pendingEmail });
  });
  server.onDelete('/mailbox/pending-email').reply(() => applyChanges({ pendingEmail: null }));
}

/**
 * Renders the app on the tab `tabName`. The mocked API serves and changes `statements`, newest
 * first, and the returned `mailbox`. `overrideRoutes(server)` runs before the first request.
 */
export async function renderMailboxApp({
  tabName = 'Mailbox',
  mailbox: mailboxOverrides,
  statements = [],
  adapters,
  overrideRoutes,
} = {}) {
  const services = await launchSignedInServices({ adapters });
  const { server, pushGateway } = services.adapters;
  const mailbox = buildMailbox(mailboxOverrides);
  mockMailboxRoutes(server, mailbox);
  mockStatementRoutes(server, statements);
  overrideRoutes?.(server);

  const user = await renderApp(services);
  await user.press(screen.getByRole('tab', { name: new RegExp(tabName) }));
  return {
    services,
    user,
    mailbox,
    emitEvent: (event) => act(async () => pushGateway.emit(event)),
    pressButton: async (name) => user.press(await screen.findByRole('button', { name })),
  };
}
