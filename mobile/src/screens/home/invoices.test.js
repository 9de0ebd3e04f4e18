import { act, screen } from '@testing-library/react-native';

import { HomeScreen } from './HomeScreen';
import { pressButton } from '../../../test/accessActions';
import { addInvoice, storePage } from '../../../test/factories/invoices';
import { buildSubmission, serveSubmissions } from '../../../test/factories/submissions';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

const submission = buildSubmission();

let services;

async function renderHome(details) {
  await addInvoice(services, { provider: 'Dr. Sommer', ...details }, submission.id);
  return renderScreen(HomeScreen, { services });
}

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true, now: new Date('2027-01-12T09:41') });
  services = await launchSignedInServices();
  await serveSubmissions(services, [submission]);
});

afterEach(() => jest.useRealTimers());

it.each([
  ['2027-01-10', 'Erika · 2 days overdue'],
  ['2027-01-12', 'Erika · due today'],
  ['2027-01-13', 'Erika · due tomorrow'],
  ['2027-01-15', 'Erika · due on Friday'],
  ['2027-01-19', 'Erika · due on 19 January'],
])('describes a payment with dueDate=%s as "%s"', async (dueDate, expectedText) => {
  await renderHome({ personId: 'self', dueDate });

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('opens the invoice of a due payment', async () => {
  const { user, getCurrentRoute } = await renderHome({ dueDate: '2027-01-15' });

  await pressButton(user, /Pay Dr. Sommer/);

  expect(getCurrentRoute()).toEqual({
    name: 'SubmissionDetail',
    params: { invoiceId: submission.id },
  });
});

it('drops a payment once it is marked as paid', async () => {
  await renderHome({ dueDate: '2027-01-15' });
  await screen.findByText('Pay Dr. Sommer');

  await act(() => services.invoices.markPaid(submission.id));

  expect(screen.queryByText('Pay Dr. Sommer')).toBeNull();
});

it('tells of a page that the invoice was sent without', async () => {
  await renderHome({ attachments: [await storePage(services, 'second page')] });

  expect(await screen.findByText('1 page wasn’t sent')).toBeVisible();
});
