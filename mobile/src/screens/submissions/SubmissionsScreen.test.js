import { act, screen, waitFor } from '@testing-library/react-native';

import { SubmissionsScreen } from './SubmissionsScreen';
import { pressButton } from '../../../test/accessActions';
import { addEntry, storeAttachment } from '../../../test/factories/record';
import { BEIHILFE_RATES, buildReimbursementFromItems } from '../../../test/factories/shares';
import {
  buildSubmission,
  queueSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';
import { BLANK_INVOICE } from '../../domain/invoices/invoices';

let services;

const renderList = (params) => renderScreen(SubmissionsScreen, { services, params });
const findRow = (name) => screen.findByRole('button', { name });
const selectFilter = (user, name) => user.press(screen.getByRole('radio', { name }));

async function keepInvoice(provider) {
  const files = [await storeAttachment(services)];
  return services.keptInvoices.keepFiles(files, { provider, paidDate: '2027-01-05' });
}

async function search(user, text) {
  if (!screen.queryByRole('searchbox')) await pressButton(user, 'Search');
  await user.type(screen.getByRole('searchbox'), text);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:41'), advanceTimers: true });
  services = await launchSignedInServices();
});
afterEach(() => jest.useRealTimers());

it('shows the empty state without submissions', async () => {
  await serveSubmissions(services, []);

  await renderList();

  expect(await screen.findByText('Nothing submitted yet')).toBeVisible();
});

it('loads on Retry after an error', async () => {
  services.adapters.server.onGet('/submissions/changes').networkError();
  await services.submissionIndex.refresh();
  const { user } = await renderList();
  await screen.findByText('No connection');
  await serveSubmissions({ adapters: services.adapters }, [buildSubmission()]);

  await pressButton(user, 'Retry');

  expect(await findRow(/Invoice/)).toBeVisible();
});

it('opens the detail of a submission', async () => {
  const submission = buildSubmission();
  await serveSubmissions(services, [submission]);
  const { user, getCurrentRoute } = await renderList();

  await pressButton(user, /Invoice/);

  expect(getCurrentRoute()).toEqual({ name: 'SubmissionDetail', params: { id: submission.id } });
});

it('counts the submissions that are not sent yet', async () => {
  services.adapters.server.onPost('/submissions').reply(503);
  await queueSubmission(services);

  await renderList();

  expect(screen.getByText('1 submission isn’t sent yet')).toBeVisible();
});

it('shows indexed and queued submissions offline after a restart', async () => {
  await serveSubmissions(services, [buildSubmission()]);
  services.adapters.network.emit(false);
  await queueSubmission(services);

  services = await restartServices(services);
  await renderList();

  expect(await findRow(/Sent/)).toBeVisible();
  expect(await findRow(/Queued/)).toBeVisible();
});

it('shows a submission that another phone sends', async () => {
  const submissions = [];
  await serveSubmissions(services, submissions);
  await renderList();

  submissions.push(buildSubmission());
  await act(async () => services.adapters.pushGateway.emit({ type: 'submissionSaved' }));

  expect(await findRow(/Sent/)).toBeVisible();
});

it('confirms a sent submission with its reference', async () => {
  services.adapters.server.onPost('/submissions').reply(201, buildSubmission());
  services.adapters.network.emit(false);
  await queueSubmission(services);
  await renderList();

  await act(async () => services.adapters.network.emit(true));

  expect(await screen.findByText('Reference S-27-004183')).toBeOnTheScreen();
});

it('shows no totals to a family that enters no amounts', async () => {
  await serveSubmissions(services, [buildSubmission()]);

  await renderList();

  await findRow(/Invoice/);
  expect(screen.queryByText(/to pay$|expected back/)).toBeNull();
});

describe('with invoices in every state', () => {
  const PROVIDERS = ['Dr. Open', 'Dr. Settled', 'Dr. Rejected', 'Dr. Kept'];
  const listProviders = () => PROVIDERS.filter((provider) => screen.queryByText(provider));

  beforeEach(async () => {
    const submissions = [
      buildSubmission(),
      buildSubmission({ reimbursement: buildReimbursementFromItems([9500, 9500]) }),
      buildSubmission({ status: 'rejected', rejectReason: 'Unreadable' }),
    ];
    await serveSubmissions(services, submissions);
    const person = await addEntry(services, 'person', { name: 'Mila' });
    for (const [index, { id }] of submissions.entries()) {
      const fields = index === 0 && {
        personId: person.id,
        amountCents: 18_420,
        rates: BEIHILFE_RATES,
      };
      await addEntry(
        services,
        'invoice',
        { ...BLANK_INVOICE, provider: PROVIDERS[index], ...fields },
        id,
      );
    }
    await keepInvoice('Dr. Kept');
  });

  it('adds the provider, the person and the amount to a row', async () => {
    await renderList();

    expect(await findRow(/Dr. Open/)).toHaveTextContent(
      /4.*Jan.*Dr. Open.*Mila · invoice · 1 page.*€184.20.*Sent/,
    );
  });

  it('totals what is to pay and what is expected back', async () => {
    await renderList();

    expect(await findRow(/1 to pay/)).toHaveTextContent(/€184.20/);
    expect(await findRow(/expected back/)).toHaveTextContent(/€184.20/);
  });

  it.each([
    ['To pay', 'Dr. Open'],
    ['Kept', 'Dr. Kept'],
    ['Open', 'Dr. Open'],
    ['Settled', 'Dr. Settled'],
    ['Rejected', 'Dr. Rejected'],
  ])('filters by "%s"', async (filterName, expectedProvider) => {
    const { user } = await renderList();

    await selectFilter(user, filterName);

    expect(listProviders()).toEqual([expectedProvider]);
  });

  it('searches offline and sums the results', async () => {
    services.adapters.network.emit(false);
    const { user } = await renderList();

    await search(user, 'mila');

    expect(listProviders()).toEqual(['Dr. Open']);
    expect(screen.getByText('1 result · €184.20')).toBeVisible();
  });

  it('keeps the search when the filter changes', async () => {
    const { user } = await renderList();
    await search(user, 'mila');

    await selectFilter(user, 'Kept');

    expect(screen.getByText('Nothing found')).toBeVisible();
  });

  it('ends the search when another screen leads to the list', async () => {
    const { user, navigation } = await renderList();
    await selectFilter(user, 'Open');
    await search(user, 'mila');

    await act(async () => navigation.navigate('Subject', { filter: 'all' }));

    expect(listProviders()).toEqual(PROVIDERS);
  });
});

describe('the selection of kept invoices', () => {
  let invoiceIds;

  const listQueuedIds = () => services.uploadQueue.store.getState().submissions.map(({ id }) => id);

  beforeEach(async () => {
    await serveSubmissions(services, []);
    services.adapters.network.emit(false);
    invoiceIds = [await keepInvoice('Dr. One'), await keepInvoice('Dr. Two')];
  });

  it('sends only the selected invoice', async () => {
    const { user } = await renderList({ filter: 'kept' });
    await pressButton(user, 'Select to send');
    await user.press(screen.getByRole('checkbox', { name: /Dr. Two/ }));

    await pressButton(user, 'Send 1 invoice');

    await waitFor(() => expect(listQueuedIds()).toEqual([invoiceIds[1]]));
  });

  it('drops an invoice that is no longer kept', async () => {
    const { user } = await renderList({ filter: 'kept' });
    await pressButton(user, 'Select to send');
    await pressButton(user, 'Select all');

    await act(() => services.invoices.deleteInvoice(invoiceIds[0]));

    expect(screen.getByRole('button', { name: 'Send 1 invoice' })).toBeVisible();
  });
});
