import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { SubmissionDetailScreen } from './SubmissionDetailScreen';
import { pressButton } from '../../../test/accessActions';
import { SAMPLE_PAYMENT } from '../../../test/factories/giroCode';
import { addInvoice, addKeptInvoice, getInvoice } from '../../../test/factories/invoices';
import {
  buildAttachment,
  buildRevision,
  buildVersion,
  mergeVersions,
} from '../../../test/factories/record';
import {
  addDraftFile,
  buildSubmission,
  queueSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { launchSignedInServices } from '../../../test/launchServices';
import { PREVIOUS_ROUTE, renderScreen } from '../../../test/renderScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

let services;

const getLocalSubmissions = () => services.uploadQueue.store.getState().submissions;

async function renderDetail({ id }) {
  const view = await renderScreen(SubmissionDetailScreen, { services, params: { id } });
  await screen.findByText('Your details');
  return view;
}

function renderServerSubmission(overrides) {
  const submission = buildSubmission(overrides);
  serveSubmissions(services, [submission]);
  return renderDetail(submission);
}

beforeEach(async () => {
  services = await launchSignedInServices();
});

it('opens the pages of a rejected submission as a draft', async () => {
  const { user, getCurrentRoute } = await renderServerSubmission({
    status: 'rejected',
    rejectReason: 'Page 2 is unreadable',
  });

  await pressButton(user, 'Fix and resend');

  await waitFor(() => expect(getCurrentRoute().name).toBe('SubmitReview'));
  expect(services.submissionDraft.store.getState().files).toHaveLength(1);
});

it('deletes a queued submission after confirmation', async () => {
  services.adapters.server.onPost('/submissions').reply(503);
  await queueSubmission(services);
  const { user, getCurrentRoute } = await renderDetail(getLocalSubmissions()[0]);

  await pressButton(user, 'Delete submission');
  await pressButton(user, 'Delete');

  await waitFor(() => expect(getCurrentRoute()).toEqual(PREVIOUS_ROUTE));
  expect(getLocalSubmissions()).toEqual([]);
});

it('offers to add details to a submission that has none', async () => {
  const { id } = buildSubmission();
  const { user, getCurrentRoute } = await renderServerSubmission({ id });

  await pressButton(user, /Add details/);

  expect(getCurrentRoute()).toEqual({ name: 'InvoiceEditor', params: { invoiceId: id } });
});

it('says so when the submission no longer exists', async () => {
  await serveSubmissions(services, []);

  await renderScreen(SubmissionDetailScreen, { services, params: { id: 'deleted' } });

  expect(await screen.findByText('This submission is no longer here')).toBeVisible();
});

describe('an unpaid invoice', () => {
  let id;

  beforeEach(async () => {
    id = await addInvoice(services, SAMPLE_PAYMENT);
  });

  it.each([
    ['Payee', 'Dr. med. Anke Sommer'],
    ['IBAN', 'DE89370400440532013000'],
    ['Amount', '184.20'],
    ['Reference', 'RE 2027-0042'],
  ])('copies its %s with one tap', async (label, expectedText) => {
    const { user } = await renderServerSubmission({ id });

    await pressButton(user, new RegExp(`^Copy ${label}`));

    expect(await screen.findByText(`${label} copied`)).toBeVisible();
    expect(setStringAsync).toHaveBeenLastCalledWith(expectedText);
  });

  it('syncs its payment without delay', async () => {
    const syncNow = jest.spyOn(services.sync, 'syncNow');
    const { user } = await renderServerSubmission({ id });

    await pressButton(user, 'Mark as paid');

    expect(await screen.findByText(/^Paid on/)).toBeVisible();
    expect(syncNow).toHaveBeenCalled();
  });

  it('is to pay again after Undo', async () => {
    const { user } = await renderServerSubmission({ id });
    await pressButton(user, 'Mark as paid');

    await pressButton(user, 'Undo');

    expect(await screen.findByText('Still to pay')).toBeVisible();
  });

  it('asks before Undo removes an earlier paid date', async () => {
    await services.invoices.updateInvoice(id, { paidDate: '2020-03-02' });
    const { user } = await renderServerSubmission({ id });

    await pressButton(user, 'Undo');

    expect(await screen.findByText('Mark as not paid?')).toBeOnTheScreen();
    expect(getInvoice(services, id).value.paidDate).toBe('2020-03-02');
  });

  it('shows both IBANs that two phones entered, and copies neither', async () => {
    const [version] = getInvoice(services, id).versions;
    await services.invoices.updateInvoice(id, { iban: 'DE37123456780001104471' });
    await mergeVersions(services, [buildRevision(version, { iban: 'DE81123456780002208315' })]);

    await renderServerSubmission({ id });

    expect(screen.getByText(/DE37 1234/)).toHaveTextContent(/DE81 1234/);
    expect(screen.queryByRole('button', { name: /^Copy IBAN/ })).toBeNull();
  });
});

describe('a kept invoice', () => {
  it('is sent with one tap', async () => {
    services.adapters.server.onPost('/submissions').reply(503);
    const id = await addKeptInvoice(services);
    const { user } = await renderDetail({ id });

    await pressButton(user, 'Send to insurer');

    await waitFor(() => expect(getLocalSubmissions()).toMatchObject([{ id }]));
  });

  it('opens its pages for editing', async () => {
    const id = await addKeptInvoice(services);
    const { user, getCurrentRoute } = await renderDetail({ id });

    await pressButton(user, 'Edit pages and note');

    await waitFor(() => expect(getCurrentRoute().name).toBe('SubmitReview'));
    expect(services.submissionDraft.store.getState().submissionId).toBe(id);
  });

  it('shows unsaved changes to its pages instead of being sent without them', async () => {
    const id = await addKeptInvoice(services);
    await services.submissionDraft.openKeptInvoice(id);
    await addDraftFile(services);
    const { user, getCurrentRoute } = await renderDetail({ id });

    await pressButton(user, 'Send to insurer');

    await waitFor(() => expect(getCurrentRoute().name).toBe('SubmitReview'));
    expect(getLocalSubmissions()).toEqual([]);
  });

  it('is deleted with its pages after confirmation', async () => {
    const { user, getCurrentRoute } = await renderDetail({ id: await addKeptInvoice(services) });

    await pressButton(user, 'Delete invoice');
    await pressButton(user, 'Delete');

    await waitFor(() => expect(getCurrentRoute()).toEqual(PREVIOUS_ROUTE));
    expect(await services.storage.listFileIds()).toEqual([]);
  });

  it('cannot be sent before its pages have arrived', async () => {
    const version = buildVersion('invoice', {
      keptAt: '2027-01-04T17:42:00Z',
      attachments: [buildAttachment()],
    });
    await mergeVersions(services, [version]);

    await renderDetail({ id: version.entryId });

    expect(screen.getByRole('button', { name: 'Send to insurer' })).toBeDisabled();
    expect(screen.getByText('You can send it once all pages are on this phone.')).toBeVisible();
  });
});
