import { act, screen } from '@testing-library/react-native';

import { pressButton } from './accessActions';
import { LINK_EXPIRES_AT, buildMailbox } from './factories/mailbox';
import { buildPdfBytes } from './fakes/PdfView';
import { launchSignedInServices } from './launchServices';
import { renderApp } from './renderApp';
import { renderScreen } from './renderScreen';
import { getStatementYear, isUnread } from '../src/domain/mailbox/statements';

const countUnread = (statements) => statements.filter(isUnread).length;
const sumField = (statements, name) => statements.reduce((sum, item) => sum + item[name], 0);

function mockStatementRoutes(server, statements) {
  const filterByYear = (year) => statements.filter((item) => getStatementYear(item) === year);
  const findByUrl = (url) => statements.find(({ id }) => url.includes(id));
  const replyWithPage = (items) => [200, { items, nextCursor: null }];

  server.onGet('/statements/summary').reply(() => {
    const years = [...new Set(statements.map(getStatementYear))].map((year) => ({
      year,
      mailboxCount: filterByYear(year).length,
      unreadCount: countUnread(filterByYear(year)),
      invoicedCents: sumField(filterByYear(year), 'invoicedCents'),
      reimbursedCents: sumField(filterByYear(year), 'reimbursedCents'),
    }));
    return [200, { unreadCount: countUnread(statements), years, unlinkedItems: [] }];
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
    return applyChanges({
      ...changes,
      pendingEmail,
      linkExpiresAt: pendingEmail && LINK_EXPIRES_AT,
    });
  });
  server
    .onPost('/mailbox/pending-email/resend')
    .reply(() => applyChanges({ linkExpiresAt: LINK_EXPIRES_AT }));
  server
    .onDelete('/mailbox/pending-email')
    .reply(() => applyChanges({ pendingEmail: null, linkExpiresAt: null }));
}

/**
 * The mocked API serves and changes `statements`, newest first, and the returned `mailbox`.
 * `overrideRoutes(server)` and `prepareServices(services)` run before the first request.
 */
async function launchWithMailbox({
  mailbox: overrides,
  statements = [],
  account,
  adapters,
  overrideRoutes,
  prepareServices,
}) {
  const services = await launchSignedInServices({ account, adapters });
  const { server } = services.adapters;
  const mailbox = buildMailbox(overrides);
  mockMailboxRoutes(server, mailbox);
  mockStatementRoutes(server, statements);
  overrideRoutes?.(server);
  await prepareServices?.(services);
  return { services, mailbox };
}

const createActions = (services, user) => ({
  emitEvent: (event) => act(async () => services.adapters.pushGateway.emit(event)),
  pressButton: (name) => pressButton(user, name),
});

/** Renders the whole app on the tab `tabName`. Takes the options of `launchWithMailbox`. */
export async function renderMailboxApp({ tabName = 'Mailbox', ...options } = {}) {
  const { services, mailbox } = await launchWithMailbox(options);
  const user = await renderApp(services);
  await user.press(screen.getByRole('tab', { name: new RegExp(tabName) }));
  return { services, mailbox, user, ...createActions(services, user) };
}

/** Renders `Component` with the route's `params`. Takes the options of `launchWithMailbox`. */
export async function renderMailboxScreen(Component, { params, ...options } = {}) {
  const { services, mailbox } = await launchWithMailbox(options);
  const view = await renderScreen(Component, { services, params });
  return { services, mailbox, ...view, ...createActions(services, view.user) };
}
