import fc from 'fast-check';

import { isCompletePdf } from './isCompletePdf';

const HTML = '<p>Showing 1 2 objects</p>\n'.repeat(120);

const buildRevision = (objectNumber) =>
  `${objectNumber} 0 obj\n<< /Type /Page >>\nendobj\nxref\ntrailer\n<< >>\nstartxref\n9\n%%EOF\n`;

const PDF = `%PDF-1.7\n${buildRevision(1)}`;
const UPDATED_PDF = PDF + buildRevision(12);

const isCompleteText = (text) => isCompletePdf(new TextEncoder().encode(text));

it.each([
  ['one revision', PDF],
  ['two revisions', UPDATED_PDF],
  ['3 KB of HTML after the end marker', PDF + HTML],
  ['the ending %%E', PDF.slice(0, -3)],
  ['1,023 bytes before the header', 'x'.repeat(1023) + PDF],
])('accepts a PDF with %s', (_name, text) => {
  expect(isCompleteText(text)).toBe(true);
});

it.each([
  ['no bytes', ''],
  ['1,025 bytes before the header', 'x'.repeat(1025) + PDF],
  ['an end marker after half of its content', `${PDF.slice(0, 40)}\n%%EOF\n`],
])('refuses a file with %s', (_name, text) => {
  expect(isCompleteText(text)).toBe(false);
});

it.each([
  ['its only revision', PDF, 0],
  ['its last revision', UPDATED_PDF, `${PDF}12 0 obj\n`.length],
])('refuses a PDF that is truncated anywhere in %s', (_name, text, minLength) => {
  const lengths = fc.integer({ min: minLength, max: text.lastIndexOf('startxref') });
  fc.assert(
    fc.property(lengths, fc.constantFrom('', HTML), (length, trailer) => {
      expect(isCompleteText(text.slice(0, length) + trailer)).toBe(false);
    }),
    { seed: 1 },
  );
});
