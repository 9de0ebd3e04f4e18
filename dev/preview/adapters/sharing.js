import { getTemporaryFileName } from './files';

/** Sharing downloads the file. */
export const sharing = {
  async shareFile({ uri }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = getTemporaryFileName(uri);
    link.click();
  },
};
