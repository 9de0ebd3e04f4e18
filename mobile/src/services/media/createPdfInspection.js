import { createStore } from 'zustand/vanilla';

import { AppError } from '../../utils/AppError';

export const INSPECTION_TIMEOUT_MS = 30_000;

const createTimeoutError = () =>
  new AppError('pdf_damaged', `No result within INSPECTION_TIMEOUT_MS=${INSPECTION_TIMEOUT_MS}`);

/**
 * Passes PDFs to the mounted `PdfInspector`. It uses the native viewer, because a JavaScript
 * parser can take minutes on Hermes.
 */
export function createPdfInspection() {
  const store = createStore(() => ({ requests: [] }));

  /** Rejects with an AppError if the PDF is damaged or needs a password. */
  async function countPages(uri) {
    let timeoutId;
    try {
      return await new Promise((resolve, reject) => {
        timeoutId = setTimeout(() => reject(createTimeoutError()), INSPECTION_TIMEOUT_MS);
        store.setState(({ requests }) => ({ requests: [...requests, { uri, resolve, reject }] }));
      });
    } finally {
      clearTimeout(timeoutId);
      store.setState(({ requests }) => ({
        requests: requests.filter((request) => request.uri !== uri),
      }));
    }
  }

  const rejectRequests = () =>
    store.getState().requests.forEach(({ reject }) => reject(createTimeoutError()));

  return { store, start: () => [rejectRequests], countPages };
}
