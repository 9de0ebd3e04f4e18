import { createStore } from 'zustand/vanilla';

import { AppError } from '../../utils/AppError';

export const INSPECTION_TIMEOUT_MS = 30_000;

/**
 * Passes PDFs to the mounted `PdfInspector`. The native viewer opens in a moment what a
 * JavaScript parser needs minutes for on Hermes.
 *
 * An answered request stays in the store until its timeout: Android's viewer starts to draw the
 * first page as it reports the page count, and crashes the app if it is unmounted meanwhile.
 */
export function createPdfInspection() {
  const store = createStore(() => ({ requests: [] }));

  function expireRequest(request) {
    clearTimeout(request.timeoutId);
    store.setState(({ requests }) => ({ requests: requests.filter((other) => other !== request) }));
    request.reject(
      new AppError(
        'pdf_damaged',
        `No result within INSPECTION_TIMEOUT_MS=${INSPECTION_TIMEOUT_MS}`,
      ),
    );
  }

  /** Rejects with an AppError if the PDF is damaged or needs a password. */
  function countPages(uri) {
    return new Promise((resolve, reject) => {
      const timeoutId = setTimeout(() => expireRequest(request), INSPECTION_TIMEOUT_MS);
      const request = { uri, resolve, reject, timeoutId };
      store.setState(({ requests }) => ({ requests: [...requests, request] }));
    });
  }

  const start = () => [() => store.getState().requests.forEach(expireRequest)];

  return { store, start, countPages };
}
