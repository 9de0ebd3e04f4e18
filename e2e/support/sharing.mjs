/** Acts as another app that shares `files`, which the preview receives as a drop. */
export function shareFiles(page, files) {
  const sources = files.map(({ buffer, ...file }) => ({
    ...file,
    base64: buffer.toString('base64'),
  }));
  return page.evaluate((encodedFiles) => {
    const dataTransfer = new DataTransfer();
    for (const { name, mimeType, base64 } of encodedFiles) {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      dataTransfer.items.add(new File([bytes], name, { type: mimeType }));
    }
    document.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, sources);
}

/** Returns the download that stands in for the share sheet that `share` opens. */
export async function waitForSharedFile(page, share) {
  const pendingDownload = page.waitForEvent('download');
  await share();
  return pendingDownload;
}
