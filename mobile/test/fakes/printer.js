/** The "PDF" is a temporary file that holds the HTML. */
export function createFakePrinter(files) {
  return {
    printHtml: jest.fn(async () => {}),
    createPdf: jest.fn((html) =>
      files.writeTemporaryFile({ name: 'print.pdf', bytes: new TextEncoder().encode(html) }),
    ),
  };
}
