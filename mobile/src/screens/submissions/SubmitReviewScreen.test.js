import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync } from 'expo-image-picker';

import { SubmitReviewScreen } from './SubmitReviewScreen';
import { SAMPLE_PAYMENT, buildGiroCode } from '../../../test/factories/giroCode';
import { addInvoice, listInvoices } from '../../../test/factories/invoices';
import { addEntry, storeAttachment } from '../../../test/factories/record';
import {
  addDraftFile,
  buildSubmission,
  serveSubmissions,
} from '../../../test/factories/submissions';
import { buildPdfBytes } from '../../../test/fakes/PdfView';
import { launchSignedInServices } from '../../../test/launchServices';
import { pickDateOrTime } from '../../../test/pickDateOrTime';
import { renderScreen } from '../../../test/renderScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn() }));

const PDF_FIELDS = { mediaType: 'application/pdf', name: 'invoice.pdf', sha256: 'a'.repeat(64) };

let services;
let user;
let getCurrentRoute;
let firstFile;
let secondFile;

const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
const getDraft = () => services.submissionDraft.store.getState();
const writeTemporaryFile = (bytes) =>
  services.adapters.files.writeTemporaryFile({ name: 'picked', bytes });

async function renderReview() {
  ({ user, getCurrentRoute } = await renderScreen(SubmitReviewScreen, { services }));
}

async function attachPdf(properties, name = 'invoice.pdf') {
  getDocumentAsync.mockResolvedValue({
    assets: [{ name, uri: await writeTemporaryFile(buildPdfBytes(properties)) }],
  });
  await pressButton('Add page');
  await pressButton('Attach PDF');
}

beforeEach(async () => {
  services = await launchSignedInServices();
  firstFile = await addDraftFile(services);
  secondFile = await addDraftFile(services);
});

it("dates a prescription's payment by its receipt", async () => {
  await services.submissionDraft.setType('prescription');
  await services.submissionDraft.setDetails({ invoiceDate: '2025-12-28' });
  await renderReview();

  await user.press(await screen.findByRole('switch', { name: /Already paid/ }));

  await waitFor(() => expect(getDraft().details.paidDate).toBe('2025-12-28'));
});

it("shows a PDF's name unchanged", async () => {
  await renderReview();

  await attachPdf({ pageCount: 3 }, 'Dr. Weiß 03/2027.PDF');

  expect(await screen.findByText('Dr. Weiß 03/2027.PDF')).toBeOnTheScreen();
});

it.each([
  [{ pageCount: 19 }, /This PDF has 19 pages/],
  [{ errorCode: 'pdf_password_protected' }, /This PDF needs a password/],
  [{ errorCode: 'pdf_damaged' }, /This PDF is damaged/],
])('rejects a PDF with %j and keeps the other pages', async (properties, expectedMessage) => {
  await renderReview();

  await attachPdf(properties);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(getDraft().files).toEqual([firstFile, secondFile]);
});

describe('a PDF that was already submitted', () => {
  const listHashRequests = () =>
    services.adapters.server.history.post.filter(({ url }) => url === '/submissions/duplicates');

  beforeEach(async () => {
    services.adapters.server
      .onPost('/submissions/duplicates')
      .reply(200, { sentAt: '2026-12-02T10:00:00Z' });
    await addDraftFile(services, 'pdf', PDF_FIELDS);
    await renderReview();
  });

  it('is not sent before a warning with the earlier date', async () => {
    await pressButton('Send to insurer');

    expect(
      await screen.findByText('You already submitted “invoice.pdf” on 2 December 2026.'),
    ).toBeOnTheScreen();
    expect(getDraft().files).toHaveLength(3);
  });

  it('is sent after the warning is confirmed', async () => {
    await pressButton('Send to insurer');
    await pressButton('Send anyway');

    await waitFor(() => expect(getDraft().files).toEqual([]));
  });

  it('is kept without telling the server its hash', async () => {
    await pressButton('Keep for later');

    await waitFor(() => expect(listInvoices(services)).toHaveLength(1));
    expect(listHashRequests()).toEqual([]);
  });
});

