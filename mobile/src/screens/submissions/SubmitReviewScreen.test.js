import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync } from 'expo-image-picker';

import { SubmitReviewScreen } from './SubmitReviewScreen';
import { addDraftFile } from '../../../test/factories/submissions';
import { buildPdfBytes } from '../../../test/fakes/PdfView';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderScreen } from '../../../test/renderScreen';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn() }));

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

it('warns with the earlier date of a PDF that was already submitted', async () => {
  services.adapters.server
    .onPost('/submissions/duplicates')
    .reply(200, { sentAt: '2026-12-02T10:00:00Z' });
  await renderReview();

  await attachPdf();

  expect(
    await screen.findByText('You already submitted this PDF on 2 December 2026.'),
  ).toBeVisible();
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
  await user.paste(screen.getByLabelText('Note (optional)'), 'x'.repeat(501));

  await pressButton('Send to insurer');

  expect(await screen.findByText('Please use at most 500 characters.')).toBeVisible();
  expect(services.uploadQueue.store.getState().submissions).toEqual([]);
});
