import { fetchBlob, getTemporaryFileName } from './files';

/** Sharing downloads the file. */
export const sharing = {
  async shareFile({ uri }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await fetchBlob(uri));
    link.download = getTemporaryFileName(uri);
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
