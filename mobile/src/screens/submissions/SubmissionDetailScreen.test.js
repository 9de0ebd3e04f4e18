import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/accessActions';
import {
  buildSubmission,
  queueSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';

let services;
let user;

async function openListedInvoice() {
  user = await renderApp(services);
  await user.press(screen.getByRole('tab', { name: 'Submissions' }));
  await pressButton(user, /Invoice/);
  await screen.findByText('History');
}

async function openDetail(serverSubmissions) {
  serveSubmissions(services, serverSubmissions);
  await openListedInvoice();
}

beforeEach(async () => {
  services = await launchSignedInServices();
});

it('shows what was reimbursed', async () => {
  const { id: statementId, sentAt: postedAt } = buildSubmission();

  await openDetail([
    buildSubmission({
      status: 'received',
      reimbursement: { invoicedCents: 18550, reimbursedCents: 14840, statementId, postedAt },
    }),
  ]);

  expect(screen.getByText('€148.40')).toBeVisible();
  expect(screen.getByText('of €185.50')).toBeVisible();
});

it('opens the pages of a rejected submission as a draft', async () => {
  await openDetail([buildSubmission({ status: 'rejected', rejectReason: 'Page 2 is unreadable' })]);

  await pressButton(user, 'Fix and resend');

  expect(await screen.findByRole('button', { name: 'Remove Page 1' })).toBeOnTheScreen();
});

it('deletes a queued submission after confirmation', async () => {
  services.adapters.server.onPost('/submissions').reply(503);
  await queueSubmission(services);
  await openDetail([]);

  await pressButton(user, 'Delete submission');
  await pressButton(user, 'Delete');

  expect(await screen.findByText('Nothing submitted yet')).toBeVisible();
});

it('shows the listed reference and status when the request fails', async () => {
  const submission = buildSubmission({ status: 'received' });
  serveSubmissions(services, [submission]);
  services.adapters.server.onGet(`/submissions/${submission.id}`).networkError();

  await openListedInvoice();

  expect(screen.getByText('Reference S-27-004183')).toBeVisible();
  expect(screen.getByText('Received by your insurer')).toBeVisible();
});
