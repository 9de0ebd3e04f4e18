/** The server stores a file unchanged and reports no hash, so its size identifies it. */
export const findSentFile = (page, submission) =>
  submission.files.find(
    ({ byteCount, mediaType }) => byteCount === page.byteCount && mediaType === page.mediaType,
  );

/** Returns the pages that the row's invoice entry holds although its first submission is sent. */
export function listUnsentPages(row) {
  if (!row.invoice || row.reference === null || row.id !== row.invoiceId) return [];
  return row.invoice.attachments.filter((page) => !findSentFile(page, row));
}