it('warns of the same PDF twice in one draft', async () => {
  await addDraftFile(services, 'pdf', PDF_FIELDS);
  await addDraftFile(services, 'pdf', PDF_FIELDS);

  await renderReview();

  expect(screen.getByText('This PDF is in this submission twice.')).toBeVisible();
});

it('warns of a PDF that is already kept', async () => {
  await services.keptInvoices.keepFiles([await storeAttachment(services, 'pdf', PDF_FIELDS)]);
  await addDraftFile(services, 'pdf', PDF_FIELDS);

  await renderReview();

  expect(screen.getByText(/You already kept this PDF/)).toBeVisible();
});

describe('a page with a payment code', () => {
  beforeEach(() => services.adapters.qrScanner.scanImage.mockResolvedValue([buildGiroCode()]));

  it('shows what was filled in', async () => {
    await addDraftFile(services);

    await renderReview();

    expect(await screen.findByText('Filled in from the payment code')).toBeVisible();
    expect(screen.getByRole('button', { name: /Anke Sommer/ })).toHaveTextContent(/€184.20/);
  });

  it('warns of an earlier invoice with the same provider, amount and reference', async () => {
    await addInvoice(services, { ...SAMPLE_PAYMENT, paidDate: '2020-03-02' });
    await addDraftFile(services);

    await renderReview();

    expect(await screen.findByText('You may have this invoice already')).toBeVisible();
    expect(screen.getByText(/paid on 2 March 2020/)).toBeVisible();
  });

  it('warns when another page has a different code', async () => {
    services.adapters.qrScanner.scanImage.mockResolvedValueOnce([
      buildGiroCode({ amount: 'EUR5' }),
    ]);
    await addDraftFile(services);
    await addDraftFile(services);

    await renderReview();

    expect(await screen.findByText(/different payment codes/)).toBeVisible();
  });
});

it('offers no choice of person to someone without family', async () => {
  await renderReview();

  expect(await screen.findByText('Your details')).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Erika' })).toBeNull();
});

it('keeps the invoice with its person and due date', async () => {
  await addEntry(services, 'person', { name: 'Emil' }, 'emil');
  await renderReview();
  await user.press(await screen.findByRole('radio', { name: 'Erika' }));
  await pickDateOrTime(user, /^Pay by/, '2099-01-15');

  await pressButton('Keep for later');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(listInvoices(services)).toMatchObject([
    { value: { personId: 'self', dueDate: '2099-01-15', attachments: [firstFile, secondFile] } },
  ]);
});

it('offers neither details nor keeping for a contract document', async () => {
  await services.submissionDraft.setType('contractDoc');

  await renderReview();

  expect(screen.queryByText('Your details')).toBeNull();
  expect(screen.queryByText('Keep for later')).toBeNull();
});

it('shows the reason while a rejection is being fixed', async () => {
  const submission = buildSubmission({ status: 'rejected', rejectReason: 'Page 2 is unreadable' });
  await serveSubmissions(services, [submission]);
  await services.submissionDraft.copySubmission({ ...submission, files: [firstFile] });

  await renderReview();

  expect(screen.getByText('Page 2 is unreadable')).toBeVisible();
});

it('adds the photos chosen while Android destroyed the app', async () => {
  await services.flags.setFlag('photoLibraryOpen.submission', true);
  getPendingResultAsync.mockResolvedValue({
    assets: [{ uri: await writeTemporaryFile(new Uint8Array(1)) }],
  });

  await renderReview();

  expect(await screen.findByRole('button', { name: 'Page 3' })).toBeOnTheScreen();
});

it('opens a page at full size', async () => {
  await renderReview();

  await pressButton('Page 2');

  expect(getCurrentRoute()).toEqual({ name: 'SubmitPage', params: { index: 1 } });
});

it('removes a page after confirmation', async () => {
  await renderReview();

  await pressButton('Remove Page 1');
  await pressButton('Remove');

  await waitFor(() => expect(getDraft().files).toEqual([secondFile]));
});

it('does not send a note of 501 characters', async () => {
  await renderReview();
  await pressButton('Add a note');
  await user.paste(screen.getByLabelText('Note for the insurer'), 'x'.repeat(501));

  await pressButton('Send to insurer');

  expect(await screen.findByText('Please use at most 500 characters.')).toBeVisible();
  expect(services.uploadQueue.store.getState().submissions).toEqual([]);
});
