// Each function returns `{name, mimeType, buffer}`, which a file chooser's `setFiles` and
// `sendSubmission` accept. No two PDFs have the same bytes.
import { randomBytes, randomInt } from 'node:crypto';

import { PDFDocument, PDFHexString } from 'pdf-lib';

import { renderJpeg, renderPdf } from '../../dev/documents/drawing.mjs';
import { buildInvoicePages } from '../../dev/documents/invoice.mjs';
import { ROWS_PER_PAGE } from '../../dev/documents/layout.mjs';
import { FULL_ACCOUNT } from '../../dev/seed/contracts.mjs';
import { GENERAL_PRACTICE, PHYSIOTHERAPIST } from '../../dev/seed/providers.mjs';

const MEBIBYTE = 1024 * 1024;

/** What the GiroCode of `createInvoiceJpeg({ giroCode: true })` holds. */
export const GIRO_CODE_PAYMENT = {
  payee: 'Dr. med. Clara Weiß',
  iban: 'DE89370400440532013000',
  amountCents: 18420,
  reference: 'RE 2027-0042',
};

const GIRO_CODE_INVOICE = {
  provider: GENERAL_PRACTICE,
  number: GIRO_CODE_PAYMENT.reference,
  items: [['29', 'Gesundheitsuntersuchung', GIRO_CODE_PAYMENT.amountCents]],
  bankAccount: { payee: GIRO_CODE_PAYMENT.payee, iban: GIRO_CODE_PAYMENT.iban },
};

function buildPages(pageCount, overrides) {
  const { contract } = FULL_ACCOUNT;
  return buildInvoicePages({
    contract,
    provider: PHYSIOTHERAPIST,
    patientName: `${contract.givenName} ${contract.surname}`,
    number: String(randomInt(1e8, 1e9)),
    date: new Date(),
    items: Array.from({ length: pageCount * ROWS_PER_PAGE }, (_, index) => [
      '21201',
      `Manuelle Therapie, ${index + 1}. Termin`,
      3850,
    ]),
    ...overrides,
  });
}

export async function createInvoicePdf({ pageCount = 1, name = 'invoice.pdf' } = {}) {
  return renderPdf(buildPages(pageCount), name);
}

export async function createInvoiceJpeg({ name = 'invoice.jpg', giroCode = false } = {}) {
  return renderJpeg(buildPages(1, giroCode ? GIRO_CODE_INVOICE : {})[0], name);
}

/** Returns a valid one-page PDF of slightly more than `byteCount` bytes. */
export async function createOversizedPdf({ byteCount = 25 * MEBIBYTE, name = 'scan.pdf' } = {}) {
  const file = await createInvoicePdf({ name });
  const document = await PDFDocument.load(file.buffer);
  document.context.register(document.context.stream(randomBytes(byteCount)));
  return { ...file, buffer: Buffer.from(await document.save()) };
}

/** Returns a PDF whose password hashes match no password, the empty one included. */
export async function createProtectedPdf({ name = 'protected.pdf' } = {}) {
  const file = await createInvoicePdf({ name });
  const document = await PDFDocument.load(file.buffer);
  const { context } = document;
  const createHash = () => PDFHexString.of(randomBytes(32).toString('hex'));
  context.trailerInfo.ID = context.obj([createHash(), createHash()]);
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: createHash(), U: createHash() }),
  );
  return { ...file, buffer: Buffer.from(await document.save({ useObjectStreams: false })) };
}
