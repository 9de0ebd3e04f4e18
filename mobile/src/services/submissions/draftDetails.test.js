import { waitFor } from '@testing-library/react-native';

import { SAMPLE_PAYMENT, buildGiroCode } from '../../../test/factories/giroCode';
import {
  addInvoice,
  addKeptInvoice,
  getInvoice,
  listInvoices,
  storePage,
} from '../../../test/factories/invoices';
import {
  addDraftFile,
  buildSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';

let services;

const getDraft = () => services.submissionDraft.store.getState();
const getQueue = () => services.uploadQueue.store.getState().submissions;
const getRows = () => services.submissionRows.store.getState();
const sendDraft = () => services.submissionDraft.sendDraft({ note: '' });
const keepDraft = (note = '') => services.submissionDraft.keepDraft({ note });

async function sendAndGetDetails() {
  await sendDraft();
  return getInvoice(services, getQueue()[0].id)?.value;
}

function addPageWithCode(overrides) {
  services.adapters.qrScanner.scanImage.mockResolvedValueOnce([buildGiroCode(overrides)]);
  return addDraftFile(services);
}

beforeEach(async () => {
  services = await launchSignedInServices();
  services.adapters.network.emit(false);
});

it('saves the details under the id of the submission', async () => {
  await addDraftFile(services);
  await services.submissionDraft.setDetails({ provider: 'Dr. Sommer' });

  expect(await sendAndGetDetails()).toMatchObject({ provider: 'Dr. Sommer', keptAt: null });
});

it('restores the details after a kill', async () => {
  await addDraftFile(services);
  await services.submissionDraft.setDetails({ provider: 'Dr. Sommer' });

  services = await restartServices(services);

  expect(getDraft().details).toEqual({ provider: 'Dr. Sommer' });
});

it('adds no entry for a submission without details', async () => {
  await addDraftFile(services);

  await sendDraft();

  expect(listInvoices(services)).toEqual([]);
});

it('saves no details with a contract document', async () => {
  await addPageWithCode();
  await services.submissionDraft.setType('contractDoc');

  expect(await sendAndGetDetails()).toBeUndefined();
});

it('keeps the draft, and saves nothing, when the write fails', async () => {
  await addDraftFile(services);
  await services.submissionDraft.setDetails({ provider: 'Dr. Sommer' });
  jest.spyOn(services.adapters.database, 'writeRows').mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(sendDraft()).rejects.toMatchObject({ code: 'storage_write_failed' });

  expect(getDraft().details).toEqual({ provider: 'Dr. Sommer' });
  expect([...getQueue(), ...listInvoices(services)]).toEqual([]);
});

describe('a payment code', () => {
  it('fills in the transfer', async () => {
    await addPageWithCode();

    expect(await sendAndGetDetails()).toMatchObject(SAMPLE_PAYMENT);
  });

  it('is read after the page has been added', async () => {
    services.adapters.qrScanner.scanImage.mockReturnValue(new Promise(() => {}));

    const file = await addDraftFile(services);

    expect(getDraft().files).toEqual([file]);
  });

  it.each([
    ['typed', 9900],
    ['cleared', null],
  ])('leaves an amount that the user has %s', async (_action, amountCents) => {
    await services.submissionDraft.setDetails({ amountCents });
    await addPageWithCode();

    expect(await sendAndGetDetails()).toMatchObject({ ...SAMPLE_PAYMENT, amountCents });
  });

  it('leaves an amount that was saved earlier', async () => {
    const id = await addKeptInvoice(services, { amountCents: 9900 });
    await services.submissionDraft.openKeptInvoice(id);
    await addPageWithCode();

    expect(await sendAndGetDetails()).toMatchObject({ ...SAMPLE_PAYMENT, amountCents: 9900 });
  });

  it('goes with its page when that is removed', async () => {
    const file = await addPageWithCode();
    await waitFor(() => expect(getDraft().paymentCodes).toHaveProperty(file.id));
    await addPageWithCode({ amount: 'EUR20' });

    await services.submissionDraft.removeFile(file.id);

    expect(await sendAndGetDetails()).toMatchObject({ amountCents: 2000 });
  });

  it('stays when its page is rotated', async () => {
    await services.submissionDraft.rotateFile(await addPageWithCode());

    expect(await sendAndGetDetails()).toMatchObject(SAMPLE_PAYMENT);
  });
});

describe('keeping the draft', () => {
  it('moves it into the record and queues nothing', async () => {
    const file = await addDraftFile(services);
    await services.submissionDraft.setType('prescription');

    await keepDraft('Holiday');

    expect(getRows().rows).toMatchObject([
      { status: 'draft', type: 'prescription', note: 'Holiday', files: [file] },
    ]);
    expect([...getQueue(), ...getDraft().files]).toEqual([]);
  });

  it('keeps one invoice after two calls', async () => {
    await addDraftFile(services);

    await Promise.all([keepDraft(), keepDraft()]);

    expect(listInvoices(services)).toHaveLength(1);
  });
});

describe('a kept invoice that is opened as the draft', () => {
  let id;

  beforeEach(async () => {
    id = await addKeptInvoice(services, { provider: 'Dr. Sommer' });
    await services.submissionDraft.openKeptInvoice(id);
  });

  it('is sent under its id with the new pages', async () => {
    await addDraftFile(services);

    await sendDraft();

    expect(getQueue()).toMatchObject([{ id, pageCount: 2 }]);
  });

  it('keeps a page and a payment that another phone adds meanwhile', async () => {
    const page = await storePage(services, 'other');
    await services.invoices.updateInvoice(id, ({ attachments }) => ({
      paidDate: '2027-01-07',
      attachments: [...attachments, page],
    }));

    await keepDraft();

    expect(getInvoice(services, id).value).toMatchObject({
      paidDate: '2027-01-07',
      attachments: [expect.anything(), page],
    });
  });

  it('keeps its pages when the draft is discarded', async () => {
    await services.submissionDraft.discardDraft();

    const [page] = getInvoice(services, id).value.attachments;
    expect(await services.storage.readFile(page)).toHaveLength(3);
  });

  it('leaves no draft behind if nothing changed', async () => {
    await services.submissionDraft.closeUnchangedInvoice();

    expect(getDraft().files).toEqual([]);
  });
});

describe('a resend', () => {
  it('carries the details, which count once', async () => {
    const submission = buildSubmission({ status: 'rejected' });
    services.adapters.network.emit(true);
    await serveSubmissions(services, [submission]);
    await addInvoice(services, { amountCents: 18420 }, submission.id);
    await services.submissionDraft.copySubmission(getRows().rowsById.get(submission.id));
    services.adapters.network.emit(false);
    await services.submissionDraft.setDetails({ provider: 'Dr. Sommer' });

    await sendDraft();

    expect(getRows().countedRows).toMatchObject([
      { status: 'queued', invoice: { provider: 'Dr. Sommer', amountCents: 18420 } },
    ]);
  });

  it('reuses the id of a submission that the server refused', async () => {
    await addPageWithCode();
    await sendDraft();
    const [submission] = getQueue();
    await services.uploadQueue.markRejected(submission, 'pdf_damaged');
    await services.submissionDraft.copySubmission(getRows().rowsById.get(submission.id));

    await sendDraft();

    expect(getRows().rows).toMatchObject([
      { id: submission.id, status: 'queued', replacesId: null, invoice: SAMPLE_PAYMENT },
    ]);
  });
});
