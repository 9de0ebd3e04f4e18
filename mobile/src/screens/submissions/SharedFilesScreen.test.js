import { act, screen } from '@testing-library/react-native';

import { buildPdfBytes } from '../../../test/fakes/PdfView';
import { launchSignedInServices } from '../../../test/launchServices';
import { renderApp } from '../../../test/renderApp';
import { unlockTestDevice } from '../../../test/signInTestAccount';

let services;
let user;

const buildPdf = (name) => ({
  name,
  mediaType: 'application/pdf',
  bytes: buildPdfBytes({ title: name }),
});
const getButton = (name) => screen.getByRole('button', { name });
const queryHeadline = () =>
  screen.queryByText('Shared with Tilia', { includeHiddenElements: true });
const listDraftNames = () =>
  services.submissionDraft.store.getState().files.map(({ name }) => name);

async function sharePdfs(...names) {
  await act(() => services.adapters.incomingFiles.share(names.map((name) => buildPdf(name))));
  await screen.findByRole('button', { name: `Remove ${names.at(-1)}` });
}

beforeEach(async () => {
  services = await launchSignedInServices();
  user = await renderApp(services);
});

it('waits for the unlock', async () => {
  await act(async () => services.lock.lockApp());
  await act(() => services.adapters.incomingFiles.share([buildPdf('a.pdf')]));
  expect(queryHeadline()).toBeNull();

  await act(() => unlockTestDevice(services));

  expect(await screen.findByRole('button', { name: 'Remove a.pdf' })).toBeOnTheScreen();
});

it('continues with the type of a single file', async () => {
  await sharePdfs('a.pdf');

  await user.press(getButton('Continue'));

  expect(await screen.findByLabelText('Type of document')).toBeOnTheScreen();
});

it('does not continue with several files before the question is answered', async () => {
  await sharePdfs('a.pdf', 'b.pdf');

  expect(getButton('Continue')).toBeDisabled();
});

it('makes several files the pages of one invoice', async () => {
  await sharePdfs('a.pdf', 'b.pdf');

  await user.press(screen.getByRole('radio', { name: /One invoice/ }));
  await user.press(getButton('Continue'));

  await screen.findByLabelText('Type of document');
  expect(listDraftNames()).toEqual(['a.pdf', 'b.pdf']);
});

it('leaves a draft that has only a note as it is', async () => {
  await act(() => services.submissionDraft.setNote('From the holiday'));
  await sharePdfs('a.pdf');

  await user.press(getButton('Keep as a new invoice'));

  await screen.findByText('Invoice kept, not sent yet');
  expect(services.submissionDraft.store.getState()).toMatchObject({
    note: 'From the holiday',
    files: [],
  });
});

it('lists a PDF once that is shared again while it waits', async () => {
  await sharePdfs('a.pdf');

  await sharePdfs('a.pdf', 'b.pdf');

  expect(screen.getAllByRole('button', { name: 'Remove a.pdf' })).toHaveLength(1);
});

it('warns of a PDF that is shared again after it was kept', async () => {
  await sharePdfs('a.pdf');
  await user.press(getButton('Keep for later'));
  await screen.findByText('Invoice kept, not sent yet');

  await sharePdfs('a.pdf');

  expect(screen.getByText(/You already kept this PDF/)).toBeOnTheScreen();
});

it('lists a file on Home after the screen is closed', async () => {
  await sharePdfs('a.pdf');

  await user.press(getButton('Close'));

  expect(await screen.findByText('A shared file is waiting')).toBeOnTheScreen();
});
