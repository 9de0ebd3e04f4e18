import { buildGiroCode, SAMPLE_PAYMENT } from '../../../test/factories/giroCode';
import { buildPdfBytes } from '../../../test/fakes/PdfView';
import { launchSignedInServices, restartServices } from '../../../test/launchServices';
import { MAX_PDF_BYTE_COUNT } from '../../constants/attachmentLimits';

const PHOTO = { name: 'page.jpg', mediaType: 'image/jpeg', bytes: new Uint8Array(10) };
const buildPdf = (overrides) => ({
  name: 'Rechnung.pdf',
  mediaType: 'application/pdf',
  bytes: buildPdfBytes({ title: overrides?.name }),
  ...overrides,
});
const buildPdfs = (...names) => names.map((name) => buildPdf({ name }));

let services;

const listFiles = () => services.sharedFiles.store.getState().sharedFiles;
const listDraftNames = () =>
  services.submissionDraft.store.getState().files.map(({ name }) => name);
const getInvoice = (id) => services.record.store.getState().entries.invoice.get(id).value;

async function importFiles(sources, pageCount = 1) {
  jest.spyOn(services.pdfInspection, 'countPages').mockResolvedValue(pageCount);
  await services.adapters.incomingFiles.share(sources);
  await services.sharedFiles.importFiles();
  return listFiles();
}

beforeEach(async () => {
  services = await launchSignedInServices();
});

it('keeps a file across a kill before it was opened', async () => {
  await services.adapters.incomingFiles.share([buildPdf()]);

  services = await restartServices(services);

  expect(await importFiles([])).toMatchObject([{ attachment: { name: 'Rechnung.pdf' } }]);
});

it('leaves no plaintext of a file that waits', async () => {
  await services.adapters.incomingFiles.share([buildPdf()]);

  expect(services.adapters.files.temporaryFiles.size).toBe(0);
});

it('keeps the first share when a second one arrives', async () => {
  await services.adapters.incomingFiles.share([buildPdf({ name: 'first.pdf' })]);
  await services.adapters.incomingFiles.share([buildPdf({ name: 'second.pdf' })]);

  services = await restartServices(services);

  expect(listFiles().map(({ name }) => name)).toEqual(['first.pdf', 'second.pdf']);
});

it('accepts a PDF that a mail app labels as application/octet-stream', async () => {
  const [file] = await importFiles([buildPdf({ mediaType: 'application/octet-stream' })]);

  expect(file.attachment.mediaType).toBe('application/pdf');
});

it.each([
  ['unsupported_file_type', { name: 'letter.docx', mediaType: 'application/msword' }],
  ['shared_file_unreadable', { bytes: new Uint8Array(0) }],
  ['pdf_too_large', { bytes: new Uint8Array(MAX_PDF_BYTE_COUNT + 1) }],
  ['pdf_damaged', { bytes: new TextEncoder().encode('%PDF-1.7') }],
])('refuses one file with %s and keeps the other', async (code, overrides) => {
  const files = await importFiles([buildPdf(overrides), buildPdf()]);

  expect(files).toMatchObject([{ error: { code } }, { attachment: { pageCount: 1 } }]);
});

it('appends to the draft', async () => {
  await services.sharedFiles.addToDraft(await importFiles([buildPdf({ name: 'first.pdf' })]));

  await services.sharedFiles.addToDraft(await importFiles([buildPdf({ name: 'second.pdf' })]));

  expect(listDraftNames()).toEqual(['first.pdf', 'second.pdf']);
});

it('adds nothing to the draft if the files together have too many pages', async () => {
  const files = await importFiles(buildPdfs('a.pdf', 'b.pdf'), 11);

  await expect(services.sharedFiles.addToDraft(files)).rejects.toMatchObject({
    code: 'pdf_too_long',
  });

  expect([listDraftNames(), listFiles()]).toEqual([[], files]);
});

it('keeps each group as an invoice with readable pages', async () => {
  const [first, ...others] = await importFiles(buildPdfs('a.pdf', 'b.pdf', 'c.pdf'));

  const ids = await services.sharedFiles.keepAsInvoices([[first], others]);

  const pages = ids.map((id) => getInvoice(id).attachments);
  expect(pages.map((attachments) => attachments.length)).toEqual([1, 2]);
  expect(await services.media.readBytes(pages[0][0])).toEqual(buildPdfBytes({ title: 'a.pdf' }));
});

it("fills in a kept photo's payment code", async () => {
  services.adapters.qrScanner.scanImage.mockResolvedValue([buildGiroCode()]);

  const [id] = await services.sharedFiles.keepAsInvoices([await importFiles([PHOTO])]);

  expect(getInvoice(id)).toMatchObject(SAMPLE_PAYMENT);
});

it('deletes the stored bytes of a removed file', async () => {
  await services.sharedFiles.removeFiles(await importFiles([buildPdf()]));

  expect(services.adapters.files.storedFiles.size).toBe(0);
});
