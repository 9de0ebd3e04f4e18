import { files } from './files';

const droppedFiles = [];

/** Dropping files on the page stands in for sharing them from another app. */
export const incomingFiles = {
  subscribe(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    function handleDrop(event) {
      event.preventDefault();
      droppedFiles.push(...event.dataTransfer.files);
      listener();
    }
    document.addEventListener('dragover', (event) => event.preventDefault(), options);
    document.addEventListener('drop', handleDrop, options);
    return () => controller.abort();
  },

  async consumeFiles(handleFiles) {
    const copies = droppedFiles
      .splice(0)
      .map((file) => ({ uri: URL.createObjectURL(file), name: file.name, mediaType: file.type }));
    if (copies.length === 0) return;
    await handleFiles(copies);
    await Promise.all(copies.map(({ uri }) => files.deleteTemporaryFile(uri)));
  },
};
