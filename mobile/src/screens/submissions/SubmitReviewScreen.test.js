import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync } from 'expo-image-picker';

import { addDraftFile } from '../../../test/factories/submissions';
import { buildPdfBytes } from '../../../test/fakes/PdfView';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn() }));

let services;
let user;
let firstFile;
let secondFile;

const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
const getDraft = () => services.submissionDraft.store.getState();
const writeTemporaryFile = (bytes) =>
  services.adapters.files.writeTemporaryFile({ name: 'picked', bytes });

async function openReview() {
  user = await renderApp(services);
  await pressButton('Resume draft');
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

it("shows a PDF's name intact", async () => {
  await openReview();

  await attachPdf({ pageCount: 3 }, 'Dr. Weiß 03/2027.PDF');

  expect(await screen.findByText('Dr. Weiß 03/2027.PDF')).toBeOnTheScreen();
});

it.each([
  [{ pageCount: 19 }, /This PDF has 19 pages/],
  [{ errorCode: 'pdf_password_protected' }, /This PDF needs a password/],
  [{ errorCode: 'pdf_damaged' }, /This PDF is damaged/],
])('refuses a PDF with %j and keeps the other pages', async (properties, expectedMessage) => {
  await openReview();

  await attachPdf(properties);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(getDraft().files).toEqual([firstFile, secondFile]);
});

it('warns with the earlier date of a PDF that was already submitted', async () => {
  services.adapters.server
    .onPost('/submissions/duplicates')
    .reply(200, { sentAt: '2026-12-02T10:00:00Z' });
  await openReview();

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

  await openReview();

  expect(await screen.findByRole('button', { name: 'Page 3' })).toBeOnTheScreen();
});

it('reorders pages by button', async () => {
  await openReview();
  await pressButton('Page 2');

  await pressButton('Move earlier');

  await waitFor(() => expect(getDraft().files).toEqual([secondFile, firstFile]));
});

it('removes a page after confirmation', async () => {
  await openReview();

  await pressButton('Remove Page 1');
  await pressButton('Remove');

  await waitFor(() => expect(getDraft().files).toEqual([secondFile]));
});

it('does not send a note of 501 characters', async () => {
  await openReview();
  await user.paste(screen.getByLabelText('Note (optional)'), 'x'.repeat(501));

  await pressButton('Send to insurer');

  expect(await screen.findByText('Please use at most 500 characters.')).toBeVisible();
  expect(services.uploadQueue.store.getState().submissions).toEqual([]);
});

it('asks before a new submission replaces the draft', async () => {
  user = await renderApp(services);

  await pressButton('Take photo');

  expect(screen.getByText('Your draft with 2 pages will be deleted.')).toBeOnTheScreen();
  expect(getDraft().files).toHaveLength(2);
});
